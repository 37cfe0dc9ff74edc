import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';

/** A card that draws a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `RowGroup`, for virtualized lists, whose rows have no common parent. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  return (
    <Card isPadded={false} style={[styles.item, !isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Neighbours overlap their borders. FlashList ignores a 1 dp difference in height, which would leave a gap.
  item: { marginBottom: -1 },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});

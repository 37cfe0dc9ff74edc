import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import { useWindowClass } from '@/hooks/useWindowClass';

interface ValuePointProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function ValuePoint({ icon, title, detail }: ValuePointProps): ReactElement {
  const { isNarrow } = useWindowClass();

  return (
    <View accessible style={styles.row}>
      {!isNarrow && <IconTile icon={icon} />}
      <View style={styles.labels}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});

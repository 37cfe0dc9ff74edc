import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSectionLabel } from '@/components/ListSectionLabel';
import { NeedsYouRow } from '@/components/NeedsYouRow';
import { RowGroup, RowGroupItem } from '@/components/RowGroup';
import { ListScreen } from '@/components/screen/ListScreen';
import { Skeleton, SkeletonGroup, SkeletonRow } from '@/components/Skeleton';
import { SPACING } from '@/constants/spacing';
import type { NeedsYouItem } from '@/core/needsYou';
import { BudgetDetails } from '@/features/needs-you/components/BudgetDetails';
import { buildListEntries } from '@/features/needs-you/core/listEntries';
import type { DataStatus } from '@/hooks/useDataStatus';

/** What the list shows for one scope: the selected account, or all accounts. */
export interface NeedsYouContent {
  items: readonly NeedsYouItem[];
  dayPhrase: string;
  dataStatus: DataStatus;
  /** Shown above the items when some can be missing. */
  notice: ReactNode;
  /** Shown when there is no item. */
  placeholder: ReactNode;
}

interface NeedsYouListProps {
  header: ReactNode;
  content: NeedsYouContent;
  hasAccountNames: boolean;
}

export function NeedsYouList({ header, content, hasAccountNames }: NeedsYouListProps): ReactElement {
  const { items, dayPhrase, dataStatus, notice, placeholder } = content;
  return (
    <ListScreen
      header={header}
      {...dataStatus}
      listHeader={notice}
      placeholder={placeholder}
      data={buildListEntries(items)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => (entry.type === 'item' ? entry.item.kind : entry.type)}
      renderItem={({ item: entry, index }) =>
        entry.type === 'section' ? (
          <ListSectionLabel label={entry.label} isFirst={index === 0} />
        ) : (
          <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
            <NeedsYouRow item={entry.item} detail="reason" dayPhrase={dayPhrase} hasAccountName={hasAccountNames} />
            {entry.item.kind === 'BUDGET_NEARLY_SPENT' && <BudgetDetails item={entry.item} />}
          </RowGroupItem>
        )
      }
    />
  );
}

export function NeedsYouSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Checking for problems" style={styles.skeleton}>
      {[110, 140, 90].map((labelWidth) => (
        <View key={labelWidth} style={styles.skeletonSection}>
          <Skeleton width={labelWidth} height={14} />
          <RowGroup>
            <SkeletonRow />
          </RowGroup>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xl, paddingTop: SPACING.sm },
  skeletonSection: { gap: SPACING.sm },
});

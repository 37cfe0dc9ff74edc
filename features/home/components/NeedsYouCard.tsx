import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge, formatBadgeCount } from '@/components/CountBadge';
import { ListRow } from '@/components/ListRow';
import { NeedsYouRow } from '@/components/NeedsYouRow';
import { Pressable } from '@/components/Pressable';
import { RowGroup } from '@/components/RowGroup';
import { Skeleton, SkeletonGroup, SkeletonRow } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { CARD_PADDING, SIZE, SPACING } from '@/constants/spacing';
import type { AccountSummary } from '@/core/accountSummary';
import { getDayPhrase } from '@/core/dayPhrase';
import type { Loaded } from '@/core/loadable';
import { describeAllClear, INCOMPLETE_CHECK_TEXT } from '@/core/needsYouStatusText';
import { useFormatters } from '@/hooks/useFormatters';

const PREVIEW_ITEM_COUNT = 2;

function openNeedsYou(): void {
  router.navigate({ pathname: '/needs-you', params: { scope: 'account' } });
}

export function NeedsYouCard({ summary }: { summary: Loaded<AccountSummary> }): ReactElement {
  const formatters = useFormatters();
  const { needsYouItems: items, isPartial } = summary.value;

  if (items.length === 0) {
    const { title, message } = isPartial ? INCOMPLETE_CHECK_TEXT : describeAllClear(summary, formatters);
    return (
      <RowGroup>
        <ListRow
          icon={isPartial ? 'alert-triangle' : 'check'}
          tone={isPartial ? 'warning' : 'success'}
          title={title}
          subtitle={message}
        />
      </RowGroup>
    );
  }

  return (
    <RowGroup>
      <Pressable
        aria-label={`Needs you, ${formatBadgeCount(items.length)}. See all`}
        onPress={openNeedsYou}
        style={styles.heading}
      >
        <Text variant="cardTitle">Needs you</Text>
        <CountBadge count={items.length} />
        <Text variant="bodyStrong" color="accentText" style={styles.seeAll}>
          See all
        </Text>
      </Pressable>
      {items.slice(0, PREVIEW_ITEM_COUNT).map((item) => (
        <NeedsYouRow key={item.key} item={item} detail="summary" dayPhrase={getDayPhrase(summary, formatters)} />
      ))}
    </RowGroup>
  );
}

export function NeedsYouCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Checking for problems">
      <RowGroup>
        <View style={styles.heading}>
          <Skeleton width={110} height={16} />
        </View>
        <SkeletonRow />
        <SkeletonRow />
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: SIZE.touchTarget + SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
  seeAll: { marginLeft: 'auto' },
});

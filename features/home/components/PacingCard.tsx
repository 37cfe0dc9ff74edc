import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { mapLoadable, type Loaded } from '@/core/loadable';
import { getMonthPacing } from '@/core/pacing';
import type { DailyPoint } from '@/core/trend';
import { Statistic } from '@/features/home/components/Statistic';
import { useFormatters } from '@/hooks/useFormatters';

export function PacingCard({ dailyTotals }: { dailyTotals: Loaded<DailyPoint[]> }): ReactElement {
  const formatters = useFormatters();
  // With large text the projection wraps onto its own line, at the left.
  const { fontScale } = useWindowDimensions();
  const { value: days, accountDate, isOutdated } = dailyTotals;
  const { monthToDateMicro, projectedMicro } = getMonthPacing(days, accountDate);
  const period = isOutdated ? `up to ${formatters.formatAccountDate(accountDate)}` : 'so far';

  return (
    <Card style={styles.card}>
      <Statistic
        label={`${formatters.formatMonthName(accountDate)} ${period}`}
        figure={mapLoadable(dailyTotals, () => ({ text: formatters.formatWholeMoney(monthToDateMicro) }))}
      />
      {projectedMicro !== null && !isOutdated && (
        <Statistic
          label="On pace for"
          figure={mapLoadable(dailyTotals, () => ({ text: formatters.formatWholeMoney(projectedMicro) }))}
          color="textTertiary"
          align={fontScale > COMPACT_FONT_SCALE_LIMIT ? undefined : 'right'}
        />
      )}
    </Card>
  );
}

export function PacingCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width={100} height={46} />
      <Skeleton width={84} height={46} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});

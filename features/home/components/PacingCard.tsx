import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { SPACING } from '@/constants/spacing';
import { mapLoadable, type Loaded } from '@/core/loadable';
import { getMonthPacing } from '@/core/pacing';
import type { DailyPoint } from '@/core/trend';
import { Statistic } from '@/features/home/components/Statistic';
import { useFormatters } from '@/hooks/useFormatters';
import { useWindowClass } from '@/hooks/useWindowClass';

export function PacingCard({ dailyTotals }: { dailyTotals: Loaded<DailyPoint[]> }): ReactElement {
  const formatters = useFormatters();

  const { isNarrow } = useWindowClass();
  const { value: days, accountDate, isOutdated } = dailyTotals;
  const { monthToDateMicro, projectedMicro } = getMonthPacing(days, accountDate);
  const period = isOutdated ? `up to ${formatters.formatAccountDate(accountDate)}` : 'so far';

  return (
    <Card style={[styles.card, isNarrow && styles.stackedCard]}>
      <Statistic
        label={`${formatters.formatMonthName(accountDate)} ${period}`}
        figure={mapLoadable(dailyTotals, () => ({ text: formatters.formatWholeMoney(monthToDateMicro) }))}
      />
      {projectedMicro !== null && !isOutdated && (
        <Statistic
          label="On pace for"
          figure={mapLoadable(dailyTotals, () => ({ text: formatters.formatWholeMoney(projectedMicro) }))}
          color="textTertiary"
          align={isNarrow ? undefined : 'right'}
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
  stackedCard: { flexDirection: 'column', flexWrap: 'nowrap' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { SPACING } from '@/constants/spacing';
import { mapLoadable, type Loaded } from '@/core/loadable';
import { getMonthPacing } from '@/core/pacing';
import type { DailyPoint } from '@/core/trend';
import { Statistic } from '@/features/home/components/Statistic';
import { useFormatters } from '@/hooks/useFormatters';

export function PacingCard({ dailyTotals }: { dailyTotals: Loaded<DailyPoint[]> }): ReactElement {
  const formatters = useFormatters();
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
          align="right"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, paddingVertical: SPACING.md },
});

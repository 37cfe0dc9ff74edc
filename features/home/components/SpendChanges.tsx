import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import type { ReportRow } from '@/core/adsApi';
import { compareSpendAtCutoff, getHourlyCutoffMs } from '@/core/hourlySpend';
import type { Loadable, Loaded } from '@/core/loadable';
import { getChangePct, sumMetrics } from '@/core/metrics';
import type { DailyPoint } from '@/core/trend';
import { useFormatters } from '@/hooks/useFormatters';

interface SpendChangeProps {
  /** Null when the baseline is zero. */
  changePct: number | null;
  baseline: string;
  color: ColorName;
}

function SpendChange({ changePct, baseline, color }: SpendChangeProps): ReactElement {
  const formatters = useFormatters();
  const amount = changePct === null ? 'New' : formatters.formatPercent(Math.abs(changePct));
  const hasDirection = changePct !== null && Math.round(Math.abs(changePct)) > 0;
  const direction = hasDirection ? (changePct > 0 ? 'up' : 'down') : null;

  return (
    <View
      accessible
      role="group"
      aria-label={`Spend ${direction ? `${direction} ` : ''}${amount} vs ${baseline}`}
      style={styles.change}
    >
      {direction && <Icon name={`arrow-${direction}`} size={13} color={color} />}
      <Text variant="caption" color="textOnInverseSecondary">
        <Text variant="chip" color={color}>
          {amount}
        </Text>
        {` vs ${baseline}`}
      </Text>
    </View>
  );
}

function getSameTimeChangePct(hourlyTotals: Loadable<ReportRow[]>, timeZone: string): number | null {
  if (hourlyTotals.status !== 'ready' || hourlyTotals.isOutdated) return null;
  const { value: rows, fetchedAtMs, accountDate } = hourlyTotals;
  const cutoffMs = getHourlyCutoffMs(rows, fetchedAtMs);
  const { todayMicro, yesterdayMicro } = compareSpendAtCutoff(rows, cutoffMs, accountDate, timeZone);
  return getChangePct(todayMicro, yesterdayMicro);
}

interface SpendChangesProps {
  dailyTotals: Loaded<DailyPoint[]>;
  hourlyTotals: Loadable<ReportRow[]>;
}

export function SpendChanges({ dailyTotals, hourlyTotals }: SpendChangesProps): ReactElement {
  const { timeZone } = useSelectedAccount();
  const { value: days, isOutdated } = dailyTotals;
  const lastDayMicro = sumMetrics(days.slice(-1)).spendMicro;
  const previousDayMicro = sumMetrics(days.slice(-2, -1)).spendMicro;
  const previousDayName = isOutdated ? 'the day before' : 'yesterday';
  const sameTimeChangePct = isOutdated ? null : getSameTimeChangePct(hourlyTotals, timeZone);

  if (lastDayMicro === 0 && previousDayMicro === 0) {
    return (
      <Text variant="caption" color="textOnInverseSecondary">
        {`No spend ${previousDayName} either`}
      </Text>
    );
  }
  return (
    <View style={styles.changes}>
      <SpendChange
        changePct={getChangePct(lastDayMicro, previousDayMicro)}
        baseline={previousDayName}
        color="textOnInverse"
      />
      {sameTimeChangePct !== null && (
        <SpendChange changePct={sameTimeChangePct} baseline="this time yesterday" color="accentOnInverse" />
      )}
    </View>
  );
}

/** Has the two changes' usual widths, so that it wraps where they do. */
export function SpendChangesSkeleton(): ReactElement {
  return (
    <View style={styles.changes}>
      <Skeleton isOnInverse width={116} height={16} />
      <Skeleton isOnInverse width={166} height={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  change: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { WEEK_CHART_HEIGHT, WeekBarChart, type WeekBar } from '@/components/chart/WeekBarChart';
import { LargeAmount } from '@/components/LargeAmount';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import type { ReportRow } from '@/core/adsApi';
import type { Loadable, Loaded } from '@/core/loadable';
import type { DailyPoint } from '@/core/trend';
import { SpendChanges, SpendChangesSkeleton } from '@/features/home/components/SpendChanges';
import { useFormatters } from '@/hooks/useFormatters';

const BAR_COUNT = 7;
const SKELETON_BAR_HEIGHTS = [52, 60, 56, 76, 44, 64, 40];

interface SpendCardProps {
  dailyTotals: Loaded<DailyPoint[]>;
  hourlyTotals: Loadable<ReportRow[]>;
}

export function SpendCard({ dailyTotals, hourlyTotals }: SpendCardProps): ReactElement {
  const formatters = useFormatters();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const days = dailyTotals.value.slice(-BAR_COUNT);
  const lastDay = days.at(-1);
  const shownDay = days.find((day) => day.date === selectedDate) ?? lastDay;
  if (!shownDay) throw new RangeError('dailyTotals must hold at least one date, received none');

  const isToday = (day: DailyPoint): boolean => day === lastDay && !dailyTotals.isOutdated;
  const formatDay = ({ date }: DailyPoint): string =>
    `${formatters.formatWeekday(date)}, ${formatters.formatAccountDate(date)}`;
  const formatClicks = ({ clicks }: DailyPoint): string => formatters.formatCountedNoun(clicks, 'click');

  const bars = days.map((day): WeekBar => ({
    value: day.spendMicro,
    label: isToday(day) ? 'Today' : formatters.formatWeekday(day.date),
    valueLabel: formatters.formatShortAmount(day.spendMicro),
    spokenLabel: `${isToday(day) ? 'Today' : formatDay(day)}: ${formatters.formatMoney(day.spendMicro)}, ${formatClicks(day)}`,
  }));

  function toggleDay(index: number): void {
    const day = days[index];
    setSelectedDate(day && day !== shownDay && day !== lastDay ? day.date : null);
  }

  return (
    <Card variant="inverse" style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="sectionLabel" color="textOnInverseSecondary">
          {`Spent ${isToday(shownDay) ? 'today' : formatDay(shownDay)}`}
        </Text>
        <Text variant="caption" color="textOnInverseSecondary">
          {`Updated ${formatters.formatLastUpdated(dailyTotals.fetchedAtMs)}`}
        </Text>
      </View>
      <LargeAmount text={formatters.formatMoney(shownDay.spendMicro)} variant="mainAmount" isOnInverse />
      {shownDay === lastDay ? (
        <SpendChanges dailyTotals={dailyTotals} hourlyTotals={hourlyTotals} />
      ) : (
        <Text variant="chip" color="textOnInverse">
          {formatClicks(shownDay)}
        </Text>
      )}
      <View style={styles.chart}>
        <WeekBarChart bars={bars} selectedIndex={days.indexOf(shownDay)} onSelect={toggleDay} />
      </View>
    </Card>
  );
}

export function SpendCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading spend">
      <Card variant="inverse" style={styles.card}>
        <Skeleton isOnInverse width={96} height={16} />
        <Skeleton isOnInverse width={190} height={36} style={styles.skeletonAmount} />
        <SpendChangesSkeleton />
        <View style={[styles.chart, styles.skeletonBars]}>
          {SKELETON_BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} isOnInverse height={height} style={styles.skeletonBar} />
          ))}
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  chart: { marginTop: SPACING.md },
  skeletonAmount: { marginVertical: 6 },
  skeletonBars: {
    height: WEEK_CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  skeletonBar: { flex: 1 },
});

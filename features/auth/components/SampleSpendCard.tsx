import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { WeekBarChart } from '@/components/chart/WeekBarChart';
import { LargeAmount } from '@/components/LargeAmount';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useServices } from '@/contexts/ServicesContext';
import { formatWeekday } from '@/core/dateFormat';
import { addCalendarDays, getAccountDate } from '@/core/dates';
import { formatMoney } from '@/core/money';
import { formatShortAmount } from '@/core/moneyFormat';
import { useColors } from '@/hooks/useColors';

const DAILY_SPEND_MICRO = [
  1_612_400_000, 1_788_150_000, 1_704_900_000, 2_031_750_000, 1_396_200_000, 1_861_700_000, 1_284_600_000,
];
const TODAY_INDEX = DAILY_SPEND_MICRO.length - 1;

/** An illustration of Home's spend card. */
export function SampleSpendCard(): ReactElement {
  const { clock, settings } = useServices();
  const { locale } = settings;
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState(TODAY_INDEX);
  const today = getAccountDate(clock.getCurrentTime(), Intl.DateTimeFormat().resolvedOptions().timeZone);
  const bars = DAILY_SPEND_MICRO.map((value, index) => {
    const label = index === TODAY_INDEX ? 'Today' : formatWeekday(addCalendarDays(today, index - TODAY_INDEX), locale);
    const spokenLabel = `${label}, ${formatMoney(value, 'USD', locale)}`;
    return { value, label, valueLabel: formatShortAmount(value, locale), spokenLabel };
  });

  return (
    <Card variant="inverse" style={styles.card}>
      <View style={styles.heading}>
        <Text variant="sectionLabel" color="textOnInverseSecondary">
          Spent {bars[selectedIndex]?.label}
        </Text>
        <View style={[styles.badge, { borderColor: colors.barOnInverse }]}>
          <Text variant="chip" color="accentOnInverse">
            Sample
          </Text>
        </View>
      </View>
      <LargeAmount text={formatMoney(DAILY_SPEND_MICRO[selectedIndex] ?? null, 'USD', locale)} isOnInverse />
      <WeekBarChart bars={bars} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderWidth: 1, borderRadius: RADIUS.pill },
});

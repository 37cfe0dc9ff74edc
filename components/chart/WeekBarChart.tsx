import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BarCanvas, getBarHeights } from '@/components/chart/BarCanvas';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import { COLUMN_FONT_SCALE_LIMIT } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { useHaptics } from '@/hooks/useHaptics';

const BAR_AREA_HEIGHT = 76;
const LABEL_HEIGHT = 20;

export const WEEK_CHART_HEIGHT = BAR_AREA_HEIGHT + 2 * LABEL_HEIGHT;

export interface WeekBar {
  value: number;
  /** Below the bar, such as "Tue". */
  label: string;
  /** Above the bar, such as "1.6K". */
  valueLabel: string;
  spokenLabel: string;
}

interface WeekBarChartProps {
  bars: readonly WeekBar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Seven labelled bars, for the dark spend card. */
export function WeekBarChart({ bars, selectedIndex, onSelect }: WeekBarChartProps): ReactElement {
  const colors = useColors();
  const haptics = useHaptics();
  const values = bars.map((bar) => bar.value);
  const barHeights = getBarHeights(values, BAR_AREA_HEIGHT);

  return (
    <View style={styles.chart}>
      <BarCanvas
        values={values}
        height={BAR_AREA_HEIGHT}
        highlightedIndex={selectedIndex}
        color={colors.barOnInverse}
        highlightColor={colors.accent}
        cornerRadius={7}
      />
      <View role="radiogroup" aria-label="Spend by day" style={[StyleSheet.absoluteFill, styles.columns]}>
        {bars.map((bar, index) => {
          const labelProps = {
            variant: 'smallLabel',
            color: index === selectedIndex ? 'textOnInverse' : 'textOnInverseSecondary',
            numberOfLines: 1,
            adjustsFontSizeToFit: true,
            maxFontSizeMultiplier: COLUMN_FONT_SCALE_LIMIT,
          } as const;
          return (
            <Pressable
              key={bar.spokenLabel}
              role="radio"
              aria-label={bar.spokenLabel}
              aria-checked={index === selectedIndex}
              onPress={() => {
                haptics.playSelection();
                onSelect(index);
              }}
              style={styles.column}
            >
              <Text {...labelProps}>{bar.valueLabel}</Text>
              <View style={{ height: barHeights[index], marginTop: SPACING.xs }} />
              <View style={styles.dayLabel}>
                <Text {...labelProps}>{bar.label}</Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the outer columns' padding, so that the bars align with the card's text.
  chart: { paddingVertical: LABEL_HEIGHT, marginHorizontal: -SPACING.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  dayLabel: { height: LABEL_HEIGHT, justifyContent: 'flex-end' },
});

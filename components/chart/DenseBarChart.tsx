import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { BarCanvas } from '@/components/chart/BarCanvas';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';
import { useHaptics } from '@/hooks/useHaptics';

const BAR_AREA_HEIGHT = 56;

interface DenseBarChartProps {
  /** The accessible name, such as "Spend by hour". */
  label: string;
  bars: readonly { value: number; spokenLabel: string }[];
  /** Bars after it, such as future hours, cannot be selected. Defaults to the last bar. */
  lastSelectableIndex?: number;
  /** With null, the last selectable bar is highlighted. */
  selectedIndex: number | null;
  /** Receives null when the selected bar is tapped again. */
  onSelect: (index: number | null) => void;
  startLabel: string;
  endLabel: string;
}

/** Up to 30 bars, too narrow to be separate touch targets: the whole chart is one slider, tapped or dragged. */
export function DenseBarChart({
  label,
  bars,
  lastSelectableIndex,
  selectedIndex,
  onSelect,
  startLabel,
  endLabel,
}: DenseBarChartProps): ReactElement {
  const colors = useColors();
  const haptics = useHaptics();
  const [width, setWidth] = useState(1);
  const [indexBeforeTouch, setIndexBeforeTouch] = useState<number | null>(null);
  const lastIndex = lastSelectableIndex ?? bars.length - 1;
  const activeIndex = selectedIndex ?? lastIndex;

  const clampIndex = (index: number): number => Math.max(0, Math.min(lastIndex, index));
  const getTouchedIndex = (event: GestureResponderEvent): number =>
    clampIndex(Math.floor((event.nativeEvent.locationX / width) * bars.length));

  function selectIndex(index: number | null): void {
    if (index === selectedIndex) return;
    haptics.playSelection();
    onSelect(index);
  }

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={activeIndex}
        aria-valuetext={bars[activeIndex]?.spokenLabel}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(clampIndex(activeIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => setIndexBeforeTouch(selectedIndex)}
        onResponderMove={(event) => selectIndex(getTouchedIndex(event))}
        onResponderRelease={(event) => {
          const touchedIndex = getTouchedIndex(event);
          selectIndex(touchedIndex === indexBeforeTouch ? null : touchedIndex);
        }}
        // The parent scroll view took the touch, so it was not a selection.
        onResponderTerminate={() => onSelect(indexBeforeTouch)}
      >
        <BarCanvas
          values={bars.map((bar) => bar.value)}
          height={BAR_AREA_HEIGHT}
          highlightedIndex={activeIndex}
          color={colors.bar}
          highlightColor={colors.control}
          cornerRadius={bars.length > 7 ? 3 : 7}
        />
      </View>
      <View aria-hidden style={styles.axis}>
        <Text variant="smallLabel" color="textTertiary">
          {startLabel}
        </Text>
        <Text variant="smallLabel" color="textTertiary">
          {endLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});

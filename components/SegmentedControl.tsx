import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { DURATION_MS } from '@/constants/motion';
import { RADIUS, SIZE } from '@/constants/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { useHaptics } from '@/hooks/useHaptics';

const INDICATOR_INSET = 3;
const TRACK_INSET = (SIZE.touchTarget - SIZE.segmentedControl) / 2;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the whole control. */
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const haptics = useHaptics();
  const segmentWidthPct = 100 / options.length;
  const selectedOffsetPct = options.findIndex((option) => option.value === value) * segmentWidthPct;
  const offsetPct = useDerivedValue(() => withTiming(selectedOffsetPct, { duration: DURATION_MS.slide }));
  const slideStyle = useAnimatedStyle(() => ({ left: `${offsetPct.get()}%` }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.inverse }]}>
        <View style={styles.indicatorBounds}>
          <Animated.View
            style={[styles.indicator, { width: `${segmentWidthPct}%`, backgroundColor: colors.accent }, slideStyle]}
          />
        </View>
      </View>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.spokenLabel ?? option.label}
          onPress={() => {
            haptics.playSelection();
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <Text
            variant="secondaryStrong"
            color={option.value === value ? 'onAccent' : 'textOnInverseSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: INDICATOR_INSET },
  track: { position: 'absolute', top: TRACK_INSET, bottom: TRACK_INSET, left: 0, right: 0, borderRadius: RADIUS.pill },
  indicatorBounds: { flex: 1, margin: INDICATOR_INSET },
  indicator: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.pill },
  segment: { flex: 1, height: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
});

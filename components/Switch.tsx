import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { DISABLED_OPACITY, DURATION_MS } from '@/constants/motion';
import { RADIUS, SIZE } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';
import { useHaptics } from '@/hooks/useHaptics';

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_INSET = 2;
const THUMB_DIAMETER = TRACK_HEIGHT - 2 * THUMB_INSET;

interface SwitchProps {
  /** The accessible name: what the switch turns on. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  /** Draws a lock in the thumb. `onValueChange` is still called, so that the owner can open the paywall. */
  isLocked?: boolean;
  isDisabled?: boolean;
}

export function Switch({
  label,
  value,
  onValueChange,
  isLocked = false,
  isDisabled = false,
}: SwitchProps): ReactElement {
  const colors = useColors();
  const haptics = useHaptics();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRACK_WIDTH - TRACK_HEIGHT : 0, { duration: DURATION_MS.slide }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={isLocked ? 'Needs Pacelight Pro' : undefined}
      disabled={isDisabled}
      onPress={() => {
        haptics.playSelection();
        onValueChange(!value);
      }}
      style={[styles.target, isDisabled && { opacity: DISABLED_OPACITY }]}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.control : colors.switchOff }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]}>
          {isLocked && <Icon name="lock" size={13} color="onSwitchThumb" />}
        </Animated.View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: TRACK_WIDTH, height: SIZE.touchTarget, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, padding: THUMB_INSET, borderRadius: RADIUS.pill },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS, PRESS_SCALE } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pressable({ style, onPressIn, onPressOut, ...pressableProps }: PressableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={(event) => {
        scale.set(withTiming(PRESS_SCALE, { duration: DURATION_MS.press }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withTiming(1, { duration: DURATION_MS.press }));
        onPressOut?.(event);
      }}
      style={[style, scaleStyle]}
    />
  );
}

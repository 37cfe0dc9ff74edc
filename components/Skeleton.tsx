import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import { CARD_PADDING, RADIUS, SIZE, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  isOnInverse?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = 6, isOnInverse = false, style }: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: DURATION_MS.skeletonPulse / 2 }), -1, true));
  }, [opacity]);

  const backgroundColor = isOnInverse ? colors.skeletonOnInverse : colors.selected;
  return <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, style, pulseStyle]} />;
}

interface SkeletonGroupProps {
  /** The accessible name, such as "Loading campaigns". */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SkeletonGroup({ label, style, children }: SkeletonGroupProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={style}>
      {children}
    </View>
  );
}

/** Has the shape of a `ListRow` with a subtitle. */
export function SkeletonRow({ hasTile = true }: { hasTile?: boolean }): ReactElement {
  return (
    <View style={styles.row}>
      {hasTile && <Skeleton width={SIZE.tile} height={SIZE.tile} radius={RADIUS.tile} />}
      <View style={styles.labels}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="80%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1, minHeight: SIZE.tile, justifyContent: 'center', gap: SPACING.sm },
});

import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { DURATION_MS } from '@/constants/motion';
import { RADIUS, SCREEN_MARGIN, SIZE, SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

const APPEARANCES = {
  success: { name: 'check-circle', color: 'textOnInverse' },
  error: { name: 'alert-circle', color: 'dangerOnInverse' },
  info: { name: 'info', color: 'textOnInverse' },
} as const;

export type ToastKind = keyof typeof APPEARANCES;

interface ToastProps {
  message: string;
  kind: ToastKind;
  onDismiss: () => void;
}

export function Toast({ message, kind, onDismiss }: ToastProps): ReactElement {
  const colors = useColors();
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The library reports the keyboard's height as a negative offset.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const positionStyle = useAnimatedStyle(() => ({
    bottom: Math.max(bottomInset + SIZE.tabBar, -keyboardOffset.get()) + SPACING.md,
  }));
  useAnnouncement(message);

  const toast = (
    <Animated.View
      role="alert"
      // A tap must not reach a control that the toast hides.
      onStartShouldSetResponder={() => true}
      onResponderRelease={onDismiss}
      entering={FadeInDown.duration(DURATION_MS.slide)}
      style={[
        styles.toast,
        { backgroundColor: colors.overlay, boxShadow: `0 6px 20px ${colors.shadow}` },
        positionStyle,
      ]}
    >
      <Icon {...APPEARANCES[kind]} />
      <Text variant="bodyStrong" color="textOnInverse">
        {message}
      </Text>
    </Animated.View>
  );

  // iOS presents modals and sheets above the root view, where they would hide a write's result.
  if (Platform.OS !== 'ios') return toast;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.control,
  },
});

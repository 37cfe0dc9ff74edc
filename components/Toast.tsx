import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      role="alert"
      // A tap must not reach a control that the toast hides.
      onStartShouldSetResponder={() => true}
      onResponderRelease={onDismiss}
      entering={FadeInDown.duration(DURATION_MS.slide)}
      style={[
        styles.toast,
        {
          bottom: insets.bottom + SIZE.tabBar + SPACING.md,
          backgroundColor: colors.overlay,
          boxShadow: `0 6px 20px ${colors.shadow}`,
        },
      ]}
    >
      <Icon {...APPEARANCES[kind]} />
      <Text variant="bodyStrong" color="textOnInverse">
        {message}
      </Text>
    </Animated.View>
  );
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

import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { SCREEN_MARGIN, SIZE, SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

const ACTION_OVERFLOW = (SIZE.touchTarget - SIZE.banner) / 2;

interface BannerProps {
  icon: IconName;
  message: string;
  isAccent?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, isAccent = false, action }: BannerProps): ReactElement {
  const colors = useColors();
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && !isAccent ? message : null);
  const color = isAccent ? 'onAccent' : 'textOnInverse';
  const textProps = { variant: 'chip', color, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT } as const;
  return (
    <View role="status" style={[styles.banner, { backgroundColor: isAccent ? colors.accent : colors.overlay }]}>
      <Icon name={icon} size={14} color={color} />
      <Text {...textProps} style={styles.message}>
        {message}
      </Text>
      {action && <TextLink {...action} {...textProps} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    zIndex: 1,
    minHeight: SIZE.banner,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  message: { flex: 1, paddingVertical: SPACING.xs },
  // The touch target is taller than the banner, and overflows it evenly.
  action: { maxWidth: '60%', marginVertical: -ACTION_OVERFLOW, paddingVertical: ACTION_OVERFLOW + SPACING.xs },
});

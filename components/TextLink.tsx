import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { DISABLED_OPACITY } from '@/constants/motion';
import { SIZE, SPACING } from '@/constants/spacing';
import { DEFAULT_FONT_SCALE_LIMIT, type TextVariant } from '@/constants/typography';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** Follows the label. */
  icon?: IconName;
  variant?: TextVariant;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
  role?: 'button' | 'link';
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  icon,
  variant = 'bodyStrong',
  color = 'accentText',
  maxFontSizeMultiplier = DEFAULT_FONT_SCALE_LIMIT,
  role = 'button',
  isDisabled,
  'aria-label': ariaLabel,
  style,
}: TextLinkProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={ariaLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.link, isDisabled && { opacity: DISABLED_OPACITY }, style]}
    >
      <Text variant={variant} color={color} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    // A short label reaches the minimum width by padding that the margin cancels, so it stays flush with its neighbours.
    paddingHorizontal: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});

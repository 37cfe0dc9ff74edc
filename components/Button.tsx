import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { DISABLED_OPACITY } from '@/constants/motion';
import { RADIUS, SIZE, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const VARIANTS: Record<ButtonVariant, { label: ColorName; fill?: ColorName; pressed: ColorName; border?: ColorName }> =
  {
    primary: { label: 'onAccent', fill: 'accent', pressed: 'accentPressed' },
    secondary: { label: 'text', pressed: 'selected', border: 'border' },
    plain: { label: 'text', pressed: 'selected' },
    danger: { label: 'danger', pressed: 'dangerTint', border: 'danger' },
  };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const [isPressed, setIsPressed] = useState(false);
  const { label: labelColor, fill, pressed, border } = VARIANTS[variant];
  const background = isPressed ? pressed : fill;

  return (
    <Pressable
      aria-label={ariaLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        styles.button,
        { minHeight: size === 'large' ? SIZE.largeButton : SIZE.touchTarget },
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={16} color={labelColor} />}
      <Text variant={size === 'large' ? 'cardTitle' : 'bodyStrong'} color={labelColor} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});

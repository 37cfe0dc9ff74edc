import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import type { ColorName } from '@/constants/colors';
import { DISABLED_OPACITY } from '@/constants/motion';
import { SIZE } from '@/constants/spacing';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 22,
  color,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && { opacity: DISABLED_OPACITY }, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE.touchTarget, height: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
});

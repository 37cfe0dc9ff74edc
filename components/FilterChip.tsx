import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { RADIUS, SIZE, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';
import { useHaptics } from '@/hooks/useHaptics';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** One choice of several. The parent has `role="radiogroup"`. */
export function FilterChip({
  label,
  isSelected,
  onPress,
  'aria-label': ariaLabel,
  style,
}: FilterChipProps): ReactElement {
  const colors = useColors();
  const haptics = useHaptics();
  const surface = isSelected
    ? { backgroundColor: colors.selected, borderColor: colors.control }
    : { borderColor: colors.border };

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={ariaLabel ?? label}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, surface]}>
        <Text variant="secondaryStrong" color={isSelected ? 'text' : 'textSecondary'} align="center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  chip: { paddingHorizontal: SPACING.md, paddingVertical: 7, borderWidth: 1, borderRadius: RADIUS.pill },
});

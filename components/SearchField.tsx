import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { RADIUS, SIZE, SPACING } from '@/constants/spacing';
import { DEFAULT_FONT_SCALE_LIMIT, TYPOGRAPHY } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.field, { backgroundColor: colors.card, borderColor: isFocused ? colors.control : colors.border }]}
    >
      <Icon name="search" color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={DEFAULT_FONT_SCALE_LIMIT}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="x-circle"
          label="Clear search"
          size={18}
          color="textTertiary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
    // The field's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

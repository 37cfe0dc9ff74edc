import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { RADIUS, SIZE, SPACING } from '@/constants/spacing';
import { DEFAULT_FONT_SCALE_LIMIT, FONT_SCALE_LIMITS, TYPOGRAPHY } from '@/constants/typography';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { getCurrencySymbol, getFractionDigitCount } from '@/core/currency';
import { useColors } from '@/hooks/useColors';

import type { FieldState } from '../core/amountDraft';

interface AmountInputProps {
  fieldState: FieldState;
  /** The primary field is large and takes the focus. */
  isPrimary: boolean;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function AmountInput({ fieldState, isPrimary, onChangeText, style }: AmountInputProps): ReactElement {
  const { field, label, text, validation } = fieldState;
  const colors = useColors();
  const { currency } = useSelectedAccount();
  const symbol = getCurrencySymbol(currency, useServices().settings.locale);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);

  const variant = isPrimary ? 'detailAmount' : 'metric';
  // A line height shifts the text of an iOS input off its centre.
  const { lineHeight: _lineHeight, ...typography } = TYPOGRAPHY[variant];
  const fontScaleLimit = FONT_SCALE_LIMITS[variant] ?? DEFAULT_FONT_SCALE_LIMIT;
  const validBorderColor = isFocused ? colors.control : colors.fieldBorder;
  const isBlankCap = field === 'spendCapMicro' && text === '';

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.field,
        {
          flexDirection: symbol.position === 'prefix' ? 'row' : 'row-reverse',
          borderColor: validation.status === 'invalid' ? colors.danger : validBorderColor,
        },
        style,
      ]}
    >
      {!isBlankCap && (
        <Text aria-hidden variant={variant} color="textTertiary" style={styles.symbol}>
          {symbol.text}
        </Text>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={`In ${currency}`}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={isBlankCap ? 'No cap' : undefined}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        inputMode={getFractionDigitCount(currency) === 0 ? 'numeric' : 'decimal'}
        autoFocus={isPrimary}
        selectTextOnFocus
        autoComplete="off"
        maxFontSizeMultiplier={fontScaleLimit}
        style={[typography, styles.input, { color: colors.text, minHeight: isPrimary ? SIZE.row : SIZE.touchTarget }]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  symbol: { flexShrink: 0 },
  // The field's border shows focus.
  input: { flex: 1, minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});

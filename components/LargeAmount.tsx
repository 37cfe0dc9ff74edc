import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { type TextVariant } from '@/constants/typography';

// One or two digits after the last separator are decimals; three are a thousands group.
const DECIMALS_PATTERN = /[.,٫][\d٠-٩۰-۹]{1,2}(?![\d٠-٩۰-۹.,])/;

type AmountVariant = 'mainAmount' | 'detailAmount';

/** Returns the largest variant, up to `variant`, in which `length` characters fit a card on a 320 dp screen. */
function getFittedVariant(variant: AmountVariant, length: number): TextVariant {
  if (length > 14) return 'screenTitle';
  return length > 10 ? 'detailAmount' : variant;
}

interface LargeAmountProps {
  /** A formatted amount, such as "$1,284.60". */
  text: string;
  variant?: AmountVariant;
  isOnInverse?: boolean;
}

export function LargeAmount({ text, variant = 'detailAmount', isOnInverse = false }: LargeAmountProps): ReactElement {
  const decimalsIndex = text.search(DECIMALS_PATTERN);
  const fittedVariant = getFittedVariant(variant, text.length);

  return (
    <Text variant={fittedVariant} color={isOnInverse ? 'textOnInverse' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
      {decimalsIndex < 0 ? text : text.slice(0, decimalsIndex)}
      {decimalsIndex >= 0 && (
        <Text variant={fittedVariant} color={isOnInverse ? 'textOnInverseSecondary' : 'textTertiary'}>
          {text.slice(decimalsIndex)}
        </Text>
      )}
    </Text>
  );
}

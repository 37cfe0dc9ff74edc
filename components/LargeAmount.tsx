import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';

// One or two digits after the last separator are decimals; three are a thousands group.
const DECIMALS_PATTERN = /[.,٫][\d٠-٩۰-۹]{1,2}(?![\d٠-٩۰-۹.,])/;
const MAX_MAIN_AMOUNT_LENGTH = 10;

interface LargeAmountProps {
  /** A formatted amount, such as "$1,284.60". */
  text: string;
  variant?: 'mainAmount' | 'detailAmount';
  isOnInverse?: boolean;
}

export function LargeAmount({ text, variant = 'detailAmount', isOnInverse = false }: LargeAmountProps): ReactElement {
  const decimalsIndex = text.search(DECIMALS_PATTERN);
  const fittedVariant = text.length > MAX_MAIN_AMOUNT_LENGTH ? 'detailAmount' : variant;
  const textProps = { variant: fittedVariant, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

  return (
    <Text {...textProps} color={isOnInverse ? 'textOnInverse' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
      {decimalsIndex < 0 ? text : text.slice(0, decimalsIndex)}
      {decimalsIndex >= 0 && (
        <Text {...textProps} color={isOnInverse ? 'textOnInverseSecondary' : 'textTertiary'}>
          {text.slice(decimalsIndex)}
        </Text>
      )}
    </Text>
  );
}

import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { DEFAULT_FONT_SCALE_LIMIT, FONT_SCALE_LIMITS, TYPOGRAPHY, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps): ReactElement {
  const colors = useColors();
  // An explicit alignment keeps a right-to-left name in line with its left-to-right neighbours.
  const textAlign = align ?? 'left';
  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? DEFAULT_FONT_SCALE_LIMIT}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign, flexShrink: 1 }, style]}
    />
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_PADDING, RADIUS } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

interface CardProps extends ViewProps {
  /** `inverse` is the dark spend card; its text takes the `textOnInverse` colours. */
  variant?: 'default' | 'inverse';
  isPadded?: boolean;
}

export function Card({ variant = 'default', isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  const surface =
    variant === 'inverse'
      ? { backgroundColor: colors.inverse, borderColor: colors.inverse, borderRadius: RADIUS.spendCard }
      : { backgroundColor: colors.card, borderColor: colors.border };
  return <View {...viewProps} style={[styles.card, surface, isPadded && styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card },
  padded: { padding: CARD_PADDING },
});

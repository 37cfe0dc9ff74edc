import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from '@/components/Pressable';
import { RadioMark } from '@/components/RadioMark';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { Product } from '@/core/services/billing';
import { useColors } from '@/hooks/useColors';
import { useHaptics } from '@/hooks/useHaptics';

import { describePlan } from '../core/planText';

interface PlanCardProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
  style: StyleProp<ViewStyle>;
}

export function PlanCard({ product, isSelected, isDisabled, onSelect, style }: PlanCardProps): ReactElement {
  const colors = useColors();
  const haptics = useHaptics();
  const { title, priceSuffix, note, spokenLabel } = describePlan(product);
  const surface = isSelected
    ? [styles.selectedCard, { backgroundColor: colors.selected, borderColor: colors.control }]
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Pressable
      role="radio"
      aria-label={spokenLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        haptics.playSelection();
        onSelect();
      }}
      style={[styles.card, surface, style]}
    >
      <View style={styles.heading}>
        <Text variant="bodyStrong">{title}</Text>
        <RadioMark isSelected={isSelected} />
      </View>
      <View style={styles.price}>
        <Text variant="statistic">{product.displayPrice}</Text>
        <Text variant="caption" color="textSecondary">
          {priceSuffix}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {note}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The padding offsets the border's width, so that selecting a card moves no text.
  card: { padding: SPACING.md + 1, borderWidth: 1, borderRadius: RADIUS.card, gap: 2 },
  selectedCard: { padding: SPACING.md, borderWidth: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { CARD_GAP, RADIUS } from '@/constants/spacing';
import type { Product } from '@/core/services/billing';

import { PlanCard } from './PlanCard';

const CARD_MIN_WIDTH = 132;
const CARD_HEIGHT = 96;

interface PlanPickerProps {
  products: UseQueryResult<Product[]>;
  selectedId: string | undefined;
  isDisabled: boolean;
  onSelect: (productId: string) => void;
}

export function PlanPicker({ products, selectedId, isDisabled, onSelect }: PlanPickerProps): ReactElement | null {
  // With large text, the cards no longer fit side by side and wrap.
  const cardStyle = { flexGrow: 1, flexShrink: 1, flexBasis: CARD_MIN_WIDTH * useWindowDimensions().fontScale };

  if (products.data?.length === 0) return null;
  if (products.data) {
    return (
      <View role="radiogroup" aria-label="Plan" style={styles.cards}>
        {products.data.map((product) => (
          <PlanCard
            key={product.id}
            product={product}
            isSelected={product.id === selectedId}
            isDisabled={isDisabled}
            onSelect={() => onSelect(product.id)}
            style={cardStyle}
          />
        ))}
      </View>
    );
  }
  if (products.isFetching) {
    return (
      <SkeletonGroup label="Loading plans" style={styles.cards}>
        <Skeleton height={CARD_HEIGHT} radius={RADIUS.card} style={cardStyle} />
        <Skeleton height={CARD_HEIGHT} radius={RADIUS.card} style={cardStyle} />
      </SkeletonGroup>
    );
  }
  return (
    <Notice
      isAlert
      tone="warning"
      icon="cloud-off"
      title="The store is unavailable"
      message="Couldn’t load the plans. Check your connection, and that you’re signed in to the store."
      action={{ label: 'Try again', onPress: () => void products.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});

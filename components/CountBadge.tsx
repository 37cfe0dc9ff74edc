import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

const MAX_DISPLAYED_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** Hidden from screen readers: the parent's accessible name states the count. */
export function CountBadge({ count, isSmall = false }: { count: number; isSmall?: boolean }): ReactElement {
  const colors = useColors();
  const diameter = isSmall ? 17 : 20;
  return (
    <View
      aria-hidden
      style={[styles.badge, { minWidth: diameter, minHeight: diameter, backgroundColor: colors.badge }]}
    >
      <Text variant={isSmall ? 'smallLabel' : 'chip'} color="onBadge" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});

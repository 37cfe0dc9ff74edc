import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

/** Returns the padding that keeps content clear of the home indicator. The tab bar already covers that inset. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return SPACING.lg + (isInTab ? 0 : insets.bottom);
}

type ScrollProps = Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode' | 'onScroll'
> & {
  /** True when content has moved beneath the header. */
  isScrolled: boolean;
};

export function useScrollProps(onRefresh: (() => Promise<unknown>) | undefined): ScrollProps {
  const colors = useColors();
  // Tracks only the user's pull: showing the spinner for a background refetch would shift the content.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    isScrolled,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.xs),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={colors.control}
        colors={[colors.control]}
        progressBackgroundColor={colors.sheet}
      />
    ),
  };
}

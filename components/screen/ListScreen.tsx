import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, type ScreenProps } from '@/components/screen/Screen';
import { useBottomPadding, useScrollProps } from '@/components/screen/useScrollProps';
import { CARD_GAP, SCREEN_MARGIN, SPACING } from '@/constants/spacing';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'ItemSeparatorComponent' | 'onViewableItemsChanged'
>;

interface ListScreenProps<Item> extends ScreenProps, ListProps<Item> {
  /** Scrolls with the list. Its children are one card gap apart. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Shown in place of the rows when `data` is empty: a skeleton, an empty state or an error state. */
  placeholder?: ReactNode;
  /** Stays in view below the list. */
  footer?: ReactNode;
}

export function ListScreen<Item>({
  header,
  hasBanner,
  updatedAtMs,
  hasRefreshFailed,
  onRefresh,
  listHeader,
  listFooter,
  placeholder,
  footer,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { isScrolled, ...scrollProps } = useScrollProps(onRefresh);
  const paddingBottom = useBottomPadding();
  useScrollToTop(listRef);

  return (
    <Screen {...{ header, hasBanner, updatedAtMs, hasRefreshFailed, onRefresh, isScrolled }}>
      <FlashList
        ref={listRef}
        {...scrollProps}
        {...listProps}
        // A new sort order or filter must not scroll the list to follow a row.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom }}
        ListHeaderComponent={listHeader ? <View style={styles.listHeader}>{listHeader}</View> : null}
        ListFooterComponent={listFooter ? <View style={styles.listFooter}>{listFooter}</View> : null}
        ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
      />
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  listFooter: { gap: CARD_GAP, paddingTop: CARD_GAP },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: CARD_GAP, gap: SPACING.xs },
  placeholder: { flexGrow: 1, gap: CARD_GAP },
});

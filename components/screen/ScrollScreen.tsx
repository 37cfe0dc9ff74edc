import { useScrollToTop } from 'expo-router';
import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen, type ScreenProps } from '@/components/screen/Screen';
import { useBottomPadding, useScrollProps } from '@/components/screen/useScrollProps';
import { CARD_GAP, SCREEN_MARGIN, SPACING } from '@/constants/spacing';

interface ScrollScreenProps extends ScreenProps {
  /** Sits at the bottom of a short screen, and scrolls with a tall one. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollScreen({ footer, children, ...screenProps }: ScrollScreenProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { isScrolled, ...scrollProps } = useScrollProps(screenProps.onRefresh);
  const paddingBottom = useBottomPadding();
  useScrollToTop(scrollRef);

  return (
    <Screen {...screenProps} isScrolled={isScrolled}>
      <ScrollView
        ref={scrollRef}
        {...scrollProps}
        scrollEventThrottle={16}
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, gap: CARD_GAP },
  footer: { marginTop: 'auto', paddingTop: SPACING.sm, gap: SPACING.xs },
});

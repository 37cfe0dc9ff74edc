import { usePreventRemove } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/screen/goBack';
import { Text } from '@/components/Text';
import { DURATION_MS } from '@/constants/motion';
import { CARD_GAP, RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { useToast } from '@/contexts/ToastContext';
import { useColors } from '@/hooks/useColors';

const CLOSE_DRAG_DISTANCE = 100;
const CLOSE_DRAG_VELOCITY = 800;

interface BottomSheetProps {
  /** The accessible name, and the visible title unless `header` replaces it. */
  title: string;
  subtitle?: string;
  /** Replaces the title, the subtitle and the close button. It can be dragged, as they can. */
  header?: ReactNode;
  /** When it turns false, the sheet slides out and then leaves its route. */
  isOpen: boolean;
  /** Called for a drag, the backdrop, the close button and Android's back. The owner decides whether to close. */
  onRequestClose: () => void;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The whole content of a `transparentModal` route. */
export function BottomSheet({
  title,
  subtitle,
  header,
  isOpen,
  onRequestClose,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const colors = useColors();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  // The library reports the keyboard's height as a negative offset.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const isScrollable = contentHeight > visibleHeight + 1;

  // An earlier toast would cover the sheet's buttons.
  const { hideToast } = useToast();
  useEffect(() => hideToast(), [hideToast]);

  usePreventRemove(isOpen, () => onRequestClose());

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, { duration: isOpen ? DURATION_MS.sheetOpen : DURATION_MS.sheetClose }));
    if (isOpen) return;
    Keyboard.dismiss();
    const timer = setTimeout(goBack, DURATION_MS.sheetClose);
    return () => clearTimeout(timer);
  }, [isOpen, openProgress]);

  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      dragOffset.set(withTiming(0, { duration: DURATION_MS.sheetOpen }));
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) scheduleOnRN(onRequestClose);
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.get()) + SPACING.md,
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <View
      style={[styles.container, { paddingTop: topInset + SPACING.md, pointerEvents: isOpen ? 'auto' : 'box-only' }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={() => onRequestClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onRequestClose}
        style={[styles.sheet, { backgroundColor: colors.sheet, boxShadow: `0 -4px 24px ${colors.shadow}` }, sheetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={[styles.handle, { backgroundColor: colors.switchOff }]} />
            {header ?? (
              <View style={styles.header}>
                <View style={styles.titles}>
                  <Text role="heading" variant="sheetTitle">
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text
                      variant="secondary"
                      color="textSecondary"
                      numberOfLines={2}
                      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    >
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon="x" label="Close" onPress={onRequestClose} style={styles.closeButton} />
              </View>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          tabIndex={0}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.content, styles.footer, { borderColor: isScrollable ? colors.border : colors.sheet }]}>
            {footer}
          </View>
        ) : null}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dragArea: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.md, gap: SPACING.md },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.pill },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  closeButton: { marginRight: -SPACING.md },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: CARD_GAP },
  // The border shows that content continues beneath the buttons.
  footer: { paddingTop: CARD_GAP, borderTopWidth: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/Divider';
import { StatusBanner, type DataStatusProps } from '@/components/screen/StatusBanner';
import { useColors } from '@/hooks/useColors';

export interface ScreenProps extends DataStatusProps {
  /** Stays in view while the content scrolls. */
  header?: ReactNode;
  hasBanner?: boolean;
}

export function Screen({
  header,
  hasBanner = true,
  isScrolled,
  children,
  ...dataStatus
}: ScreenProps & { isScrolled: boolean; children: ReactNode }): ReactElement {
  const colors = useColors();
  // `SafeAreaView` measures its own position, so it would jump while a modal slides in.
  const { top: paddingTop } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop, backgroundColor: colors.page }]}>
      {hasBanner && <StatusBanner {...dataStatus} />}
      {header}
      <View style={!isScrolled && styles.invisible}>
        <Divider />
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  invisible: { opacity: 0 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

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
  children,
  ...dataStatus
}: ScreenProps & { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.screen, { backgroundColor: colors.page }]}>
      {hasBanner && <StatusBanner {...dataStatus} />}
      {header}
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

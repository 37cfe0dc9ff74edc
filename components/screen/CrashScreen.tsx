import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SCREEN_MARGIN } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const colors = useColors();
  return (
    <View role="main" onLayout={() => hideSplashScreen()} style={[styles.page, { backgroundColor: colors.page }]}>
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        title="Something went wrong"
        message="Pacelight couldn’t show this screen. Try again to reload it."
      >
        <Button label="Try again" size="small" onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: SCREEN_MARGIN },
});

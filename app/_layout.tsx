import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { AppProviders } from '@/contexts/AppProviders';
import { useAppState } from '@/contexts/ServicesContext';
import { useAlertLifecycle } from '@/features/alerts/hooks/useAlertLifecycle';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';

function RootNavigator(): ReactElement {
  const hasSession = useAppState((state) => state.session !== null);
  const hasAccount = useAppState((state) => state.selectedAccount !== null);
  useAlertLifecycle();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasSession && hasAccount}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={hasSession && !hasAccount}>
        <Stack.Screen name="(auth)/choose-account" />
      </Stack.Protected>
      <Stack.Protected guard={!hasSession}>
        <Stack.Screen name="(auth)/welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <StatusBar style="auto" />
      <AppProviders>
        <RootNavigator />
      </AppProviders>
    </ThemeProvider>
  );
}

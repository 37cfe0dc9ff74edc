import type { NativeStackNavigationOptions } from 'expo-router';
import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { AppProviders } from '@/contexts/AppProviders';
import { useAppState } from '@/contexts/ServicesContext';
import { useAlertLifecycle } from '@/features/alerts/hooks/useAlertLifecycle';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';

/** A deep link opens above the tabs, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' };
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

function RootNavigator(): ReactElement {
  const hasSession = useAppState((state) => state.session !== null);
  const hasAccount = useAppState((state) => state.selectedAccount !== null);
  useAlertLifecycle();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasSession && hasAccount}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="campaign/[id]" />
        <Stack.Screen name="ad-group/[id]" />
        <Stack.Screen name="ad/[id]" />
        <Stack.Screen name="communities" />
        <Stack.Screen name="history" />
        <Stack.Screen name="alerts" />
        <Stack.Screen name="widgets" />
        <Stack.Screen name="privacy" />
        <Stack.Screen name="accounts" options={MODAL_OPTIONS} />
        <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
        <Stack.Screen name="edit" options={SHEET_OPTIONS} />
        <Stack.Screen name="turn-on" options={SHEET_OPTIONS} />
        <Stack.Screen name="sort-campaigns" options={SHEET_OPTIONS} />
        <Stack.Screen name="share-campaigns" options={SHEET_OPTIONS} />
        <Stack.Screen name="delete-account" options={SHEET_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={hasSession && !hasAccount}>
        <Stack.Screen name="choose-account" />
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

import type { NativeStackNavigationOptions } from 'expo-router';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A deep link opens above the tabs, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' };
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** Every route in this group requires a session and a selected account. */
export default function AccountLayout(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="accounts" options={MODAL_OPTIONS} />
      <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
      <Stack.Screen name="edit" options={SHEET_OPTIONS} />
      <Stack.Screen name="turn-on" options={SHEET_OPTIONS} />
      <Stack.Screen name="sort-campaigns" options={SHEET_OPTIONS} />
      <Stack.Screen name="share-campaigns" options={SHEET_OPTIONS} />
      <Stack.Screen name="delete-account" options={SHEET_OPTIONS} />
    </Stack>
  );
}

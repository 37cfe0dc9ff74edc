import { router } from 'expo-router';

/** Leaves the current screen. One opened by a deep link has no history, so it gives way to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

import { Linking } from 'react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { BrowserSession } from '@/core/services/platform';

export function createBrowserSession(returnUrl: string): BrowserSession {
  return {
    returnUrl,
    async openAuthSession(authorizeUrl) {
      const result = await openAuthSessionAsync(authorizeUrl, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
    // An in-app browser would not hand a store's subscription link to the store's app.
    openUrl: (url) => Linking.openURL(url),
  };
}

import { AppState } from 'react-native';

import type { AppLifecycle } from '@/core/services/platform';

/** iOS reports `inactive` under a system sheet or prompt, when the app is still on screen. */
export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  onChange(listener) {
    let wasInForeground = appLifecycle.isInForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isInForeground = state !== 'background';
      if (isInForeground === wasInForeground) return;
      wasInForeground = isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  },
};

import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/core/services/platform';

export function createConnectivity(): Connectivity {
  // The reachability test would send periodic requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns the last known state, which can be stale after the app was suspended.
    isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
    onChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

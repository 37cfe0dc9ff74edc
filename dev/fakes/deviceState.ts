import { createStore } from 'zustand/vanilla';

import type { AppLifecycle, Connectivity } from '@/core/services/platform';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export interface FakeAppLifecycle extends AppLifecycle {
  setInForeground(isInForeground: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => true);
  return {
    isOnline: async () => store.getState(),
    onChange: (listener) => store.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => store.setState(isOnline),
  };
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const store = createStore(() => true);
  return {
    isInForeground: store.getState,
    onChange: (listener) => store.subscribe((isInForeground) => listener(isInForeground)),
    setInForeground: (isInForeground) => store.setState(isInForeground),
  };
}

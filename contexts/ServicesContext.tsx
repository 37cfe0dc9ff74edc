import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/core/services';
import type { AppState } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';
import { getRuntime } from '@/lib/runtime/runtime';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}

export function useRuntime(): Runtime {
  return getRuntime(useServices());
}

/** Renders again only when the result of `selector` changes identity. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useRuntime().store, selector);
}

import { QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import type { Limit } from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';

import { RequestError } from '@/core/requestError';
import type { Services } from '@/core/services';

import type { AppState, Session } from './appState';
import { INITIAL_APP_STATE } from './appState';

/** The state that the screens and the background check share. It does not depend on React. */
export interface Runtime {
  services: Services;
  store: StoreApi<AppState>;
  queryClient: QueryClient;
  /** Serializes the changes to the stored session, so that a late token write cannot follow its deletion. */
  runSessionChange: Limit;
}

const runtimes = new WeakMap<Services, Runtime>();

function createRuntime(services: Services): Runtime {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The request function owns retries, and `startDeviceSync` owns refetching on reconnect and foreground.
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  return { services, store: createStore(() => INITIAL_APP_STATE), queryClient, runSessionChange: pLimit(1) };
}

/** Returns the one runtime of `services`, so that all callers share the token refresh, the quotas and the cache. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}

export function requireSession({ store }: Runtime): Session {
  const { session } = store.getState();
  if (!session) throw new RequestError('unauthorized', 'session must be active, received null');
  return session;
}

export function getCurrentTimeMs({ services }: Runtime): number {
  return services.clock.getCurrentTime().getTime();
}

/** Reports the failure of work that no screen awaits. A `RequestError` is an expected condition, not a defect. */
export async function reportFailure({ services }: Runtime, work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    if (!(error instanceof RequestError)) await services.crashReporter.reportError(error, 'handled');
  }
}

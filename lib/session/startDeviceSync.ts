import type { Unsubscribe } from '@/core/services/platform';
import { refreshQueries } from '@/lib/queries/refreshQueries';
import { selectIsConnected } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';
import { reportFailure } from '@/lib/runtime/runtime';

import { syncEntitlement } from './syncEntitlement';

/** Keeps the store in step with the network and the stores, and refreshes on reconnect and in the foreground. */
export function startDeviceSync(runtime: Runtime): Unsubscribe {
  const { store, services } = runtime;

  function refreshAll(): void {
    void refreshQueries(runtime);
    void reportFailure(runtime, syncEntitlement(runtime));
  }

  function handleConnectivityChange(isOnline: boolean): void {
    if (isOnline === store.getState().isOnline) return;
    store.setState({ isOnline });
    if (isOnline) refreshAll();
  }

  const subscriptions = [
    services.connectivity.onChange(handleConnectivityChange),
    services.appLifecycle.onChange((isInForeground) => {
      if (isInForeground) refreshAll();
    }),
    services.billing.onChange((entitlement) => {
      if (selectIsConnected(store.getState())) store.setState({ entitlement });
    }),
    store.subscribe((state, previousState) => {
      if (state.session !== previousState.session) void reportFailure(runtime, syncEntitlement(runtime));
    }),
  ];
  // A background check can have loaded the session long before the first screen.
  void reportFailure(runtime, services.connectivity.isOnline().then(handleConnectivityChange));
  void reportFailure(runtime, syncEntitlement(runtime));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

import { useEffect } from 'react';

import { useAppState, useRuntime } from '@/contexts/ServicesContext';
import { getAlertSettingsStore } from '@/lib/alerts/alertSettingsStore';
import { selectIsConnected, selectIsPro, type AppState } from '@/lib/runtime/appState';
import { reportFailure } from '@/lib/runtime/runtime';

import { deactivateAlerts, runFirstCheck } from '../api/alertActivation';
import { requestAlertPermission } from '../api/alertStatus';
import { useNotificationResponses } from './useNotificationResponses';

function selectAreAlertsActive(state: AppState): boolean {
  return state.isLoaded && selectIsConnected(state) && selectIsPro(state);
}

/** Mount once, inside the root navigator. */
export function useAlertLifecycle(): void {
  const runtime = useRuntime();
  const isLoaded = useAppState((state) => state.isLoaded);
  const isOnline = useAppState((state) => state.isOnline);
  const session = useAppState((state) => state.session);
  const isActive = useAppState(selectAreAlertsActive);
  useNotificationResponses();

  useEffect(() => {
    if (!isLoaded) return;
    const { alerts } = runtime.services;
    void reportFailure(runtime, isActive ? alerts.setBackgroundCheckEnabled(true) : deactivateAlerts(runtime));
  }, [runtime, isLoaded, isActive]);

  useEffect(() => {
    if (isActive && isOnline) void reportFailure(runtime, runFirstCheck(runtime));
  }, [runtime, isActive, isOnline]);

  useEffect(() => {
    if (isOnline) void reportFailure(runtime, getAlertSettingsStore(runtime, session).syncSettings());
  }, [runtime, session, isOnline]);

  // Permission is first needed at a purchase or a subscriber's sign-in. A launch as Pro never asks.
  useEffect(
    () =>
      runtime.store.subscribe((state, previousState) => {
        if (previousState.isLoaded && !selectAreAlertsActive(previousState) && selectAreAlertsActive(state)) {
          void reportFailure(runtime, requestAlertPermission(runtime));
        }
      }),
    [runtime],
  );
}

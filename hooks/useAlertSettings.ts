import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppState, useRuntime } from '@/contexts/ServicesContext';
import { ALERT_TOGGLES } from '@/core/alertRules/settings';
import type { AlertSettings } from '@/core/services/alerts';
import { getAlertSettingsStore } from '@/lib/alerts/alertSettingsStore';
import { reportFailure } from '@/lib/runtime/runtime';

interface AlertSettingsState {
  /** The defaults until `isLoaded`. */
  settings: AlertSettings;
  isLoaded: boolean;
  enabledCount: number;
  kindCount: number;
  /** Rejects when the phone cannot store the change. The server's copy follows when there is a network. */
  updateSettings(changes: Partial<AlertSettings>): Promise<void>;
}

export function useAlertSettings(): AlertSettingsState {
  const runtime = useRuntime();
  const session = useAppState((state) => state.session);
  const store = getAlertSettingsStore(runtime, session);
  const { settings, isLoaded } = useStore(store.state);

  useEffect(() => {
    void reportFailure(runtime, store.loadSettings());
  }, [runtime, store]);

  return {
    settings,
    isLoaded,
    enabledCount: ALERT_TOGGLES.filter((toggle) => settings[toggle]).length,
    kindCount: ALERT_TOGGLES.length,
    async updateSettings(changes) {
      await store.updateSettings(changes);
      void reportFailure(runtime, store.syncSettings());
    },
  };
}

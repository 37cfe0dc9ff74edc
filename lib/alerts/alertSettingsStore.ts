import pLimit from 'p-limit';
import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { alertSettingsSchema, DEFAULT_ALERT_SETTINGS } from '@/core/alertRules/settings';
import type { AlertSettings } from '@/core/services/alerts';
import { readStoredValue, writeStoredValue, type StoredValue } from '@/lib/database/storedValues';
import { selectIsOffline, type Session } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';
import { ensureBackendUser } from '@/lib/session/syncEntitlement';

const settingsRecordSchema = z.object({
  settings: alertSettingsSchema,
  /** `unread`: the server's document has not been read since sign-in. `unsaved`: it lacks a local change. */
  syncStatus: z.enum(['unread', 'unsaved', 'synced']),
});

type SettingsRecord = z.infer<typeof settingsRecordSchema>;

const STORED_SETTINGS: StoredValue<SettingsRecord> = {
  key: 'alertSettings',
  scope: 'login',
  schema: settingsRecordSchema,
};

interface AlertSettingsStore {
  state: StoreApi<SettingsRecord & { isLoaded: boolean }>;
  loadSettings(): Promise<AlertSettings>;
  /** Resolves when the change is stored on the phone. */
  updateSettings(changes: Partial<AlertSettings>): Promise<void>;
  /** Reads or writes the server's document when `syncStatus` calls for it. */
  syncSettings(): Promise<void>;
}

function createAlertSettingsStore(runtime: Runtime, session: Session | null): AlertSettingsStore {
  const { backend, database } = runtime.services;
  const runExclusively = pLimit(1);
  const state: AlertSettingsStore['state'] = createStore(() => ({
    settings: DEFAULT_ALERT_SETTINGS,
    syncStatus: 'unread',
    isLoaded: session?.mode !== 'connected',
  }));

  /** Sample mode keeps its settings in memory. */
  function isLoginActive(): boolean {
    return session?.mode === 'connected' && !session.abortController.signal.aborted;
  }

  async function loadSettings(): Promise<AlertSettings> {
    const record = state.getState().isLoaded ? null : await readStoredValue(database, STORED_SETTINGS);
    if (!state.getState().isLoaded) state.setState({ ...record, isLoaded: true });
    return state.getState().settings;
  }

  async function storeRecord(record: SettingsRecord): Promise<void> {
    state.setState(record);
    if (isLoginActive()) await writeStoredValue(database, STORED_SETTINGS, record);
  }

  async function syncSettings(): Promise<void> {
    await loadSettings();
    if (!isLoginActive() || state.getState().syncStatus === 'synced' || selectIsOffline(runtime.store.getState()))
      return;
    await ensureBackendUser(runtime);
    if (!isLoginActive()) return;

    const { settings, syncStatus } = state.getState();
    if (syncStatus === 'unsaved') await backend.saveAlertSettings(settings);
    const serverSettings = syncStatus === 'unread' ? await backend.fetchAlertSettings() : null;
    const hasChangedSince = state.getState().settings !== settings;
    if (!hasChangedSince) await storeRecord({ settings: serverSettings ?? settings, syncStatus: 'synced' });
  }

  return {
    state,
    loadSettings,
    async updateSettings(changes) {
      if (!state.getState().isLoaded) await loadSettings();
      const settings = alertSettingsSchema.parse({ ...state.getState().settings, ...changes });
      await storeRecord({ settings, syncStatus: 'unsaved' });
    },
    syncSettings: () => runExclusively(syncSettings),
  };
}

const stores = new WeakMap<Session | Runtime, AlertSettingsStore>();

/** Each session has its own store, so the next login starts from the defaults. */
export function getAlertSettingsStore(runtime: Runtime, session: Session | null): AlertSettingsStore {
  const store = stores.get(session ?? runtime) ?? createAlertSettingsStore(runtime, session);
  stores.set(session ?? runtime, store);
  return store;
}

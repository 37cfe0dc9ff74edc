import type { Services } from '@/core/services';
import type { Unsubscribe } from '@/core/services/platform';
import type { WidgetSnapshot } from '@/core/widgetSnapshot';
import { readAccountSummary, subscribeToAccountChanges } from '@/lib/queries/readAccountSummary';
import { selectIsPro, selectIsSample, type AppState } from '@/lib/runtime/appState';
import { getRuntime, reportFailure, type Runtime } from '@/lib/runtime/runtime';
import { enqueueWidgetUpdate } from '@/lib/widgets/widgetQueue';

import { createWidgetSnapshot, NOT_LOADED_SNAPSHOT, UPGRADE_SNAPSHOT } from '../core/createWidgetSnapshot';

/** Returns `storedSnapshot` when the runtime has nothing better to show, and null when there is no session. */
function getNextSnapshot(runtime: Runtime, storedSnapshot: WidgetSnapshot | null): WidgetSnapshot | null {
  const state = runtime.store.getState();
  const account = state.selectedAccount;
  if (!state.session) return null;
  if (!selectIsPro(state)) return UPGRADE_SNAPSHOT;
  if (!account) return NOT_LOADED_SNAPSHOT;

  const summary = readAccountSummary(runtime, account);
  // The process can end before an optimistic change is confirmed or reverted.
  const hasPendingChanges = Object.keys(state.pendingChangesByAccountId[account.id] ?? {}).length > 0;
  if (summary.status !== 'ready' || hasPendingChanges) {
    return storedSnapshot?.figures?.accountId === account.id ? storedSnapshot : NOT_LOADED_SNAPSHOT;
  }
  const { locale } = runtime.services.settings;
  return createWidgetSnapshot(account, summary, { locale, isSample: selectIsSample(state) });
}

async function updateSnapshot(runtime: Runtime): Promise<void> {
  const { widgetStore } = runtime.services;
  const storedSnapshot = await widgetStore.readSnapshot();
  // No await separates the read of the session from the write, so the write cannot follow a Disconnect.
  const snapshot = getNextSnapshot(runtime, storedSnapshot);
  if (JSON.stringify(snapshot) === JSON.stringify(storedSnapshot)) return;
  await (snapshot ? widgetStore.writeSnapshot(snapshot) : widgetStore.clearSnapshot());
}

function affectsWidgets(state: AppState, previousState: AppState): boolean {
  return (
    state.isLoaded !== previousState.isLoaded ||
    state.session !== previousState.session ||
    state.selectedAccount !== previousState.selectedAccount ||
    selectIsPro(state) !== selectIsPro(previousState)
  );
}

/** Keeps the widgets' snapshot equal to the selected account's cached summary. It makes no request. */
export function startWidgetSync(services: Services): Unsubscribe {
  const runtime = getRuntime(services);
  let isUpdateQueued = false;

  function requestUpdate(): void {
    // Until the stored session and its cache are loaded, the state says nothing about the user.
    if (isUpdateQueued || !runtime.store.getState().isLoaded) return;
    isUpdateQueued = true;
    const update = enqueueWidgetUpdate(runtime, () => {
      isUpdateQueued = false;
      return updateSnapshot(runtime);
    });
    void reportFailure(runtime, update);
  }

  const subscriptions = [
    runtime.store.subscribe((state, previousState) => {
      if (affectsWidgets(state, previousState)) requestUpdate();
    }),
    subscribeToAccountChanges(runtime, (accountId) => {
      if (accountId === runtime.store.getState().selectedAccount?.id) requestUpdate();
    }),
  ];
  requestUpdate();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

import type { Services } from '@/core/services';
import { pruneAlertLog } from '@/lib/alerts/alertLog';
import { getAlertSettingsStore } from '@/lib/alerts/alertSettingsStore';
import { deleteCheckState } from '@/lib/alerts/checkState';
import { startOrJoinCheck } from '@/lib/queries/runningChecks';
import { selectIsPro, type Session } from '@/lib/runtime/appState';
import { getCurrentTimeMs, getRuntime, reportFailure, type Runtime } from '@/lib/runtime/runtime';
import { loadSession } from '@/lib/session/startSession';
import { syncEntitlement } from '@/lib/session/syncEntitlement';
import { waitForWidgetUpdates } from '@/lib/widgets/widgetQueue';

import { checkAllAccounts } from './checkAllAccounts';

/** Runs after the expired login's cleanup, which dismisses every notification. */
function postReconnectNotice({ services, store, runSessionChange }: Runtime): Promise<void> {
  return runSessionChange(async () => {
    const { session, preferences } = store.getState();
    if (session || !preferences.needsReconnect) return;
    await services.alerts.postNotification(
      'reconnect',
      'Reconnect to keep getting alerts',
      'Your Reddit sign-in has ended. Open Pacelight to connect again.',
    );
  });
}

async function checkLogin(runtime: Runtime, session: Session): Promise<void> {
  const { connectivity, database } = runtime.services;
  const { signal } = session.abortController;
  // Without a screen, nothing else keeps `isOnline` current.
  const isOnline = await connectivity.isOnline();
  runtime.store.setState({ isOnline });
  await syncEntitlement(runtime);
  if (signal.aborted) return;
  if (!selectIsPro(runtime.store.getState())) return deleteCheckState(database);
  if (!isOnline) return;

  await Promise.all([
    pruneAlertLog(database, getCurrentTimeMs(runtime)),
    reportFailure(runtime, getAlertSettingsStore(runtime, session).syncSettings()),
  ]);
  if (!signal.aborted) await checkAllAccounts(runtime, session);
}

async function runCheck(runtime: Runtime, session: Session): Promise<void> {
  const wasPro = selectIsPro(runtime.store.getState());
  await checkLogin(runtime, session);
  if (wasPro && session.abortController.signal.aborted) await postReconnectNotice(runtime);
}

async function checkStoredSession(runtime: Runtime): Promise<void> {
  await loadSession(runtime);
  const { session } = runtime.store.getState();
  if (session?.mode !== 'connected') return;
  await startOrJoinCheck(session, () => runCheck(runtime, session));
}

/** Checks every account and posts its new alerts. A call during a running check joins it. It never rejects. */
export async function runBackgroundCheck(services: Services): Promise<void> {
  const runtime = getRuntime(services);
  await reportFailure(runtime, checkStoredSession(runtime));
  await waitForWidgetUpdates(runtime);
}

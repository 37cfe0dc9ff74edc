import { deleteLoginData } from '@/lib/database/storedValues';
import { selectIsConnected, SIGNED_OUT_STATE } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';
import { reportFailure } from '@/lib/runtime/runtime';

import { updatePreferences } from './preferences';
import { deleteTokens, readTokens } from './tokenStorage';

/** Cancels every read and unsent write, and empties the in-memory cache. */
function resetSessionState({ store, queryClient }: Runtime): void {
  store.getState().session?.abortController.abort();
  store.setState(SIGNED_OUT_STATE);
  queryClient.clear();
}

/** A step that fails does not stop the others. None needs the network. */
async function runCleanupSteps(runtime: Runtime, steps: Promise<void>[]): Promise<void> {
  await Promise.all(steps.map((step) => reportFailure(runtime, step)));
}

function deleteLoginState(runtime: Runtime): Promise<void> {
  const { alerts, backend, billing, database, keychain, shareSheet, widgetStore } = runtime.services;
  // Firebase signs out only after its start-up request, which can hang on a bad connection.
  void reportFailure(runtime, backend.signOut());
  return runCleanupSteps(runtime, [
    billing.clearEntitlement(),
    deleteLoginData(database),
    deleteTokens(keychain),
    shareSheet.deleteSharedFiles(),
    alerts.setBackgroundCheckEnabled(false),
    alerts.dismissNotifications(),
    widgetStore.clearSnapshot(),
  ]);
}

/** Resolves when the phone is cleared. It does not wait for the revocation, which fails offline. */
export async function disconnectLogin(runtime: Runtime): Promise<void> {
  const { backend, keychain } = runtime.services;
  resetSessionState(runtime);
  await runtime.runSessionChange(async () => {
    const pendingTokens = readTokens(keychain);
    await reportFailure(runtime, pendingTokens);
    void reportFailure(
      runtime,
      pendingTokens.then((tokens) => tokens && backend.revokeToken(tokens.refreshToken)),
    );
    await deleteLoginState(runtime);
  });
}

/** Ends a login whose refresh token is refused or missing. Welcome then reads "Please reconnect." */
export async function expireLogin(runtime: Runtime): Promise<void> {
  if (!selectIsConnected(runtime.store.getState())) return;
  const pendingPreferences = updatePreferences(runtime, { needsReconnect: true });
  resetSessionState(runtime);
  await Promise.all([pendingPreferences, runtime.runSessionChange(() => deleteLoginState(runtime))]);
}

export async function exitSampleMode(runtime: Runtime, { shouldSignIn }: { shouldSignIn: boolean }): Promise<void> {
  const { alerts, widgetStore } = runtime.services;
  runtime.store.setState({ isSignInRequested: shouldSignIn });
  resetSessionState(runtime);
  await runtime.runSessionChange(() =>
    runCleanupSteps(runtime, [
      updatePreferences(runtime, { sampleMode: false }),
      alerts.dismissNotifications(),
      widgetStore.clearSnapshot(),
    ]),
  );
}

import { DEFAULT_PREFERENCES } from '@/core/preferences';
import type { RedditTokens } from '@/core/services/backend';
import { deleteLoginData, readStoredValue, writeStoredValue } from '@/lib/database/storedValues';
import { persistQueries, pruneCache, restoreQueries } from '@/lib/queries/cachePersistence';
import { createRedditApi } from '@/lib/reddit/createRedditApi';
import type { Session } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';
import { reportFailure } from '@/lib/runtime/runtime';
import { createSampleApi } from '@/lib/sample/createSampleApi';

import { createTokenProvider } from './createTokenProvider';
import { expireLogin } from './endSession';
import { applyPreferences, updatePreferences } from './preferences';
import { STORED_LOGIN_MARKER, STORED_PREFERENCES, STORED_SELECTED_ACCOUNT } from './storedSession';
import { deleteTokens, readTokens, writeTokens } from './tokenStorage';

function createConnectedSession(runtime: Runtime): Session {
  const { settings, clock } = runtime.services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const tokenProvider = createTokenProvider(runtime, signal, () => expireLogin(runtime));
  const api = createRedditApi({
    settings,
    clock,
    tokenProvider,
    onThrottleChange: (isThrottled) => {
      if (!signal.aborted) runtime.store.setState({ isThrottled });
    },
  });
  persistQueries(runtime, signal);
  return { mode: 'connected', api, abortController, restoreBackendUser: tokenProvider.restoreBackendUser };
}

async function openSampleSession({ services, store }: Runtime): Promise<void> {
  const api = createSampleApi(services.clock, Intl.DateTimeFormat().resolvedOptions().timeZone);
  const { accounts } = await api.fetchAccountDirectory();
  store.setState({
    session: { mode: 'sample', api, abortController: new AbortController() },
    selectedAccount: accounts[0] ?? null,
  });
}

async function openStoredLogin(runtime: Runtime): Promise<void> {
  const { billing, database } = runtime.services;
  const [selectedAccount, entitlement] = await Promise.all([
    readStoredValue(database, STORED_SELECTED_ACCOUNT),
    billing.getEntitlement(),
  ]);
  runtime.store.setState({ session: createConnectedSession(runtime), selectedAccount, entitlement });
  await Promise.all([restoreQueries(runtime, null), selectedAccount && restoreQueries(runtime, selectedAccount.id)]);
  void reportFailure(runtime, pruneCache(runtime));
}

async function readStoredSession(runtime: Runtime): Promise<void> {
  const { connectivity, database, keychain } = runtime.services;
  const [preferences, hasLoginMarker, isOnline] = await Promise.all([
    readStoredValue(database, STORED_PREFERENCES),
    readStoredValue(database, STORED_LOGIN_MARKER),
    connectivity.isOnline(),
  ]);
  applyPreferences(runtime, preferences ?? DEFAULT_PREFERENCES);
  runtime.store.setState({ isOnline });
  if (hasLoginMarker) return openStoredLogin(runtime);
  await reportFailure(runtime, deleteTokens(keychain));
  if (preferences?.sampleMode) await openSampleSession(runtime);
}

/** Android drops keychain values that it cannot decrypt. A locked keychain proves nothing, and keeps the login. */
async function expireLoginWithoutTokens(runtime: Runtime): Promise<void> {
  const [result] = await Promise.allSettled([readTokens(runtime.services.keychain)]);
  if (result.status === 'fulfilled' && result.value === null) await expireLogin(runtime);
}

const pendingLoads = new WeakMap<Runtime, Promise<void>>();

/** Loads the preferences, the session and the selected account's cache, once. It makes no request. */
export function loadSession(runtime: Runtime): Promise<void> {
  const pendingLoad =
    pendingLoads.get(runtime) ??
    runtime
      .runSessionChange(() => readStoredSession(runtime))
      .then(() => expireLoginWithoutTokens(runtime))
      .then(() => runtime.store.setState({ isLoaded: true }))
      .catch((error: unknown) => {
        pendingLoads.delete(runtime);
        throw error;
      });
  pendingLoads.set(runtime, pendingLoad);
  return pendingLoad;
}

export function startSampleSession(runtime: Runtime): Promise<void> {
  return runtime.runSessionChange(async () => {
    if (runtime.store.getState().session) return;
    await updatePreferences(runtime, { sampleMode: true });
    await openSampleSession(runtime);
  });
}

export function startConnectedSession(runtime: Runtime, tokens: RedditTokens): Promise<void> {
  const { database, keychain } = runtime.services;
  return runtime.runSessionChange(async () => {
    if (runtime.store.getState().session) return;
    // The process can have ended in the middle of the previous Disconnect.
    await deleteLoginData(database);
    await writeTokens(keychain, tokens);
    await writeStoredValue(database, STORED_LOGIN_MARKER, true);
    await updatePreferences(runtime, { sampleMode: false, needsReconnect: false });
    runtime.store.setState({ session: createConnectedSession(runtime) });
  });
}

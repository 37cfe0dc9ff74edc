import {
  signInAnonymously,
  signInWithCustomToken,
  signOut,
  type Auth,
  type User,
  type UserCredential,
} from 'firebase/auth';
import { doc, getDoc, setDoc, type DocumentReference } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { RequestError } from '@/core/requestError';
import type { AlertSettings } from '@/core/services/alerts';
import type { Backend } from '@/core/services/backend';
import type { Callables } from '@/functions/contract';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';

import { convertFirebaseError } from './convertFirebaseError';
import type { FirebaseClients } from './createFirebaseClients';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Calls `createClients` at the first use, because Firebase Auth requests its stored user as soon as it starts. */
export function createBackend(
  createClients: () => FirebaseClients,
  { timeoutMs = DEFAULT_TIMEOUT_MS }: { timeoutMs?: number } = {},
): Backend {
  let clients: FirebaseClients | undefined;
  let signOutCount = 0;

  function getClients(): FirebaseClients {
    clients ??= createClients();
    return clients;
  }

  // The SDK's own timeouts leave out the refresh of the ID token that precedes a request.
  async function runRequest<Result>(name: string, sendRequest: () => Promise<Result>): Promise<Result> {
    const timeoutError = new RequestError('timeout', `${name} did not complete within ${timeoutMs} ms`);
    try {
      return await rejectAfterTimeout(sendRequest(), timeoutMs, timeoutError);
    } catch (error) {
      throw convertFirebaseError(error);
    }
  }

  function callFunction<Name extends keyof Callables>(
    name: Name,
    data: Callables[Name]['request'],
  ): Promise<Callables[Name]['response']> {
    const { functions } = getClients();
    const callable = httpsCallable<typeof data, Callables[Name]['response']>(functions, name, { timeout: timeoutMs });
    return runRequest(name, async () => (await callable(data)).data);
  }

  async function getUser(): Promise<User | null> {
    const { auth } = getClients();
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function getUserId(): Promise<string | null> {
    const user = await getUser();
    return user && !user.isAnonymous ? user.uid : null;
  }

  /** The SDK cannot cancel a sign-in, so one that completes after `signOut` is undone. */
  function runSignIn(signIn: (auth: Auth) => Promise<UserCredential | null>): Promise<void> {
    const { auth } = getClients();
    const initialSignOutCount = signOutCount;
    return runRequest('Sign-in', async () => {
      const credential = await signIn(auth);
      if (signOutCount !== initialSignOutCount) {
        if (credential?.user === auth.currentUser) {
          await signOut(auth);
        }
        throw new RequestError('aborted', 'signOut was called during the sign-in');
      }
    });
  }

  async function getAlertSettingsDocument(): Promise<DocumentReference<AlertSettings>> {
    const userId = await getUserId();
    if (userId === null) {
      throw new RequestError('forbidden', 'alertSettings needs a connected Firebase user');
    }
    return doc(getClients().firestore, 'alertSettings', userId) as DocumentReference<AlertSettings>;
  }

  return {
    getUserId,
    ensureUser: () => runSignIn(async (auth) => ((await getUser()) ? null : signInAnonymously(auth))),
    signInWithCustomToken: (customToken) => runSignIn((auth) => signInWithCustomToken(auth, customToken)),
    signOut() {
      signOutCount += 1;
      return signOut(getClients().auth);
    },
    exchangeCode: (code, verifier) => callFunction('exchangeCode', { code, verifier }),
    refreshAccessToken: (refreshToken, { includeCustomToken }) =>
      callFunction('refreshAccessToken', { refreshToken, includeCustomToken }),
    async revokeToken(refreshToken) {
      await callFunction('revokeToken', { refreshToken });
    },
    verifyPurchase: (purchase) => callFunction('verifyPurchase', { purchase }),
    async deleteAccount() {
      await callFunction('deleteAccount', null);
    },
    fetchAlertSettings: () =>
      runRequest('fetchAlertSettings', async () => (await getDoc(await getAlertSettingsDocument())).data() ?? null),
    saveAlertSettings: (settings) =>
      runRequest('saveAlertSettings', async () => setDoc(await getAlertSettingsDocument(), settings)),
  };
}

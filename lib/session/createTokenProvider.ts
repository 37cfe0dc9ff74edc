import type { AccessTokenProvider } from '@/core/adsApi';
import { MINUTE_MS } from '@/core/dates';
import { assertNotAborted, hasErrorCode, RequestError } from '@/core/requestError';
import type { RedditTokens } from '@/core/services/backend';
import type { Runtime } from '@/lib/runtime/runtime';
import { getCurrentTimeMs } from '@/lib/runtime/runtime';

import { readTokens, writeTokens } from './tokenStorage';

const EXPIRY_MARGIN_MS = MINUTE_MS;

type RefreshResult = RedditTokens & { customToken?: string };

export interface TokenProvider extends AccessTokenProvider {
  /** Refreshes the tokens, and signs in to Firebase with the custom token of the response. */
  restoreBackendUser(): Promise<void>;
}

/** `onTokenRefused` runs when Reddit refuses the refresh token that the keychain still holds, or none is left. */
export function createTokenProvider(
  runtime: Runtime,
  sessionSignal: AbortSignal,
  onTokenRefused: () => Promise<void>,
): TokenProvider {
  const { backend, keychain } = runtime.services;
  let cachedTokens: RedditTokens | null = null;
  let pendingRefresh: Promise<RefreshResult> | null = null;
  let pendingRestore: Promise<void> | null = null;

  async function loadStoredTokens(): Promise<RedditTokens> {
    const tokens = await readTokens(keychain).catch((cause: unknown) => {
      throw new RequestError('network', 'keychain read failed', { cause });
    });
    assertNotAborted(sessionSignal);
    if (tokens) return tokens;
    await onTokenRefused();
    throw new RequestError('unauthorized', 'keychain holds no refresh token');
  }

  async function requestTokens(includeCustomToken: boolean): Promise<RefreshResult> {
    const { refreshToken } = await loadStoredTokens();
    try {
      return await backend.refreshAccessToken(refreshToken, { includeCustomToken });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw new RequestError('network', 'refreshAccessToken failed without a refusal', { cause: error });
      }
      const storedTokens = await loadStoredTokens();
      if (storedTokens.refreshToken !== refreshToken) return storedTokens;
      await onTokenRefused();
      throw error;
    }
  }

  async function runRefresh(includeCustomToken: boolean): Promise<RefreshResult> {
    const tokens = await requestTokens(includeCustomToken);
    await runtime.runSessionChange(async () => {
      assertNotAborted(sessionSignal);
      await writeTokens(keychain, tokens);
    });
    assertNotAborted(sessionSignal);
    cachedTokens = tokens;
    return tokens;
  }

  function refreshTokens(includeCustomToken: boolean): Promise<RefreshResult> {
    pendingRefresh ??= runRefresh(includeCustomToken).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  /** The sign-in is outside the shared refresh, so that a request to Reddit never waits for Firebase Auth. */
  async function runRestore(): Promise<void> {
    // A refresh that is already in flight did not ask for a custom token.
    await pendingRefresh;
    const { customToken } = await refreshTokens(true);
    assertNotAborted(sessionSignal);
    if (customToken) await backend.signInWithCustomToken(customToken);
  }

  async function getTokens(): Promise<RedditTokens> {
    assertNotAborted(sessionSignal);
    if (cachedTokens) return cachedTokens;
    const storedTokens = await loadStoredTokens();
    // A refresh can have finished during the read.
    cachedTokens ??= storedTokens;
    return cachedTokens;
  }

  return {
    async getAccessToken() {
      const tokens = await getTokens();
      const isExpired = tokens.expiresAt - EXPIRY_MARGIN_MS <= getCurrentTimeMs(runtime);
      return (isExpired ? await refreshTokens(false) : tokens).accessToken;
    },
    async replaceAccessToken(rejectedToken) {
      const tokens = await getTokens();
      return (tokens.accessToken === rejectedToken ? await refreshTokens(false) : tokens).accessToken;
    },
    restoreBackendUser() {
      pendingRestore ??= runRestore().finally(() => {
        pendingRestore = null;
      });
      return pendingRestore;
    },
  };
}

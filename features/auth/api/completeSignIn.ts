import { assertNotAborted, RequestError } from '@/core/requestError';
import type { Backend, RedditTokens } from '@/core/services/backend';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import type { Runtime } from '@/lib/runtime/runtime';
import { startConnectedSession } from '@/lib/session/startSession';

import { parseReturnLink } from '../core/authorization';
import { takeVerifier } from './pendingSignIn';

/** `unmatched` means that the link's `state` belongs to no pending attempt. */
export type SignInOutcome = 'connected' | 'declined' | 'unmatched';

async function exchangeCode(
  backend: Backend,
  code: string,
  verifier: string,
  signal: AbortSignal,
): Promise<RedditTokens> {
  await backend.ensureUser();
  assertNotAborted(signal);
  const { customToken, ...tokens } = await backend.exchangeCode(code, verifier);
  assertNotAborted(signal);
  await backend.signInWithCustomToken(customToken);
  return tokens;
}

/** Exchanges the code of `returnUrl` and starts the session. After a timeout, a late response signs nobody in. */
export async function completeSignIn(runtime: Runtime, returnUrl: string): Promise<SignInOutcome> {
  const { backend, keychain, settings } = runtime.services;
  const { state, code, isDeclined } = parseReturnLink(returnUrl);
  // When Android recreates the activity, the old and the new Welcome both receive the link. One gets the verifier.
  const verifier = await runtime.runSessionChange(() => takeVerifier(keychain, state));
  if (verifier === null) return 'unmatched';
  if (isDeclined) return 'declined';
  if (code === null) throw new RequestError('refused', 'returnUrl has no code parameter');

  const controller = new AbortController();
  const tokens = await rejectAfterTimeout(
    exchangeCode(backend, code, verifier, controller.signal),
    settings.requestTimeoutMs,
    new RequestError('timeout', `sign-in did not complete within ${settings.requestTimeoutMs} ms`),
  ).finally(() => controller.abort());
  await startConnectedSession(runtime, tokens);
  return 'connected';
}

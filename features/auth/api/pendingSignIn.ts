import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { z } from 'zod/v3';

import { parseJson } from '@/core/parseJson';
import type { Services } from '@/core/services';
import type { Keychain } from '@/core/services/platform';
import { encodeOAuthState } from '@/functions/contract';

const PENDING_SIGN_IN_KEY = 'reddit.pendingSignIn';

const pendingSignInSchema = z.object({ verifier: z.string(), state: z.string() });

/** Stores a new verifier before the browser opens, because Android can end the app meanwhile. Returns the `state`. */
export async function createPendingSignIn({ keychain, browserSession }: Services): Promise<string> {
  const verifier = `${randomUUID()}${randomUUID()}`;
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
  const state = encodeOAuthState({ nonce: randomUUID(), challenge, returnUrl: browserSession.returnUrl });
  await keychain.setItem(PENDING_SIGN_IN_KEY, JSON.stringify({ verifier, state }));
  return state;
}

/** Returns the verifier of the attempt with `state`, and deletes it. Returns null for any other `state`. */
export async function takeVerifier(keychain: Keychain, state: string | null): Promise<string | null> {
  const pendingSignIn = parseJson((await keychain.getItem(PENDING_SIGN_IN_KEY)) ?? '', pendingSignInSchema);
  if (pendingSignIn?.state !== state) return null;
  await keychain.deleteItem(PENDING_SIGN_IN_KEY);
  return pendingSignIn.verifier;
}

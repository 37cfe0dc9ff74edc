import { createHash } from 'node:crypto';

import { EncryptJWT, jwtDecrypt } from 'jose';

const CODE_LIFETIME_SECONDS = 600;

function computeSha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Reddit has no PKCE. Binding `code` to `challenge` makes the return link useless to an app that intercepts it. */
export function encryptCode(claims: { code: string; challenge: string }, secret: string, now: Date): Promise<string> {
  return new EncryptJWT(claims)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(Math.floor(now.getTime() / 1000) + CODE_LIFETIME_SECONDS)
    .encrypt(computeSha256(secret));
}

/** Returns null when `encryptedCode` is invalid or expired, or when `verifier` does not match its challenge. */
export async function decryptCode(encryptedCode: string, verifier: string, secret: string): Promise<string | null> {
  try {
    const { payload } = await jwtDecrypt<{ code: string; challenge: string }>(encryptedCode, computeSha256(secret), {
      keyManagementAlgorithms: ['dir'],
    });
    return payload.challenge === computeSha256(verifier).toString('hex') ? payload.code : null;
  } catch {
    return null;
  }
}

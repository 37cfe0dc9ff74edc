import { z } from 'zod/v3';

import { parseJson } from '@/core/parseJson';
import type { RedditTokens } from '@/core/services/backend';
import type { Keychain } from '@/core/services/platform';

// Two keys keep each value under the keychain's limit of 2 KB.
const REFRESH_TOKEN_KEY = 'reddit.refreshToken';
const ACCESS_TOKEN_KEY = 'reddit.accessToken';

const accessTokenSchema = z.object({ accessToken: z.string(), expiresAt: z.number(), scopes: z.array(z.string()) });
const EXPIRED_ACCESS_TOKEN = { accessToken: '', expiresAt: 0, scopes: [] };

/** Returns null when there is no refresh token. Rejects while the keychain is locked. */
export async function readTokens(keychain: Keychain): Promise<RedditTokens | null> {
  const [refreshToken, accessTokenJson] = await Promise.all([
    keychain.getItem(REFRESH_TOKEN_KEY),
    keychain.getItem(ACCESS_TOKEN_KEY),
  ]);
  if (refreshToken === null) return null;
  return { ...(parseJson(accessTokenJson ?? '', accessTokenSchema) ?? EXPIRED_ACCESS_TOKEN), refreshToken };
}

export async function writeTokens(keychain: Keychain, tokens: RedditTokens): Promise<void> {
  const { accessToken, expiresAt, scopes, refreshToken } = tokens;
  await keychain.setItem(REFRESH_TOKEN_KEY, refreshToken);
  await keychain.setItem(ACCESS_TOKEN_KEY, JSON.stringify({ accessToken, expiresAt, scopes }));
}

export async function deleteTokens(keychain: Keychain): Promise<void> {
  await Promise.all([keychain.deleteItem(REFRESH_TOKEN_KEY), keychain.deleteItem(ACCESS_TOKEN_KEY)]);
}

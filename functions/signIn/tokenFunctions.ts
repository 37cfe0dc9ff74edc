import { getAuth } from 'firebase-admin/auth';
import { HttpsError, onCall } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import { parseRequestData, type CallableResponse } from '../callable';
import { oauthConfig, redditConfig } from '../config';
import { decryptCode } from './encryptedCode';
import { exchangeRedditCode, fetchRedditUserId, refreshRedditTokens, revokeRedditToken } from './redditClient';
import { deriveUserId } from './userId';

const credentialSchema = z.string().min(1).max(4096);
const exchangeSchema = z.object({ code: credentialSchema, verifier: credentialSchema });
const refreshSchema = z.object({ refreshToken: credentialSchema, includeCustomToken: z.boolean() });
const revokeSchema = z.object({ refreshToken: credentialSchema });

async function createCustomToken(accessToken: string): Promise<string> {
  return getAuth().createCustomToken(deriveUserId(await fetchRedditUserId(accessToken)));
}

export const exchangeCode = onCall(
  { secrets: [redditConfig.clientSecret, oauthConfig.codeSecret] },
  async (request): CallableResponse<'exchangeCode'> => {
    if (!request.auth) {
      throw new HttpsError('unauthenticated', 'The caller must be signed in, anonymously or otherwise');
    }
    const { code, verifier } = parseRequestData(request, exchangeSchema);
    const redditCode = await decryptCode(code, verifier, oauthConfig.codeSecret.value());
    if (redditCode === null) {
      throw new HttpsError('invalid-argument', 'data.code is invalid or expired, or does not match data.verifier');
    }
    const tokens = await exchangeRedditCode(redditCode);
    return { ...tokens, customToken: await createCustomToken(tokens.accessToken) };
  },
);

/** Needs no Firebase user: the refresh token is the credential, and this is how a lost user is restored. */
export const refreshAccessToken = onCall(
  { secrets: [redditConfig.clientSecret] },
  async (request): CallableResponse<'refreshAccessToken'> => {
    const { refreshToken, includeCustomToken } = parseRequestData(request, refreshSchema);
    const tokens = await refreshRedditTokens(refreshToken);
    if (!includeCustomToken) {
      return tokens;
    }
    try {
      return { ...tokens, customToken: await createCustomToken(tokens.accessToken) };
    } catch (error) {
      // Reddit may have replaced the refresh token, so the new tokens must reach the app regardless.
      warn('refreshAccessToken omitted customToken', { reason: String(error) });
      return tokens;
    }
  },
);

export const revokeToken = onCall(
  { secrets: [redditConfig.clientSecret] },
  async (request): CallableResponse<'revokeToken'> => {
    await revokeRedditToken(parseRequestData(request, revokeSchema).refreshToken);
    return null;
  },
);

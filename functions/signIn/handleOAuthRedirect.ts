import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { oauthConfig } from '../config';
import type { OAuthState } from '../contract';
import { encryptCode } from './encryptedCode';

const parameterSchema = z.string().min(1).max(2048);

const querySchema = z.union([
  z.object({ state: parameterSchema, error: parameterSchema }),
  z.object({ state: parameterSchema, code: parameterSchema }),
]);

const stateSchema = z.object({
  nonce: z.string().min(1),
  challenge: z.string().regex(/^[0-9a-f]{64}$/),
  returnUrl: z.string(),
});

function decodeOAuthState(state: string): OAuthState | null {
  try {
    return stateSchema.parse(JSON.parse(Buffer.from(state, 'base64url').toString()));
  } catch {
    return null;
  }
}

function isListedReturnUrl(returnUrl: string): boolean {
  const listedUrls = oauthConfig.returnUrls.value().split(',');
  return listedUrls.some((listedUrl) => listedUrl.trim() === returnUrl);
}

export const handleOAuthRedirect = onRequest({ secrets: [oauthConfig.codeSecret] }, async (request, response) => {
  response.set('Cache-Control', 'no-store');
  const query = querySchema.safeParse(request.query).data;
  const state = query && decodeOAuthState(query.state);
  if (!state || !isListedReturnUrl(state.returnUrl)) {
    response.status(400).type('text').send('This sign-in link isn’t valid. Go back to Pacelight and connect again.');
    return;
  }

  const returnLink = new URL(state.returnUrl);
  if ('error' in query) {
    returnLink.searchParams.set('error', query.error);
  } else {
    const claims = { code: query.code, challenge: state.challenge };
    returnLink.searchParams.set('code', await encryptCode(claims, oauthConfig.codeSecret.value(), new Date()));
  }
  returnLink.searchParams.set('state', query.state);
  response.redirect(returnLink.href);
});

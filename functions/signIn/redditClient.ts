import { z } from 'zod';

import { createRefusalError } from '../callable';
import { oauthConfig, redditConfig } from '../config';
import type { RedditTokens } from '../contract';
import { fetchUpstream, parseUpstreamBody, reportOutage, type UpstreamResponse } from '../upstream';

const refusalSchema = z.object({ error: z.literal(['invalid_grant', 400]) });

const tokenSchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().nullish(),
  expires_in: z.number().positive(),
  scope: z.string(),
});

const profileSchema = z.object({ data: z.object({ reddit_user_id: z.string().min(1) }) });

function postOAuthForm(path: string, form: Record<string, string>): Promise<UpstreamResponse> {
  const credentials = btoa(`${redditConfig.clientId.value()}:${redditConfig.clientSecret.value()}`);
  return fetchUpstream(`Reddit ${path}`, `${redditConfig.oauthUrl.value()}${path}`, {
    method: 'POST',
    headers: { Authorization: `Basic ${credentials}`, 'User-Agent': redditConfig.userAgent.value() },
    body: new URLSearchParams(form),
  });
}

async function requestTokens(form: Record<string, string>): Promise<RedditTokens> {
  const response = await postOAuthForm('/access_token', form);
  // Reddit refuses a code with status 200 and a refresh token with 400. A 401 refuses our client credentials instead.
  if ([200, 400].includes(response.status) && refusalSchema.safeParse(response.body).success) {
    throw createRefusalError('invalidGrant', `Reddit refused the ${form.grant_type} grant`);
  }
  const body = parseUpstreamBody(response, tokenSchema);
  const refreshToken = body.refresh_token || form.refresh_token;
  if (!refreshToken) {
    throw reportOutage('Reddit returned no refresh_token; the authorization needs duration=permanent');
  }
  return {
    accessToken: body.access_token,
    refreshToken,
    expiresAt: Date.now() + body.expires_in * 1000,
    scopes: body.scope.split(/[\s,]+/).filter(Boolean),
  };
}

export function exchangeRedditCode(code: string): Promise<RedditTokens> {
  return requestTokens({ grant_type: 'authorization_code', code, redirect_uri: oauthConfig.redirectUrl.value() });
}

export function refreshRedditTokens(refreshToken: string): Promise<RedditTokens> {
  return requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
}

export async function revokeRedditToken(refreshToken: string): Promise<void> {
  const response = await postOAuthForm('/revoke_token', { token: refreshToken, token_type_hint: 'refresh_token' });
  if (![200, 204].includes(response.status)) {
    throw reportOutage(`${response.endpointName} returned status ${response.status}`);
  }
}

export async function fetchRedditUserId(accessToken: string): Promise<string> {
  const response = await fetchUpstream('Reddit /me', `${redditConfig.adsApiUrl.value()}/me`, {
    headers: { Authorization: `Bearer ${accessToken}`, 'User-Agent': redditConfig.userAgent.value() },
  });
  return parseUpstreamBody(response, profileSchema).data.reddit_user_id;
}

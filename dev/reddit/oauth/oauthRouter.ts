import { type RequestHandler, Router, urlencoded } from 'express';
import { Buffer } from 'node:buffer';
import { z } from 'zod';

import { createEndpoint } from '../http/endpoint';
import { listUserAgentPolicies } from '../http/quotas';
import { parseInput, type Reply } from '../http/reply';
import type { SimulatorState } from '../state';
import { createRedirectUrl, parseAuthorizeRequest } from './authorize';
import { renderAuthorizePage } from './authorizePage';
import type { Grant } from './tokenStore';

const formSchema = z.record(z.string(), z.string()).default({});

type Form = z.output<typeof formSchema>;

function createTokenReply(state: SimulatorState, grant: Grant, refreshToken: string | undefined): Reply {
  const lifetimeSeconds = state.behavior.accessTokenLifetimeSeconds;
  const body = {
    access_token: state.tokens.issueAccessToken(grant, lifetimeSeconds),
    token_type: 'bearer',
    expires_in: lifetimeSeconds,
    scope: grant.scopes.join(' '),
    refresh_token: refreshToken,
  };
  return { status: 200, body };
}

function exchangeCode(state: SimulatorState, { code = '', redirect_uri: redirectUri = '' }: Form): Reply {
  const grant = state.tokens.redeemCode(code, redirectUri);
  if (!grant) return { status: 200, body: { error: 'invalid_grant' } };
  return createTokenReply(state, grant, grant.isPermanent ? state.tokens.issueRefreshToken(grant) : undefined);
}

function refreshAccessToken(state: SimulatorState, { refresh_token: refreshToken = '' }: Form): Reply {
  const { tokens, behavior } = state;
  const grant = tokens.findRefreshGrant(refreshToken);
  if (!grant) {
    const isNumeric = behavior.badRefreshTokenError === 'numeric';
    return { status: 400, body: isNumeric ? { message: 'Bad Request', error: 400 } : { error: 'invalid_grant' } };
  }
  const newRefreshToken = behavior.rotatesRefreshTokens ? tokens.rotateRefreshToken(refreshToken, grant) : undefined;
  return createTokenReply(state, grant, newRefreshToken);
}

function grantTokens(state: SimulatorState, form: Form): Reply {
  if (form.grant_type === 'authorization_code') return exchangeCode(state, form);
  if (form.grant_type === 'refresh_token') return refreshAccessToken(state, form);
  return { status: 200, body: { error: 'unsupported_grant_type' } };
}

function revokeToken(state: SimulatorState, { token }: Form): Reply {
  if (!token) return { status: 400, body: { error: 'invalid_request' } };
  state.tokens.revokeToken(token);
  return { status: 204 };
}

function createClientEndpoint(
  state: SimulatorState,
  handle: (state: SimulatorState, form: Form) => Reply,
): RequestHandler {
  const expectedAuthorization = `Basic ${Buffer.from(`${state.client.id}:${state.client.secret}`).toString('base64')}`;
  return createEndpoint(state, ({ headers, body }) => {
    if (headers.authorization !== expectedAuthorization)
      return { status: 401, body: { message: 'Unauthorized', error: 401 } };
    const policies = state.behavior.enforcesQuotas ? listUserAgentPolicies(headers['user-agent']) : [];
    return state.quotas.runWithinQuota(state.client.id, policies, () => handle(state, parseInput(formSchema, body)));
  });
}

export function createOAuthRouter(state: SimulatorState): Router {
  const showLogins = createEndpoint(state, ({ query }) => {
    parseAuthorizeRequest(state, query);
    return { status: 200, body: renderAuthorizePage(state.logins.listSummaries()) };
  });
  const submitDecision = createEndpoint(state, ({ query, body }) => {
    const loginIds = state.logins.listSummaries().map(({ id }) => id);
    const { login = null } = parseInput(z.object({ login: z.enum(loginIds).optional() }).default({}), body);
    return { status: 302, headers: { Location: createRedirectUrl(state, query, login) } };
  });
  return Router()
    .use(urlencoded())
    .get('/authorize', showLogins)
    .post('/authorize', submitDecision)
    .post('/access_token', createClientEndpoint(state, grantTokens))
    .post('/revoke_token', createClientEndpoint(state, revokeToken));
}

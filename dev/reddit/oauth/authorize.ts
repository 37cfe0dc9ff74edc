import { URL } from 'node:url';
import { z } from 'zod';

import { ReplyError } from '../http/reply';
import type { SimulatorState } from '../state';
import { renderInvalidRequestPage } from './authorizePage';

type Query = Record<string, string>;

interface AuthorizeRequest {
  redirect_uri: string;
  state: string;
  scope: string;
  duration: string;
}

export function parseAuthorizeRequest({ client }: SimulatorState, query: Query): AuthorizeRequest {
  const result = z
    .object({
      client_id: z.literal(client.id),
      response_type: z.literal('code'),
      redirect_uri: client.redirectUri ? z.literal(client.redirectUri) : z.url({ protocol: /^https?$/ }),
      state: z.string().min(1),
      scope: z.string().min(1),
      duration: z.enum(['temporary', 'permanent']).default('temporary'),
    })
    .safeParse(query);
  if (result.success) return result.data;
  const parameterNames = result.error.issues.map(({ path }) => path.join('.'));
  throw new ReplyError({ status: 400, body: renderInvalidRequestPage(parameterNames) });
}

/** Returns the address that the browser is sent to. A `loginId` of null declines. */
export function createRedirectUrl(state: SimulatorState, query: Query, loginId: string | null): string {
  const request = parseAuthorizeRequest(state, query);
  const url = new URL(request.redirect_uri);
  url.searchParams.set('state', request.state);
  if (loginId === null) {
    url.searchParams.set('error', 'access_denied');
  } else {
    const grant = {
      loginId: state.logins.getLogin(loginId).id,
      scopes: request.scope.split(/[ ,]/),
      isPermanent: request.duration === 'permanent',
    };
    url.searchParams.set('code', state.tokens.issueCode(grant, request.redirect_uri));
  }
  url.hash = '_';
  return url.href;
}

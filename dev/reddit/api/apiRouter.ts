import { json, type RequestHandler, Router } from 'express';

import type { EntityType } from '../data/model';
import { captureReply, createEndpoint } from '../http/endpoint';
import { listUserAgentPolicies, type QuotaPolicy } from '../http/quotas';
import { createErrorReply, type Reply } from '../http/reply';
import type { SimulatorState } from '../state';
import {
  getAccount,
  getMe,
  listBusinesses,
  listFundingInstruments,
  listOwnedAccounts,
  queryAccounts,
} from './accounts';
import type { ApiRequest } from './apiRequest';
import { getEntity, listEntities } from './entities';
import { listHistory } from './history';
import { getLegacyPost, getStructuredPost } from './posts';
import { createReport } from './reports';
import { updateEntity } from './writes';

type Route = [
  method: 'get' | 'post' | 'patch',
  path: string,
  policy: QuotaPolicy,
  handle: (request: ApiRequest) => object,
];

function createEntityRoutes(type: EntityType, collection: string): Route[] {
  return [
    ['get', `/ad_accounts/:id/${collection}`, 'ads-campaign-management-read', (request) => listEntities(type, request)],
    ['get', `/${collection}/:id`, 'ads-campaign-management-read', (request) => getEntity(type, request)],
    ['patch', `/${collection}/:id`, 'ads-campaign-management-write', (request) => updateEntity(type, request)],
  ];
}

const ROUTES: Route[] = [
  ['get', '/me', 'ads-business-manager', getMe],
  ['get', '/me/businesses', 'ads-business-manager', listBusinesses],
  ['get', '/businesses/:id/ad_accounts', 'ads-campaign-management-read', listOwnedAccounts],
  ['post', '/businesses/:id/ad_accounts/query', 'ads-business-manager', queryAccounts],
  ['get', '/ad_accounts/:id', 'ads-campaign-management-read', getAccount],
  ['get', '/ad_accounts/:id/funding_instruments', 'ads-funding-instruments', listFundingInstruments],
  ['post', '/ad_accounts/:id/reports', 'ads-reporting', createReport],
  ['post', '/ad_accounts/:id/history', 'ads-business-manager', listHistory],
  ['get', '/structured_posts/:id', 'ads-creative-management', getStructuredPost],
  ['get', '/posts/:id', 'ads-creative-management', getLegacyPost],
  ...createEntityRoutes('CAMPAIGN', 'campaigns'),
  ...createEntityRoutes('AD_GROUP', 'ad_groups'),
  ...createEntityRoutes('AD', 'ads'),
];

function createAuthorizedEndpoint(state: SimulatorState, [method, , policy, handle]: Route): RequestHandler {
  const isWrite = method === 'patch';
  return createEndpoint(
    state,
    (request) => {
      const { behavior } = state;
      const [, accessToken = ''] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
      const grant = state.tokens.findAccessGrant(accessToken);
      if (!grant) return createErrorReply(401);
      const login = state.logins.getLogin(grant.loginId);
      const createReply = (): Reply => {
        if (!grant.scopes.includes(isWrite ? 'adsedit' : 'adsread'))
          return createErrorReply(403, 'Insufficient scope.');
        if (isWrite && login.isReadOnly)
          return createErrorReply(403, 'You do not have permission to edit this ad account.');
        const id = String(request.params.id);
        return { status: 200, body: handle({ ...request, id, login, behavior, nowMs: state.getNowMs() }) };
      };
      const policies = behavior.enforcesQuotas ? [policy, ...listUserAgentPolicies(request.headers['user-agent'])] : [];
      return state.quotas.runWithinQuota(login.id, policies, () => captureReply(createReply));
    },
    policy,
  );
}

export function createApiRouter(state: SimulatorState): Router {
  const router = Router().use(json());
  for (const route of ROUTES) {
    const [method, path] = route;
    router[method](path, createAuthorizedEndpoint(state, route));
  }
  return router;
}

import type { EntityType } from '@/core/entities';

import type { Quota } from './quotaQueue';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH';
  /** `{id}` stands for the id of the resource. */
  pathTemplate: string;
  quota: Quota;
  /** The largest `page.size`, where it is not 1,000. */
  maxPageSize?: number;
}

const REPORT_QUOTA: Quota = { policyName: 'ads-reporting', requestLimit: 60 };
const READ_QUOTA: Quota = { policyName: 'ads-campaign-management-read', requestLimit: 400 };
const WRITE_QUOTA: Quota = { policyName: 'ads-campaign-management-write', requestLimit: 200 };
const POST_QUOTA: Quota = { policyName: 'ads-creative-management', requestLimit: 200 };
const BUSINESS_QUOTA: Quota = { policyName: 'ads-business-manager', requestLimit: 100 };
const FUNDING_QUOTA: Quota = { policyName: 'ads-funding-instruments', requestLimit: 30 };

export const ENDPOINTS = {
  member: { method: 'GET', pathTemplate: '/me', quota: BUSINESS_QUOTA },
  businesses: { method: 'GET', pathTemplate: '/me/businesses', quota: BUSINESS_QUOTA, maxPageSize: 700 },
  ownedAccounts: { method: 'GET', pathTemplate: '/businesses/{id}/ad_accounts', quota: READ_QUOTA },
  queriedAccounts: { method: 'POST', pathTemplate: '/businesses/{id}/ad_accounts/query', quota: BUSINESS_QUOTA },
  account: { method: 'GET', pathTemplate: '/ad_accounts/{id}', quota: READ_QUOTA },
  funding: { method: 'GET', pathTemplate: '/ad_accounts/{id}/funding_instruments', quota: FUNDING_QUOTA },
  history: { method: 'POST', pathTemplate: '/ad_accounts/{id}/history', quota: BUSINESS_QUOTA },
  report: { method: 'POST', pathTemplate: '/ad_accounts/{id}/reports', quota: REPORT_QUOTA },
  structuredPost: { method: 'GET', pathTemplate: '/structured_posts/{id}', quota: POST_QUOTA },
  legacyPost: { method: 'GET', pathTemplate: '/posts/{id}', quota: POST_QUOTA },
} satisfies Record<string, Endpoint>;

function createEntityEndpoints(collection: string): Record<'list' | 'read' | 'update', Endpoint> {
  return {
    list: { method: 'GET', pathTemplate: `/ad_accounts/{id}/${collection}`, quota: READ_QUOTA },
    read: { method: 'GET', pathTemplate: `/${collection}/{id}`, quota: READ_QUOTA },
    update: { method: 'PATCH', pathTemplate: `/${collection}/{id}`, quota: WRITE_QUOTA },
  };
}

export const ENTITY_ENDPOINTS = {
  campaign: createEntityEndpoints('campaigns'),
  adGroup: createEntityEndpoints('ad_groups'),
  ad: createEntityEndpoints('ads'),
} satisfies Record<EntityType, unknown>;

/** Returns the name of `endpoint` for an error message. It holds no id. */
export function describeEndpoint({ method, pathTemplate }: Endpoint): string {
  return `${method} ${pathTemplate}`;
}

import type { AccountStructure, Ad, AdAccount, AdGroup, Campaign } from '@/core/entities';

export const ACCOUNT: AdAccount = {
  id: 'account',
  businessId: 'business',
  name: 'Shop',
  currency: 'USD',
  timeZone: 'UTC',
  restriction: null,
};

const ENTITY_DEFAULTS = {
  accountId: ACCOUNT.id,
  configuredStatus: 'ACTIVE',
  effectiveStatus: 'ACTIVE',
  createdAtMs: 0,
  modifiedAtMs: 0,
} as const;

const BUDGET_DEFAULTS = {
  dailyBudgetMicro: null,
  lifetimeBudgetMicro: null,
  bidMicro: null,
  bidType: 'CPC',
  startsAtMs: null,
  endsAtMs: null,
  hasSchedule: false,
} as const;

export function buildCampaign(fields: Partial<Campaign> = {}): Campaign {
  return {
    ...ENTITY_DEFAULTS,
    ...BUDGET_DEFAULTS,
    type: 'campaign',
    id: 'c1',
    name: 'Campaign',
    objective: null,
    spendCapMicro: null,
    ...fields,
  };
}

export function buildAdGroup(fields: Partial<AdGroup> = {}): AdGroup {
  return {
    ...ENTITY_DEFAULTS,
    ...BUDGET_DEFAULTS,
    type: 'adGroup',
    id: 'g1',
    name: 'Ad group',
    campaignId: 'c1',
    ...fields,
  };
}

export function buildAd(fields: Partial<Ad> = {}): Ad {
  return {
    ...ENTITY_DEFAULTS,
    type: 'ad',
    id: 'a1',
    name: 'Ad',
    campaignId: 'c1',
    adGroupId: 'g1',
    reviewStatus: 'APPROVED',
    rejectionReason: null,
    postId: null,
    ...fields,
  };
}

export function buildStructure(fields: Partial<AccountStructure> = {}): AccountStructure {
  return {
    restriction: null,
    campaigns: [buildCampaign()],
    adGroups: [buildAdGroup()],
    flaggedAds: [],
    unreadableCount: 0,
    ...fields,
  };
}

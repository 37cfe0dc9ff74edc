import { MICRO_PER_UNIT } from '@/core/currency';
import { addCalendarDays, getAccountDate, getDayStartMs, HOUR_MS } from '@/core/dates';
import type { Ad, AdAccount, AdGroup, BudgetHolder, Campaign, Entity } from '@/core/entities';

import type {
  AccountDefinition,
  AdDefinition,
  AdGroupDefinition,
  BudgetDefinition,
  CampaignDefinition,
} from './definitions';

/** The open interval has an `endMs` of Infinity. */
interface DeliveryInterval {
  startMs: number;
  endMs: number;
}

export interface SampleAd {
  id: string;
  adGroupId: string;
  campaignId: string;
  definition: AdDefinition;
  communities: string[];
  typicalDailySpendMicro: number;
  fixedSpendTodayMicro: number | null;
  deliveryIntervals: DeliveryInterval[];
}

export interface SampleAccount {
  account: AdAccount;
  /** The time at which sample mode started. */
  startedAtMs: number;
  /** Each parent precedes its children. */
  entitiesById: Map<string, Entity>;
  holdsByCampaignId: Map<string, CampaignDefinition['hold']>;
  ads: SampleAd[];
}

const EDIT_HOUR = 10;

export function createSampleId(name: string): string {
  return `sample-${name.toLowerCase().replace(/[^a-z0-9]+/g, '-')}`;
}

function toMicro(amount: number | undefined): number | null {
  return amount === undefined ? null : Math.round(amount * MICRO_PER_UNIT);
}

type BudgetFields = Pick<
  BudgetHolder,
  'dailyBudgetMicro' | 'lifetimeBudgetMicro' | 'bidMicro' | 'bidType' | 'startsAtMs' | 'endsAtMs' | 'hasSchedule'
>;

function createBudgetFields(definition: BudgetDefinition, startsAtMs: number, endsAtMs: number): BudgetFields {
  return {
    dailyBudgetMicro: toMicro(definition.dailyBudget),
    lifetimeBudgetMicro: toMicro(definition.lifetimeBudget),
    bidMicro: toMicro(definition.bid),
    bidType: definition.bidType ?? 'CPC',
    startsAtMs,
    endsAtMs: definition.lifetimeBudget === undefined ? null : endsAtMs,
    hasSchedule: false,
  };
}

function createSampleAd(
  ad: Ad,
  definition: AdDefinition,
  adGroup: AdGroupDefinition,
  interval: DeliveryInterval | null,
): SampleAd {
  const approvedAds = adGroup.ads.filter(({ rejectionReason }) => !rejectionReason);
  const isApproved = approvedAds.includes(definition);
  const toAdShareMicro = (amount: number): number => (amount * MICRO_PER_UNIT) / approvedAds.length;
  return {
    id: ad.id,
    adGroupId: ad.adGroupId,
    campaignId: ad.campaignId,
    definition,
    communities: adGroup.communities,
    typicalDailySpendMicro: toAdShareMicro(adGroup.typicalDailySpend),
    fixedSpendTodayMicro: adGroup.fixedSpendToday === undefined ? null : toAdShareMicro(adGroup.fixedSpendToday),
    deliveryIntervals: isApproved && interval ? [{ ...interval }] : [],
  };
}

function addCampaign(sample: SampleAccount, definition: CampaignDefinition): void {
  const { id: accountId, timeZone } = sample.account;
  const today = getAccountDate(new Date(sample.startedAtMs), timeZone);
  const getEditTimeMs = (daysAgo: number): number =>
    getDayStartMs(addCalendarDays(today, -daysAgo), timeZone) + EDIT_HOUR * HOUR_MS;
  const createdAtMs = getEditTimeMs(definition.createdDaysAgo);
  const pausedAtMs = definition.pausedDaysAgo === undefined ? null : getEditTimeMs(definition.pausedDaysAgo);
  const endsAtMs = getEditTimeMs(-21);
  const interval = definition.hold ? null : { startMs: createdAtMs, endMs: pausedAtMs ?? Infinity };
  const common = {
    accountId,
    configuredStatus: 'ACTIVE',
    effectiveStatus: 'ACTIVE',
    createdAtMs,
    modifiedAtMs: createdAtMs,
  } as const;

  const campaign: Campaign = {
    ...common,
    ...createBudgetFields(definition, createdAtMs, endsAtMs),
    type: 'campaign',
    id: createSampleId(definition.name),
    name: definition.name,
    configuredStatus: pausedAtMs === null ? 'ACTIVE' : 'PAUSED',
    modifiedAtMs: pausedAtMs ?? createdAtMs,
    objective: definition.objective,
    spendCapMicro: toMicro(definition.spendCap),
  };
  sample.entitiesById.set(campaign.id, campaign);
  sample.holdsByCampaignId.set(campaign.id, definition.hold);

  for (const adGroupDefinition of definition.adGroups) {
    const adGroup: AdGroup = {
      ...common,
      ...createBudgetFields(adGroupDefinition, createdAtMs, endsAtMs),
      type: 'adGroup',
      id: createSampleId(adGroupDefinition.name),
      name: adGroupDefinition.name,
      campaignId: campaign.id,
    };
    sample.entitiesById.set(adGroup.id, adGroup);

    for (const adDefinition of adGroupDefinition.ads) {
      const id = createSampleId(adDefinition.name);
      const ad: Ad = {
        ...common,
        type: 'ad',
        id,
        name: adDefinition.name,
        campaignId: campaign.id,
        adGroupId: adGroup.id,
        reviewStatus: adDefinition.rejectionReason ? 'REJECTED' : 'APPROVED',
        rejectionReason: adDefinition.rejectionReason ?? null,
        postId: id,
      };
      sample.entitiesById.set(id, ad);
      sample.ads.push(createSampleAd(ad, adDefinition, adGroupDefinition, interval));
    }
  }
}

/** Every `effectiveStatus` of the result is `ACTIVE` until `updateDelivery` derives it. */
export function createSampleAccount(
  definition: AccountDefinition,
  phoneTimeZone: string,
  startedAtMs: number,
): SampleAccount {
  const sample: SampleAccount = {
    account: {
      id: createSampleId(definition.name),
      businessId: createSampleId(definition.businessName),
      name: definition.name,
      currency: definition.currency,
      timeZone: definition.timeZone ?? phoneTimeZone,
      restriction: null,
    },
    startedAtMs,
    entitiesById: new Map(),
    holdsByCampaignId: new Map(),
    ads: [],
  };
  for (const campaign of definition.campaigns) addCampaign(sample, campaign);
  return sample;
}

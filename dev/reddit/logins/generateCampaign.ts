import type { AdFixture, AdGroupFixture, CampaignFixture, Delivery } from '../data/fixtures';
import { getCyclicItem, type Random } from '../data/random';
import { DAY_MS, floorToHour, formatInstant, HOUR_MS } from '../data/time';
import { AD_NAMES, COMMUNITIES, HEADLINES } from './vocabulary';

export interface GeneratorContext {
  random: Random;
  nowMs: number;
  /** The micro-units of the account's currency that one US dollar buys. */
  microPerUsd: number;
}

export interface AdGroupPlan {
  name: string;
  dailyBudgetUsd: number;
  adCount?: number;
  shape?: Delivery['shape'];
  /** Spends 91% of the daily budget in the first hour of each day, so that it is nearly spent at any hour. */
  isNearlySpent?: boolean;
  /** The last ad is rejected with this code. */
  rejectionReason?: string;
  /** The last ad is in review. */
  hasPendingAd?: boolean;
  fields?: AdGroupFixture;
}

export interface CampaignPlan {
  name: string;
  ageDays: number;
  /** When delivery ended. A value of `ageDays` means that it never started. */
  stoppedDaysAgo?: number;
  /** The `effective_status` of a hold, reported at all three levels. */
  hold?: string;
  adGroups: AdGroupPlan[];
  fields?: CampaignFixture;
}

const POST_TYPES = ['IMAGE', 'VIDEO', 'CAROUSEL', 'TEXT', 'IMAGE'] as const;

export function getDaysAgoMs({ nowMs }: GeneratorContext, dayCount: number): number {
  return floorToHour(nowMs - dayCount * DAY_MS);
}

function generateAds(
  context: GeneratorContext,
  campaign: CampaignPlan,
  plan: AdGroupPlan,
  cpcMicro: number,
): AdFixture[] {
  const { random, microPerUsd } = context;
  const { adCount = 3, shape = 'diurnal', isNearlySpent, rejectionReason, hasPendingAd } = plan;
  const budgetMicro = plan.dailyBudgetUsd * microPerUsd;
  const approvedCount = rejectionReason || hasPendingAd ? adCount - 1 : adCount;
  const budgetShare = (isNearlySpent ? 0.05 : random.drawNumber(0.55, 0.7)) / approvedCount;
  const firstCommunityIndex = random.drawInteger(0, COMMUNITIES.length);
  const communities = [0, 1, 2, 3, 4].map((offset) => getCyclicItem(COMMUNITIES, firstCommunityIndex + offset));

  return Array.from({ length: adCount }, (_, index): AdFixture => {
    const ad = {
      name: getCyclicItem(AD_NAMES, index),
      headline: random.drawItem(HEADLINES),
      postType: getCyclicItem(POST_TYPES, index),
      isLegacyPost: campaign.ageDays > 100,
      effective_status: campaign.hold,
    };
    if (index >= approvedCount) {
      const created_at = formatInstant(getDaysAgoMs(context, 0) - 5 * HOUR_MS);
      if (rejectionReason) return { ...ad, created_at, rejection_reason: rejectionReason };
      return { ...ad, created_at, effective_status: 'PENDING_APPROVAL' };
    }
    const spendsEarly = isNearlySpent && index === 0;
    const delivery: Delivery = {
      dailySpendMicro: budgetMicro * (spendsEarly ? 0.91 : budgetShare * random.drawNumber(0.85, 1.1)),
      shape: spendsEarly ? 'firstHour' : shape,
      noiseStream: random.drawInteger(0, 1000),
      cpcMicro: cpcMicro * random.drawNumber(0.8, 1.2),
      clickRate: random.drawNumber(0.004, 0.012),
      conversionRate: random.drawNumber(0.015, 0.06),
      communities,
      startMs: getDaysAgoMs(context, campaign.ageDays),
      endMs: campaign.stoppedDaysAgo === undefined ? undefined : getDaysAgoMs(context, campaign.stoppedDaysAgo),
    };
    return { ...ad, delivery };
  });
}

function generateAdGroup(context: GeneratorContext, campaign: CampaignPlan, plan: AdGroupPlan): AdGroupFixture {
  const { random, microPerUsd } = context;
  const bidMicro = Math.round(random.drawInteger(12, 32) * 0.05 * microPerUsd);
  const budgetMicro = plan.dailyBudgetUsd * microPerUsd;
  const budgetChange = {
    changed_at: formatInstant(getDaysAgoMs(context, campaign.ageDays * random.drawNumber(0.1, 0.6))),
    field_name: 'goal_value',
    before_value: String(budgetMicro + 10 * microPerUsd),
    after_value: String(budgetMicro),
  };
  const hasOwnBudget = !campaign.fields?.is_campaign_budget_optimization;
  const hasBudgetChange = hasOwnBudget && !plan.fields?.goal_value && random.drawBoolean(0.5);
  return {
    name: plan.name,
    effective_status: campaign.hold,
    start_time: formatInstant(getDaysAgoMs(context, campaign.ageDays)),
    ...(hasOwnBudget && { goal_value: budgetMicro, bid_value: bidMicro }),
    history: hasBudgetChange ? [budgetChange] : [],
    ads: generateAds(context, campaign, plan, bidMicro * 0.7),
    ...plan.fields,
  };
}

export function generateCampaign(context: GeneratorContext, plan: CampaignPlan): CampaignFixture {
  const configuredStatus = plan.fields?.configured_status ?? 'ACTIVE';
  const statusChange = {
    changed_at: formatInstant(getDaysAgoMs(context, plan.stoppedDaysAgo ?? 0)),
    field_name: 'configured_status',
    before_value: 'ACTIVE',
    after_value: configuredStatus,
  };
  return {
    name: plan.name,
    objective: context.random.drawItem(['CONVERSIONS', 'CONVERSIONS', 'CLICKS', 'LEAD_GENERATION']),
    created_at: formatInstant(getDaysAgoMs(context, plan.ageDays)),
    effective_status: plan.hold,
    history: configuredStatus === 'ACTIVE' ? [] : [statusChange],
    adGroups: plan.adGroups.map((adGroup) => generateAdGroup(context, plan, adGroup)),
    ...plan.fields,
  };
}

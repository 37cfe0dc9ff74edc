import type { AccountFixture, CampaignFixture } from '../data/fixtures';
import { getCyclicItem } from '../data/random';
import { type AdGroupPlan, generateCampaign, type GeneratorContext } from './generateCampaign';
import { AUDIENCES, BRAND_PREFIXES, BRAND_SUFFIXES, CAMPAIGN_THEMES, REGIONS, REJECTION_REASONS } from './vocabulary';

const MARKETS = [
  { currency: 'USD', time_zone_id: 'America/New_York', microPerUsd: 1e6 },
  { currency: 'EUR', time_zone_id: 'Europe/Amsterdam', microPerUsd: 1e6 },
  { currency: 'USD', time_zone_id: 'America/Los_Angeles', microPerUsd: 1e6 },
  { currency: 'GBP', time_zone_id: 'Europe/London', microPerUsd: 0.8e6 },
  { currency: 'USD', time_zone_id: 'US/Eastern', microPerUsd: 1e6 },
  { currency: 'AUD', time_zone_id: 'Australia/Adelaide', microPerUsd: 1.6e6 },
  { currency: 'CAD', time_zone_id: 'America/Toronto', microPerUsd: 1.4e6 },
  { currency: 'USD', time_zone_id: 'Asia/Kolkata', microPerUsd: 1e6 },
  { currency: 'USD', time_zone_id: 'UTC', microPerUsd: 1e6 },
];

const AGENCY_BUSINESSES = ['Northlight Media', 'Northlight Europe', 'Northlight Performance', 'Northlight Studio'];

function planAdGroups({ random }: GeneratorContext, adGroupCount: number, adCount: number): AdGroupPlan[] {
  return Array.from({ length: adGroupCount }, (_, index) => ({
    name: getCyclicItem(AUDIENCES, index),
    dailyBudgetUsd: random.drawInteger(3, 16) * 5,
    adCount,
    isNearlySpent: random.drawBoolean(0.015),
    rejectionReason: random.drawBoolean(0.025) ? random.drawItem(REJECTION_REASONS) : undefined,
  }));
}

/** 10 campaigns, 20 ad groups and 60 ads: seven campaigns are on, two are paused and one is archived. */
export function generateTypicalCampaigns(context: GeneratorContext): CampaignFixture[] {
  const { random } = context;
  return CAMPAIGN_THEMES.map((theme, index) => {
    const configuredStatus = index < 7 ? 'ACTIVE' : index < 9 ? 'PAUSED' : 'ARCHIVED';
    const isHeld = index === 6 && random.drawBoolean(0.1);
    return generateCampaign(context, {
      name: `${theme} – ${random.drawItem(REGIONS)}`,
      ageDays: random.drawInteger(35, 120),
      stoppedDaysAgo: isHeld || configuredStatus !== 'ACTIVE' ? random.drawInteger(2, 25) : undefined,
      hold: isHeld ? random.drawItem(['PENDING_BILLING_INFO', 'PENDING_ID_VERIFICATION']) : undefined,
      adGroups: planAdGroups(context, 2, 3),
      fields: { configured_status: configuredStatus },
    });
  });
}

export function generateAgencyAccounts(context: GeneratorContext, accountCount: number): AccountFixture[] {
  return Array.from({ length: accountCount }, (_, index) => {
    const { microPerUsd, ...market } = getCyclicItem(MARKETS, index);
    const brand = `${getCyclicItem(BRAND_PREFIXES, index)} ${getCyclicItem(BRAND_SUFFIXES, index)}`;
    const repeatCount = Math.floor(index / (BRAND_PREFIXES.length * BRAND_SUFFIXES.length));
    return {
      ...market,
      name: repeatCount === 0 ? brand : `${brand} ${repeatCount + 1}`,
      business: getCyclicItem(AGENCY_BUSINESSES, index),
      isShared: index % 7 === 5,
      sharedWith: index % 10 === 8 ? [getCyclicItem(AGENCY_BUSINESSES, index + 1)] : [],
      campaigns: generateTypicalCampaigns({ ...context, microPerUsd }),
    };
  });
}

/** 200 campaigns, 1,000 ad groups and 5,000 ads, times `scale`. Every fifth campaign is on, and the others are paused. */
export function generateLargeCampaigns(context: GeneratorContext, scale: number): CampaignFixture[] {
  const { random } = context;
  return Array.from({ length: Math.round(200 * scale) }, (_, index) => {
    const isOn = index % 5 === 0;
    const stoppedDaysAgo = isOn ? undefined : random.drawInteger(35, 150);
    return generateCampaign(context, {
      name: `${random.drawItem(CAMPAIGN_THEMES)} – ${random.drawItem(REGIONS)} – ${String(index + 1).padStart(3, '0')}`,
      ageDays: (stoppedDaysAgo ?? 0) + random.drawInteger(31, 60),
      stoppedDaysAgo,
      adGroups: planAdGroups(context, 5, 5),
      fields: { configured_status: isOn ? 'ACTIVE' : 'PAUSED' },
    });
  });
}

import type { AccountFixture } from '../data/fixtures';
import { formatInstant } from '../data/time';
import { generateTypicalCampaigns } from './generateAccounts';
import { type CampaignPlan, generateCampaign, type GeneratorContext, getDaysAgoMs } from './generateCampaign';

const WEEKDAY_SCHEDULE = [1, 2, 3, 4, 5].map((day) => ({ start_day: day, start_hour: 9, end_day: day, end_hour: 17 }));

function planCampaigns(context: GeneratorContext): CampaignPlan[] {
  const formatDaysAgo = (dayCount: number): string => formatInstant(getDaysAgoMs(context, dayCount));
  const bidChange = {
    changed_at: formatDaysAgo(2),
    field_name: 'bid_value',
    before_value: '950000',
    after_value: '1100000',
  };
  const targetingChange = {
    changed_at: formatDaysAgo(6),
    field_name: 'targeting',
    reddit_username: 'northlight_media',
  };
  return [
    {
      name: 'Subscription launch',
      ageDays: 48,
      fields: { objective: 'CONVERSIONS', spend_cap: 12_000e6 },
      adGroups: [
        {
          name: 'Home baristas',
          dailyBudgetUsd: 120,
          adCount: 4,
          rejectionReason: 'BROKEN_URL',
          fields: { bid_value: 1.1e6, history: [targetingChange, bidChange] },
        },
        { name: 'Remote workers', dailyBudgetUsd: 80, hasPendingAd: true },
      ],
    },
    {
      name: 'Retargeting',
      ageDays: 110,
      adGroups: [
        { name: 'Cart abandoners', dailyBudgetUsd: 25, isNearlySpent: true },
        { name: 'Site visitors, 30 days', dailyBudgetUsd: 60, fields: { bid_strategy: 'BIDLESS', bid_value: null } },
      ],
    },
    {
      name: 'Cold brew kits',
      ageDays: 36,
      fields: { is_campaign_budget_optimization: true, goal_value: 150e6, bid_value: 0.9e6 },
      adGroups: [
        { name: 'Core communities', dailyBudgetUsd: 90 },
        { name: 'Lookalikes', dailyBudgetUsd: 60, fields: { delivery_status: ['AD_GROUP_IN_LIMITED_LEARNING'] } },
      ],
    },
    {
      name: 'Gift boxes',
      ageDays: 20,
      fields: {
        is_campaign_budget_optimization: true,
        goal_type: 'LIFETIME_SPEND',
        goal_value: 2500e6,
        end_time: formatDaysAgo(-40),
      },
      adGroups: [{ name: 'Gift shoppers', dailyBudgetUsd: 60 }],
    },
    {
      name: 'Office plans',
      ageDays: 40,
      fields: { objective: 'IMPRESSIONS' },
      adGroups: [
        { name: 'Office managers', dailyBudgetUsd: 50, shape: 'businessHours', fields: { schedule: WEEKDAY_SCHEDULE } },
        {
          name: 'Startup founders',
          dailyBudgetUsd: 40,
          fields: {
            goal_type: 'LIFETIME_SPEND',
            goal_value: 1800e6,
            bid_type: 'CPM',
            bid_value: 6.5e6,
            end_time: formatDaysAgo(-25),
          },
        },
      ],
    },
    {
      name: 'Espresso blend',
      ageDays: 25,
      stoppedDaysAgo: 3,
      hold: 'PENDING_BILLING_INFO',
      adGroups: [{ name: 'Espresso fans', dailyBudgetUsd: 40 }],
    },
    {
      name: 'Canada expansion',
      ageDays: 2,
      stoppedDaysAgo: 2,
      hold: 'PENDING_ID_VERIFICATION',
      adGroups: [{ name: 'Core communities', dailyBudgetUsd: 50 }],
    },
    {
      name: 'Decaf teaser',
      ageDays: 1,
      stoppedDaysAgo: 1,
      fields: { configured_status: 'PAUSED', history: [] },
      adGroups: [{ name: 'Evening drinkers', dailyBudgetUsd: 20, adCount: 2 }],
    },
    {
      name: 'Brewing guides',
      ageDays: 70,
      stoppedDaysAgo: 5,
      fields: { configured_status: 'PAUSED', objective: 'CLICKS' },
      adGroups: [
        { name: 'Beginners', dailyBudgetUsd: 35, rejectionReason: 'CAPITALIZATION' },
        { name: 'Keyword test', dailyBudgetUsd: 10, fields: { configured_status: 'ARCHIVED' } },
      ],
    },
    {
      name: 'Anniversary sale',
      ageDays: 26,
      stoppedDaysAgo: 12,
      fields: { end_time: formatDaysAgo(12) },
      adGroups: [{ name: 'Past customers', dailyBudgetUsd: 70 }],
    },
    {
      name: 'First test',
      ageDays: 130,
      stoppedDaysAgo: 18,
      fields: { configured_status: 'ARCHIVED' },
      adGroups: [{ name: 'Broad', dailyBudgetUsd: 20, rejectionReason: 'SPELLING' }],
    },
  ];
}

export function generateFounderAccounts(context: GeneratorContext): AccountFixture[] {
  const business = 'Fernwood Coffee';
  return [
    {
      business,
      name: 'Fernwood Coffee',
      time_zone_id: 'America/New_York',
      campaigns: planCampaigns(context).map((plan) => generateCampaign(context, plan)),
    },
    {
      business,
      name: 'Fernwood Europe',
      currency: 'EUR',
      time_zone_id: 'Europe/Amsterdam',
      campaigns: generateTypicalCampaigns(context),
    },
  ];
}

import type { AccountFixture, AdFixture, CampaignFixture } from '../data/fixtures';
import { getCyclicItem } from '../data/random';
import { generateTypicalCampaigns } from './generateAccounts';
import { type GeneratorContext, getDaysAgoMs } from './generateCampaign';
import { REJECTION_REASONS } from './vocabulary';

const LONG_NAME =
  'Internationale Markenbekanntheitskampagne für Geschäftskundinnen und Geschäftskunden, viertes Quartal, zweiter Durchgang';
const UNBROKEN_NAME = 'Q4_PROSPECTING_DACH_CONVERSIONS_BROAD_'.repeat(4).slice(0, 120);
const EMOJI_NAME = '🚀🔥 Mega sale 👩‍👩‍👧‍👦 🇩🇪🇯🇵 ☕️';
const ARABIC_NAME = 'حملة تخفيضات نهاية الموسم (50%)';
const HEBREW_NAME = 'מבצע סוף העונה – קהל חדש';
const NAMES = [LONG_NAME, EMOJI_NAME, ARABIC_NAME, UNBROKEN_NAME, HEBREW_NAME, '=SUM(A1:A9), "quoted" <b>name</b>'];

/** With two held campaigns and two nearly spent budgets, these make 150 Needs You items. */
const REJECTED_AD_COUNT = 146;

function createSpendingCampaign(
  context: GeneratorContext,
  name: string,
  budgetMicro: number,
  spendMicro: number,
): CampaignFixture {
  const delivery = {
    dailySpendMicro: spendMicro,
    shape: 'firstHour' as const,
    noiseStream: 0,
    cpcMicro: 810_000,
    clickRate: 0.008,
    conversionRate: 0.04,
    communities: ['de', 'explainlikeimfive', 'mildlyinteresting', 'InternetIsBeautiful'],
    startMs: getDaysAgoMs(context, 35),
  };
  return {
    name,
    adGroups: [{ name, goal_value: budgetMicro, ads: [{ name, headline: `${name} ${name}`, delivery }] }],
  };
}

function createRejectedAds(): AdFixture[] {
  return Array.from({ length: REJECTED_AD_COUNT }, (_, index) => ({
    name: getCyclicItem(NAMES, index),
    rejection_reason: getCyclicItem(REJECTION_REASONS, index),
    ...(index % 10 === 9 && { post_id: null }),
  }));
}

export function generateExtremeAccounts(context: GeneratorContext): AccountFixture[] {
  const yenContext = { ...context, microPerUsd: 160e6 };
  return [
    {
      business: LONG_NAME,
      name: LONG_NAME,
      currency: 'EUR',
      time_zone_id: 'Europe/Berlin',
      campaigns: [
        createSpendingCampaign(context, LONG_NAME, 10_000_000e6, 9_999_999_990_000),
        createSpendingCampaign(context, EMOJI_NAME, 100e6, 118e6),
        { name: ARABIC_NAME, effective_status: 'PENDING_BILLING_INFO', adGroups: [{ name: ARABIC_NAME }] },
        { name: HEBREW_NAME, adGroups: [{ name: HEBREW_NAME, delivery_status: ['PENDING_ID_VERIFICATION'] }] },
        { name: UNBROKEN_NAME, spend_cap: 10_000_000e6, adGroups: [{ name: UNBROKEN_NAME, ads: createRejectedAds() }] },
        { name: null, delivery_status: ['NO_ACTIVE_CHILDREN'] },
      ],
    },
    {
      business: EMOJI_NAME,
      name: '東京オンラインストア',
      currency: 'JPY',
      time_zone_id: 'Asia/Tokyo',
      campaigns: generateTypicalCampaigns(yenContext),
    },
  ];
}

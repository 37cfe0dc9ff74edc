import { createWidgetSnapshot } from '@/features/widgets/core/createWidgetSnapshot';
import { ACCOUNT, buildAd, buildAdGroup, buildCampaign } from '@/test/helpers/entityFixtures';

const account = { ...ACCOUNT, timeZone: 'America/New_York' };

export const ITEMS = [
  { kind: 'HELD_BILLING', account, entity: buildCampaign({ name: 'Launch' }) },
  { kind: 'AD_REJECTED', account, entity: buildAd({ name: 'Video', rejectionReason: 'BROKEN_URL' }) },
  {
    kind: 'BUDGET_NEARLY_SPENT',
    account,
    entity: buildAdGroup({ name: 'Fans' }),
    spendMicro: 92e6,
    budgetMicro: 100e6,
  },
];

/** Fetched on June 17 at 14:41 on the phone's clock, for an account in New York. */
export function buildSnapshot({ needsYouItems = ITEMS, isPartial = false, isSample = false } = {}) {
  const summary = {
    value: { spendTodayMicro: 1_284_600_000, runningCount: 1, needsYouItems, isPartial },
    accountDate: '2026-06-17',
    fetchedAtMs: new Date(2026, 5, 17, 14, 41).getTime(),
  };
  return createWidgetSnapshot(account, summary, { locale: 'en-US', isSample });
}

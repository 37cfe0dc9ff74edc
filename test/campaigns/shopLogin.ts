import type { AccountFixture, CampaignFixture, LoginFixture } from '@/dev/reddit/data/fixtures';

/** The test clock stands at 14:30 UTC on Wednesday, June 17, 2026. */
export function buildLogin(campaigns: CampaignFixture[], account: AccountFixture = {}): LoginFixture {
  return { id: 'shop', accounts: [{ id: 'a2_shop', name: 'Shop', campaigns, ...account }] };
}

/**
 * |              | Today  | Yesterday | 7 days | 30 days |
 * | Café launch  |  60.00 |     30.00 | 110.00 |  210.00 |
 * | Tea sale     |  25.00 |     80.00 | 105.00 |  105.00 |
 * | Winter promo |      0 |         0 |      0 |       0 |
 * | (archived)   |   7.00 |         0 |   7.00 |    7.00 |
 */
export const SHOP_LOGIN = buildLogin([
  {
    id: 'cafe',
    name: 'Café launch',
    objective: 'CLICKS',
    adGroups: [
      {
        id: 'baristas',
        name: 'Baristas',
        goal_value: 200e6,
        bid_value: 850_000,
        ads: [
          {
            id: 'latte',
            name: 'Latte video',
            headline: 'Better mornings',
            postType: 'VIDEO',
            records: [
              {
                hour: '2026-06-17T09:00:00Z',
                spend: 40e6,
                impressions: 4_000,
                clicks: 80,
                conversions: 2,
                community: 'coffee',
              },
              { hour: '2026-06-17T11:00:00Z', spend: 10e6, impressions: 1_000, clicks: 5, community: 'espresso' },
              { hour: '2026-06-16T23:00:00Z', spend: 30e6, impressions: 3_000, clicks: 30, community: 'espresso' },
              { hour: '2026-06-11T00:00:00Z', spend: 20e6, impressions: 2_000, clicks: 20, community: 'espresso' },
              { hour: '2026-06-10T23:00:00Z', spend: 100e6, impressions: 9_000, clicks: 90 },
            ],
          },
          { id: 'mocha', name: 'Mocha photo', rejection_reason: 'BROKEN_URL' },
        ],
      },
      {
        id: 'students',
        name: 'Students',
        records: [{ hour: '2026-06-17T09:00:00Z', spend: 10e6, impressions: 3_000, clicks: 15, conversions: 1 }],
      },
    ],
  },
  {
    id: 'tea',
    name: 'Tea sale',
    records: [
      { hour: '2026-06-17T10:00:00Z', spend: 25e6, impressions: 5_000, clicks: 250, conversions: 5, community: 'tea' },
      { hour: '2026-06-16T10:00:00Z', spend: 80e6, impressions: 8_000, clicks: 160 },
    ],
  },
  { id: 'winter', name: 'Winter promo', configured_status: 'PAUSED' },
  {
    id: 'archived',
    name: 'Old test',
    configured_status: 'ARCHIVED',
    records: [{ hour: '2026-06-17T01:00:00Z', spend: 7e6, impressions: 700, clicks: 7 }],
  },
]);

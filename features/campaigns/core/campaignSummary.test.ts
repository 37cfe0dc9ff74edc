import { buildReport, FORMATTERS } from '@/test/campaigns/reportFixtures';

import { formatCampaignSummary } from './campaignSummary';

function getSummaryLines(...parameters: Parameters<typeof buildReport>) {
  return formatCampaignSummary(buildReport(...parameters), FORMATTERS).split('\n');
}

test('states the account, dates, time zone, currency, totals and campaigns', () => {
  expect(
    getSummaryLines([
      { name: 'Sale', spendMicro: 90e6, impressions: 9_000, clicks: 199, conversions: 4 },
      { name: 'Idle' },
      { name: 'Old', spendMicro: 10e6, impressions: 1_000, clicks: 1, state: 'archived' },
    ]),
  ).toEqual([
    'Shop on Reddit Ads',
    'Jun 11 – Jun 17, 2026 (America/New_York, USD)',
    '',
    'Spend: $100.00',
    'Clicks: 200',
    'CTR: 2.00%',
    'CPC: $0.50',
    'Impressions: 10,000',
    'Conversions: 4',
    'Cost / conv.: $25.00',
    '',
    '• Sale: $90.00 · 199 clicks',
    '• Archived or unlisted campaigns: $10.00 · 1 click',
  ]);
});

test('names the five highest spenders in any sort order, and sums the others', () => {
  const campaigns = [1, 2, 3, 4, 5, 6, 7].map((spend) => ({ name: `C${spend}`, spendMicro: spend * 1e6, clicks: 2 }));
  expect(getSummaryLines(campaigns, { sortOrder: 'NAME' }).slice(-6)).toEqual([
    '• C7: $7.00 · 2 clicks',
    '• C6: $6.00 · 2 clicks',
    '• C5: $5.00 · 2 clicks',
    '• C4: $4.00 · 2 clicks',
    '• C3: $3.00 · 2 clicks',
    '• 2 other campaigns: $3.00 · 4 clicks',
  ]);
});

test('totals only the filtered campaigns, and says so', () => {
  const lines = getSummaryLines(
    [
      { name: 'Running', spendMicro: 90e6 },
      { name: 'Paused', spendMicro: 8e6, state: 'paused' },
    ],
    { filter: 'OFF' },
  );
  expect(lines.slice(2, 5)).toEqual(['Only campaigns that are off', '', 'Spend: $8.00']);
});

test('says Sample in sample mode', () => {
  expect(getSummaryLines([], { isSample: true })[0]).toBe('Shop (Sample) on Reddit Ads');
});

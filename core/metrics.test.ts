import { getChangePct, getCostPerConversionMicro, getCpcMicro, getCtrPct, sumAccountMetrics } from './metrics';

const METRICS = { spendMicro: 30_000_000, impressions: 4000, clicks: 60, conversions: 4 };

test.each([
  [getCtrPct, 1.5],
  [getCpcMicro, 500_000],
  [getCostPerConversionMicro, 7_500_000],
])('%p divides the sums', (getRatio, expected) => {
  expect(getRatio(METRICS)).toBe(expected);
});

test.each([getCtrPct, getCpcMicro, getCostPerConversionMicro])('%p returns null without impressions', (getRatio) => {
  expect(getRatio({ ...METRICS, impressions: 0 })).toBeNull();
});

test.each([getCpcMicro, getCostPerConversionMicro])('%p returns null for a zero divisor', (getRatio) => {
  expect(getRatio({ ...METRICS, clicks: 0, conversions: 0 })).toBeNull();
});

test('getChangePct is relative to the previous value', () => {
  expect(getChangePct(75, 100)).toBe(-25);
});

test('getChangePct returns null when the previous value is zero', () => {
  expect(getChangePct(75, 0)).toBeNull();
});

test('sumAccountMetrics counts a row without an ad group in its campaign', () => {
  const rows = [
    { ...METRICS, campaignId: 'c1', adGroupId: 'g1' },
    { ...METRICS, campaignId: 'c1' },
  ];
  expect(sumAccountMetrics(rows).byCampaignId.c1.spendMicro).toBe(60_000_000);
});

import { parse } from 'papaparse';

import { buildReport } from '@/test/campaigns/reportFixtures';

import { formatCampaignCsv, getCsvFileName } from './campaignCsv';

function exportRecords(...parameters: Parameters<typeof buildReport>) {
  return parse<Record<string, string>>(formatCampaignCsv(buildReport(...parameters)), { header: true }).data;
}

test('writes a byte order mark, a header and one record with the dates, time zone and currency', () => {
  const report = buildReport([
    { name: 'Sale', spendMicro: 1_234_500_000, impressions: 80_000, clicks: 700, conversions: 10 },
  ]);
  expect(formatCampaignCsv(report).split('\r\n')).toEqual([
    '\uFEFFCampaign,Status,Spend,Impressions,Clicks,CTR (%),CPC,Conversions,Cost per conversion,Currency,Start date,End date,Time zone,Account,Scope,Campaign ID',
    'Sale,Running,1234.50,80000,700,0.8750,1.763571,10,123.45,USD,2026-06-11,2026-06-17,America/New_York,Shop,All campaigns,c1',
  ]);
});

test.each([
  [0, '0.00'],
  [1, '0.000001'],
  [10_004_990, '10.00499'],
  [100_000_000, '100.00'],
  [999_999_999_999_999, '999999999.999999'],
])('writes %d micro-units as %s in a German locale', (spendMicro, expectedText) => {
  expect(exportRecords([{ name: 'Sale', spendMicro }], { locale: 'de-DE' })[0]?.Spend).toBe(expectedText);
});

test('leaves the ratios empty without impressions', () => {
  expect(exportRecords([{ name: 'Idle' }])[0]).toMatchObject({ 'CTR (%)': '', CPC: '', 'Cost per conversion': '' });
});

test.each(['=1+1', '+1 offer', '-20% sale', '@home', '\t=1+1', ' =1+1', '=1+1\nsecond line'])(
  'keeps the name %j as text',
  (name) => {
    expect(exportRecords([{ name }])[0]?.Campaign).toBe(`'${name}`);
  },
);

test('preserves commas, quotes, line breaks and emoji in a name', () => {
  expect(exportRecords([{ name: 'Café, "best"\n☕' }])[0]?.Campaign).toBe('Café, "best"\n☕');
});

test('adds one record for archived campaigns, so that the column sums to the account total', () => {
  const records = exportRecords([
    { name: 'Sale', spendMicro: 10e6 },
    { name: 'Old', spendMicro: 4e6, state: 'archived' },
    { name: 'Older', spendMicro: 3e6, state: 'archived' },
  ]);
  expect(records.map((record) => [record.Campaign, record.Spend])).toEqual([
    ['Sale', '10.00'],
    ['Archived or unlisted campaigns', '7.00'],
  ]);
});

test('exports only the matches of a filter and search, and states both', () => {
  const records = exportRecords(
    [
      { name: 'Café A' },
      { name: 'Café B', state: 'paused' },
      { name: 'Tea' },
      { name: 'Café C', spendMicro: 4e6, state: 'archived' },
    ],
    { filter: 'ON', searchText: ' cafe ' },
  );
  expect(records.map((record) => [record.Campaign, record.Scope])).toEqual([
    ['Café A', 'Only campaigns that are on with “cafe” in the name'],
  ]);
});

test('marks each record as Sample in sample mode', () => {
  expect(exportRecords([{ name: 'Sale' }], { isSample: true })[0]?.Account).toBe('Shop (Sample)');
});

test('names the file after the dates', () => {
  expect(getCsvFileName(buildReport([]))).toBe('campaigns-2026-06-11-to-2026-06-17.csv');
});

test('names a one-day sample file with Sample and one date', () => {
  const window = { firstDate: '2026-06-17', lastDate: '2026-06-17' };
  expect(getCsvFileName(buildReport([], { isSample: true, window }))).toBe('Sample-campaigns-2026-06-17.csv');
});

import type { ReportQuery } from '@/core/adsApi';
import { sumMetrics, sumMetricsByKey } from '@/core/metrics';

import { setUpClientHarness, TODAY_QUERY } from './clientHarness';

const harness = setUpClientHarness();
const createRecords = (spend: number) => [{ hour: '2026-06-17T10:00:00Z', spend }];
const CAMPAIGN_QUERY: ReportQuery = { ...TODAY_QUERY, breakdowns: ['campaign'] };
const FIRST_CAMPAIGN_QUERY: ReportQuery = { ...CAMPAIGN_QUERY, entity: { type: 'campaign', id: 'c1' } };
const TWO_CAMPAIGNS = {
  campaigns: [
    { id: 'c1', records: createRecords(3) },
    { id: 'c2', records: createRecords(40) },
  ],
};
const MANY_CAMPAIGNS = { campaigns: Array.from({ length: 120 }, () => ({ records: createRecords(1e6) })) };

function respondWithRows(metrics: unknown) {
  harness.reddit.addFault({ type: 'status', status: 200, body: { data: { metrics }, pagination: {} } });
}

test('sends whole UTC hours, the time zone, upper-case names and the largest page size', async () => {
  const { api, account } = harness.connectAccount({ time_zone_id: 'Asia/Kolkata' });

  await api.fetchReport(account, CAMPAIGN_QUERY);

  expect(harness.reddit.requests).toMatchObject([{ query: { 'page.size': '1000' } }]);
  expect(harness.reddit.requests[0]?.body).toEqual({
    data: {
      starts_at: '2026-06-16T18:00:00Z',
      ends_at: '2026-06-17T19:00:00Z',
      time_zone_id: 'Asia/Kolkata',
      breakdowns: ['CAMPAIGN_ID', 'DATE'],
      fields: ['SPEND', 'IMPRESSIONS', 'CLICKS', 'KEY_CONVERSION_TOTAL_COUNT'],
    },
  });
});

test('returns the four metrics, unrounded, with only the requested keys', async () => {
  const records = [{ hour: '2026-06-17T10:00:00Z', spend: 1_234_567, impressions: 900, clicks: 8, conversions: 2 }];
  const { api, account } = harness.connectAccount({ campaigns: [{ id: 'c1', records }] });

  expect(await api.fetchReport(account, CAMPAIGN_QUERY)).toEqual([
    { campaignId: 'c1', spendMicro: 1_234_567, impressions: 900, clicks: 8, conversions: 2 },
  ]);
});

test('reads null metrics as zero', async () => {
  const { api, account } = harness.connectAccount(TWO_CAMPAIGNS);
  harness.reddit.addFault({ type: 'nullFields' });

  expect(await api.fetchReport(account, TODAY_QUERY)).toEqual([
    { spendMicro: 0, impressions: 0, clicks: 0, conversions: 0 },
  ]);
});

test.each(['omitted', 'zero'] as const)('the total is the same when idle rows are %s', async (idleRows) => {
  harness.reddit.configure({ idleRows });
  const { api, account } = harness.connectAccount(TWO_CAMPAIGNS);

  const rows = await api.fetchReport(account, {
    window: { firstDate: '2026-06-11', lastDate: '2026-06-17' },
    breakdowns: ['date'],
  });

  expect(rows.filter(({ spendMicro }) => spendMicro > 0)).toMatchObject([{ date: '2026-06-17', spendMicro: 43 }]);
});

test.each(['utc', 'offset', 'unicodeMinus'] as const)(
  'parses an hour in %s notation as an instant',
  async (hourNotation) => {
    harness.reddit.configure({ hourNotation });
    const { api, account } = harness.connectAccount({ ...TWO_CAMPAIGNS, time_zone_id: 'America/Los_Angeles' });

    const rows = await api.fetchReport(account, { ...TODAY_QUERY, breakdowns: ['hour'] });

    expect(rows).toMatchObject([{ hourStartMs: Date.UTC(2026, 5, 17, 10), spendMicro: 43 }]);
  },
);

test('an hourly report by campaign and ad group stays within three breakdowns', async () => {
  const { api, account } = harness.connectAccount(TWO_CAMPAIGNS);

  await api.fetchReport(account, { ...TODAY_QUERY, breakdowns: ['campaign', 'adGroup', 'hour'] });

  expect(harness.reddit.requests).toMatchObject([
    { body: { data: { breakdowns: ['CAMPAIGN_ID', 'AD_GROUP_ID', 'HOUR'] } } },
  ]);
});

test('an hourly report over more than seven days is refused', async () => {
  const { api, account } = harness.connectAccount();

  await expect(
    api.fetchReport(account, { window: { firstDate: '2026-06-10', lastDate: '2026-06-17' }, breakdowns: ['hour'] }),
  ).rejects.toMatchObject({ code: 'refused' });
});

test('counts 120 rows in pages of 50, following next_url by POST with the same body', async () => {
  harness.reddit.configure({ maxPageSize: 50 });
  const { api, account } = harness.connectAccount(MANY_CAMPAIGNS);

  const rows = await api.fetchReport(account, CAMPAIGN_QUERY);

  expect(sumMetrics(rows).spendMicro).toBe(120e6);
  const firstRequest = { method: 'POST', body: harness.reddit.requests[0]?.body };
  expect(harness.reddit.requests).toMatchObject([firstRequest, firstRequest, firstRequest]);
});

test('a failed later page rejects the whole report', async () => {
  harness.reddit.configure({ maxPageSize: 50 });
  const { api, account } = harness.connectAccount(MANY_CAMPAIGNS);
  harness.reddit.addFault({ type: 'status', status: 502, skip: 2 });

  await expect(api.fetchReport(account, CAMPAIGN_QUERY)).rejects.toMatchObject({ code: 'serverError' });
});

test.each([
  [
    'a spend that is text',
    [
      { date: '2026-06-17', spend: 1 },
      { date: '2026-06-17', spend: 'n/a' },
    ],
  ],
  ['spend without a date', [{ date: null, spend: 5 }]],
  ['a malformed date', [{ date: '17/06/2026', spend: 5 }]],
  ['a numeric id', [{ date: '2026-06-17', campaign_id: 2 ** 62, spend: 5 }]],
  ['no list of rows', null],
])('a report with %s is a bad response', async (_title, metrics) => {
  const { api, account } = harness.connectAccount();
  respondWithRows(metrics);

  await expect(api.fetchReport(account, CAMPAIGN_QUERY)).rejects.toMatchObject({ code: 'badResponse' });
});

test('an hour without an offset is a bad response', async () => {
  const { api, account } = harness.connectAccount();
  respondWithRows([{ hour: '2026-06-17T10:00:00', spend: 5 }]);

  await expect(api.fetchReport(account, { ...TODAY_QUERY, breakdowns: ['hour'] })).rejects.toMatchObject({
    code: 'badResponse',
  });
});

test('the spend of archived and unlisted campaigns counts', async () => {
  const { api, account } = harness.connectAccount({
    campaigns: [
      { records: createRecords(1) },
      { configured_status: 'ARCHIVED', records: createRecords(20) },
      { isUnlisted: true, records: createRecords(300) },
    ],
  });

  expect(sumMetrics(await api.fetchReport(account, CAMPAIGN_QUERY)).spendMicro).toBe(321);
});

test('two ad groups with one name stay apart', async () => {
  const adGroups = [
    { id: 'g1', name: 'Retargeting', records: createRecords(7) },
    { id: 'g2', name: 'Retargeting', records: createRecords(9) },
  ];
  const { api, account } = harness.connectAccount({ campaigns: [{ adGroups }] });

  const rows = await api.fetchReport(account, { ...TODAY_QUERY, breakdowns: ['campaign', 'adGroup'] });

  expect(sumMetricsByKey(rows, (row) => row.adGroupId)).toMatchObject({ g1: { spendMicro: 7 }, g2: { spendMicro: 9 } });
});

test.each(['honored', 'ignored', 'refused'] as const)(
  'returns only the entity when the filter is %s',
  async (reportFilter) => {
    harness.reddit.configure({ reportFilter });
    const { api, account } = harness.connectAccount(TWO_CAMPAIGNS);

    expect(await api.fetchReport(account, FIRST_CAMPAIGN_QUERY)).toMatchObject([{ campaignId: 'c1', spendMicro: 3 }]);
  },
);

test('a refused filter is not sent again', async () => {
  harness.reddit.configure({ reportFilter: 'refused' });
  const { api, account } = harness.connectAccount(TWO_CAMPAIGNS);

  await api.fetchReport(account, FIRST_CAMPAIGN_QUERY);
  await api.fetchReport(account, FIRST_CAMPAIGN_QUERY);

  expect(harness.listStatuses()).toEqual([400, 200, 200]);
});

test('community rows hold only the spend in targeted communities', async () => {
  const records = [...createRecords(50), { hour: '2026-06-17T11:00:00Z', spend: 8, community: 'Coffee' }];
  const { api, account } = harness.connectAccount({ campaigns: [{ id: 'c1', records }] });

  const rows = await api.fetchReport(account, { ...FIRST_CAMPAIGN_QUERY, breakdowns: ['campaign', 'community'] });

  expect(rows).toMatchObject([{ community: 'Coffee', spendMicro: 8 }]);
});

test('a report from the creation date gives the lifetime spend in one row', async () => {
  const records = [{ hour: '2024-07-01T00:00:00Z', spend: 600 }, ...createRecords(5)];
  const { api, account } = harness.connectAccount({ campaigns: [{ id: 'c1', records }] });

  const rows = await api.fetchReport(account, {
    ...FIRST_CAMPAIGN_QUERY,
    window: { firstDate: '2024-07-01', lastDate: '2026-06-17' },
  });

  expect(rows).toMatchObject([{ spendMicro: 605 }]);
});

test('a figure that Reddit revises is read again, whatever metrics_updated_at says', async () => {
  const { api, account } = harness.connectAccount(TWO_CAMPAIGNS);
  await api.fetchReport(account, TODAY_QUERY);
  harness.reddit.addRecords('c1', createRecords(100));

  expect(await api.fetchReport(account, TODAY_QUERY)).toMatchObject([{ spendMicro: 143 }]);
});

import { setUpSimulator } from './setUpSimulator';

const simulator = setUpSimulator();

const PATH = '/ad_accounts/a2_shop1/reports';
const YESTERDAY = { starts_at: '2026-03-11T23:00:00Z', ends_at: '2026-03-12T23:00:00Z' };
const BASE_QUERY = { ...YESTERDAY, fields: ['SPEND'], time_zone_id: 'Europe/Amsterdam' };

beforeEach(() => {
  const records = [10, 20, 30, 40, 50].map((spend, index) => ({ hour: `2026-03-1${index}T11:00:00Z`, spend }));
  const campaigns = [{ id: 'c1', records }, { id: 'c2' }];
  simulator.reddit.addLogin({ id: 'shop', accounts: [{ time_zone_id: 'Europe/Amsterdam', campaigns }] });
});

async function fetchRows(query) {
  return (await simulator.fetchJson('shop', 'POST', PATH, { ...BASE_QUERY, ...query })).data.metrics;
}

test.each([
  ['plus24Hours', 70],
  ['exclusive', 30],
])('with endsAtReading %s, a report on yesterday sums to %d', async (endsAtReading, spend) => {
  simulator.reddit.configure({ endsAtReading });

  expect(await fetchRows({})).toEqual([{ spend }]);
});

test('leaves out future hours', async () => {
  expect(await fetchRows({ starts_at: '2026-03-13T00:00:00Z', ends_at: '2026-03-16T00:00:00Z' })).toEqual([
    { spend: 40 },
  ]);
});

test('leaves out the hours within reportLagHours', async () => {
  simulator.reddit.configure({ reportLagHours: 4 });

  expect(await fetchRows({})).toEqual([{ spend: 30 }]);
});

test('labels a bucket by its start in a half-hour zone', async () => {
  simulator.reddit.addRecords('c2', [
    { hour: '2026-03-12T18:00:00Z', spend: 1 },
    { hour: '2026-03-12T19:00:00Z', spend: 2 },
  ]);

  expect(
    await fetchRows({ breakdowns: ['DATE', 'HOUR'], time_zone_id: 'Asia/Kolkata', filter: 'campaign:id==c2' }),
  ).toEqual([
    { date: '2026-03-12', hour: '2026-03-12T23:30:00+05:30', spend: 1 },
    { date: '2026-03-13', hour: '2026-03-13T00:30:00+05:30', spend: 2 },
  ]);
});

test('gives an idle day a zero row when idleRows is zero', async () => {
  simulator.reddit.configure({ idleRows: 'zero' });

  expect(
    await fetchRows({ breakdowns: ['DATE'], starts_at: '2026-03-08T23:00:00Z', ends_at: '2026-03-09T23:00:00Z' }),
  ).toEqual([
    { date: '2026-03-09', spend: 0 },
    { date: '2026-03-10', spend: 10 },
  ]);
});

test('returns the rows of other entities when reportFilter is ignored', async () => {
  simulator.reddit.configure({ reportFilter: 'ignored' });

  expect(await fetchRows({ breakdowns: ['CAMPAIGN_ID'], filter: 'campaign:id==c2' })).toEqual([
    { campaign_id: 'c1', spend: 70 },
  ]);
});

test.each([
  ['an offset', { starts_at: '2026-03-11T23:00:00+00:00' }],
  ['minutes', { starts_at: '2026-03-11T23:30:00Z' }],
  ['four breakdowns', { breakdowns: ['CAMPAIGN_ID', 'AD_GROUP_ID', 'AD_ID', 'DATE'] }],
  ['HOUR over more than seven days', { breakdowns: ['HOUR'], starts_at: '2026-03-05T22:00:00Z' }],
  ['a lower-case field', { fields: ['spend'] }],
])('refuses %s with 400', async (_, query) => {
  expect((await simulator.sendRequest('shop', 'POST', PATH, { ...BASE_QUERY, ...query })).status).toBe(400);
});

test('pages by 50 rows, and serves next_url only to POST', async () => {
  const query = { ...BASE_QUERY, breakdowns: ['HOUR'], starts_at: '2026-03-10T00:00:00Z' };

  const firstPage = await simulator.fetchJson('founder', 'POST', '/ad_accounts/a2_founder1/reports', query);
  const lastPage = await simulator.fetchJson('founder', 'POST', firstPage.pagination.next_url, query);

  expect([firstPage, lastPage].map(({ data }) => data.metrics.length)).toEqual([50, 37]);
  expect(lastPage.pagination.next_url).toBeNull();
  expect((await simulator.sendRequest('founder', 'GET', firstPage.pagination.next_url)).status).toBe(404);
});

test('refuses the 61st report of a window until the window ends', async () => {
  for (let index = 0; index < 60; index++) await fetchRows({});
  simulator.clock.advanceTime(18_000);

  const refusal = await simulator.sendRequest('shop', 'POST', PATH, BASE_QUERY);
  simulator.clock.advanceTime(42_000);

  expect([refusal.status, refusal.headers.get('RateLimit')]).toEqual([429, '"ads-reporting";r=0;t=42']);
  expect(await fetchRows({})).toEqual([{ spend: 70 }]);
});

import { getAccountDate } from '@/core/dates';
import { sumMetrics, sumMetricsByKey } from '@/core/metrics';
import { getNeedsYouItems } from '@/core/needsYou';
import { startRedditSimulator } from '@/dev/reddit/startRedditSimulator';
import { createRedditApi } from '@/lib/reddit/createRedditApi';

import { setUpSimulator, USER_AGENT } from './setUpSimulator';

const simulator = setUpSimulator();

const DAY_START_MS = Date.parse('2026-03-13T04:00:00Z');

function countEntities(accountId) {
  return Object.values(simulator.reddit.listEntities(accountId)).map((entities) => entities.length);
}

async function fetchNeedsYouKinds(loginId) {
  const { reddit, clock } = simulator;
  const api = createRedditApi({
    settings: { adsApiUrl: reddit.apiBaseUrl, userAgent: USER_AGENT, requestTimeoutMs: 30_000 },
    clock,
    tokenProvider: { getAccessToken: async () => reddit.issueTokens(loginId).accessToken },
    onThrottleChange: () => undefined,
  });
  const account = (await api.fetchAccountDirectory()).accounts.find(({ id }) => id === `a2_${loginId}1`);
  const today = getAccountDate(clock.getCurrentTime(), account.timeZone);
  const rows = await api.fetchReport(account, {
    window: { firstDate: today, lastDate: today },
    breakdowns: ['campaign', 'adGroup'],
  });
  const structure = {
    restriction: null,
    campaigns: (await api.fetchCampaigns(account.id)).items,
    adGroups: (await api.fetchAdGroups(account.id)).items,
    flaggedAds: (await api.fetchFlaggedAds(account.id)).items,
  };
  const todayMetrics = {
    total: sumMetrics(rows),
    byCampaignId: sumMetricsByKey(rows, (row) => row.campaignId),
    byAdGroupId: sumMetricsByKey(rows, (row) => row.adGroupId),
  };
  const state = {
    account,
    structure,
    todayMetrics,
    fundingStatus: null,
    fetchedAtMs: clock.getCurrentTime().getTime(),
  };
  return getNeedsYouItems(state, 90).map(({ kind }) => kind);
}

test.each([
  ['midnight', '2026-03-13T04:00:00Z'],
  ['the last minute of the day', '2026-03-14T03:59:00Z'],
  ['the end of a 25-hour day', '2026-11-02T04:59:00Z'],
])('the founder has one Needs You item of each kind at %s', async (_, time) => {
  simulator.clock.setCurrentTime(time);

  expect(await fetchNeedsYouKinds('founder')).toEqual([
    'HELD_BILLING',
    'HELD_VERIFICATION',
    'AD_REJECTED',
    'BUDGET_NEARLY_SPENT',
  ]);
});

test('the extreme login has 150 Needs You items', async () => {
  expect(await fetchNeedsYouKinds('extreme')).toHaveLength(150);
});

test('the agency has 40 typical accounts', () => {
  expect(simulator.reddit.getLogin('agency').accounts.map(({ id }) => countEntities(id))).toEqual(
    Array(40).fill([10, 20, 60]),
  );
});

test('only the query endpoint lists shared accounts', async () => {
  const path = `/businesses/${simulator.reddit.getLogin('agency').businesses[1].id}/ad_accounts`;

  const owned = await simulator.fetchJson('agency', 'GET', path);
  const queried = await simulator.fetchJson('agency', 'POST', `${path}/query`, {});

  expect([owned.data.length, queried.data.length]).toEqual([8, 12]);
});

test('the large account has 200 campaigns, 1,000 ad groups and 5,000 ads', () => {
  expect(countEntities('a2_large1')).toEqual([200, 1000, 5000]);
});

test('the seed determines the records', async () => {
  async function listRecords(seed) {
    const reddit = await startRedditSimulator({ seed, getCurrentTime: simulator.clock.getCurrentTime });
    await reddit.close();
    return reddit.listRecords('a2_founder1', DAY_START_MS, Infinity);
  }

  expect(await listRecords(7)).toEqual(await listRecords(7));
  expect(await listRecords(7)).not.toEqual(await listRecords(8));
});

test('a paused campaign keeps its past records and gains none after the current hour', async () => {
  const { reddit, clock } = simulator;
  const campaignId = reddit.listEntities('a2_founder1').campaigns[0].id;
  await simulator.sendRequest('founder', 'PATCH', `/campaigns/${campaignId}`, { configured_status: 'PAUSED' });

  clock.setCurrentTime('2026-03-13T20:00:00Z');

  const records = reddit
    .listRecords('a2_founder1', DAY_START_MS, Infinity)
    .filter((record) => record.campaignId === campaignId);
  expect(Math.max(...records.map(({ hourMs }) => hourMs))).toBe(Date.parse('2026-03-13T14:00:00Z'));
});

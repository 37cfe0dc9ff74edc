import { startRedditSimulator } from '@/dev/reddit/startRedditSimulator';
import { createRedditApi } from '@/lib/reddit/createRedditApi';
import { describeEndpoint, ENDPOINTS, ENTITY_ENDPOINTS } from '@/lib/reddit/endpoints';
import { createTestClock } from '@/test/helpers/testClock';

import { findOperation, listViolations } from './openApiDocument';

const CLIENT_ENDPOINTS = [...Object.values(ENDPOINTS), ...Object.values(ENTITY_ENDPOINTS).flatMap(Object.values)];
const ACCOUNT_ID = 'a2_founder1';
const TODAY = { firstDate: '2026-06-17', lastDate: '2026-06-17' };
const PAST_WEEK = { firstDate: '2026-06-10', lastDate: '2026-06-16' };

const clock = createTestClock('2026-06-17T14:30:00Z');
let reddit;

beforeAll(async () => {
  reddit = await startRedditSimulator({ getCurrentTime: clock.getCurrentTime });
});
beforeEach(() => reddit.reset());
afterAll(() => reddit.close());

function createApi(loginId) {
  const issueAccessToken = async () => reddit.issueTokens(loginId).accessToken;
  return createRedditApi({
    settings: {
      adsApiUrl: reddit.apiBaseUrl,
      userAgent: 'test:pacelight:1.0.0 (by /u/pacelight)',
      requestTimeoutMs: 30_000,
    },
    clock,
    tokenProvider: { getAccessToken: issueAccessToken, replaceAccessToken: issueAccessToken },
    onThrottleChange: () => undefined,
  });
}

function getFirstRefs(accountId) {
  const { campaigns, adGroups, ads } = reddit.listEntities(accountId);
  return [
    { type: 'campaign', id: campaigns[0].id },
    { type: 'adGroup', id: adGroups[0].id },
    { type: 'ad', id: ads[0].id },
  ];
}

function updateEntity(api, accountId, entity, changes) {
  return api.updateEntity(accountId, entity, changes, { sendSignal: new AbortController().signal });
}

function listLoggedViolations() {
  if (reddit.requests.length === 0) throw new Error('reddit.requests must not be empty');
  return [...new Set(reddit.requests.flatMap(listViolations))];
}

/** For each method of the client, calls that send every form of request that it has. */
const METHOD_CALLS = {
  fetchUsername: (api) => api.fetchUsername(),
  fetchAccountDirectory: (api) => api.fetchAccountDirectory(),
  fetchAccountRestriction: (api) => api.fetchAccountRestriction(ACCOUNT_ID),
  fetchFundingStatus: (api) => api.fetchFundingStatus(ACCOUNT_ID),
  fetchCampaigns: (api) => api.fetchCampaigns(ACCOUNT_ID),
  fetchAdGroups: (api) => api.fetchAdGroups(ACCOUNT_ID),
  fetchFlaggedAds: (api) => api.fetchFlaggedAds(ACCOUNT_ID),
  fetchAds: (api) => api.fetchAds(ACCOUNT_ID, getFirstRefs(ACCOUNT_ID)[1].id),
  fetchEntity: (api) => Promise.all(getFirstRefs(ACCOUNT_ID).map((entity) => api.fetchEntity(ACCOUNT_ID, entity))),
  fetchCreative: (api) => Promise.all(reddit.listEntities(ACCOUNT_ID).ads.map((ad) => api.fetchCreative(ad.post_id))),
  async fetchReport(api) {
    const account = { id: ACCOUNT_ID, timeZone: 'America/New_York' };
    await api.fetchReport(account, { window: PAST_WEEK, breakdowns: [] });
    await api.fetchReport(account, { window: TODAY, breakdowns: ['campaign', 'adGroup', 'hour'] });
    for (const entity of getFirstRefs(ACCOUNT_ID)) {
      await api.fetchReport(account, { window: PAST_WEEK, breakdowns: [entity.type, 'date'], entity });
      await api.fetchReport(account, { window: TODAY, breakdowns: [entity.type, 'community'], entity });
    }
  },
  async fetchHistory(api) {
    for (const entity of [undefined, ...getFirstRefs(ACCOUNT_ID)]) {
      await api.fetchHistory(ACCOUNT_ID, { sinceMs: Date.parse('2026-05-01T00:00:00Z'), entity });
    }
  },
  async updateEntity(api) {
    const [campaign, adGroup, ad] = getFirstRefs(ACCOUNT_ID);
    const lifetimeCampaign = reddit
      .listEntities(ACCOUNT_ID)
      .campaigns.find((item) => item.goal_type === 'LIFETIME_SPEND');
    for (const entity of [campaign, adGroup, ad]) {
      await updateEntity(api, ACCOUNT_ID, entity, { configuredStatus: 'PAUSED' });
      await updateEntity(api, ACCOUNT_ID, entity, { configuredStatus: 'ACTIVE' });
    }
    await updateEntity(api, ACCOUNT_ID, campaign, { spendCapMicro: 20_000_000_000 });
    await updateEntity(api, ACCOUNT_ID, campaign, { spendCapMicro: null });
    await updateEntity(api, ACCOUNT_ID, adGroup, { dailyBudgetMicro: 150_000_000, bidMicro: 1_250_000 });
    await updateEntity(
      api,
      ACCOUNT_ID,
      { type: 'campaign', id: lifetimeCampaign.id },
      { lifetimeBudgetMicro: 3_000_000_000 },
    );
  },
};

test.each(Object.entries(METHOD_CALLS))('%s and its responses match the document', async (_, callMethod) => {
  await callMethod(createApi('founder'));

  expect(listLoggedViolations()).toEqual([]);
});

test('the calls cover every method of the client', () => {
  expect(Object.keys(METHOD_CALLS).sort()).toEqual(Object.keys(createApi('founder')).sort());
});

test('the calls get a successful response from every endpoint of the client', async () => {
  const api = createApi('founder');
  for (const callMethod of Object.values(METHOD_CALLS)) await callMethod(api);

  const operationNames = reddit.requests
    .filter(({ status }) => status === 200)
    .map(({ method, path }) => findOperation(method, path).name);

  expect([...new Set(operationNames)].sort()).toEqual(CLIENT_ENDPOINTS.map(describeEndpoint).sort());
});

test.each(CLIENT_ENDPOINTS)(
  'client and simulator use the documented quota of $method $pathTemplate',
  async (endpoint) => {
    const path = endpoint.pathTemplate.replace('{id}', '1');
    const { quota } = findOperation(endpoint.method, path);
    const headers = {
      Authorization: `Bearer ${reddit.issueTokens('empty').accessToken}`,
      'User-Agent': 'test:contract:1',
    };

    const response = await fetch(reddit.apiBaseUrl + path, { method: endpoint.method, headers });

    expect(endpoint.quota).toEqual(quota);
    expect(response.headers.get('RateLimit-Policy')).toBe(`"${quota.policyName}";q=${quota.requestLimit};w=60`);
  },
);

test('later pages match the document', async () => {
  reddit.configure({ maxPageSize: 5 });
  const api = createApi('founder');

  await METHOD_CALLS.fetchCampaigns(api);
  await METHOD_CALLS.fetchHistory(api);
  await api.fetchReport({ id: ACCOUNT_ID, timeZone: 'UTC' }, { window: PAST_WEEK, breakdowns: ['date'] });

  const pagedPaths = reddit.requests
    .filter(({ query }) => query['page.token'])
    .map(({ path }) => path.split('/').at(-1));
  expect([...new Set(pagedPaths)]).toEqual(['campaigns', 'history', 'reports']);
  expect(listLoggedViolations()).toEqual([]);
});

test.each(['agency', 'large', 'analyst', 'unfunded', 'extreme', 'empty', 'no-accounts'])(
  'the dataset of the %s login matches the document',
  async (loginId) => {
    const api = createApi(loginId);

    const { accounts, unreadableCount } = await api.fetchAccountDirectory();
    for (const account of accounts.slice(0, 10)) {
      await api.fetchFundingStatus(account.id);
      await api.fetchCampaigns(account.id);
      await api.fetchAdGroups(account.id);
      await api.fetchFlaggedAds(account.id);
      await api.fetchReport(account, { window: TODAY, breakdowns: ['campaign'] });
    }

    expect(unreadableCount).toBe(0);
    expect(listLoggedViolations()).toEqual([]);
  },
);

test('error responses match the document', async () => {
  const api = createApi('founder');
  reddit.addFault({ type: 'status', status: 401 });
  reddit.addFault({ type: 'rateLimit' });

  await api.fetchUsername();
  await updateEntity(api, ACCOUNT_ID, getFirstRefs(ACCOUNT_ID)[1], { dailyBudgetMicro: 1_000_000 }).catch(String);
  await updateEntity(createApi('analyst'), 'a2_analyst1', getFirstRefs('a2_analyst1')[0], {
    configuredStatus: 'PAUSED',
  }).catch(String);
  await api.fetchEntity(ACCOUNT_ID, { type: 'ad', id: '1' }).catch(String);

  expect(reddit.requests.map(({ status }) => status)).toEqual([401, 429, 200, 400, 403, 404]);
  expect(listLoggedViolations()).toEqual([]);
});

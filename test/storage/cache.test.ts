import { DAY_MS } from '@/core/dates';
import { pruneCache } from '@/lib/queries/cachePersistence';
import { createStructureQuery } from '@/lib/queries/entityQueries';
import { createRangeMetricsQuery } from '@/lib/queries/reportQueries';
import { submitWrite } from '@/lib/queries/submitWrite';
import { updatePreferences } from '@/lib/session/preferences';
import { loadSession } from '@/lib/session/startSession';
import { createTestServices } from '@/test/helpers/createTestServices';
import { SHOP_LOGIN } from '@/test/session/shopLogin';

async function fetchToday({ runtime }) {
  const query = createRangeMetricsQuery(runtime, runtime.store.getState().selectedAccount, 'TODAY');
  return (await runtime.queryClient.fetchQuery(query)).value.total.spendMicro;
}

async function createCachedLogin(options = {}) {
  const app = await createTestServices({ login: SHOP_LOGIN, ...options });
  await fetchToday(app);
  app.reddit.clearRequests();
  return app;
}

async function relaunchApp(app) {
  const nextLaunch = app.relaunch();
  await loadSession(nextLaunch.runtime);
  return nextLaunch;
}

async function countCacheRows({ services }) {
  return (await services.database.selectRows('SELECT key FROM cache')).length;
}

test('a fresh row answers after a relaunch without a request', async () => {
  const app = await relaunchApp(await createCachedLogin());
  expect([await fetchToday(app), app.reddit.requests]).toEqual([40_000_000, []]);
});

test("a row from before the account's midnight is fetched again", async () => {
  const app = await createCachedLogin({ currentTime: '2026-06-17T23:59:30Z' });
  app.services.clock.setCurrentTime('2026-06-18T00:00:10Z');
  expect(await fetchToday(await relaunchApp(app))).toBe(0);
});

describe.each([
  ['truncated', 'substr(json, 1, 30)'],
  ['null', "'null'"],
  ['of another format version', `replace(json, '"version":1', '"version":0')`],
])('a row that is %s', (_, sqlExpression) => {
  async function relaunchWithUnreadableRow() {
    const app = await createCachedLogin();
    await updatePreferences(app.runtime, { lastRange: 'D30' });
    await app.services.database.runStatement(`UPDATE cache SET json = ${sqlExpression}`);
    return relaunchApp(app);
  }

  test('is fetched again', async () => {
    const app = await relaunchWithUnreadableRow();
    expect([await fetchToday(app), app.reddit.requests.length]).toEqual([40_000_000, 1]);
  });

  test('leaves the preferences intact', async () => {
    const { runtime } = await relaunchWithUnreadableRow();
    expect(runtime.store.getState().preferences.lastRange).toBe('D30');
  });
});

test.each([
  [29, 1],
  [31, 0],
])('pruning after %i days leaves %i rows', async (dayCount, expected) => {
  const app = await createCachedLogin();
  app.services.clock.advanceTime(dayCount * DAY_MS);
  await pruneCache(app.runtime);
  expect(await countCacheRows(app)).toBe(expected);
});

test('pruning keeps at most 2,000 rows', async () => {
  const app = await createCachedLogin();
  await app.services.database.runStatement(
    `WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 2500)
     INSERT INTO cache SELECT n, '{}', ? FROM numbers`,
    [app.services.clock.getCurrentTime().getTime()],
  );
  await pruneCache(app.runtime);
  expect(await countCacheRows(app)).toBe(2000);
});

test('the database holds no token', async () => {
  const app = await createCachedLogin({ isPro: true });
  await app.services.alerts.runBackgroundCheck();
  const { items } = app.services.keychain;
  const tokens = [items['reddit.refreshToken'], JSON.parse(items['reddit.accessToken']).accessToken];
  const fileBytes = Buffer.from(app.sqlConnection.exportBytes());
  expect(tokens.filter((token) => fileBytes.includes(token))).toEqual([]);
});

test('a write that Reddit has not confirmed is not stored', async () => {
  const app = await createCachedLogin({ isPro: true });
  const structureQuery = createStructureQuery(app.runtime, app.runtime.store.getState().selectedAccount);
  const [campaign] = (await app.runtime.queryClient.fetchQuery(structureQuery)).value.campaigns;
  const fault = app.reddit.addFault({ type: 'noResponse', method: 'PATCH' });
  void submitWrite(app.runtime, { entity: campaign, changes: { configuredStatus: 'PAUSED' } });
  await fault.matched;
  const { queryClient } = (await relaunchApp(app)).runtime;
  expect(queryClient.getQueryData(structureQuery.queryKey).value.campaigns[0].configuredStatus).toBe('ACTIVE');
});

import { loadAccountSummaries } from '@/lib/queries/loadAccountSummaries';
import { createDirectoryQuery } from '@/lib/queries/loginQueries';
import { createRangeMetricsQuery } from '@/lib/queries/reportQueries';
import { loadSession } from '@/lib/session/startSession';
import { createProServices, listReportAccountIds } from '@/test/alerts/shopLogin';

const MAX_AGE_MS = 300_000;

function createAgency() {
  return createProServices({ login: 'agency', redditOptions: { agencyAccountCount: 5 } });
}

/** Returns the last status of each account's summary. */
async function loadAllAccounts({ runtime }) {
  const { accounts } = (await runtime.queryClient.fetchQuery(createDirectoryQuery(runtime))).value;
  const controller = new AbortController();
  const statuses = new Map();
  await loadAccountSummaries(runtime, accounts, {
    maxAgeMs: MAX_AGE_MS,
    signal: controller.signal,
    onSummary: (accountId, { status }) => statuses.set(accountId, status),
  });
  controller.abort();
  return [...statuses.values()];
}

async function restartApp(app) {
  const nextApp = app.relaunch();
  await loadSession(nextApp.runtime);
  app.reddit.clearRequests();
  return nextApp;
}

test('takes one report per account', async () => {
  const app = await createAgency();
  expect(await loadAllAccounts(app)).toEqual(['ready', 'ready', 'ready', 'ready', 'ready']);
  expect(listReportAccountIds(app)).toHaveLength(5);
});

test('takes one report for the large account', async () => {
  const app = await createProServices({ login: 'large' });
  expect(await loadAllAccounts(app)).toEqual(['ready']);
  expect(listReportAccountIds(app)).toEqual(['a2_large1']);
});

test('two concurrent loads share their reports', async () => {
  const app = await createAgency();
  await Promise.all([loadAllAccounts(app), loadAllAccounts(app)]);
  expect(listReportAccountIds(app)).toHaveLength(5);
});

test('uses the reports of a background check that is running', async () => {
  const app = await createAgency();
  const fault = app.reddit.addFault({ path: '/businesses', type: 'delay', delayMs: 50 });
  const check = app.services.alerts.runBackgroundCheck();
  await fault.matched;

  expect(await loadAllAccounts(app)).toEqual(['ready', 'ready', 'ready', 'ready', 'ready']);
  await check;

  expect(listReportAccountIds(app)).toHaveLength(5);
});

test('sends no request after a background check in an earlier launch', async () => {
  const firstLaunch = await createAgency();
  await firstLaunch.services.alerts.runBackgroundCheck();
  const app = await restartApp(firstLaunch);
  expect(await loadAllAccounts(app)).toEqual(['ready', 'ready', 'ready', 'ready', 'ready']);
  expect(app.reddit.requests).toEqual([]);
});

test('takes one report per account again once the cache reaches maxAgeMs', async () => {
  const app = await createAgency();
  await loadAllAccounts(app);
  app.services.clock.advanceTime(MAX_AGE_MS);
  app.reddit.clearRequests();
  await loadAllAccounts(app);
  expect(listReportAccountIds(app)).toHaveLength(5);
});

test('a screen does not wait for the background report of its account', async () => {
  const app = await createProServices({ login: 'analyst' });
  const { runtime } = app;
  const fault = app.reddit.addFault({ path: '/reports', type: 'hold' });
  const load = loadAllAccounts(app);
  await fault.matched;

  await runtime.queryClient.fetchQuery(
    createRangeMetricsQuery(runtime, runtime.store.getState().selectedAccount, 'TODAY'),
  );

  expect(listReportAccountIds(app)).toEqual(['a2_analyst1', 'a2_analyst1']);
  fault.release();
  await load;
});

import { DAY_MS } from '@/core/dates';
import { runBackgroundCheck } from '@/features/alerts/api/runBackgroundCheck';
import { STORED_LAST_CHECK } from '@/lib/alerts/checkState';
import { readStoredValue } from '@/lib/database/storedValues';
import { disconnectLogin } from '@/lib/session/endSession';
import { createTestServices } from '@/test/helpers/createTestServices';

import { buildLogin, createProServices, listTitles, NEARLY_SPENT, REJECTION } from './shopLogin';

const runTask = (app) => app.services.alerts.runBackgroundCheck();
const selectRows = (app, sql) => app.services.database.selectRows(sql);
const createWithAlertDue = (options) => createProServices({ login: buildLogin(NEARLY_SPENT), ...options });

async function createWithNewRejection() {
  const app = await createProServices();
  await runTask(app);
  app.reddit.changeEntity('shop-a', REJECTION);
  return app;
}

test('the first check only records a rejection and a hold', async () => {
  const app = await createProServices();
  app.reddit.changeEntity('shop-a', REJECTION);
  app.reddit.changeEntity('cafe-c', { effective_status: 'PENDING_BILLING_INFO' });
  await runTask(app);
  await runTask(app);
  expect(listTitles(app)).toEqual([]);
});

test('two processes that check at once post one notification', async () => {
  const app = await createWithNewRejection();
  await Promise.all([runBackgroundCheck(app.services), runBackgroundCheck({ ...app.services })]);
  expect(listTitles(app)).toEqual(['Shop video was rejected']);
});

test('an alert whose posting failed is posted by the next check', async () => {
  const app = await createWithNewRejection();
  jest.spyOn(app.services.alerts, 'postNotification').mockRejectedValueOnce(new Error('posting failed'));
  await runTask(app);
  await runTask(app);
  expect(listTitles(app)).toEqual(['Shop video was rejected']);
});

test('an alert that arose without permission is posted once permission is granted', async () => {
  const app = await createWithNewRejection();
  app.services.alerts.permissionStatus = 'denied';
  await runTask(app);
  app.services.alerts.permissionStatus = 'granted';
  await runTask(app);
  expect(listTitles(app)).toEqual(['Shop video was rejected']);
});

test('an unreadable ad list does not repeat a rejection on the next day', async () => {
  const app = await createWithNewRejection();
  await runTask(app);
  app.reddit.addFault({ path: 'shop/ads', type: 'unreadableEntity', count: Infinity });
  await runTask(app);
  app.reddit.clearFaults();
  app.services.clock.advanceTime(DAY_MS);
  await runTask(app);
  expect(listTitles(app)).toEqual(['Shop video was rejected']);
});

test('one failing account does not stop the other', async () => {
  const app = await createProServices({ login: buildLogin(NEARLY_SPENT, NEARLY_SPENT) });
  app.reddit.addFault({ path: 'shop/reports', type: 'status', status: 500 });
  await runTask(app);
  expect(listTitles(app)).toEqual(['Cafe fans is at 92%']);
  expect(await readStoredValue(app.services.database, STORED_LAST_CHECK)).toMatchObject({
    checkedCount: 1,
    accountCount: 2,
  });
});

test('AlertLog rows are pruned after a week', async () => {
  const app = await createWithAlertDue();
  await runTask(app);
  expect(await selectRows(app, 'SELECT key FROM alert_log')).toHaveLength(1);
  app.services.clock.advanceTime(8 * DAY_MS);
  await runTask(app);
  expect(await selectRows(app, 'SELECT key FROM alert_log')).toEqual([]);
});

describe('a headless launch exits quietly and keeps the session', () => {
  test.each([
    ['without a network', { isOffline: true }, false],
    ['with a locked keychain', {}, true],
    ['without Pro', { isPro: false }, false],
  ])('%s', async (_title, options, isLocked) => {
    const app = (await createWithAlertDue(options)).relaunch();
    app.services.keychain.isLocked = isLocked;
    await runTask(app);
    expect(app.reddit.requests).toEqual([]);
    expect(listTitles(app)).toEqual([]);
    expect(app.services.crashReporter.reports).toEqual([]);
    expect(app.runtime.store.getState().session.mode).toBe('connected');
    expect(await readStoredValue(app.services.database, STORED_LAST_CHECK)).toBeNull();
  });
});

test.each([
  ['without a login', {}],
  ['in sample mode', { isSample: true, isPro: true }],
])('%s, the check makes no request and posts nothing', async (_title, options) => {
  const app = await createTestServices(options);
  await runTask(app);
  expect([app.reddit.requests, app.services.backend.calls, listTitles(app)]).toEqual([[], [], []]);
});

test('an expired access token is refreshed once', async () => {
  const app = (await createWithAlertDue()).relaunch();
  app.reddit.expireAccessTokens();
  await runTask(app);
  expect(app.services.backend.calls.filter((name) => name === 'refreshAccessToken')).toHaveLength(1);
  expect(listTitles(app)).toEqual(['Shop fans is at 92%']);
});

test('a subscription that renewed since the last launch keeps alerts on', async () => {
  const app = await createWithNewRejection();
  app.services.backend.entitlement.expiresAt += 30 * DAY_MS;
  app.services.clock.advanceTime(40 * DAY_MS);
  await runTask(app.relaunch());
  expect(listTitles(app)).toEqual(['Shop video was rejected']);
});

test('a refused token gives one reconnect notice', async () => {
  const app = (await createWithAlertDue()).relaunch();
  app.reddit.revokeTokens();
  await runTask(app);
  await runTask(app);
  await runTask(app.relaunch());
  expect(listTitles(app)).toEqual(['Reconnect to keep getting alerts']);
});

test('a response that arrives after Disconnect stores and posts nothing', async () => {
  const app = await createWithAlertDue();
  const fault = app.reddit.addFault({ path: 'shop/reports', type: 'hold' });
  const check = runTask(app);
  await fault.matched;
  await disconnectLogin(app.runtime);
  fault.release();
  await check;
  expect(listTitles(app)).toEqual([]);
  expect(app.services.widgetStore.snapshot).toBeNull();
  expect(app.services.crashReporter.reports).toEqual([]);
  const sql =
    "SELECT key FROM alert_log UNION SELECT key FROM cache UNION SELECT key FROM stored_values WHERE scope = 'login'";
  expect(await selectRows(app, sql)).toEqual([]);
});

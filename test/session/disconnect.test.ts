import { fetchAccountSnapshot } from '@/lib/queries/fetchAccountSnapshot';
import { createStructureQuery } from '@/lib/queries/entityQueries';
import { requireSession } from '@/lib/runtime/runtime';
import { disconnectLogin } from '@/lib/session/endSession';
import { updatePreferences } from '@/lib/session/preferences';
import { startConnectedSession } from '@/lib/session/startSession';
import { createTestServices } from '@/test/helpers/createTestServices';

import { SHOP_LOGIN } from './shopLogin';

async function createUsedLogin() {
  const app = await createTestServices({ login: SHOP_LOGIN, isPro: true });
  await updatePreferences(app.runtime, { lastRange: 'D7' });
  await app.services.alerts.setBackgroundCheckEnabled(true);
  await app.services.alerts.runBackgroundCheck();
  app.reddit.changeEntity('ad1', { rejection_reason: 'BROKEN_URL' });
  await app.services.alerts.runBackgroundCheck();
  return app;
}

async function listRowKeys({ services }) {
  const rows = await services.database.selectRows(
    'SELECT key FROM cache UNION ALL SELECT key FROM alert_log UNION ALL SELECT key FROM stored_values',
  );
  return rows.map(({ key }) => key);
}

function waitForNextTask() {
  return new Promise((resolve) => setImmediate(resolve));
}

describe.each([
  ['online', false],
  ['offline', true],
])('Disconnect %s', (_, isOffline) => {
  let app;

  beforeEach(async () => {
    app = await createUsedLogin();
    expect(app.services.alerts.notifications).toHaveLength(1);
    app.setOffline(isOffline);
    await disconnectLogin(app.runtime);
  });

  test('keeps only the preferences in SQLite', async () => {
    expect(await listRowKeys(app)).toEqual(['preferences']);
  });

  test('leaves no ads data in the bytes of the database', () => {
    expect(Buffer.from(app.sqlConnection.exportBytes()).includes('Summer sale')).toBe(false);
  });

  test('clears every other store on the device', () => {
    expect(app.services).toMatchObject({
      alerts: { notifications: [], isBackgroundCheckEnabled: false },
      backend: { userId: null },
      widgetStore: { snapshot: null },
    });
    expect(app.services.keychain.items).toEqual({});
  });
});

test('Disconnect revokes the refresh token', async () => {
  const { runtime, services } = await createTestServices({ login: SHOP_LOGIN });
  const refreshToken = services.keychain.items['reddit.refreshToken'];
  const revokeToken = jest.spyOn(services.backend, 'revokeToken');
  await disconnectLogin(runtime);
  expect(revokeToken).toHaveBeenCalledWith(refreshToken);
});

test('a report that arrives after Disconnect writes nothing', async () => {
  const app = await createTestServices({ login: SHOP_LOGIN });
  const fault = app.reddit.addFault({ type: 'hold', path: '/reports' });
  const snapshot = Promise.allSettled([
    fetchAccountSnapshot(app.runtime, app.runtime.store.getState().selectedAccount),
  ]);
  await fault.matched;
  await disconnectLogin(app.runtime);
  fault.release();
  await snapshot;
  expect(await listRowKeys(app)).toEqual(['preferences']);
});

test('a token refresh that arrives after Disconnect writes nothing', async () => {
  const { runtime, reddit, services } = await createTestServices({ login: SHOP_LOGIN });
  reddit.expireAccessTokens();
  const fault = reddit.addFault({ type: 'hold', path: 'access_token' });
  const request = Promise.allSettled([requireSession(runtime).api.fetchCampaigns('a2_shop')]);
  await fault.matched;
  await disconnectLogin(runtime);
  fault.release();
  await request;
  await waitForNextTask();
  expect(services.keychain.items).toEqual({});
});

test('the next login starts without the account, cache or Pro of the last', async () => {
  const { runtime, reddit } = await createUsedLogin();
  const { selectedAccount } = runtime.store.getState();
  await disconnectLogin(runtime);
  const { expiresAtMs, ...tokens } = reddit.issueTokens('founder');
  await startConnectedSession(runtime, { ...tokens, expiresAt: expiresAtMs, scopes: [] });
  expect(runtime.store.getState()).toMatchObject({ selectedAccount: null, entitlement: { isPro: false } });
  expect(runtime.queryClient.getQueryData(createStructureQuery(runtime, selectedAccount).queryKey)).toBeUndefined();
});

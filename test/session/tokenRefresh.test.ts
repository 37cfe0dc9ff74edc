import { HOUR_MS } from '@/core/dates';
import { RequestError } from '@/core/requestError';
import { requireSession } from '@/lib/runtime/runtime';
import { loadSession } from '@/lib/session/startSession';
import { syncEntitlement } from '@/lib/session/syncEntitlement';
import { createTestServices } from '@/test/helpers/createTestServices';

import { SHOP_LOGIN } from './shopLogin';

function fetchCampaigns({ runtime }) {
  return requireSession(runtime).api.fetchCampaigns('a2_shop');
}

function getSessionMode({ runtime }) {
  return runtime.store.getState().session?.mode ?? null;
}

test('concurrent 401 responses share one refresh', async () => {
  const app = await createTestServices({ login: SHOP_LOGIN });
  app.reddit.expireAccessTokens();
  await Promise.all([fetchCampaigns(app), fetchCampaigns(app), fetchCampaigns(app)]);
  expect(app.services.backend.calls).toEqual(['refreshAccessToken']);
});

test('a token past its expiry is refreshed before the request', async () => {
  const app = await createTestServices({ login: SHOP_LOGIN });
  app.services.clock.advanceTime(2 * HOUR_MS);
  await fetchCampaigns(app);
  expect(app.reddit.requests.map(({ status }) => status)).toEqual([200, 200]);
});

test('a rotated refresh token is used by the next launch', async () => {
  const app = await createTestServices({ login: SHOP_LOGIN, redditOptions: { rotatesRefreshTokens: true } });
  app.reddit.expireAccessTokens();
  await fetchCampaigns(app);
  app.reddit.expireAccessTokens();
  const nextLaunch = app.relaunch();
  await loadSession(nextLaunch.runtime);
  expect((await fetchCampaigns(nextLaunch)).items).toHaveLength(1);
});

test('a refused refresh token empties the keychain', async () => {
  const app = await createTestServices({ login: SHOP_LOGIN });
  app.reddit.revokeTokens();
  await expect(fetchCampaigns(app)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(app.services.keychain.items).toEqual({});
});

test.each(['network', 'timeout', 'serverError'])('a refresh that fails with %s keeps the session', async (code) => {
  const app = await createTestServices({ login: SHOP_LOGIN });
  app.reddit.expireAccessTokens();
  jest.spyOn(app.services.backend, 'refreshAccessToken').mockRejectedValue(new RequestError(code, 'refresh failed'));
  await expect(fetchCampaigns(app)).rejects.toMatchObject({ code: 'network' });
  expect(getSessionMode(app)).toBe('connected');
});

test('a refusal keeps the session when the keychain holds a newer token', async () => {
  const app = await createTestServices({ login: SHOP_LOGIN });
  app.reddit.revokeTokens();
  jest.spyOn(app.services.backend, 'refreshAccessToken').mockImplementation(async () => {
    const { accessToken, refreshToken, expiresAtMs } = app.reddit.issueTokens('shop');
    Object.assign(app.services.keychain.items, {
      'reddit.refreshToken': refreshToken,
      'reddit.accessToken': JSON.stringify({ accessToken, expiresAt: expiresAtMs, scopes: [] }),
    });
    throw new RequestError('unauthorized', 'refresh token refused');
  });
  expect((await fetchCampaigns(app)).items).toHaveLength(1);
});

test('a launch with a locked keychain keeps the session', async () => {
  const app = (await createTestServices({ login: SHOP_LOGIN })).relaunch();
  app.services.keychain.isLocked = true;
  await loadSession(app.runtime);
  await expect(fetchCampaigns(app)).rejects.toMatchObject({ code: 'network' });
  expect(getSessionMode(app)).toBe('connected');
});

test('a launch with the database but no tokens asks to reconnect', async () => {
  const app = (await createTestServices({ login: SHOP_LOGIN })).relaunch();
  await app.services.keychain.deleteItem('reddit.refreshToken');
  await loadSession(app.runtime);
  expect(app.runtime.store.getState()).toMatchObject({ session: null, preferences: { needsReconnect: true } });
});

test('a launch with a new database deletes the tokens of an earlier install', async () => {
  const app = (await createTestServices()).relaunch();
  await app.services.keychain.setItem('reddit.refreshToken', 'earlier-install');
  await loadSession(app.runtime);
  expect(app.services.keychain.items).toEqual({});
});

test('a lost Firebase user is restored with a custom token', async () => {
  const { runtime, services } = await createTestServices({ login: SHOP_LOGIN });
  services.backend.userId = null;
  await syncEntitlement(runtime);
  expect(services.backend.userId).not.toBeNull();
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/core/dates';
import { selectAccount } from '@/lib/session/selectAccount';
import { createTestServices } from '@/test/helpers/createTestServices';
import { renderApp, renderTestServices } from '@/test/helpers/renderApp';

import { CURRENT_TIME, SHOP_LOGIN } from './shopLogin';

const EXTRA_RECORD = { hour: '2026-06-17T13:00:00Z', spend: 5e6, impressions: 50 };

async function renderLoadedHome(options = {}) {
  const app = await renderApp({ login: SHOP_LOGIN, currentTime: CURRENT_TIME, ...options });
  await screen.findByText('$40.00');
  await waitFor(() => expect(app.runtime.queryClient.isFetching()).toBe(0));
  return app;
}

async function returnToForeground({ services }) {
  await act(async () => services.appLifecycle.setInForeground(false));
  await act(async () => services.appLifecycle.setInForeground(true));
}

test('Home refreshes on return to the foreground', async () => {
  const app = await renderLoadedHome();
  app.reddit.addRecords('ad1', [EXTRA_RECORD]);
  await returnToForeground(app);
  expect(await screen.findByText('$45.00')).toBeOnTheScreen();
});

test('Home refreshes on reconnect', async () => {
  const app = await renderLoadedHome();
  await act(async () => app.setOffline(true));
  app.reddit.addRecords('ad1', [EXTRA_RECORD]);
  await act(async () => app.setOffline(false));
  expect(await screen.findByText('$45.00')).toBeOnTheScreen();
});

test("Home moves to the new day at the account's midnight", async () => {
  const app = await renderLoadedHome({ currentTime: '2026-06-17T23:59:59.900Z' });
  app.reddit.addRecords('ad1', [{ hour: '2026-06-18T00:00:00Z', spend: 2e6, impressions: 20 }]);
  app.services.clock.setCurrentTime('2026-06-18T00:01:00Z');
  expect(await screen.findByText('$2.00')).toBeOnTheScreen();
});

test('a launch shows the cached figures while every response is outstanding', async () => {
  const app = await renderLoadedHome();
  app.services.clock.advanceTime(HOUR_MS);
  app.reddit.addFault({ type: 'hold', count: Infinity });
  await app.restart();
  expect(screen.getByText('$40.00')).toBeOnTheScreen();
});

test('a detail screen that was loaded opens offline after a restart', async () => {
  const app = await renderLoadedHome({ initialUrl: '/ad/ad1' });
  await act(async () => app.setOffline(true));
  await app.restart('/ad/ad1');
  expect(await screen.findByText('$40.00')).toBeOnTheScreen();
});

test('a hidden tab sends no report when Home refreshes', async () => {
  const app = await renderLoadedHome({ initialUrl: '/campaigns' });
  await userEvent.press(screen.getByRole('radio', { name: /7 days|7d/ }));
  await screen.findByText('$70.00');
  await userEvent.press(screen.getByRole('tab', { name: 'Home' }));
  await waitFor(() => expect(app.runtime.queryClient.isFetching()).toBe(0));
  app.reddit.clearRequests();
  await returnToForeground(app);
  await waitFor(() => expect(app.runtime.queryClient.isFetching()).toBe(0));
  expect(app.reddit.requests.filter(({ path }) => path.endsWith('/reports'))).toHaveLength(3);
});

test('leaving an account cancels its reads', async () => {
  const testServices = await createTestServices({ login: SHOP_LOGIN, isPro: true });
  const { runtime, reddit } = testServices;
  const fault = reddit.addFault({ type: 'hold', path: 'a2_shop/reports', count: Infinity });
  await renderTestServices(testServices);
  await fault.matched;
  await act(() => selectAccount(runtime, { ...runtime.store.getState().selectedAccount, id: 'a2_outlet' }));
  await waitFor(() => expect(runtime.queryClient.isFetching({ queryKey: ['account', 'a2_shop'] })).toBe(0));
});

test('a rate-limited report shows "Slow to respond" until its retry succeeds', async () => {
  const testServices = await createTestServices({ login: SHOP_LOGIN, currentTime: CURRENT_TIME });
  const { clock } = testServices.services;
  const { waitFor: advanceClock } = clock;
  let endDelay;
  const delayEnd = new Promise((resolve) => (endDelay = resolve));
  clock.waitFor = (...parameters) => delayEnd.then(() => advanceClock(...parameters));
  testServices.reddit.addFault({ type: 'rateLimit', path: '/reports', resetSeconds: 5 });
  await renderTestServices(testServices);
  await screen.findByText(/Slow to respond/);
  await act(async () => endDelay());
  await waitFor(() => expect(screen.queryByText(/Slow to respond/)).toBeNull());
  expect(await screen.findByText('$40.00')).toBeOnTheScreen();
});

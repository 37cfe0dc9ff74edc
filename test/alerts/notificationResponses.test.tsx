import { act, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/core/dates';
import { FREE_ENTITLEMENT } from '@/core/services/billing';
import { renderTestServices } from '@/test/helpers/renderApp';

import { renderCheckedApp } from './renderCheckedApp';
import { buildLogin, createProServices, NEARLY_SPENT } from './shopLogin';

/** Shop is selected, and the alert belongs to Cafe. */
const login = buildLogin({}, NEARLY_SPENT);

const listWrites = ({ reddit }) =>
  reddit.requests.filter(({ method }) => method === 'PATCH').map(({ path, body }) => [path, body]);
const PAUSE_WRITE = ['/ad_groups/cafe-g', { data: { configured_status: 'PAUSED' } }];

function respondToNotification({ services: { alerts } }, action) {
  return act(async () => alerts.respondToNotification(alerts.notifications[0], action));
}

async function launchFromNotification(action, delayMs = 0) {
  const headless = await createProServices({ login });
  const { alerts, clock } = headless.services;
  await alerts.runBackgroundCheck();
  const launch = headless.relaunch();
  alerts.respondToNotification(alerts.notifications[0], action);
  clock.advanceTime(delayMs);
  return renderTestServices(launch);
}

async function expectCafeAdGroupOpen(app) {
  await waitFor(() => expect(app.getPathname()).toBe('/ad-group/cafe-g'));
  expect(await screen.findByRole('heading', { name: 'Cafe fans' })).toBeOnTheScreen();
  expect(app.runtime.store.getState().selectedAccount.id).toBe('cafe');
}

test('a tap opens the entity in its own account, and writes nothing', async () => {
  const app = await renderCheckedApp({ login, initialUrl: '/campaign/shop-c' });
  await respondToNotification(app, 'open');
  await expectCafeAdGroupOpen(app);
  expect(listWrites(app)).toEqual([]);
});

test('Back from the opened entity skips the screens of the previous account', async () => {
  const app = await renderCheckedApp({ login });
  await app.navigateTo('/campaign/shop-c');
  await respondToNotification(app, 'open');
  await expectCafeAdGroupOpen(app);
  await app.goBack();
  expect(app.getPathname()).toBe('/');
});

test('a tap opens the entity from a cold start', async () => {
  await expectCafeAdGroupOpen(await launchFromNotification('open'));
});

test('a summary opens its account’s Needs You', async () => {
  const adGroups = ['A', 'B', 'C', 'D'].map((name) => ({ name, goal_value: 100e6, ...NEARLY_SPENT }));
  const app = await renderCheckedApp({ login: buildLogin({}, { campaign: { adGroups } }) });
  await respondToNotification(app, 'open');
  await waitFor(() => expect(app.getPathname()).toBe('/needs-you'));
  expect(app.runtime.store.getState().selectedAccount.id).toBe('cafe');
});

test('Pause from a cold start pauses the entity', async () => {
  const app = await launchFromNotification('pause');
  await screen.findByText(/Cafe fans.*paused|Paused.*Cafe fans/);
  expect(listWrites(app)).toEqual([PAUSE_WRITE]);
});

test('a Pause response that is delivered again does not pause again', async () => {
  const app = await renderCheckedApp({ login });
  await respondToNotification(app, 'pause');
  await screen.findByText(/Cafe fans.*paused|Paused.*Cafe fans/);
  app.reddit.changeEntity('cafe-g', { configured_status: 'ACTIVE' });

  const restarted = await app.restart();
  app.reddit.clearRequests();
  await respondToNotification(restarted, 'pause');
  await respondToNotification(restarted, 'open');
  await expectCafeAdGroupOpen(restarted);
  expect(app.reddit.requests.map(({ path }) => path)).not.toContain('/ad_groups/cafe-g');
});

test('Pause waits for the app to reach the foreground', async () => {
  const app = await renderCheckedApp({ login });
  await act(async () => app.services.appLifecycle.setInForeground(false));
  await respondToNotification(app, 'pause');
  await expectCafeAdGroupOpen(app);
  expect(listWrites(app)).toEqual([]);
  await act(async () => app.services.appLifecycle.setInForeground(true));
  await waitFor(() => expect(listWrites(app)).toEqual([PAUSE_WRITE]));
});

describe('Pause sends nothing', () => {
  const NOT_PAUSED_TEXT = /Cafe fans is still on/;

  test('when the app opens an hour after the action', async () => {
    const app = await launchFromNotification('pause', HOUR_MS);
    await screen.findByText(NOT_PAUSED_TEXT);
    expect(listWrites(app)).toEqual([]);
  });

  test('for a notification older than a day', async () => {
    const app = await renderCheckedApp({ login });
    app.services.clock.advanceTime(DAY_MS + 1);
    await respondToNotification(app, 'pause');
    await screen.findByText(NOT_PAUSED_TEXT);
    expect(listWrites(app)).toEqual([]);
  });

  test('when the user leaves the app before it is sent', async () => {
    const app = await renderCheckedApp({ login });
    const fault = app.reddit.addFault({ method: 'GET', path: '/ad_groups/cafe-g', type: 'hold' });
    await respondToNotification(app, 'pause');
    await act(() => fault.matched);
    await act(async () => app.services.appLifecycle.setInForeground(false));
    await act(async () => app.services.appLifecycle.setInForeground(true));
    fault.release();
    await screen.findByText(NOT_PAUSED_TEXT);
    expect(listWrites(app)).toEqual([]);
  });

  test('offline, and says so', async () => {
    const app = await renderCheckedApp({ login });
    await act(async () => app.setOffline(true));
    await respondToNotification(app, 'pause');
    await screen.findByText(/^Nothing was paused\. Couldn’t reach Reddit/);
    await act(async () => app.setOffline(false));
    expect(app.reddit.getEntity('cafe-g').configured_status).toBe('ACTIVE');
  });

  test.each([
    ['the selected account', buildLogin(NEARLY_SPENT)],
    ['another account', login],
  ])('after Pro has ended, for %s, and opens the Paywall', async (_title, alertLogin) => {
    const app = await renderCheckedApp({ login: alertLogin });
    await act(async () => app.runtime.store.setState({ entitlement: FREE_ENTITLEMENT }));
    await respondToNotification(app, 'pause');
    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
    expect(listWrites(app)).toEqual([]);
    expect(app.runtime.store.getState().selectedAccount.id).toBe('shop');
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_ALERT_SETTINGS } from '@/core/alertRules/settings';
import { FREE_ENTITLEMENT } from '@/core/services/billing';
import { DEV_PRODUCT_IDS } from '@/dev/stores/catalog';
import { renderApp, renderTestServices } from '@/test/helpers/renderApp';

import { renderCheckedApp } from './renderCheckedApp';
import { buildLogin, createProServices, listTitles } from './shopLogin';

const initialUrl = '/alerts';
const findSwitch = (name) => screen.findByRole('switch', { name });
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function renderProApp(prepareServices) {
  const testServices = await createProServices();
  prepareServices(testServices.services);
  return renderTestServices(testServices, initialUrl);
}

test.each([
  ['a switch', () => findSwitch('Ad rejected')],
  ['a threshold', () => screen.findByRole('button', { name: /Raise budget threshold/ })],
])('a free user’s tap on %s opens the Paywall and saves nothing', async (_title, findControl) => {
  const app = await renderApp({ login: buildLogin(), initialUrl });
  await fireEvent.press(await findControl());
  expect(app.getPathname()).toBe('/paywall');
  expect(app.services.backend.alertSettings).toBeNull();
});

test('changes are written to the server’s document', async () => {
  const app = await renderCheckedApp({ initialUrl });
  await fireEvent.press(await findSwitch('Spend jumps'));
  await pressButton(/Lower budget threshold/);
  await waitFor(() =>
    expect(app.services.backend.alertSettings).toEqual({
      budgetEnabled: true,
      rejectedEnabled: true,
      stoppedEnabled: true,
      jumpEnabled: false,
      budgetThresholdPct: 85,
      jumpThresholdPct: 50,
    }),
  );
});

test('an offline change survives a restart, and is written on reconnect', async () => {
  const app = await renderApp({ login: buildLogin(), isPro: true, isOffline: true, initialUrl });
  await fireEvent.press(await findSwitch('Ad rejected'));
  await app.restart(initialUrl);
  expect(await findSwitch('Ad rejected')).not.toBeChecked();
  await act(async () => app.setOffline(false));
  await waitFor(() => expect(app.services.backend.alertSettings?.rejectedEnabled).toBe(false));
});

test('the server’s settings are read at sign-in, and the thresholds stop at their limits', async () => {
  await renderProApp(({ backend }) => {
    backend.alertSettings = { ...DEFAULT_ALERT_SETTINGS, budgetThresholdPct: 100, jumpThresholdPct: 10 };
  });
  expect(await screen.findByRole('button', { name: 'Raise budget threshold, now 100%' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Lower spend jump threshold, now +10%' })).toBeDisabled();
});

test('shows when the last check ran and how many accounts it covered', async () => {
  await renderCheckedApp({ initialUrl });
  expect(await screen.findByText(/^Last checked \d+:\d\d\s[AP]M, 2 of 2 accounts\./)).toBeOnTheScreen();
});

test('denied permission links to the system settings, and is read again on return', async () => {
  const { services } = await renderProApp(({ alerts }) => (alerts.permissionStatus = 'denied'));
  await pressButton('Notifications are off. Open system settings');
  expect(services.alerts.systemSettingsOpenCount).toBe(1);
  await act(async () => services.appLifecycle.setInForeground(false));
  services.alerts.permissionStatus = 'granted';
  await act(async () => services.appLifecycle.setInForeground(true));
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

test('a launch as Pro does not ask for permission, and the screen’s button does', async () => {
  const app = await renderProApp(({ alerts }) => (alerts.permissionStatus = 'undetermined'));
  await app.restart(initialUrl);
  await screen.findByText('Allow notifications');
  expect(app.services.alerts.permissionStatus).toBe('undetermined');
  await pressButton(/Allow notifications/);
  expect(app.services.alerts.permissionStatus).toBe('granted');
});

test('a purchase asks for permission and schedules the check', async () => {
  const { services } = await renderApp({ login: buildLogin() });
  services.alerts.permissionStatus = 'undetermined';
  expect(services.alerts.isBackgroundCheckEnabled).toBe(false);
  await act(() => services.billing.purchaseProduct(DEV_PRODUCT_IDS.yearly));
  await waitFor(() =>
    expect(services.alerts).toMatchObject({ isBackgroundCheckEnabled: true, permissionStatus: 'granted' }),
  );
});

test('the end of Pro stops the scheduling and deletes the baselines', async () => {
  const { services, runtime } = await renderCheckedApp();
  await act(async () => runtime.store.setState({ entitlement: FREE_ENTITLEMENT }));
  expect(services.alerts.isBackgroundCheckEnabled).toBe(false);
  expect(await services.database.selectRows("SELECT key FROM stored_values WHERE key LIKE '%baseline%'")).toEqual([]);
});

test('sample Pro sends a badged alert without a request', async () => {
  const app = await renderApp({ isSample: true, isPro: true, initialUrl });
  await pressButton('Send a sample alert');
  await waitFor(() => expect(listTitles(app)).toEqual(['Sample · Coffee lovers, US is at 92%']));
  expect([app.reddit.requests, app.services.backend.calls]).toEqual([[], []]);
});

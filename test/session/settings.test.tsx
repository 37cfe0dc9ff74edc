import { screen, userEvent } from '@testing-library/react-native';

import { RequestError } from '@/core/requestError';
import { renderApp } from '@/test/helpers/renderApp';

import { CURRENT_TIME, SHOP_LOGIN } from './shopLogin';

function renderSettings(options = {}) {
  return renderApp({ login: SHOP_LOGIN, currentTime: CURRENT_TIME, initialUrl: '/settings', ...options });
}

async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

test('shows the connected login', async () => {
  await renderSettings();
  expect(await screen.findByText('u/shop_ads')).toBeOnTheScreen();
});

test('shows the plan and its end', async () => {
  await renderSettings({ isPro: true });
  expect(await screen.findByText(/^Monthly · active until Jul 1[78], 2026$/)).toBeOnTheScreen();
});

test("Manage subscription opens the store's page", async () => {
  const { services } = await renderSettings({ isPro: true });
  await userEvent.press(screen.getByRole('link', { name: /Manage subscription/ }));
  expect(services.browserSession.openedUrls).toEqual([services.billing.managementUrl]);
});

test.each([/Alerts/, /Widgets/])('the row %s opens the Paywall for a free user', async (name) => {
  const app = await renderSettings();
  await pressButton(name);
  expect(app.getPathname()).toBe('/paywall');
});

test('the crash-report toggle is remembered after a restart', async () => {
  const app = await renderSettings();
  await userEvent.press(screen.getByRole('switch', { name: 'Send crash reports' }));
  await app.restart('/settings');
  expect(screen.getByRole('switch', { name: 'Send crash reports' })).not.toBeChecked();
});

test('Exit sample mode returns to Welcome', async () => {
  await renderApp({ isSample: true, initialUrl: '/settings' });
  await pressButton(/Exit sample mode/);
  expect(await screen.findByRole('button', { name: 'Try with sample data' })).toBeOnTheScreen();
});

test('sample mode continues after a restart, as free', async () => {
  const app = await renderApp({ isSample: true, isPro: true });
  await app.restart('/settings');
  expect(screen.getByText('Sample mode')).toBeOnTheScreen();
  expect(screen.getByText('Free')).toBeOnTheScreen();
});

describe('Delete account', () => {
  async function openDeletion() {
    const app = await renderSettings({ isPro: true });
    await pressButton(/Delete account/);
    await screen.findByText('Your store subscription continues');
    return app;
  }

  test('deletes the backend user and returns to Welcome', async () => {
    const { services } = await openDeletion();
    await pressButton(/Delete account/);
    expect(await screen.findByRole('button', { name: 'Connect account' })).toBeOnTheScreen();
    expect(services.backend.calls).toContain('deleteAccount');
  });

  test('keeps the login when the deletion fails', async () => {
    const { services } = await openDeletion();
    jest
      .spyOn(services.backend, 'deleteAccount')
      .mockRejectedValue(new RequestError('network', 'deleteAccount failed'));
    await pressButton(/Delete account/);
    expect(await screen.findByText('Couldn’t delete your account')).toBeOnTheScreen();
    expect(services.keychain.items).toHaveProperty(['reddit.refreshToken']);
  });
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { RequestError } from '@/core/requestError';
import { BillingError } from '@/core/services/billing';
import { createStoreControl } from '@/dev/stores/createStoreControl';
import { renderApp } from '@/test/helpers/renderApp';

const TRIAL_LABEL = 'Start 7-day free trial';
const LOGIN = { id: 'shop', accounts: [{ name: 'Shop', campaigns: [] }] };

async function openPaywall(options = {}, prepareApp = (_app) => {}) {
  const app = await renderApp({ login: LOGIN, ...options });
  prepareApp(app);
  await app.navigateTo('/paywall');
  return app;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openSamplePaywall(prepareApp = (_app) => {}) {
  const app = await renderApp();
  await pressButton('Try with sample data');
  await screen.findByRole('tab', { name: 'Home' });
  prepareApp(app);
  await app.navigateTo('/paywall');
  return app;
}

function isPro(app) {
  return app.runtime.store.getState().entitlement.isPro;
}

describe('plans', () => {
  test('selects the yearly plan, with its trial and renewal terms', async () => {
    await openPaywall();
    expect(await screen.findByRole('radio', { name: 'Yearly, $59.99 a year. First 7 days free' })).toBeChecked();
    expect(screen.getByText('Then $59.99 a year. Renews until you cancel.')).toBeOnTheScreen();
  });

  test('promises no trial to a user who is not eligible', async () => {
    const product = { id: 'pacelight.pro.yearly', displayPrice: '59,99 €', trialDayCount: null };
    await openPaywall({}, ({ store }) => jest.spyOn(store, 'getProducts').mockResolvedValue([product]));
    expect(await screen.findByText('59,99 € a year. Renews until you cancel.')).toBeOnTheScreen();
    expect(screen.queryByText(/free/)).toBeNull();
  });

  test('shows a skeleton and disables the purchase while the plans load', async () => {
    await openPaywall({}, ({ services }) =>
      jest.spyOn(services.billing, 'getProducts').mockReturnValue(new Promise(() => {})),
    );
    expect(await screen.findByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('loads the plans on retry after the store was unavailable', async () => {
    const { store } = await openPaywall({}, (app) => app.store.setAvailable(false));
    await screen.findByText('The store is unavailable');
    store.setAvailable(true);
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: TRIAL_LABEL })).toBeEnabled();
  });
});

describe('purchase', () => {
  test('closes the screen with Pro on', async () => {
    const app = await openPaywall();
    await pressButton(TRIAL_LABEL);
    await screen.findByText('Pacelight Pro is on');
    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(isPro(app)).toBe(true);
  });

  test('buys the selected plan', async () => {
    const app = await openPaywall();
    await userEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));
    await pressButton('Subscribe');
    await screen.findByText('Pacelight Pro is on');
    expect(app.runtime.store.getState().entitlement.productId).toBe('pacelight.pro.monthly');
  });

  test('shows no message after a cancellation', async () => {
    const app = await openPaywall({}, ({ store }) => store.setNextOutcome('cancel'));
    const purchaseProduct = jest.spyOn(app.store, 'purchaseProduct');
    await pressButton(TRIAL_LABEL);
    await waitFor(() => expect(purchaseProduct).toHaveBeenCalledTimes(1));
    await waitFor(() => expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeEnabled());
    expect(screen.queryByText(/Couldn’t|Waiting|Pro is on/)).toBeNull();
  });

  test.each([
    ['deny', 'The store declined the purchase. Check your payment method and purchase restrictions.'],
    ['fail', 'The store couldn’t finish. Try again, or tap Restore if you were charged.'],
    ['timeout', 'The store took too long to answer. If you were charged, tap Restore.'],
  ])('explains the outcome %s and stays free', async (outcome, expectedMessage) => {
    const app = await openPaywall({}, ({ store }) => store.setNextOutcome(outcome));
    await pressButton(TRIAL_LABEL);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(isPro(app)).toBe(false);
  });

  test('shows Pro when a pending purchase is approved', async () => {
    const app = await openPaywall({}, ({ store }) => store.setNextOutcome('pending'));
    await pressButton(TRIAL_LABEL);
    await screen.findByText('Waiting for approval');
    await act(() => app.store.approvePendingPurchase());
    expect(await screen.findByText('You have Pacelight Pro')).toBeOnTheScreen();
  });

  describe('that is paid but not verified', () => {
    beforeEach(async () => {
      const { services } = await openPaywall();
      jest.spyOn(services.backend, 'verifyPurchase').mockRejectedValueOnce(new RequestError('network', 'No network'));
      await pressButton(TRIAL_LABEL);
      await screen.findByText('Purchased, but not confirmed yet');
    });

    test('blocks a second purchase', () => {
      expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeDisabled();
    });

    test('is confirmed by Restore', async () => {
      await pressButton('Restore');
      expect(await screen.findByText('Pacelight Pro is restored')).toBeOnTheScreen();
    });
  });

  test('is disabled offline', async () => {
    await openPaywall({ isOffline: true });
    expect(await screen.findByRole('button', { name: TRIAL_LABEL })).toBeDisabled();
    expect(screen.getByText('Go online to subscribe.')).toBeOnTheScreen();
  });

  test('is not offered to a subscriber', async () => {
    await openPaywall({ isPro: true });
    await screen.findByText('You have Pacelight Pro');
    expect(screen.queryByRole('button', { name: /Subscribe|trial|Restore/ })).toBeNull();
  });
});

describe('Restore', () => {
  test('says when there is nothing to restore', async () => {
    await openPaywall();
    await pressButton('Restore');
    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  test("names another login's subscription", async () => {
    const { services, storeSimulatorUrl } = await openPaywall();
    const purchase = { store: 'appStore', productId: 'pacelight.pro.yearly', storeAccountId: 'test-device' };
    await createStoreControl(storeSimulatorUrl).addPurchase(purchase);
    jest.spyOn(services.backend, 'verifyPurchase').mockRejectedValue(new BillingError('otherLogin', 'Another uid'));
    await pressButton('Restore');
    expect(await screen.findByText('This subscription belongs to another Reddit login.')).toBeOnTheScreen();
  });
});

test.each([
  ['Terms', 'termsUrl'],
  ['Privacy', 'privacyUrl'],
])('the link %s opens the configured %s', async (name, settingName) => {
  const { services } = await openPaywall();
  await userEvent.press(await screen.findByRole('link', { name }));
  expect(services.browserSession.openedUrls).toEqual([services.settings[settingName]]);
});

describe('sample mode', () => {
  test('shows the plans that Welcome stored while the store is unavailable', async () => {
    await openSamplePaywall(({ store }) => store.setAvailable(false));
    expect(await screen.findByRole('radio', { name: /^Yearly, \$59\.99/ })).toBeOnTheScreen();
  });

  test('turns Pro on without calling the backend', async () => {
    const { runtime, services } = await openSamplePaywall();
    await pressButton('Try Pro with sample data');
    expect(runtime.store.getState().isSampleProEnabled).toBe(true);
    expect(services.backend.calls).toEqual([]);
  });

  test('starts the sign-in from "Connect account to subscribe"', async () => {
    const { runtime } = await openSamplePaywall(({ services }) => (services.browserSession.userAction = 'empty'));
    await pressButton('Connect account to subscribe');
    await waitFor(() => expect(runtime.store.getState().session?.mode).toBe('connected'));
  });
});

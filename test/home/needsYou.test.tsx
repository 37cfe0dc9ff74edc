import { screen, userEvent } from '@testing-library/react-native';

import { createTestServices } from '@/test/helpers/createTestServices';
import { renderApp, renderTestServices } from '@/test/helpers/renderApp';

import { createAccount, createLogin, createRecord, CURRENT_TIME, SHOP_LOGIN } from './fixtures';

const records = [createRecord('06-17T12', 95)];
const CALM_ACCOUNT = createAccount('Shop', { records });
const TWO_ACCOUNT_LOGIN = createLogin(
  CALM_ACCOUNT,
  createAccount('Cafe', { records, budgetUnits: 100, currency: 'EUR' }),
);

const renderNeedsYou = (login, options) =>
  renderApp({ login, currentTime: CURRENT_TIME, initialUrl: '/needs-you', ...options });

test('groups the items by kind, holds first', async () => {
  const campaigns = [
    { name: 'Rejected', adGroups: [{ ads: [{ name: 'Video', rejection_reason: 'A_NEW_CODE' }] }] },
    { name: 'Unverified', effective_status: 'PENDING_ID_VERIFICATION' },
    { name: 'Unbilled', effective_status: 'PENDING_BILLING_INFO' },
  ];
  await renderNeedsYou(createLogin(createAccount('Shop', { records, budgetUnits: 100, campaigns })));
  await screen.findByText('Unbilled');

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Needs You',
    'Held by billing',
    'Held by verification',
    'Rejected ad',
    'Budget 90% or more spent',
  ]);
});

test('reads "Nothing needs you." after a complete check without items', async () => {
  await renderNeedsYou(createLogin(CALM_ACCOUNT));

  expect(await screen.findByText('Nothing needs you.')).toBeOnTheScreen();
});

test('a failed load shows an error instead of the empty state', async () => {
  const testServices = await createTestServices({ login: createLogin(CALM_ACCOUNT), currentTime: CURRENT_TIME });
  testServices.reddit.addFault({ path: '/ad_groups', type: 'status', status: 403, count: Infinity });
  await renderTestServices(testServices, '/needs-you');

  expect(await screen.findByText('Couldn’t check for problems')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing needs you.')).toBeNull();
});

test('a hold on the account opens Reddit Ads', async () => {
  const { services } = await renderNeedsYou(createLogin(createAccount('Shop', { isFunded: false })));
  await userEvent.press(await screen.findByRole('link', { name: /Open Reddit Ads/ }));

  expect(services.browserSession.openedUrls).toEqual([services.settings.dashboardUrl]);
});

test('a budget item has a bar with its spoken value', async () => {
  await renderNeedsYou(SHOP_LOGIN);

  const bar = await screen.findByRole('progressbar', { name: 'Daily budget of Shop readers' });
  expect(bar).toHaveAccessibilityValue({ now: 92, text: '92% spent' });
});

test('pausing a budget item removes it', async () => {
  await renderNeedsYou(SHOP_LOGIN, { isPro: true });
  await userEvent.press(await screen.findByRole('button', { name: /^Pause/ }));

  expect(await screen.findByText('Nothing needs you.')).toBeOnTheScreen();
});

test('opening a sheet hides the toast that would cover its buttons', async () => {
  const app = await renderNeedsYou(SHOP_LOGIN, { isPro: true });
  await userEvent.press(await screen.findByRole('button', { name: /^Pause/ }));
  await screen.findByText('Shop readers paused');
  await app.navigateTo('/turn-on?type=adGroup&id=shop_group');
  await screen.findByRole('button', { name: 'Confirm' });

  expect(screen.queryByText('Shop readers paused', { includeHiddenElements: true })).toBeNull();
});

describe('all accounts', () => {
  async function renderAllAccounts() {
    const app = await renderNeedsYou(TWO_ACCOUNT_LOGIN, { isPro: true });
    await userEvent.press(await screen.findByRole('radio', { name: 'All accounts' }));
    return app;
  }

  test('lists another account’s item in that account’s currency', async () => {
    await renderAllAccounts();

    expect(await screen.findByText('€95.00 of €100.00 today')).toBeOnTheScreen();
    expect(screen.getByText('Cafe')).toBeOnTheScreen();
  });

  test('opening another account’s item selects that account', async () => {
    const app = await renderAllAccounts();
    await userEvent.press(await screen.findByRole('button', { name: /Cafe readers/ }));

    expect(await screen.findByText('Switched to Cafe')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/ad-group/cafe_group');
  });

  test('an account that failed prevents the all-clear', async () => {
    const testServices = await createTestServices({ login: TWO_ACCOUNT_LOGIN, currentTime: CURRENT_TIME, isPro: true });
    testServices.reddit.addFault({ path: '/cafe/', type: 'status', status: 403, count: Infinity });
    await renderTestServices(testServices, '/needs-you?scope=all');

    expect(await screen.findByText('Couldn’t check 1 account')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing needs you.')).toBeNull();
  });

  test('a free user’s deep link shows and requests only the selected account', async () => {
    const { reddit } = await renderNeedsYou(TWO_ACCOUNT_LOGIN, { initialUrl: '/needs-you?scope=all' });

    expect(await screen.findByText('Nothing needs you.')).toBeOnTheScreen();
    expect(reddit.requests.filter(({ path }) => path.includes('/cafe/'))).toEqual([]);
  });
});

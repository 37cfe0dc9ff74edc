import { screen, userEvent } from '@testing-library/react-native';

import { createTestServices } from '@/test/helpers/createTestServices';
import { renderApp, renderTestServices } from '@/test/helpers/renderApp';

import { createAccount, createLogin, createRecord, CURRENT_TIME } from './fixtures';

const LOGIN = createLogin(
  createAccount('Shop', { records: [createRecord('06-17T12', 92)], budgetUnits: 100 }),
  createAccount('Books', { records: [createRecord('06-17T12', 10.5)] }),
  createAccount('Café Nord', {
    id: 'cafe',
    records: [createRecord('06-17T12', 40)],
    currency: 'EUR',
    business: 'Harbor',
  }),
);
const BOOKS_REFUSAL = { path: '/books/', type: 'status', status: 403, count: Infinity };

async function openSwitcher(fault) {
  const testServices = await createTestServices({ login: LOGIN, currentTime: CURRENT_TIME, isPro: true });
  const addedFault = fault && testServices.reddit.addFault(fault);
  const app = await renderTestServices(testServices);
  await userEvent.press(await screen.findByRole('button', { name: /switch account$/ }));
  return { ...app, fault: addedFault };
}

test('each row has the account’s spend, running count and problem count', async () => {
  await openSwitcher();

  expect(await screen.findByRole('radio', { name: 'Shop, $92.00 today, 1 running, 1 problem' })).toBeChecked();
  expect(await screen.findByRole('radio', { name: 'Café Nord, €40.00 today, 1 running' })).not.toBeChecked();
});

test('totals 92.00 and 10.50 USD apart from 40.00 EUR', async () => {
  await openSwitcher();
  await screen.findByText(/^Updated/);

  expect(screen.getByText('$102.50')).toBeOnTheScreen();
  expect(screen.getAllByText('€40.00')).toHaveLength(2);
});

test('the total is partial until the last account loads', async () => {
  const { fault } = await openSwitcher({ path: '/books/reports', type: 'hold', count: Infinity });

  expect(await screen.findByText('Partial total: 2 of 3 accounts checked so far')).toBeOnTheScreen();
  await fault.matched;
  fault.remove();
  fault.release();
  expect(await screen.findByText('$102.50')).toBeOnTheScreen();
});

test('an account that failed reads "Couldn’t check", and the total is partial', async () => {
  await openSwitcher(BOOKS_REFUSAL);

  expect(await screen.findByRole('radio', { name: 'Books, Couldn’t check' })).toBeOnTheScreen();
  expect(await screen.findByText('Partial total: 2 of 3 accounts checked')).toBeOnTheScreen();
});

test('Try again checks the account that failed', async () => {
  const { fault } = await openSwitcher(BOOKS_REFUSAL);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fault.remove();
  await userEvent.press(retryButton);

  expect(await screen.findByText('$102.50')).toBeOnTheScreen();
});

test('reopening within five minutes makes no report request for another account', async () => {
  const app = await openSwitcher();
  await screen.findByText(/^Updated/);
  await app.goBack();
  app.services.clock.setCurrentTime('2026-06-17T14:34:00Z');
  app.reddit.clearRequests();
  await app.navigateTo('/accounts');
  await screen.findByText('$102.50');

  expect(app.reddit.requests.filter(({ path }) => /\/(books|cafe)\//.test(path))).toEqual([]);
});

test.each(['cafe', 'HARBOR'])('a search for %s lists only Café Nord', async (searchText) => {
  await openSwitcher();
  await userEvent.type(await screen.findByRole('searchbox'), searchText);

  expect(screen.getAllByRole('radio')).toEqual([screen.getByRole('radio', { name: /^Café Nord/ })]);
});

test('after a switch, Home shows no figure of the previous account', async () => {
  const { reddit } = await openSwitcher();
  await screen.findByText(/^Updated/);
  const fault = reddit.addFault({ path: '/cafe/reports', type: 'hold', count: Infinity });
  await userEvent.press(screen.getByRole('radio', { name: /^Café Nord/ }));

  expect(await screen.findByRole('progressbar', { name: 'Loading spend' })).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).toBeNull();
  fault.remove();
  fault.release();
  expect(await screen.findByText('€40.00')).toBeOnTheScreen();
});

test('a switch from Campaigns returns to Campaigns, under the new account’s name', async () => {
  const app = await renderApp({ login: LOGIN, currentTime: CURRENT_TIME, isPro: true, initialUrl: '/campaigns' });
  await userEvent.press(await screen.findByRole('button', { name: 'Shop, switch account' }));
  await userEvent.press(await screen.findByRole('radio', { name: /^Books/ }));

  expect(await screen.findByRole('button', { name: 'Books, switch account' })).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Books sale' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/campaigns');
});

test('the item count opens Needs You for all accounts', async () => {
  await openSwitcher();
  await userEvent.press(await screen.findByRole('button', { name: '1 item needs you in 1 account' }));

  expect(await screen.findByRole('radio', { name: 'All accounts' })).toBeChecked();
});

import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestServices } from '@/test/helpers/createTestServices';
import { renderApp, renderTestServices } from '@/test/helpers/renderApp';

import { createAccount, createLogin, CURRENT_TIME, SHOP_LOGIN, SHOP_RECORDS } from './fixtures';

const CALM_LOGIN = createLogin(createAccount('Shop', { records: SHOP_RECORDS }));
const REFUSAL = { type: 'status', status: 403, count: Infinity };

async function renderWithFault(fault, login = CALM_LOGIN) {
  const testServices = await createTestServices({ login, currentTime: CURRENT_TIME });
  const addedFault = testServices.reddit.addFault(fault);
  return { ...(await renderTestServices(testServices)), fault: addedFault };
}

async function renderLoadedHome(login) {
  const app = await renderApp({ login, currentTime: CURRENT_TIME });
  await screen.findByText('20% vs this time yesterday');
  await screen.findByText(/Nothing needs you|Shop readers/);
  return app;
}

async function restartOfflineNextDay(login) {
  const app = await renderLoadedHome(login);
  await act(async () => app.setOffline(true));
  app.services.clock.setCurrentTime('2026-06-18T14:30:00Z');
  await app.restart();
}

test('shows spend while the campaign list is loading', async () => {
  await renderWithFault({ path: '/campaigns', type: 'hold' });

  expect(await screen.findByText('$92.00')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Checking for problems' })).toBeOnTheScreen();
});

test('shows the running count while the reports are loading', async () => {
  await renderWithFault({ path: '/reports', type: 'hold', count: Infinity });

  expect(await screen.findByText('1 campaign')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Loading spend' })).toBeOnTheScreen();
});

test('failed reports show an error, not a zero or an all-clear', async () => {
  await renderWithFault({ path: '/reports', ...REFUSAL });

  expect(await screen.findByText('Couldn’t load this account')).toBeOnTheScreen();
  expect(screen.queryByText(/0\.00|Nothing needs you/)).toBeNull();
});

test('Try again loads the figures after a failure', async () => {
  const { fault } = await renderWithFault({ path: '/reports', ...REFUSAL });
  await screen.findByText('Couldn’t load this account');
  fault.remove();
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('$92.00')).toBeOnTheScreen();
});

test('a failed campaign list keeps the spend and gives no all-clear', async () => {
  await renderWithFault({ path: '/campaigns', ...REFUSAL });

  expect(await screen.findByText('Couldn’t check for problems')).toBeOnTheScreen();
  expect(await screen.findByText('$92.00')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing needs you.')).toBeNull();
});

test('an unreadable campaign gives no all-clear', async () => {
  await renderWithFault({ path: '/campaigns', type: 'unreadableEntity' });

  expect(await screen.findByText('Couldn’t check everything')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing needs you.')).toBeNull();
});

test('an unreadable campaign makes the running count a lower bound', async () => {
  await renderWithFault({ path: '/campaigns', type: 'unreadableEntity' });

  expect(await screen.findByText('Running, at least')).toBeOnTheScreen();
});

test('a failed refresh keeps the figures under a banner', async () => {
  const app = await renderLoadedHome(CALM_LOGIN);
  app.reddit.addFault({ path: '/reports', ...REFUSAL });
  app.services.clock.setCurrentTime('2026-06-17T14:50:00Z');
  await app.restart();

  expect(await screen.findByText(/^Couldn’t refresh · Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('$92.00')).toBeOnTheScreen();
});

test('offline without a cache explains that nothing is saved', async () => {
  await renderApp({ login: CALM_LOGIN, currentTime: CURRENT_TIME, isOffline: true });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share summary' })).toBeDisabled();
});

test('a cache from an earlier date is labelled with that date, never Today', async () => {
  await restartOfflineNextDay(SHOP_LOGIN);

  expect(await screen.findByText('Spent Wed, Jun 17')).toBeOnTheScreen();
  expect(screen.getByText('Clicks on Jun 17')).toBeOnTheScreen();
  expect(screen.getByText('$92.00 of $100.00 on Jun 17')).toBeOnTheScreen();
  expect(screen.queryByText(/today|yesterday|On pace for/i)).toBeNull();
});

test('an all-clear from an earlier date is in the past tense', async () => {
  await restartOfflineNextDay(CALM_LOGIN);

  expect(await screen.findByText('Nothing needed you on Jun 17.')).toBeOnTheScreen();
});

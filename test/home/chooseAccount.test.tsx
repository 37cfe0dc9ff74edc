import { screen, userEvent } from '@testing-library/react-native';

import { createTestServices } from '@/test/helpers/createTestServices';
import { renderApp, renderTestServices } from '@/test/helpers/renderApp';

import { createAccount, createLogin } from './fixtures';

const TWO_ACCOUNT_LOGIN = createLogin(createAccount('Shop'), createAccount('Books'));

test('tells a free user that the choice is fixed, and waits for one', async () => {
  await renderApp({ login: TWO_ACCOUNT_LOGIN, accountId: null });

  expect(await screen.findByText(/your choice is fixed until you disconnect/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('Continue opens Home for the chosen account', async () => {
  await renderApp({ login: TWO_ACCOUNT_LOGIN, accountId: null });
  await userEvent.press(await screen.findByRole('radio', { name: 'Books, USD' }));
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('button', { name: 'Books, Main Street, view account' })).toBeOnTheScreen();
});

test('selects a login’s only account without asking', async () => {
  await renderApp({ login: createLogin(createAccount('Shop')), accountId: null });

  expect(await screen.findByRole('button', { name: 'Shop, Main Street, view account' })).toBeOnTheScreen();
});

test('a login without accounts can disconnect', async () => {
  await renderApp({ login: 'no-accounts' });
  await screen.findByText('No ad accounts yet');
  await userEvent.press(screen.getByRole('button', { name: 'Disconnect' }));

  expect(await screen.findByRole('button', { name: 'Try with sample data' })).toBeOnTheScreen();
});

test('Try again lists the accounts after a failure', async () => {
  const testServices = await createTestServices({ login: TWO_ACCOUNT_LOGIN, accountId: null });
  const fault = testServices.reddit.addFault({ path: '/businesses', type: 'status', status: 400, count: Infinity });
  await renderTestServices(testServices);
  await screen.findByText('Couldn’t load your accounts');
  fault.remove();
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('radio', { name: 'Books, USD' })).toBeOnTheScreen();
});

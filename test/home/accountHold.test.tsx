import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';

import { createAccount, createLogin, CURRENT_TIME } from './fixtures';

const OPTIONS = { login: createLogin(createAccount('Shop', { isFunded: false })), currentTime: CURRENT_TIME };

test('Home counts the campaigns of a held account as on hold, not as running', async () => {
  await renderApp(OPTIONS);

  expect(await screen.findByText('On hold')).toBeOnTheScreen();
  expect(screen.queryByText('Running')).toBeNull();
});

test('Campaigns states the hold above the list', async () => {
  await renderApp({ ...OPTIONS, initialUrl: '/campaigns' });

  expect(await screen.findByRole('link', { name: /No campaign in this account can run/ })).toBeOnTheScreen();
});

test('the switcher counts the campaigns of a held account as on hold', async () => {
  await renderApp({ ...OPTIONS, isPro: true, initialUrl: '/accounts' });

  expect(await screen.findByRole('radio', { name: 'Shop, $0.00 today, 1 on hold, 1 problem' })).toBeOnTheScreen();
});

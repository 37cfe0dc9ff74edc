import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';
import { createAccount, createLogin } from '@/test/home/fixtures';

test('check 3: a free user with two accounts sees only the selected one, with a lock', async () => {
  const app = await renderApp({ login: createLogin(createAccount('Shop'), createAccount('Books')) });
  await userEvent.press(await screen.findByRole('button', { name: 'Shop, Main Street, view account' }));

  expect(app.getPathname()).toBe('/accounts');
  expect(screen.getByRole('img', { name: 'Locked to this account' })).toBeOnTheScreen();
  expect(screen.getByText('Shop')).toBeOnTheScreen();
  expect(screen.queryByText('Books')).toBeNull();
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';

test('check 12: Disconnect returns to Welcome and leaves no token in the keychain', async () => {
  const app = await renderApp({ login: 'founder' });
  expect(app.services.keychain.items).toHaveProperty(['reddit.refreshToken']);

  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await userEvent.press(await screen.findByRole('button', { name: /Disconnect/ }));

  expect(await screen.findByRole('button', { name: 'Connect account' })).toBeOnTheScreen();
  await waitFor(() => expect(app.services.keychain.items).toEqual({}));
});

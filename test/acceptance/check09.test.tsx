import { act, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';
import { CURRENT_TIME, SHOP_LOGIN } from '@/test/home/fixtures';

test('check 9: offline after one load, Home shows cached values with "Last updated", and switches are disabled', async () => {
  const app = await renderApp({ login: SHOP_LOGIN, currentTime: CURRENT_TIME, isPro: true });
  await screen.findByText('$92.00');
  await screen.findByText('Shop readers');

  await act(async () => app.setOffline(true));
  app.services.clock.setCurrentTime('2026-06-17T14:55:00Z');
  await app.restart();

  expect(await screen.findByText(/^Offline · Last updated \d+:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('$92.00')).toBeOnTheScreen();
  expect(screen.getByText('Shop readers')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('tab', { name: 'Campaigns' }));
  expect(await screen.findByRole('switch', { name: /Shop sale/ })).toBeDisabled();
});

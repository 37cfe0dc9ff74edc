import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';

test('check 1: sample mode opens Home with the banner, seven bars and a Needs You card with items', async () => {
  const app = await renderApp();
  await userEvent.press(await screen.findByRole('button', { name: 'Try with sample data' }));

  expect(await screen.findByRole('button', { name: 'Needs you, 4. See all' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
  expect(screen.getByText('Sample data')).toBeOnTheScreen();
  expect(await screen.findAllByRole('radio', { name: /clicks$/ })).toHaveLength(7);
  expect(screen.getByText('Held: billing details missing')).toBeOnTheScreen();
  expect(app.reddit.requests).toEqual([]);
});

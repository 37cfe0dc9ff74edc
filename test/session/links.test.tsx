import { screen, userEvent } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { renderApp } from '@/test/helpers/renderApp';

import { CURRENT_TIME, SHOP_LOGIN } from './shopLogin';

test.each([
  ['an unknown route', '/no-such-page'],
  ['an unknown campaign', '/campaign/unknown'],
  ["another account's campaign", '/campaign/c2'],
  ["another account's ad", '/ad/ad2'],
])('a link to %s shows the not-found screen', async (_, initialUrl) => {
  await renderApp({ login: SHOP_LOGIN, initialUrl });
  expect(await screen.findByText('We couldn’t find that')).toBeOnTheScreen();
});

test.each(['/no-such-page', '/campaign/unknown'])('the not-found screen at %s leads to Home', async (initialUrl) => {
  await renderApp({ login: SHOP_LOGIN, currentTime: CURRENT_TIME, initialUrl });
  await userEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));
  expect(await screen.findByText('$40.00')).toBeOnTheScreen();
});

test('a link to a campaign shows Welcome without a session', async () => {
  await renderApp({ initialUrl: '/campaign/c1' });
  expect(await screen.findByRole('button', { name: 'Connect account' })).toBeOnTheScreen();
});

test.each([
  ['pacelight://oauth-return?code=a', true, '/'],
  ['pacelight://oauth-return?code=a', false, null],
  ['pacelight:///needs-you', false, 'pacelight:///needs-you'],
])('redirectSystemPath for %s with initial %s returns %s', (path, initial, expected) => {
  expect(redirectSystemPath({ path, initial })).toBe(expected);
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';

import { RequestError } from '@/core/requestError';
import { renderApp } from '@/test/helpers/renderApp';

import { CURRENT_TIME, SHOP_LOGIN } from './shopLogin';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), useLinkingURL: jest.fn() }));

beforeEach(() => jest.mocked(useLinkingURL).mockReturnValue(null));

async function renderWelcome(options = {}) {
  const app = await renderApp({ currentTime: CURRENT_TIME, ...options });
  app.reddit.addLogin({ ...SHOP_LOGIN, accounts: SHOP_LOGIN.accounts.slice(0, 1) });
  app.services.browserSession.userAction = 'shop';
  return app;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

/** Makes the browser report a dismissal after the user authorized, as Android can. Returns the link's holder. */
function dismissAfterAuthorization({ browserSession }) {
  const { openAuthSession } = browserSession;
  const returnLink = { url: null };
  browserSession.openAuthSession = async (authorizeUrl) => {
    returnLink.url = await openAuthSession(authorizeUrl);
    return null;
  };
  return returnLink;
}

test('a login with one account goes from Welcome to its Home', async () => {
  await renderWelcome();
  await pressButton('Connect account');
  expect(await screen.findByText('$40.00')).toBeOnTheScreen();
});

test('the authorize address asks for both scopes and a permanent grant', async () => {
  const { services } = await renderWelcome();
  const openAuthSession = jest.spyOn(services.browserSession, 'openAuthSession').mockResolvedValue(null);
  await pressButton('Connect account');
  const parameters = Object.fromEntries(new URL(openAuthSession.mock.calls[0][0]).searchParams);
  expect(parameters).toMatchObject({ scope: 'adsread adsedit', duration: 'permanent', response_type: 'code' });
});

test.each(['cancel', 'decline'])('the user action %s returns to Welcome without an error', async (userAction) => {
  const { services } = await renderWelcome();
  services.browserSession.userAction = userAction;
  await pressButton('Connect account');
  expect(await screen.findByRole('button', { name: 'Connect account' })).toBeEnabled();
});

test.each(['unauthorized', 'network'])('an exchange that fails with %s shows the sign-in error', async (code) => {
  const { services } = await renderWelcome();
  jest.spyOn(services.backend, 'exchangeCode').mockRejectedValue(new RequestError(code, 'exchangeCode failed'));
  await pressButton('Connect account');
  expect(await screen.findByText('Couldn’t finish sign-in')).toBeOnTheScreen();
});

test('the retry after a failure signs in with a new code', async () => {
  const { services } = await renderWelcome();
  jest
    .spyOn(services.backend, 'exchangeCode')
    .mockRejectedValueOnce(new RequestError('network', 'exchangeCode failed'));
  await pressButton('Connect account');
  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('$40.00')).toBeOnTheScreen();
});

test('an exchange that answers after the timeout signs nobody in', async () => {
  const { services } = await renderWelcome({ settings: { requestTimeoutMs: 50 } });
  let resolveExchange;
  jest.spyOn(services.backend, 'exchangeCode').mockReturnValue(new Promise((resolve) => (resolveExchange = resolve)));
  await pressButton('Connect account');
  await screen.findByText('Couldn’t finish sign-in');
  await act(async () =>
    resolveExchange({ accessToken: 'a', refreshToken: 'r', expiresAt: 0, scopes: [], customToken: 'c' }),
  );
  expect([services.keychain.items, services.backend.userId]).toEqual([{}, null]);
});

test('a return link with another state is not exchanged', async () => {
  const { services } = await renderWelcome();
  services.browserSession.openAuthSession = async () => 'pacelight://oauth-return?code=code&state=other';
  await pressButton('Connect account');
  await screen.findByText('Couldn’t finish sign-in');
  expect(services.backend.calls).not.toContain('exchangeCode');
});

test('a return link that ends in #_ signs in', async () => {
  const { browserSession } = (await renderWelcome()).services;
  const { openAuthSession } = browserSession;
  browserSession.openAuthSession = async (url) => `${await openAuthSession(url)}#_`;
  await pressButton('Connect account');
  expect(await screen.findByText('$40.00')).toBeOnTheScreen();
});

test('a cold start from the return link completes the sign-in', async () => {
  const app = await renderWelcome();
  const returnLink = dismissAfterAuthorization(app.services);
  await pressButton('Connect account');
  await waitFor(() => expect(returnLink.url).not.toBeNull());
  jest.mocked(useLinkingURL).mockReturnValue(returnLink.url);
  await app.restart();
  expect(await screen.findByText('$40.00')).toBeOnTheScreen();
});

test('a link that arrives as the browser result and as an event is exchanged once', async () => {
  const { services } = await renderWelcome();
  const { openAuthSession } = services.browserSession;
  services.browserSession.openAuthSession = async (url) => {
    const returnUrl = await openAuthSession(url);
    jest.mocked(useLinkingURL).mockReturnValue(returnUrl);
    return returnUrl;
  };
  await pressButton('Connect account');
  await screen.findByText('$40.00');
  expect(services.backend.calls.filter((name) => name === 'exchangeCode')).toHaveLength(1);
});

test('Connect account in sample mode signs in without a second tap', async () => {
  await renderWelcome({ isSample: true });
  await pressButton('Connect account');
  expect(await screen.findByText('Corner Shop')).toBeOnTheScreen();
});

describe('a refused refresh token', () => {
  async function renderRevokedLogin() {
    const app = await renderApp({ login: SHOP_LOGIN, currentTime: CURRENT_TIME });
    await screen.findByText('$40.00');
    app.reddit.revokeTokens();
    await act(async () => app.services.appLifecycle.setInForeground(false));
    await act(async () => app.services.appLifecycle.setInForeground(true));
    return app;
  }

  test('returns to Welcome with "Please reconnect."', async () => {
    await renderRevokedLogin();
    expect(await screen.findByText('Please reconnect.')).toBeOnTheScreen();
  });

  test('is still explained after a restart', async () => {
    const app = await renderRevokedLogin();
    await screen.findByText('Please reconnect.');
    await app.restart();
    expect(screen.getByText('Please reconnect.')).toBeOnTheScreen();
  });
});

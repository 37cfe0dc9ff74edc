import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';

const SAMPLE_ROUTES = [
  '/needs-you',
  '/campaigns',
  '/settings',
  '/alerts',
  '/widgets',
  '/history',
  '/accounts',
  '/paywall',
];

test('sample mode makes no request on any main screen or for a write', async () => {
  const app = await renderApp({ isSample: true, isPro: true, initialUrl: '/campaigns' });
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const storeSpy = jest.spyOn(app.services.billing, 'getProducts');

  await userEvent.press(await screen.findByRole('switch', { name: /Cold Brew Subscription/ }));
  for (const route of SAMPLE_ROUTES) {
    await app.navigateTo(route);
    await waitFor(() => expect(app.runtime.queryClient.isFetching()).toBe(0));
  }

  expect([fetchSpy.mock.calls, storeSpy.mock.calls, app.services.backend.calls]).toEqual([[], [], []]);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { buildLogin, NEARLY_SPENT } from '@/test/alerts/shopLogin';
import { renderApp } from '@/test/helpers/renderApp';

const initialUrl = '/widgets';

test('previews the current snapshot', async () => {
  await renderApp({ login: buildLogin(NEARLY_SPENT), isPro: true, initialUrl });
  const name =
    /^Medium widget: Spent today, \$92\.00, Shop, 1 needs you, Updated .*, Shop fans, \$92\.00 of \$100\.00$/;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('badges the previews in sample mode', async () => {
  await renderApp({ isSample: true, isPro: true, initialUrl });
  expect(await screen.findByRole('img', { name: /^Small widget: Sample · today/ })).toBeOnTheScreen();
});

test('shows a free user the upgrade prompt, and opens the Paywall', async () => {
  const app = await renderApp({ login: buildLogin(), initialUrl });
  await screen.findByRole('img', { name: 'Small widget: Widgets need Pro, Tap to upgrade' });
  await fireEvent.press(screen.getByRole('button', { name: 'Get widgets with Pro' }));
  expect(app.getPathname()).toBe('/paywall');
});

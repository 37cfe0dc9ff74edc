import { fireEvent, screen } from '@testing-library/react-native';

import { requireSession } from '@/lib/runtime/runtime';
import { waitForPathname } from '@/test/editing/shopApp';
import { renderApp } from '@/test/helpers/renderApp';

test('check 2: in sample mode, a free user’s tap on a campaign switch opens the Paywall and changes no status', async () => {
  const app = await renderApp({ isSample: true, initialUrl: '/campaigns' });
  const campaignName = 'Cold Brew Subscription';

  await fireEvent.press(await screen.findByRole('switch', { name: campaignName, checked: true }));

  expect(await screen.findByRole('button', { name: 'Try Pro with sample data' })).toBeOnTheScreen();
  await app.goBack();
  await waitForPathname(app, '/campaigns');
  expect(screen.getByRole('switch', { name: campaignName })).toBeChecked();
  const { items } = await requireSession(app.runtime).api.fetchCampaigns(
    app.runtime.store.getState().selectedAccount.id,
  );
  expect(items.find(({ name }) => name === campaignName).configuredStatus).toBe('ACTIVE');
});

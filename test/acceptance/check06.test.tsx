import { screen, within } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import { pressButton } from '@/test/campaigns/screenQueries';
import { buildLogin } from '@/test/campaigns/shopLogin';
import { renderApp } from '@/test/helpers/renderApp';

test('check 6: Needs You lists an ad group that spent 92.00 of 100.00 today, and its budget bar is red at 92%', async () => {
  const records = [{ hour: '2026-06-17T09:00:00Z', spend: 92e6, impressions: 9_000 }];
  const login = buildLogin([{ adGroups: [{ id: 'lovers', name: 'Coffee lovers', goal_value: 100e6, records }] }]);
  const app = await renderApp({ login, initialUrl: '/needs-you' });

  await pressButton(/Coffee lovers.*\$92\.00/);

  const budgetBar = await screen.findByRole('progressbar', { name: 'Daily budget' });
  expect(app.getPathname()).toBe('/ad-group/lovers');
  expect(screen.getByText('$92.00 of $100.00 today')).toBeOnTheScreen();
  expect(screen.getByText('92%')).toBeOnTheScreen();
  expect(within(budgetBar).getByTestId('progress-fill')).toHaveStyle({
    width: '92%',
    backgroundColor: LIGHT_COLORS.danger,
  });
});

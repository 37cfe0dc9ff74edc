import { act, screen, waitFor } from '@testing-library/react-native';

import { refreshQueries } from '@/lib/queries/refreshQueries';
import { listRequests, waitUntilIdle } from '@/test/campaigns/screenQueries';
import { renderApp } from '@/test/helpers/renderApp';

const HOME_REQUESTS = [
  'GET ad_accounts',
  'GET ad_groups',
  'GET ads',
  'GET ads',
  'GET campaigns',
  'report CAMPAIGN_ID,AD_GROUP_ID,DATE',
  'report DATE',
  'report HOUR',
];

async function openHome(login) {
  const app = await renderApp({ login, isPro: true });
  await waitUntilIdle(app);
  app.reddit.clearRequests();
  return app;
}

function buildShop() {
  const records = [{ hour: '2026-06-17T09:00:00Z', spend: 10e6, impressions: 100 }];
  return { id: 'owner', accounts: [{ campaigns: [{ adGroups: [{ ads: [{ id: 'ad', records }] }] }] }] };
}

test.each(['analyst', 'large'])(
  'a refresh for the %s login sends 8 requests, all before the first response',
  async (login) => {
    const app = await openHome(login);
    const fault = app.reddit.addFault({ type: 'hold', count: Infinity });

    await act(async () => void refreshQueries(app.runtime));
    await waitFor(() => expect(listRequests(app)).toEqual(HOME_REQUESTS));
    fault.remove();
    fault.release();
    await waitUntilIdle(app);

    expect(listRequests(app)).toEqual(HOME_REQUESTS);
  },
);

test('a launch with a fresh cache sends no request', async () => {
  const app = await (await openHome(buildShop())).restart();
  await screen.findByRole('radio', { name: /^Today: \$10\.00/ });
  await waitUntilIdle(app);
  expect(listRequests(app)).toEqual([]);
});

test('a background check that finds the same spend sends no report for Home', async () => {
  const app = await openHome(buildShop());
  await act(() => app.services.alerts.runBackgroundCheck());
  await waitUntilIdle(app);
  expect(listRequests(app).filter((line) => line.startsWith('report'))).toEqual([
    'report CAMPAIGN_ID,AD_GROUP_ID,HOUR',
  ]);
});

test('a background check that finds newer spend updates Home with two reports', async () => {
  const app = await openHome(buildShop());
  app.reddit.addRecords('ad', [{ hour: '2026-06-17T13:00:00Z', spend: 5e6 }]);

  await act(() => app.services.alerts.runBackgroundCheck());
  await waitUntilIdle(app);

  expect(screen.getByRole('radio', { name: /^Today: \$15\.00/ })).toBeOnTheScreen();
  expect(listRequests(app).filter((line) => line.startsWith('report'))).toEqual([
    'report CAMPAIGN_ID,AD_GROUP_ID,HOUR',
    'report DATE',
    'report HOUR',
  ]);
});

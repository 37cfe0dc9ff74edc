import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';

import { getFigure, listRequests, pressButton, selectOption, waitUntilIdle } from './screenQueries';
import { buildLogin, SHOP_LOGIN } from './shopLogin';

/** Opens Campaigns from Home, then each row of `rowNames` in turn, and clears the request log. */
async function openRows(rowNames: RegExp[], login = SHOP_LOGIN) {
  const app = await renderApp({ login });
  await waitUntilIdle(app);
  await app.navigateTo('/campaigns');
  for (const name of rowNames) {
    await pressButton(name);
    await waitUntilIdle(app);
  }
  await waitUntilIdle(app);
  app.reddit.clearRequests();
  return app;
}

const DETAILS = [
  { name: 'Café launch', parents: [], spend: '$60.00', requests: ['report CAMPAIGN_ID,HOUR'] },
  {
    name: 'Baristas',
    parents: [/Café launch/],
    spend: '$50.00',
    requests: [
      'GET ads',
      'GET structured_posts',
      'GET structured_posts',
      'report AD_GROUP_ID,AD_ID,DATE',
      'report AD_GROUP_ID,HOUR',
    ],
  },
  { name: 'Latte video', parents: [/Café launch/, /Baristas/], spend: '$50.00', requests: ['report AD_ID,HOUR'] },
];

test.each(DETAILS)(
  'shows the name, status and metrics of $name before any response',
  async ({ name, parents, spend }) => {
    const { reddit } = await openRows(parents);
    reddit.addFault({ type: 'hold', count: Infinity });

    await pressButton(new RegExp(name));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByText('Running')).toBeOnTheScreen();
    expect(getFigure('Spend')).toHaveTextContent(spend);
  },
);

test.each(DETAILS)('requests only what the list lacks when $name opens', async ({ name, parents, requests }) => {
  const app = await openRows(parents);
  await pressButton(new RegExp(name));
  await waitUntilIdle(app);
  expect(listRequests(app)).toEqual(requests);
});

test('requests nothing for a campaign without spend', async () => {
  const app = await openRows([]);
  await pressButton(/Winter promo/);
  await waitUntilIdle(app);
  expect(listRequests(app)).toEqual([]);
});

test('changes the range of the list with one report', async () => {
  const app = await openRows([]);
  await selectOption('30 days');
  await waitUntilIdle(app);
  expect(listRequests(app)).toEqual(['report CAMPAIGN_ID,AD_GROUP_ID']);
});

test('requests one page per 1,000 report rows', async () => {
  const records = [{ hour: '2026-06-12T09:00:00Z', spend: 1e6, impressions: 10 }];
  const adGroups = Array.from({ length: 1_001 }, () => ({ records }));
  const app = await openRows([], buildLogin([{ name: 'Wide', adGroups }]));
  await selectOption('7 days');
  expect(await screen.findByText('$1,001.00')).toBeOnTheScreen();
  expect(listRequests(app)).toHaveLength(2);
});

test('changes the range of a campaign with one report for the figures and one for the chart', async () => {
  const app = await openRows([/Café launch/]);
  await selectOption('7 days');
  await waitUntilIdle(app);
  expect(listRequests(app)).toEqual(['report CAMPAIGN_ID,AD_GROUP_ID', 'report CAMPAIGN_ID,DATE']);
});

test('requests nothing on returning to a fresh range', async () => {
  const app = await openRows([]);
  await selectOption('7 days');
  await waitUntilIdle(app);
  app.reddit.clearRequests();

  await selectOption('Today');
  await selectOption('7 days');
  await waitUntilIdle(app);

  expect(listRequests(app)).toEqual([]);
});

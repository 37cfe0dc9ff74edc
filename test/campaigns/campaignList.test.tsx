import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';

import { listSwitchNames, pressButton, selectOption, waitUntilIdle } from './screenQueries';
import { buildLogin, SHOP_LOGIN } from './shopLogin';

async function openCampaigns(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ login: SHOP_LOGIN, initialUrl: '/campaigns', ...options });
  await waitUntilIdle(app);
  return app;
}

function getRow(name: RegExp) {
  return screen.getByRole('button', { name });
}

async function sortBy(name: RegExp) {
  await pressButton(/^Sort by/);
  await selectOption(name);
  await screen.findByRole('button', { name: /^Sort by/ });
}

async function searchFor(text: string) {
  await pressButton('Search');
  await fireEvent.changeText(screen.getByLabelText('Search campaigns'), text);
}

test.each([
  ['Today', 'Spend$60.00Clicks100CTR1.25%'],
  ['Yesterday', 'Spend$30.00Clicks30CTR1.00%'],
  ['7 days', 'Spend$110.00Clicks150CTR1.15%'],
  ['30 days', 'Spend$210.00Clicks240CTR1.09%'],
])('shows the name, status, spend, clicks and CTR for %s', async (range, expectedFigures) => {
  const app = await openCampaigns();
  await selectOption(range);
  await waitUntilIdle(app);
  expect(getRow(/Café launch/)).toHaveTextContent(`Café launchRunning${expectedFigures}`);
});

test('states the spend of archived campaigns below the list', async () => {
  await openCampaigns();
  expect(screen.getByText('Archived or unlisted campaigns spent another $7.00.')).toBeOnTheScreen();
});

test.each([
  ['On 2', ['Café launch', 'Tea sale']],
  ['Off 1', ['Winter promo']],
  ['All 3', ['Café launch', 'Tea sale', 'Winter promo']],
])('lists the campaigns of the filter "%s"', async (filter, expectedNames) => {
  await openCampaigns();
  await selectOption(filter);
  expect(listSwitchNames()).toEqual(expectedNames);
});

test('keeps a campaign under On after a pause, until the filter changes', async () => {
  const app = await openCampaigns({ isPro: true });
  await selectOption('On 2');
  await fireEvent.press(screen.getByRole('switch', { name: 'Café launch' }));
  await screen.findByText(/Café launch.* paused/);
  await waitUntilIdle(app);
  expect(listSwitchNames()).toEqual(['Café launch', 'Tea sale']);

  await selectOption('Off 2');
  await selectOption('On 1');
  expect(listSwitchNames()).toEqual(['Tea sale']);
});

test('remembers the range, filter and sort order after a restart', async () => {
  const app = await openCampaigns();
  await selectOption('7 days');
  await selectOption('On 2');
  await sortBy(/^Clicks/);

  await waitUntilIdle(await app.restart('/campaigns'));

  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'On 2' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Sort by Clicks' })).toBeOnTheScreen();
});

test('sorts by cost per conversion, lowest first and "—" last, and shows that figure', async () => {
  await openCampaigns();
  await sortBy(/^Cost per conversion/);
  expect(listSwitchNames()).toEqual(['Tea sale', 'Café launch', 'Winter promo']);
  expect(getRow(/Tea sale/)).toHaveTextContent(/Cost \/ conv\.\$5\.00$/);
});

test('searches without regard to case and accents, and counts the results', async () => {
  await openCampaigns();
  await searchFor('CAFE');
  expect(listSwitchNames()).toEqual(['Café launch']);
  expect(screen.getByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
});

test('says that nothing matches a search, and restores the list on Cancel', async () => {
  await openCampaigns();
  await searchFor('juice');
  expect(screen.getByText('No matching campaigns')).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(listSwitchNames()).toHaveLength(3);
});

test('offers the results that the filter hides', async () => {
  await openCampaigns();
  await selectOption('On 2');
  await searchFor('winter');
  await pressButton('Show all');
  expect(listSwitchNames()).toEqual(['Winter promo']);
});

test('links an account without campaigns to Reddit Ads', async () => {
  const { services } = await openCampaigns({ login: buildLogin([]) });
  expect(screen.getByText('No campaigns yet')).toBeOnTheScreen();
  await pressButton('Open Reddit Ads');
  expect(services.browserSession.openedUrls).toEqual([services.settings.dashboardUrl]);
});

describe('sharing', () => {
  test('shares a CSV whose spend sums to the account total of 92.00', async () => {
    const { services } = await openCampaigns();
    await pressButton('Share');
    await pressButton(/CSV file/);

    const [file] = services.shareSheet.sharedFiles;
    expect(file?.fileName).toBe('campaigns-2026-06-17.csv');
    expect(file?.content.split('\r\n').slice(1)).toEqual([
      'Café launch,Running,60.00,8000,100,1.2500,0.60,3,20.00,USD,2026-06-17,2026-06-17,UTC,Shop,All campaigns,cafe',
      'Tea sale,Running,25.00,5000,250,5.0000,0.10,5,5.00,USD,2026-06-17,2026-06-17,UTC,Shop,All campaigns,tea',
      'Winter promo,Paused,0.00,0,0,,,0,,USD,2026-06-17,2026-06-17,UTC,Shop,All campaigns,winter',
      'Archived or unlisted campaigns,,7.00,700,7,1.0000,1.00,0,,USD,2026-06-17,2026-06-17,UTC,Shop,All campaigns,',
    ]);
  });

  test('shares a summary of the selected range and search', async () => {
    const app = await openCampaigns();
    await selectOption('7 days');
    await waitUntilIdle(app);
    await searchFor('tea');
    await pressButton('Share');
    await pressButton(/Text summary/);

    expect(app.services.shareSheet.sharedTexts[0]?.split('\n').slice(0, 5)).toEqual([
      'Shop on Reddit Ads',
      'Jun 11 – Jun 17, 2026 (UTC, USD)',
      'Only campaigns with “tea” in the name',
      '',
      'Spend: $105.00',
    ]);
    await waitFor(() => expect(app.getPathname()).toBe('/campaigns'));
  });

  test('says Sample in sample mode', async () => {
    const { services } = await openCampaigns({ login: undefined, isSample: true });
    await pressButton('Share');
    await pressButton(/Text summary/);
    expect(services.shareSheet.sharedTexts[0]).toMatch(/^Fernway Coffee \(Sample\)/);
  });

  test('dates an export from the cache by its figures, not by the clock', async () => {
    const app = await openCampaigns();
    await act(async () => app.setOffline(true));
    app.services.clock.setCurrentTime('2026-06-19T08:00:00Z');
    await pressButton('Share');
    await pressButton(/CSV file/);
    expect(app.services.shareSheet.sharedFiles[0]?.fileName).toBe('campaigns-2026-06-17.csv');
  });

  test('stays open and says so when the system refuses to share', async () => {
    const { services } = await openCampaigns();
    jest.spyOn(services.shareSheet, 'shareCsv').mockRejectedValue(new Error('disk is full'));
    await pressButton('Share');
    await pressButton(/CSV file/);
    expect(await screen.findByText('Couldn’t share')).toBeOnTheScreen();
  });
});

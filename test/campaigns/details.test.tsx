import { fireEvent, screen, within } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import type { AdGroupFixture, LoginFixture } from '@/dev/reddit/data/fixtures';
import { renderApp } from '@/test/helpers/renderApp';

import { getFigure, listSwitchNames, pressButton, selectOption, waitUntilIdle } from './screenQueries';
import { buildLogin, SHOP_LOGIN } from './shopLogin';

const FIGURE_LABELS = ['Spend', 'Clicks', 'CTR', 'CPC', 'Impressions', 'Conversions', 'Cost / conv.'];

async function openRoute(initialUrl: string, login: LoginFixture = SHOP_LOGIN) {
  const app = await renderApp({ login, initialUrl });
  await waitUntilIdle(app);
  return app;
}

function openAdGroup(adGroup: AdGroupFixture) {
  return openRoute('/ad-group/group', buildLogin([{ adGroups: [{ id: 'group', ...adGroup }] }]));
}

function buildRecords(spendByHour: Record<string, number>) {
  return Object.entries(spendByHour).map(([hour, spend]) => ({ hour: `${hour}:00:00Z`, spend, impressions: 100 }));
}

function getBarFill(name: string) {
  return within(screen.getByRole('progressbar', { name })).getByTestId('progress-fill');
}

async function moveChartSelection(actionName: 'increment' | 'decrement', stepCount = 1) {
  for (let step = 0; step < stepCount; step += 1) {
    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

test.each([
  ['/campaign/cafe', ['$60.00', '100', '1.25%', '$0.60', '8,000', '3', '$20.00']],
  ['/ad-group/students', ['$10.00', '15', '0.50%', '$0.67', '3,000', '1', '$10.00']],
  ['/ad/latte', ['$50.00', '85', '1.70%', '$0.59', '5,000', '2', '$25.00']],
])('shows every metric on %s', async (url, expectedValues) => {
  await openRoute(url);
  FIGURE_LABELS.forEach((label, index) => expect(getFigure(label)).toHaveTextContent(expectedValues[index]!));
});

test('lists the ad groups of a campaign by spend, beside its objective', async () => {
  await openRoute('/campaign/cafe');
  expect(screen.getByText('Traffic')).toBeOnTheScreen();
  expect(listSwitchNames()).toEqual(['Café launch', 'Baristas', 'Students']);
  expect(screen.getByRole('button', { name: /Baristas/ })).toHaveTextContent('Baristas$50.00 · 85 clicks');
});

test('shows the bid and the ads of an ad group', async () => {
  await openRoute('/ad-group/baristas');
  expect(screen.getByText('Bid $0.85 per click')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Latte video/ })).toHaveTextContent(/\$50\.00 · 85 clicks$/);
  expect(screen.getByRole('button', { name: /Mocha photo/ })).toHaveTextContent(/Rejected$/);
});

test('shows the headline, format and review status of an ad', async () => {
  await openRoute('/ad/latte');
  expect(screen.getByText('Better mornings')).toBeOnTheScreen();
  expect(screen.getByText('Approved · Video ad')).toBeOnTheScreen();
});

test('explains a rejection and links to Reddit Ads', async () => {
  const { services } = await openRoute('/ad/mocha');
  expect(screen.getByText('Broken link')).toBeOnTheScreen();
  await pressButton('Open Reddit Ads');
  expect(services.browserSession.openedUrls).toEqual([services.settings.dashboardUrl]);
});

test('explains a billing hold', async () => {
  await openRoute('/campaign/held', buildLogin([{ id: 'held', effective_status: 'PENDING_BILLING_INFO' }]));
  expect(screen.getByText('Add billing details on Reddit to start this campaign.')).toBeOnTheScreen();
});

describe('navigation', () => {
  test('names the parent on the back button after opening a child from its list', async () => {
    await openRoute('/campaigns');
    await pressButton(/Café launch/);
    expect(screen.getByRole('button', { name: 'Back to Campaigns' })).toBeOnTheScreen();
    await pressButton(/Baristas/);
    expect(screen.getByRole('button', { name: 'Back to Café launch' })).toBeOnTheScreen();
  });

  test('links to the parent after opening an ad from Needs You', async () => {
    const app = await openRoute('/needs-you');
    await pressButton(/Mocha photo/);
    expect(screen.getByRole('button', { name: 'Back to Needs You' })).toBeOnTheScreen();
    await pressButton(/Baristas/);
    expect(app.getPathname()).toBe('/ad-group/baristas');
  });

  test.each([
    '/campaign/archived',
    '/campaign/baristas',
    '/ad-group/missing',
    '/ad/missing',
    '/ad/foreign',
    '/history?type=ad&id=foreign',
    '/history?type=account&id=1',
    '/communities?type=ad&id=latte',
  ])('shows the not-found view for %s', async (url) => {
    const otherAccount = { campaigns: [{ adGroups: [{ ads: [{ id: 'foreign' }] }] }] };
    await openRoute(url, { ...SHOP_LOGIN, accounts: [...SHOP_LOGIN.accounts!, otherAccount] });
    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });
});

describe('spend chart', () => {
  test('shows the figures of a selected hour, and the total again on request', async () => {
    await openRoute('/campaign/cafe');
    await moveChartSelection('decrement', 5);
    expect(screen.getByRole('slider', { name: 'Spend by hour' })).toHaveAccessibilityValue({
      text: /^Jun 17, 9\sAM, \$50\.00$/,
    });
    expect(getFigure('Clicks')).toHaveTextContent('95');

    await pressButton('Show total');
    expect(getFigure('Spend')).toHaveTextContent('$60.00');
  });

  test('cannot select an hour that has not begun', async () => {
    await openRoute('/campaign/cafe');
    await moveChartSelection('increment', 3);
    expect(screen.getByText(/^Spend · Jun 17, 2\sPM$/)).toBeOnTheScreen();
  });

  test('charts seven days by date', async () => {
    const app = await openRoute('/ad/latte');
    await selectOption('7 days');
    await waitUntilIdle(app);
    await moveChartSelection('decrement', 6);
    expect(screen.getByRole('slider', { name: 'Spend by date' })).toHaveAccessibilityValue({ min: 0, max: 6, now: 0 });
    expect(getFigure('Spend · Thu, Jun 11')).toHaveTextContent('$20.00');
  });

  test('clears the selection when the range changes', async () => {
    const app = await openRoute('/campaign/cafe');
    await moveChartSelection('decrement');
    await selectOption('Yesterday');
    await waitUntilIdle(app);
    expect(getFigure('Spend')).toHaveTextContent('$30.00');
  });
});

describe('budgets', () => {
  test.each([
    [89.99e6, '89%', '89%', LIGHT_COLORS.control],
    [90e6, '90%', '90%', LIGHT_COLORS.danger],
    [118e6, '118%', '100%', LIGHT_COLORS.danger],
  ])('shows %d micro-units of a 100.00 daily budget as %s', async (spend, expectedText, width, backgroundColor) => {
    await openAdGroup({ goal_value: 100e6, records: buildRecords({ '2026-06-17T09': spend }) });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getBarFill('Daily budget')).toHaveStyle({ width, backgroundColor });
  });

  test('measures the daily budget against today in any range', async () => {
    const app = await openRoute('/ad-group/baristas');
    await selectOption('30 days');
    await waitUntilIdle(app);
    expect(screen.getByText('$50.00 of $200.00 today')).toBeOnTheScreen();
  });

  // 70.00 is spent by 14:00, and the last three whole hours average 10.00.
  const steadyRecords = buildRecords({
    '2026-06-17T05': 40e6,
    '2026-06-17T11': 10e6,
    '2026-06-17T12': 10e6,
    '2026-06-17T13': 10e6,
    '2026-06-17T14': 4e6,
  });

  test('says when a daily budget runs out', async () => {
    await openAdGroup({ goal_value: 100e6, records: steadyRecords });
    expect(screen.getByText(/^At this pace it runs out around 5\sPM/)).toBeOnTheScreen();
  });

  test.each([
    ['lasts the day', { goal_value: 200e6, records: steadyRecords }],
    ['is paused', { goal_value: 100e6, records: steadyRecords, configured_status: 'PAUSED' }],
    ['has too few hours of spend', { goal_value: 100e6, records: steadyRecords.slice(-2) }],
  ])('gives no estimate for a budget that %s', async (_, adGroup) => {
    await openAdGroup(adGroup);
    expect(screen.getByRole('progressbar', { name: 'Daily budget' })).toBeOnTheScreen();
    expect(screen.queryByText(/runs out/)).toBeNull();
  });

  test('shows the budget of the campaign on an ad group that shares it', async () => {
    const adGroups = [
      { id: 'group', records: buildRecords({ '2026-06-17T09': 10e6 }) },
      { records: buildRecords({ '2026-06-17T09': 35e6 }) },
    ];
    await openRoute(
      '/ad-group/group',
      buildLogin([{ is_campaign_budget_optimization: true, goal_value: 300e6, adGroups }]),
    );
    expect(screen.getByText('$45.00 of $300.00 today')).toBeOnTheScreen();
    expect(screen.getByText('Campaign budget, shared by its ad groups')).toBeOnTheScreen();
  });

  const lifetimeRecords = buildRecords({ '2026-01-05T09': 200e6, '2026-06-17T09': 50e6 });

  test('shows how much of a lifetime budget is used', async () => {
    await openAdGroup({
      goal_type: 'LIFETIME_SPEND',
      goal_value: 1_000e6,
      created_at: '2026-01-01T00:00:00Z',
      records: lifetimeRecords,
    });
    expect(screen.getByText('$250.00 of $1,000.00')).toBeOnTheScreen();
    expect(getBarFill('Lifetime budget')).toHaveStyle({ width: '25%' });
  });

  test('says "at least" for a spend cap that is older than the reports', async () => {
    const campaign = { id: 'old', spend_cap: 500e6, created_at: '2023-01-01T00:00:00Z', records: lifetimeRecords };
    await openRoute('/campaign/old', buildLogin([campaign]));
    expect(screen.getByText('At least $250.00 of $500.00')).toBeOnTheScreen();
  });
});

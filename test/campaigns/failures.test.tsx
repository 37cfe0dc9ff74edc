import { act, screen } from '@testing-library/react-native';

import type { FaultInput } from '@/dev/reddit/http/faults';
import { createTestServices } from '@/test/helpers/createTestServices';
import { renderApp, renderTestServices } from '@/test/helpers/renderApp';

import { getFigure, listRequests, listSwitchNames, pressButton, selectOption, waitUntilIdle } from './screenQueries';
import { buildLogin, SHOP_LOGIN } from './shopLogin';

function buildFailure(path: string): FaultInput {
  return { path, type: 'status', status: 500, count: Infinity };
}

async function openWithFault(url: string, fault: FaultInput, login = SHOP_LOGIN) {
  const testServices = await createTestServices({ login });
  testServices.reddit.addFault(fault);
  const app = await renderTestServices(testServices, url);
  await waitUntilIdle(app);
  return app;
}

async function openCampaigns(login = SHOP_LOGIN) {
  const app = await renderApp({ login, initialUrl: '/campaigns' });
  await waitUntilIdle(app);
  return app;
}

describe('failed requests', () => {
  test('keeps the campaigns when their report fails, with no figure reading as zero and no export', async () => {
    await openWithFault('/campaigns', buildFailure('/reports'));
    expect(screen.getByText('Couldn’t load the figures')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Tea sale/ })).toHaveTextContent('Tea saleRunningSpend—Clicks—CTR—');
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('shows no figure of the previous range while the next one loads', async () => {
    const { reddit } = await openCampaigns();
    reddit.addFault({ path: '/reports', type: 'hold' });
    await selectOption('Yesterday');
    expect(screen.getByRole('button', { name: /Tea sale/ })).toHaveTextContent('Tea saleRunningSpendClicksCTR');
  });

  test.each([
    ['/campaigns', '/campaigns$', 'Couldn’t load campaigns', 'Tea sale'],
    ['/campaign/cafe', '/campaigns$', 'Couldn’t load this campaign', 'Baristas'],
    ['/ad/latte', 'posts/', 'Couldn’t load the headline and image', 'Better mornings'],
    ['/history', '/history', 'Couldn’t load the history', 'No recent changes'],
  ])('on %s, a failure of %s reads "%s" until a retry succeeds', async (url, path, failureTitle, expectedText) => {
    const { reddit } = await openWithFault(url, buildFailure(path));
    expect(screen.getByText(failureTitle)).toBeOnTheScreen();
    reddit.clearFaults();
    await pressButton('Try again');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the metrics when the chart fails, and retries only the chart', async () => {
    const app = await openCampaigns();
    app.reddit.addFault(buildFailure('/reports'));
    await pressButton(/Café launch/);
    await screen.findByText('Couldn’t load the chart.');
    expect(getFigure('Spend')).toHaveTextContent('$60.00');

    app.reddit.clearFaults();
    app.reddit.clearRequests();
    await pressButton('Try again');

    expect(await screen.findByRole('slider')).toBeOnTheScreen();
    expect(listRequests(app)).toEqual(['report CAMPAIGN_ID,HOUR']);
  });

  test('keeps the ad group when its ads fail', async () => {
    const app = await openCampaigns();
    app.reddit.addFault(buildFailure('/ads$'));
    await app.navigateTo('/ad-group/baristas');
    expect(await screen.findByText('Couldn’t load the ads')).toBeOnTheScreen();
    expect(getFigure('Spend')).toHaveTextContent('$50.00');
  });

  test('shows no amount but the limits when every report of a campaign fails', async () => {
    const login = buildLogin([
      { id: 'capped', is_campaign_budget_optimization: true, goal_value: 55e6, spend_cap: 555e6, adGroups: [{}] },
    ]);
    await openWithFault('/campaign/capped', buildFailure('/reports'), login);
    expect(screen.getAllByText(/\$/).map((element) => element.children.join(''))).toEqual([
      'Couldn’t load the spend of the $55.00 daily budget',
      'Couldn’t load the spend of the $555.00 spend cap',
    ]);
  });

  test('lists the readable campaigns and says that the list may be incomplete', async () => {
    await openWithFault('/campaigns', { path: '/campaigns$', type: 'unreadableEntity' });
    expect(listSwitchNames()).toEqual(['Tea sale', 'Winter promo']);
    expect(screen.getByText('Pacelight couldn’t read 1 item that Reddit sent.')).toBeOnTheScreen();
  });

  test('does not call an ad group empty when its only ad is unreadable', async () => {
    const app = await openCampaigns();
    app.reddit.addFault({ path: '/ads$', type: 'unreadableEntity' });
    await app.navigateTo('/ad-group/students');
    expect(await screen.findByText('This list may be incomplete')).toBeOnTheScreen();
    expect(screen.queryByText(/No ads yet/)).toBeNull();
  });
});

describe('offline', () => {
  test('says that a range was never loaded, instead of showing zero', async () => {
    const app = await openCampaigns();
    await act(async () => app.setOffline(true));
    await selectOption('30 days');
    expect(screen.getByText(/It will load when you’re back online/)).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test.each(['/campaigns', '/campaign/cafe', '/ad-group/baristas', '/ad/latte', '/communities?type=campaign&id=cafe'])(
    'labels the saved figures of %s with their date on the next day',
    async (url) => {
      const app = await renderApp({ login: SHOP_LOGIN, initialUrl: url });
      await waitUntilIdle(app);
      await act(async () => app.setOffline(true));
      app.services.clock.setCurrentTime('2026-06-18T00:05:00Z');

      await app.restart(url);

      expect(await screen.findByText('Saved figures for Jun 17')).toBeOnTheScreen();
      expect(screen.getByRole('radio', { name: 'Jun 17' })).toBeChecked();
      expect(screen.queryByText(/today|yesterday|runs out/i)).toBeNull();
    },
  );
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  getButton,
  listWrites,
  openEditSheet,
  pressButton,
  renderShopApp,
  typeAmount,
  waitForPathname,
} from './shopApp';

const SAVED_TOAST = 'Changes to Coffee lovers saved';

test('sends only the changed budget, and leaves a bid with sub-cent precision alone', async () => {
  const app = await openEditSheet('/ad-group/g1');
  expect(getButton('Save')).toBeDisabled();

  await typeAmount('Daily budget', '125,5');
  await pressButton('Save');

  await screen.findByText(SAVED_TOAST);
  await waitForPathname(app, '/ad-group/g1');
  expect(screen.getByText(/of \$125\.50 today/)).toBeOnTheScreen();
  expect(listWrites(app)).toEqual([['/ad_groups/g1', { goal_value: 125_500_000 }]]);
});

test('sends a budget and a bid in one write', async () => {
  const app = await openEditSheet('/ad-group/g1');

  await typeAmount('Daily budget', '80');
  await typeAmount('Bid per click', '1.15');
  await pressButton('Save');

  await screen.findByText(SAVED_TOAST);
  expect(listWrites(app)).toEqual([['/ad_groups/g1', { goal_value: 80_000_000, bid_value: 1_150_000 }]]);
});

test('disables Save while any field is invalid', async () => {
  await openEditSheet('/ad-group/g1');

  await typeAmount('Daily budget', '80');
  await typeAmount('Bid per click', '€1');

  expect(screen.getByText('This account is billed in USD. Enter the amount in USD.')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('applies a percentage shortcut to the saved amount, without compounding', async () => {
  await openEditSheet('/ad-group/g1');

  await fireEvent.press(screen.getByRole('radio', { name: '+10%' }));
  await fireEvent.press(screen.getByRole('radio', { name: '+25%' }));

  expect(screen.getByLabelText('Daily budget')).toHaveDisplayValue('125.00');
  expect(screen.getByText('Up 25% from $100.00')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '+25%' })).toBeChecked();
});

test('edits euros in a German locale', async () => {
  const app = await openEditSheet('/ad-group/g9', { accountId: 'a2_berlin', locale: 'de-DE' });
  expect(screen.getByLabelText('Daily budget')).toHaveDisplayValue('1200,00');

  await typeAmount('Daily budget', '1.350,75 €');
  await pressButton('Save');

  await screen.findByText('Changes to Leser saved');
  expect(app.reddit.getEntity('g9').goal_value).toBe(1_350_750_000);
});

test('opens from a Needs You card, which a higher budget clears', async () => {
  const app = await renderShopApp('/needs-you');
  await pressButton('Edit budget of Coffee lovers');
  await screen.findByText('$92.00 spent today');

  await typeAmount('Daily budget', '150');
  await pressButton('Save');

  await waitForPathname(app, '/needs-you');
  expect(await screen.findByText(/^Nothing needs you/)).toBeOnTheScreen();
});

test('shows Reddit’s refusal of a 4.99 daily budget, keeps the text, and restores the old value', async () => {
  const app = await openEditSheet('/ad-group/g1');

  await typeAmount('Daily budget', '4.99');
  await pressButton('Save');

  await screen.findByText('Reddit says: Daily budget must be at least $5.00.');
  expect(screen.getByLabelText('Daily budget')).toHaveDisplayValue('4.99');
  await pressButton('Close');
  await pressButton('Discard');
  await waitForPathname(app, '/ad-group/g1');
  expect(screen.getByText(/of \$100\.00 today/)).toBeOnTheScreen();
  expect(app.reddit.getEntity('g1').goal_value).toBe(100_000_000);
});

test('sends one write for a double tap on Save', async () => {
  const app = await openEditSheet('/ad-group/g1');
  await typeAmount('Daily budget', '120');
  const saveButton = getButton('Save');
  app.reddit.clearRequests();

  await act(async () => {
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
  });

  await waitForPathname(app, '/ad-group/g1');
  const entityRequests = app.reddit.requests.filter(({ path }) => path === '/ad_groups/g1');
  expect(entityRequests.map(({ method }) => method)).toEqual(['GET', 'PATCH']);
});

test('shows a failure as a toast when the sheet was closed during the save', async () => {
  const app = await openEditSheet('/ad-group/g1');
  const heldWrite = app.reddit.addFault({ method: 'PATCH', type: 'hold' });
  await typeAmount('Daily budget', '4.99');
  await pressButton('Save');
  await pressButton('Close');
  await waitForPathname(app, '/ad-group/g1');
  expect(screen.getByText(/of \$4\.99 today/)).toBeOnTheScreen();

  await act(() => heldWrite.matched);
  heldWrite.release();

  await screen.findByText('Couldn’t save Coffee lovers. Reddit says: Daily budget must be at least $5.00.');
  expect(screen.getByText(/of \$100\.00 today/)).toBeOnTheScreen();
});

test('sends nothing when the app leaves the foreground during the read before the save', async () => {
  const app = await openEditSheet('/ad-group/g1');
  const heldRead = app.reddit.addFault({ method: 'GET', path: '^/ad_groups/g1$', type: 'hold' });
  await typeAmount('Daily budget', '120');
  await pressButton('Save');
  await act(() => heldRead.matched);

  await act(async () => app.services.appLifecycle.setInForeground(false));
  heldRead.release();

  await screen.findByText(/before it was sent, so nothing changed/);
  expect(screen.getByLabelText('Daily budget')).toHaveDisplayValue('120');
  expect(listWrites(app)).toEqual([]);
});

test('disables Save and keeps the text while offline', async () => {
  const app = await openEditSheet('/ad-group/g1');
  await typeAmount('Daily budget', '120');

  await act(async () => app.setOffline(true));

  expect(getButton('Save')).toBeDisabled();
  expect(screen.getByLabelText('Daily budget')).toHaveDisplayValue('120');
});

describe('a lifetime budget', () => {
  test('cannot go below the lifetime spend, which includes spend older than 30 days', async () => {
    await openEditSheet('/ad-group/g2');

    await typeAmount('Lifetime budget', '639.99');

    await screen.findByText('The budget can’t be below the $640.00 already spent.');
    expect(getButton('Save')).toBeDisabled();
  });

  test('cannot be saved until a failed load of the spend is retried', async () => {
    const app = await renderShopApp('/campaigns');
    app.reddit.addFault({ path: '/reports', type: 'status', status: 500, count: Infinity });
    await app.navigateTo('/edit?type=adGroup&id=g2');
    await screen.findByText('Couldn’t load the spend so far');
    await typeAmount('Lifetime budget', '700');
    expect(getButton('Save')).toBeDisabled();

    app.reddit.clearFaults();
    await pressButton('Try again');

    await waitFor(() => expect(getButton('Save')).toBeEnabled());
  });

  test('is not checked against a cached spend that is being refreshed', async () => {
    const app = await renderShopApp('/edit?type=adGroup&id=g2');
    await screen.findByText('$640.00 spent so far');
    await pressButton('Close');
    await waitForPathname(app, '/');
    app.services.clock.advanceTime(600_000);
    app.reddit.addFault({ path: '/reports', type: 'hold', count: Infinity });

    await app.navigateTo('/edit?type=adGroup&id=g2');
    await typeAmount('Lifetime budget', '700');

    await screen.findByText('You can save once the spend so far has loaded.');
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('a campaign', () => {
  test('gets a first spend cap without a question', async () => {
    const app = await openEditSheet('/campaign/c2');

    await typeAmount('Spend cap', '2 500');
    await pressButton('Save');

    await screen.findByText('Changes to Holiday Boxes saved');
    expect(listWrites(app)).toEqual([['/campaigns/c2', { spend_cap: 2_500_000_000 }]]);
  });

  test('warns that a cap below its spend stops it', async () => {
    await openEditSheet('/campaign/c1');

    await typeAmount('Spend cap', '500');

    expect(await screen.findByText('$732.00 is already spent, so this cap stops the campaign.')).toBeOnTheScreen();
  });

  test('with a lifetime budget has no spend cap field', async () => {
    await openEditSheet('/campaign/c3');

    expect(screen.getByLabelText('Lifetime budget')).toHaveDisplayValue('3000.00');
    expect(screen.queryByLabelText('Spend cap')).toBeNull();
  });

  test('with budget optimization is edited from its ad group’s screen', async () => {
    const app = await openEditSheet('/ad-group/g6');
    await screen.findByText('$0.00 spent so far');

    await typeAmount('Lifetime budget', '3500');
    await pressButton('Save');

    await screen.findByText('Changes to Optimized saved');
    expect(listWrites(app)).toEqual([['/campaigns/c3', { goal_value: 3_500_000_000 }]]);
  });
});

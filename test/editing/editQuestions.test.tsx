import { act, screen } from '@testing-library/react-native';

import { refreshQueries } from '@/lib/queries/refreshQueries';

import { listWrites, openEditSheet, pressButton, typeAmount, waitForPathname } from './shopApp';

const SAVED_TOAST = 'Changes to Coffee lovers saved';

describe('a large increase', () => {
  test('shows the account, the old value and the new value, and is sent only after Confirm', async () => {
    const app = await openEditSheet('/ad-group/g1');
    await typeAmount('Daily budget', '200');

    await pressButton('Save');

    for (const text of ['Shop', '$100.00', '$200.00']) expect(screen.getByText(text)).toBeOnTheScreen();
    expect(listWrites(app)).toEqual([]);
    await pressButton('Confirm increase');
    await screen.findByText(SAVED_TOAST);
    expect(listWrites(app)).toEqual([['/ad_groups/g1', { goal_value: 200_000_000 }]]);
  });

  test('returns to the typed text when it is declined', async () => {
    const app = await openEditSheet('/ad-group/g1');
    await typeAmount('Bid per click', '85');
    await pressButton('Save');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Bid per click')).toHaveDisplayValue('85');
    expect(listWrites(app)).toEqual([]);
  });

  test('includes the removal of a spend cap', async () => {
    const app = await openEditSheet('/campaign/c1');
    await typeAmount('Spend cap', '');

    await pressButton('Save');

    expect(screen.getByText('No cap')).toBeOnTheScreen();
    await pressButton('Confirm increase');
    await screen.findByText('Changes to Spring Sale saved');
    expect(listWrites(app)).toEqual([['/campaigns/c1', { spend_cap: null }]]);
  });
});

describe('an amount that someone else changed', () => {
  test('is shown, and replaced only after a confirmation', async () => {
    const app = await openEditSheet('/ad-group/g1');
    await typeAmount('Daily budget', '120');
    app.reddit.changeEntity('g1', { goal_value: 40e6 });

    await pressButton('Save');

    await screen.findByText('Replace the newer amount?');
    expect(screen.getByText('$40.00')).toBeOnTheScreen();
    expect(listWrites(app)).toEqual([]);
    await pressButton('Replace it');
    await screen.findByText(SAVED_TOAST);
    expect(listWrites(app)).toEqual([['/ad_groups/g1', { goal_value: 120_000_000 }]]);
  });

  test('still raises the question when a refresh loaded it during the edit', async () => {
    const app = await openEditSheet('/ad-group/g1');
    await typeAmount('Daily budget', '120');
    app.reddit.changeEntity('g1', { goal_value: 110e6 });
    await act(() => refreshQueries(app.runtime));

    await pressButton('Save');

    expect(await screen.findByText('Replace the newer amount?')).toBeOnTheScreen();
  });

  test('is not overwritten by a field that was retyped with its old value', async () => {
    const app = await openEditSheet('/ad-group/g1');
    await typeAmount('Daily budget', '120');
    await typeAmount('Bid per click', '.85');
    app.reddit.changeEntity('g1', { goal_value: 110e6, bid_value: 2e6 });

    await pressButton('Save');
    await pressButton('Replace it');

    await screen.findByText(SAVED_TOAST);
    expect(listWrites(app)).toEqual([['/ad_groups/g1', { goal_value: 120_000_000 }]]);
  });

  test('needs neither a question nor a write when it equals the typed amount', async () => {
    const app = await openEditSheet('/ad-group/g1');
    await typeAmount('Daily budget', '120');
    app.reddit.changeEntity('g1', { goal_value: 120e6 });

    await pressButton('Save');

    await screen.findByText(SAVED_TOAST);
    expect(listWrites(app)).toEqual([]);
  });
});

describe('closing the sheet', () => {
  test('asks nothing when no amount changed', async () => {
    const app = await openEditSheet('/ad-group/g1');

    await pressButton('Close');

    await waitForPathname(app, '/ad-group/g1');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test.each([
    ['the close button', () => pressButton('Close')],
    ['the system’s Back', (app) => app.goBack()],
  ])('with %s asks before typed text is lost', async (_name, closeSheet) => {
    const app = await openEditSheet('/ad-group/g1');
    await typeAmount('Daily budget', '12.345');

    await closeSheet(app);

    await screen.findByText('Discard your changes?');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Daily budget')).toHaveDisplayValue('12.345');
  });
});

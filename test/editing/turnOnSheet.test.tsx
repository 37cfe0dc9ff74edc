import { act, fireEvent, screen } from '@testing-library/react-native';

import { getButton, listWrites, pressButton, renderShopApp } from './shopApp';

test('shows the account and the sum of the budgets of the ad groups that are on', async () => {
  await renderShopApp('/turn-on?type=campaign&id=c2');

  expect(await screen.findByText('$250.00 in 2 ad groups')).toBeOnTheScreen();
  expect(screen.getByText('Shop')).toBeOnTheScreen();
  expect(screen.queryByText('It won’t run yet')).toBeNull();
});

test('shows the budget of an ad’s ad group', async () => {
  await renderShopApp('/turn-on?type=ad&id=ad2');

  expect(await screen.findByText('Daily budget of its ad group')).toBeOnTheScreen();
  expect(screen.getByText('$150.00')).toBeOnTheScreen();
});

test('says that a paused parent will keep an ad group from running', async () => {
  await renderShopApp('/turn-on?type=adGroup&id=g5');

  expect(
    await screen.findByText('Its campaign “Holiday Boxes” is paused. It starts when that is on too.'),
  ).toBeOnTheScreen();
});

test('offers no confirmation for an entity that is already on', async () => {
  await renderShopApp('/turn-on?type=campaign&id=c1');

  expect(await screen.findByText('Already on')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('sends one write for a double tap on Confirm', async () => {
  const app = await renderShopApp('/turn-on?type=campaign&id=c2');
  const confirmButton = await screen.findByRole('button', { name: 'Confirm' });

  await act(async () => {
    await fireEvent.press(confirmButton);
    await fireEvent.press(confirmButton);
  });

  await screen.findByText('Holiday Boxes turned on');
  expect(listWrites(app)).toEqual([['/campaigns/c2', { configured_status: 'ACTIVE' }]]);
});

test('shows Reddit’s refusal after the sheet has closed', async () => {
  const app = await renderShopApp('/turn-on?type=campaign&id=c2');
  app.reddit.addFault({ method: 'PATCH', type: 'status', status: 400, message: 'Add a payment method.' });

  await pressButton('Confirm');

  expect(
    await screen.findByText('Couldn’t turn on Holiday Boxes. Reddit says: Add a payment method.'),
  ).toBeOnTheScreen();
});

test('disables Confirm and says why when the connection is lost', async () => {
  const app = await renderShopApp('/turn-on?type=campaign&id=c2');
  await screen.findByRole('button', { name: 'Confirm' });

  await act(async () => app.setOffline(true));

  expect(getButton('Confirm')).toBeDisabled();
  expect(screen.getByText('Go online to make this change.')).toBeOnTheScreen();
});

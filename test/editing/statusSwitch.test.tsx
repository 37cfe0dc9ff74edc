import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { refreshQueries } from '@/lib/queries/refreshQueries';

import { findSwitch, listWrites, pressButton, pressSwitch, renderShopApp, waitForPathname } from './shopApp';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
beforeEach(() => notificationAsync.mockClear());

const refreshApp = (app) => act(() => refreshQueries(app.runtime));

test.each([
  ['/campaigns', 'Spring Sale', '/campaigns/c1'],
  ['/campaign/c1', 'Spring Sale', '/campaigns/c1'],
  ['/campaign/c1', 'Coffee lovers', '/ad_groups/g1'],
  ['/ad-group/g1', 'Coffee lovers', '/ad_groups/g1'],
  ['/ad-group/g1', 'Morning video', '/ads/ad1'],
  ['/ad/ad1', 'Morning video', '/ads/ad1'],
])('on %s, one tap pauses %s', async (url, name, path) => {
  const app = await renderShopApp(url);

  await pressSwitch(name);

  await screen.findByText(`${name} paused`);
  expect(await findSwitch(name)).not.toBeChecked();
  expect(listWrites(app)).toEqual([[path, { configured_status: 'PAUSED' }]]);
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('shows a pause in the switch, the filter counts and Needs You before Reddit answers', async () => {
  const app = await renderShopApp('/campaigns');
  await screen.findByRole('tab', { name: 'Needs You, 1' });
  app.reddit.addFault({ method: 'PATCH', type: 'noResponse' });

  await pressSwitch('Spring Sale');

  expect(await findSwitch('Spring Sale')).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Off 2' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Needs You' })).toBeOnTheScreen();
  expect(app.reddit.getEntity('c1').configured_status).toBe('ACTIVE');
});

test('pauses from a Needs You card, and shows the toast after the card is gone', async () => {
  const app = await renderShopApp('/needs-you');

  await pressButton('Pause Coffee lovers');

  await screen.findByText('Coffee lovers paused');
  expect(screen.queryByRole('button', { name: 'Pause Coffee lovers' })).toBeNull();
  expect(listWrites(app)).toEqual([['/ad_groups/g1', { configured_status: 'PAUSED' }]]);
});

test('keeps the switch off while effective_status lags', async () => {
  const app = await renderShopApp('/campaigns');
  await pressSwitch('Spring Sale');
  await screen.findByText('Spring Sale paused');

  await refreshApp(app);

  expect(app.reddit.getEntity('c1').effective_status).toBe('ACTIVE');
  expect(await findSwitch('Spring Sale')).not.toBeChecked();
});

test('keeps the switch off when a refresh from before the write answers after it', async () => {
  const app = await renderShopApp('/campaigns');
  await findSwitch('Spring Sale');
  app.reddit.changeEntity('c3', { name: 'Renamed' });
  const heldList = app.reddit.addFault({ method: 'GET', path: '/campaigns$', type: 'hold' });
  await act(async () => {
    void refreshQueries(app.runtime);
    await heldList.matched;
  });
  await pressSwitch('Spring Sale');
  await screen.findByText('Spring Sale paused');

  heldList.release();

  await findSwitch('Renamed');
  expect(await findSwitch('Spring Sale')).not.toBeChecked();
});

test('ends rapid changes in the state chosen last', async () => {
  const app = await renderShopApp('/campaigns');
  const heldWrite = app.reddit.addFault({ method: 'PATCH', type: 'hold' });
  for (let round = 0; round < 2; round += 1) {
    await pressSwitch('Spring Sale');
    await pressSwitch('Spring Sale');
    await pressButton('Confirm');
    await waitForPathname(app, '/campaigns');
  }

  heldWrite.release();

  await screen.findByText('Spring Sale turned on');
  expect(await findSwitch('Spring Sale')).toBeChecked();
  expect(listWrites(app)).toEqual([
    ['/campaigns/c1', { configured_status: 'PAUSED' }],
    ['/campaigns/c1', { configured_status: 'ACTIVE' }],
  ]);
});

test('shows the true state after a write that was applied and then timed out', async () => {
  const app = await renderShopApp('/campaigns', { settings: { requestTimeoutMs: 3000 } });
  app.reddit.addFault({ method: 'PATCH', type: 'hold' });

  await pressSwitch('Spring Sale');

  await screen.findByText('Spring Sale paused');
  expect(await findSwitch('Spring Sale')).not.toBeChecked();
  expect(listWrites(app)).toHaveLength(1);
});

test('restores the switch after a write that timed out and was not applied', async () => {
  const app = await renderShopApp('/campaigns', { settings: { requestTimeoutMs: 3000 } });
  app.reddit.addFault({ method: 'PATCH', type: 'noResponse' });

  await pressSwitch('Spring Sale');

  await screen.findByText('Couldn’t pause Spring Sale. Reddit took too long to answer. Try again.');
  expect(await findSwitch('Spring Sale')).toBeChecked();
  expect(notificationAsync.mock.calls).toEqual([['error']]);
});

test('says that the result is unknown when the read after a lost response fails too', async () => {
  const app = await renderShopApp('/campaigns');
  app.reddit.addFault({ method: 'PATCH', type: 'lostResponse' });
  app.reddit.addFault({ method: 'GET', path: '^/campaigns/c1$', type: 'connectionReset', count: Infinity });

  await pressSwitch('Spring Sale');

  await screen.findByText(
    /^Couldn’t confirm the change to Spring Sale\. Reddit didn’t answer, so it may have gone through/,
  );
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Spring Sale' })).not.toBeChecked());
});

test('explains a read-only role and stays signed in', async () => {
  const app = await renderShopApp('/campaigns', { isReadOnly: true });

  await pressSwitch('Spring Sale');

  await screen.findByText(/Your Reddit login can view this account but not change it\./);
  expect(await findSwitch('Spring Sale')).toBeChecked();
  expect(app.runtime.store.getState().session.mode).toBe('connected');
});

test('drops an unsent write when the app leaves the foreground, and says so on return', async () => {
  const app = await renderShopApp('/campaigns');
  const heldWrite = app.reddit.addFault({ method: 'PATCH', type: 'hold' });
  await pressSwitch('Spring Sale');
  await pressSwitch('Spring Sale');
  await pressButton('Confirm');
  await waitForPathname(app, '/campaigns');

  await act(async () => app.services.appLifecycle.setInForeground(false));
  heldWrite.release();
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Spring Sale' })).not.toBeChecked());
  expect(screen.queryByText(/^Couldn’t turn on/)).toBeNull();
  await act(async () => app.services.appLifecycle.setInForeground(true));

  await screen.findByText(/^Couldn’t turn on Spring Sale\. You left the app or lost the connection before it was sent/);
  expect(listWrites(app)).toEqual([['/campaigns/c1', { configured_status: 'PAUSED' }]]);
});

test('lands a write in flight on its own account after an account switch', async () => {
  const app = await renderShopApp('/campaigns');
  const heldWrite = app.reddit.addFault({ method: 'PATCH', type: 'hold' });
  await pressSwitch('Spring Sale');
  await app.navigateTo('/accounts');
  await fireEvent.press(await screen.findByRole('radio', { name: /^Berlin/ }));
  await app.navigateTo('/campaigns');
  await findSwitch('Herbst');

  heldWrite.release();

  await screen.findByText('Spring Sale paused');
  expect(screen.getAllByRole('switch')).toHaveLength(1);
  expect(listWrites(app)).toEqual([['/campaigns/c1', { configured_status: 'PAUSED' }]]);
  await app.navigateTo('/accounts');
  await fireEvent.press(await screen.findByRole('radio', { name: /^Shop/ }));
  await app.navigateTo('/campaigns');
  expect(await findSwitch('Spring Sale')).not.toBeChecked();
});

test('disables the switches and Edit while offline', async () => {
  const app = await renderShopApp('/campaign/c1');
  await findSwitch('Coffee lovers');

  await act(async () => app.setOffline(true));

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
});

import { screen } from '@testing-library/react-native';

import {
  findSwitch,
  listWrites,
  pressButton,
  pressSwitch,
  renderShopApp,
  waitForPathname,
} from '@/test/editing/shopApp';

test('check 4: turning on a paused campaign asks first; Cancel leaves it paused and Confirm activates it', async () => {
  const app = await renderShopApp('/campaigns');

  await pressSwitch('Holiday Boxes');
  expect(await screen.findByText('This will start spending. Turn on Holiday Boxes?')).toBeOnTheScreen();
  await pressButton('Cancel');
  await waitForPathname(app, '/campaigns');
  expect(await findSwitch('Holiday Boxes')).not.toBeChecked();
  expect(listWrites(app)).toEqual([]);

  await pressSwitch('Holiday Boxes');
  await pressButton('Confirm');
  expect(await screen.findByText('Holiday Boxes turned on')).toBeOnTheScreen();
  await waitForPathname(app, '/campaigns');
  expect(await findSwitch('Holiday Boxes')).toBeChecked();
  expect(listWrites(app)).toEqual([['/campaigns/c2', { configured_status: 'ACTIVE' }]]);
  expect(app.reddit.getEntity('c2').configured_status).toBe('ACTIVE');
});

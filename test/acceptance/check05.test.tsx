import { screen } from '@testing-library/react-native';

import { findSwitch, pressSwitch, renderShopApp } from '@/test/editing/shopApp';

test('check 5: when the API refuses to pause an ad, the switch reverts and the error message is shown', async () => {
  const { reddit } = await renderShopApp('/ad/ad1');
  reddit.addFault({ method: 'PATCH', type: 'status', status: 400, message: 'This ad is locked for review.' });

  await pressSwitch('Morning video');

  expect(
    await screen.findByText('Couldn’t pause Morning video. Reddit says: This ad is locked for review.'),
  ).toBeOnTheScreen();
  expect(await findSwitch('Morning video')).toBeChecked();
  expect(reddit.getEntity('ad1').configured_status).toBe('ACTIVE');
});

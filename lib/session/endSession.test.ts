import { createTestServices } from '@/test/helpers/createTestServices';

import { disconnectLogin, expireLogin } from './endSession';

test.each([
  ['disconnectLogin', disconnectLogin],
  ['expireLogin', expireLogin],
])('%s deletes the exported CSV file', async (_, endLogin) => {
  const { runtime, services } = await createTestServices({ login: 'founder' });
  await services.shareSheet.shareCsv('campaigns.csv', 'Campaign,Spend');

  await endLogin(runtime);

  expect(services.shareSheet.sharedFiles).toEqual([]);
});

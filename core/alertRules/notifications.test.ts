import { buildCheckedAccount } from '@/test/alerts/checkedAccount';
import { buildCampaign } from '@/test/helpers/entityFixtures';

import { createNotifications } from './notifications';

function buildStop(name, cause = { type: 'notDelivering' }) {
  return { kind: 'STOPPED_DELIVERING', entity: buildCampaign({ id: name, name }), cause };
}

const buildNotifications = (alerts) => createNotifications(buildCheckedAccount(), alerts, 'en-US');

test('keeps three alerts separate', () => {
  expect(buildNotifications(['A', 'B', 'C'].map((name) => buildStop(name)))).toHaveLength(3);
});

test('merges four alerts into a summary that opens the account', () => {
  expect(buildNotifications(['A', 'B', 'C', 'D'].map((name) => buildStop(name)))).toMatchObject([
    {
      title: 'Shop has 4 new alerts',
      body: 'A stopped delivering\nB stopped delivering\nC stopped delivering\nand 1 more',
      target: { accountId: 'account', entity: null, canPause: false },
    },
  ]);
});

test('shortens a long name without splitting a surrogate pair', () => {
  expect(buildNotifications([buildStop('😀'.repeat(120))])[0].title).toBe(`${'😀'.repeat(39)}… stopped delivering`);
});

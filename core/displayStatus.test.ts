import { buildAd, buildAdGroup, buildCampaign } from '@/test/helpers/entityFixtures';

import { countRunningCampaigns, getDisplayStatus } from './displayStatus';

const NOW_MS = 1000;

test.each([
  ['an active campaign', {}, 'RUNNING'],
  ['a pause that Reddit has not processed', { configuredStatus: 'PAUSED' }, 'PAUSED'],
  ['a start that Reddit has not processed', { effectiveStatus: 'PAUSED' }, 'STARTING'],
  ['a past end time', { endsAtMs: 999 }, 'COMPLETED'],
  ['a future start time', { startsAtMs: 1001 }, 'SCHEDULED'],
  ['a billing hold', { effectiveStatus: 'HELD_BILLING' }, 'HELD_BILLING'],
])('getDisplayStatus for %s', (_, fields, expected) => {
  expect(getDisplayStatus(buildCampaign(fields), [], NOW_MS)).toBe(expected);
});

test('an active ad group under a paused campaign is PARENT_PAUSED', () => {
  const campaign = buildCampaign({ configuredStatus: 'PAUSED' });
  expect(getDisplayStatus(buildAdGroup(), [campaign], NOW_MS)).toBe('PARENT_PAUSED');
});

test('a rejected ad under a paused campaign is REJECTED', () => {
  const ancestors = [buildCampaign({ configuredStatus: 'PAUSED' }), buildAdGroup()];
  expect(getDisplayStatus(buildAd({ reviewStatus: 'REJECTED' }), ancestors, NOW_MS)).toBe('REJECTED');
});

test('countRunningCampaigns excludes a campaign that is on but held', () => {
  expect(countRunningCampaigns([buildCampaign(), buildCampaign({ effectiveStatus: 'HELD_BILLING' })], NOW_MS)).toBe(1);
});

import { getDisplayStatus } from '@/core/displayStatus';
import type { BudgetHolder, Entity } from '@/core/entities';
import type { NeedsYouItem } from '@/core/needsYou';
import { ACCOUNT, buildAd, buildAdGroup, buildCampaign } from '@/test/helpers/entityFixtures';

import { listDeliveryProblems } from './deliveryProblems';

function listTitles(entity: Entity, ancestors: BudgetHolder[] = [], items: NeedsYouItem[] = []) {
  const displayStatus = getDisplayStatus(entity, ancestors, 0);
  return listDeliveryProblems({ entity, ancestors, displayStatus }, items, 'en-US').map((problem) => problem.title);
}

const CAMPAIGN_HOLD: NeedsYouItem = { key: 'key', account: ACCOUNT, kind: 'HELD_BILLING', entity: buildCampaign() };

test('returns nothing for a running campaign', () => {
  expect(listTitles(buildCampaign())).toEqual([]);
});

test('explains a hold before the Needs You items have loaded', () => {
  expect(listTitles(buildCampaign({ effectiveStatus: 'HELD_VERIFICATION' }))).toEqual(['Held: identity not verified']);
});

test('explains a hold that Reddit reports only on the children of the campaign', () => {
  expect(listTitles(buildCampaign(), [], [CAMPAIGN_HOLD])).toEqual(['Held: billing details missing']);
});

test('ignores the hold of another campaign', () => {
  expect(listTitles(buildCampaign({ id: 'c2' }), [], [CAMPAIGN_HOLD])).toEqual([]);
});

test('shows the hold of the account instead of the hold of the campaign', () => {
  const accountHold: NeedsYouItem = { key: 'key', account: ACCOUNT, kind: 'ACCOUNT_HOLD', hold: 'SUSPENDED' };
  expect(listTitles(buildCampaign({ effectiveStatus: 'HELD_BILLING' }), [], [accountHold])).toEqual([
    'Account suspended',
  ]);
});

test('keeps the rejection of a paused ad', () => {
  const ad = buildAd({ configuredStatus: 'PAUSED', reviewStatus: 'REJECTED', rejectionReason: 'BROKEN_URL' });
  expect(listTitles(ad)).toEqual(['Broken link']);
});

test('names the level of a paused ancestor', () => {
  expect(listTitles(buildAd(), [buildCampaign(), buildAdGroup({ configuredStatus: 'PAUSED' })])).toEqual([
    'Ad group paused',
  ]);
});

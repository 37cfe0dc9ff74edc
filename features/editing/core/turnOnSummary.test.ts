import { createFormatters } from '@/core/formatters';
import { buildAd, buildAdGroup, buildCampaign, buildStructure } from '@/test/helpers/entityFixtures';

import { describeDeliveryBlocker, listBudgetRows } from './turnOnSummary';

const NOW_MS = Date.parse('2026-06-17T14:30:00Z');
const formatters = createFormatters({ currency: 'USD', timeZone: 'UTC', locale: 'en-US', clock: null });

function buildCampaignSubject(campaignFields, structureFields) {
  return { entity: buildCampaign(campaignFields), ancestors: [], structure: buildStructure(structureFields) };
}

describe('listBudgetRows', () => {
  test('keeps daily and lifetime budgets apart, and leaves out ended and foreign ad groups', () => {
    const adGroups = [
      buildAdGroup({ dailyBudgetMicro: 20e6 }),
      buildAdGroup({ lifetimeBudgetMicro: 900e6 }),
      buildAdGroup({ dailyBudgetMicro: 5e6, endsAtMs: NOW_MS - 1 }),
      buildAdGroup({ dailyBudgetMicro: 7e6, campaignId: 'other' }),
    ];
    expect(listBudgetRows(buildCampaignSubject({ spendCapMicro: 5000e6 }, { adGroups }), NOW_MS, formatters)).toEqual([
      { label: 'Daily budget', value: '$20.00 in 1 ad group' },
      { label: 'Lifetime budget', value: '$900.00 in 1 ad group' },
      { label: 'Spend cap', value: '$5,000.00' },
    ]);
  });

  test('marks the sum of an incomplete list as a lower bound', () => {
    const subject = buildCampaignSubject(
      {},
      { adGroups: [buildAdGroup({ dailyBudgetMicro: 20e6 })], unreadableCount: 1 },
    );
    expect(listBudgetRows(subject, NOW_MS, formatters)[0].value).toBe('At least $20.00 in 1 ad group');
  });

  test('shows the campaign’s budget for an ad group under budget optimization', () => {
    const subject = {
      entity: buildAdGroup(),
      ancestors: [buildCampaign({ dailyBudgetMicro: 80e6 })],
      structure: buildStructure(),
    };
    expect(listBudgetRows(subject, NOW_MS, formatters)).toEqual([
      { label: 'Daily budget of its campaign', value: '$80.00' },
    ]);
  });
});

describe('describeDeliveryBlocker', () => {
  test('names both paused parents of an ad', () => {
    const ancestors = [
      buildCampaign({ name: 'Sale', configuredStatus: 'PAUSED' }),
      buildAdGroup({ name: 'Readers', configuredStatus: 'PAUSED' }),
    ];
    expect(describeDeliveryBlocker({ entity: buildAd(), ancestors, structure: buildStructure() }, NOW_MS)).toBe(
      'Its campaign “Sale” and ad group “Readers” are paused. It starts when they are on too.',
    );
  });

  test('explains a rejected ad', () => {
    const subject = { entity: buildAd({ reviewStatus: 'REJECTED' }), ancestors: [], structure: buildStructure() };
    expect(describeDeliveryBlocker(subject, NOW_MS)).toBe('Reddit rejected it. It can run once it passes review.');
  });

  test('explains an end date in the past', () => {
    expect(describeDeliveryBlocker(buildCampaignSubject({ endsAtMs: NOW_MS - 1 }), NOW_MS)).toBe(
      'Its schedule has ended. Set a later end date on Reddit Ads.',
    );
  });

  test.each([
    [0, 'None of its ad groups can run. It starts when one of them is on.'],
    [1, null],
  ])(
    'says that no ad group can run only when the list is complete (unreadableCount %d)',
    (unreadableCount, expected) => {
      const adGroups = [buildAdGroup({ configuredStatus: 'PAUSED' })];
      expect(describeDeliveryBlocker(buildCampaignSubject({}, { adGroups, unreadableCount }), NOW_MS)).toBe(expected);
    },
  );
});

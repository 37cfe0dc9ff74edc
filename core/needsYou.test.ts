import { ACCOUNT, buildAd, buildAdGroup, buildCampaign, buildStructure } from '@/test/helpers/entityFixtures';

import { sumAccountMetrics, ZERO_METRICS } from './metrics';
import { getNeedsYouItems, shouldCheckFunding } from './needsYou';

const NOW_MS = 1000;
const REJECTED_AD = buildAd({ reviewStatus: 'REJECTED', effectiveStatus: 'REJECTED' });

function buildMetrics(spendMicro) {
  return sumAccountMetrics([{ ...ZERO_METRICS, spendMicro, campaignId: 'c1', adGroupId: 'g1' }]);
}

function listItemKeys(structureFields, { spendMicro = 0, fundingStatus = null } = {}) {
  const state = {
    account: ACCOUNT,
    structure: buildStructure(structureFields),
    todayMetrics: buildMetrics(spendMicro),
    fundingStatus,
    fetchedAtMs: NOW_MS,
  };
  return getNeedsYouItems(state, 90).map((item) => item.key);
}

describe('budgets', () => {
  const adGroups = [buildAdGroup({ dailyBudgetMicro: 100_000_000 })];

  test('lists an ad group whose spend equals the threshold', () => {
    expect(listItemKeys({ adGroups }, { spendMicro: 90_000_000 })).toEqual(['account:BUDGET_NEARLY_SPENT:adGroup:g1']);
  });

  test('excludes an ad group one micro-unit below the threshold', () => {
    expect(listItemKeys({ adGroups }, { spendMicro: 89_999_999 })).toEqual([]);
  });

  test('lists a campaign that holds the budget', () => {
    const campaigns = [buildCampaign({ dailyBudgetMicro: 100_000_000 })];
    expect(listItemKeys({ campaigns }, { spendMicro: 95_000_000 })).toEqual([
      'account:BUDGET_NEARLY_SPENT:campaign:c1',
    ]);
  });

  test('excludes a lifetime budget', () => {
    const lifetimeAdGroup = buildAdGroup({ lifetimeBudgetMicro: 100_000_000 });
    expect(listItemKeys({ adGroups: [lifetimeAdGroup] }, { spendMicro: 95_000_000 })).toEqual([]);
  });
});

describe('rejected ads', () => {
  test('lists a rejected ad', () => {
    expect(listItemKeys({ flaggedAds: [REJECTED_AD] })).toEqual(['account:AD_REJECTED:ad:a1']);
  });

  test.each([
    ['is paused', { flaggedAds: [{ ...REJECTED_AD, configuredStatus: 'PAUSED' }] }],
    ['has a paused ad group', { adGroups: [buildAdGroup({ configuredStatus: 'PAUSED' })] }],
    ['has a paused campaign', { campaigns: [buildCampaign({ configuredStatus: 'PAUSED' })] }],
    ['has an ended ad group', { adGroups: [buildAdGroup({ endsAtMs: 999 })] }],
    ['has an archived campaign', { campaigns: [] }],
  ])('excludes an ad that %s', (_, fields) => {
    expect(listItemKeys({ flaggedAds: [REJECTED_AD], ...fields })).toEqual([]);
  });
});

describe('holds', () => {
  test('lists a campaign once when its ad group and its ad are held', () => {
    const fields = {
      adGroups: [buildAdGroup({ effectiveStatus: 'HELD_BILLING' })],
      flaggedAds: [buildAd({ effectiveStatus: 'HELD_BILLING' })],
    };
    expect(listItemKeys(fields)).toEqual(['account:HELD_BILLING:campaign:c1']);
  });

  test('replaces campaign holds with the account hold of the same kind', () => {
    const campaigns = [buildCampaign({ effectiveStatus: 'HELD_VERIFICATION' })];
    expect(listItemKeys({ campaigns, restriction: 'HELD_VERIFICATION' })).toEqual(['account:HELD_VERIFICATION']);
  });

  test('lists missing funding before every other item', () => {
    expect(listItemKeys({ flaggedAds: [REJECTED_AD] }, { fundingStatus: 'missing' })).toEqual([
      'account:HELD_BILLING',
      'account:AD_REJECTED:ad:a1',
    ]);
  });
});

test.each([
  ['a campaign on and no spend', 'ACTIVE', 0, true],
  ['a campaign on and spend', 'ACTIVE', 1, false],
  ['no campaign on', 'PAUSED', 0, false],
])('shouldCheckFunding for %s', (_, configuredStatus, spendMicro, expected) => {
  const structure = buildStructure({ campaigns: [buildCampaign({ configuredStatus })] });
  expect(shouldCheckFunding(structure, buildMetrics(spendMicro), NOW_MS)).toBe(expected);
});

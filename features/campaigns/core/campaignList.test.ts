import { buildCampaign } from '@/test/helpers/entityFixtures';

import { countByFilter, getUnlistedMetrics, matchesFilter, sortEntities } from './campaignList';

describe('sortEntities', () => {
  const entities = ['idle', 'costly', 'cheap', 'unconverted'].map((name) => ({ id: name, name }));
  const metricsById = {
    costly: { spendMicro: 90e6, impressions: 10_000, clicks: 100, conversions: 1 },
    cheap: { spendMicro: 20e6, impressions: 1_000, clicks: 50, conversions: 4 },
    unconverted: { spendMicro: 40e6, impressions: 500, clicks: 0, conversions: 0 },
  };

  test.each([
    ['SPEND', ['costly', 'unconverted', 'cheap', 'idle']],
    ['CLICKS', ['costly', 'cheap', 'idle', 'unconverted']],
    ['CTR', ['cheap', 'costly', 'unconverted', 'idle']],
    ['COST_PER_CONVERSION', ['cheap', 'costly', 'idle', 'unconverted']],
    ['NAME', ['cheap', 'costly', 'idle', 'unconverted']],
  ] as const)('sorts by %s, with undefined values last and ties by name', (order, expectedNames) => {
    expect(sortEntities(entities, metricsById, order, 'en-US').map((entity) => entity.name)).toEqual(expectedNames);
  });

  test('sorts names by the alphabet of the locale, and numbers by value', () => {
    const named = ['Week 10', 'zebra', 'Week 2', 'Été', 'apple'].map((name) => ({ id: name, name }));
    expect(sortEntities(named, {}, 'NAME', 'en-US').map((entity) => entity.name)).toEqual([
      'apple',
      'Été',
      'Week 2',
      'Week 10',
      'zebra',
    ]);
  });
});

test('counts a held campaign as on, because the filter follows the switch', () => {
  const campaigns = [
    buildCampaign(),
    buildCampaign({ effectiveStatus: 'HELD_BILLING' }),
    buildCampaign({ configuredStatus: 'PAUSED' }),
  ];
  expect(countByFilter(campaigns)).toEqual({ ON: 2, OFF: 1, ALL: 3 });
});

test('matches a paused campaign to Off while Reddit still reports it as active', () => {
  expect(matchesFilter(buildCampaign({ configuredStatus: 'PAUSED', effectiveStatus: 'ACTIVE' }), 'OFF')).toBe(true);
});

describe('getUnlistedMetrics', () => {
  const listed = { spendMicro: 10e6, impressions: 100, clicks: 5, conversions: 1 };

  function getRemainder(total: typeof listed) {
    return getUnlistedMetrics([buildCampaign()], { total, byCampaignId: { c1: listed }, byAdGroupId: {} });
  }

  test('returns the part of the total that no listed campaign has', () => {
    expect(getRemainder({ spendMicro: 17e6, impressions: 130, clicks: 7, conversions: 1 })).toEqual({
      spendMicro: 7e6,
      impressions: 30,
      clicks: 2,
      conversions: 0,
    });
  });

  test('returns null for a floating-point remainder', () => {
    expect(getRemainder({ ...listed, spendMicro: 10e6 + 1e-8 })).toBeNull();
  });
});

import { buildCheckedAccount, buildRow } from '@/test/alerts/checkedAccount';
import { buildAdGroup, buildCampaign } from '@/test/helpers/entityFixtures';

import { findBudgetAlerts, findJumpAlerts } from './spendAlerts';

describe('findBudgetAlerts', () => {
  test.each([
    [89_999_999, 90, 0],
    [90_000_000, 90, 1],
    [49_999_999, 50, 0],
    [50_000_000, 50, 1],
    [99_999_999, 100, 0],
    [100_000_000, 100, 1],
  ])('spend of %i on a budget of 100 at a threshold of %i gives %i alerts', (spendMicro, thresholdPct, count) => {
    const adGroups = [buildAdGroup({ dailyBudgetMicro: 100e6 })];
    const checked = buildCheckedAccount({ adGroups, rows: [buildRow(9, { spendMicro })] });
    expect(findBudgetAlerts(checked, thresholdPct)).toHaveLength(count);
  });
});

describe('findJumpAlerts', () => {
  function findJumps(spendByHour, thresholdPct = 50, fields = {}) {
    const rows = spendByHour.map(([hourIndex, spendMicro]) => buildRow(hourIndex, { spendMicro }));
    return findJumpAlerts(buildCheckedAccount({ rows, ...fields }), thresholdPct);
  }

  test('reports both sums when the increase equals the threshold', () => {
    expect(
      findJumps([
        [-15, 100e6],
        [9, 150e6],
      ]),
    ).toMatchObject([{ todayMicro: 150e6, yesterdayMicro: 100e6 }]);
  });

  test.each([
    [149_999_999, 50, 0],
    [109_999_999, 10, 0],
    [110_000_000, 10, 1],
    [599_999_999, 500, 0],
    [600_000_000, 500, 1],
  ])('spend of %i after 100 at a threshold of %i gives %i alerts', (spendMicro, thresholdPct, count) => {
    expect(
      findJumps(
        [
          [-15, 100e6],
          [9, spendMicro],
        ],
        thresholdPct,
      ),
    ).toHaveLength(count);
  });

  test.each([
    [19_999_999, 0],
    [20_000_000, 1],
  ])('spend of %i after 10 of a whole day of 100 gives %i alerts', (spendMicro, count) => {
    expect(
      findJumps([
        [-15, 10e6],
        [-2, 90e6],
        [9, spendMicro],
      ]),
    ).toHaveLength(count);
  });

  test('ignores a campaign without spend in the same hours yesterday', () => {
    expect(
      findJumps([
        [-2, 10e6],
        [9, 500e6],
      ]),
    ).toEqual([]);
  });

  test('ignores spend after the cutoff', () => {
    expect(
      findJumps([
        [-15, 100e6],
        [9, 100e6],
        [14, 500e6],
      ]),
    ).toEqual([]);
  });

  test('ignores a paused campaign', () => {
    const campaigns = [buildCampaign({ configuredStatus: 'PAUSED' })];
    expect(
      findJumps(
        [
          [-15, 100e6],
          [9, 500e6],
        ],
        50,
        { campaigns },
      ),
    ).toEqual([]);
  });
});

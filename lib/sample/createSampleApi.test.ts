import type { ReportBreakdown } from '@/core/adsApi';
import { getAccountDate, getTrailingWindow } from '@/core/dates';
import type { EntityChanges, EntityRef } from '@/core/entities';
import { sumMetrics, sumMetricsByKey } from '@/core/metrics';
import { createTestClock } from '@/test/helpers/testClock';

import { createSampleApi } from './createSampleApi';

const ACCOUNT_ID = 'sample-fernway-coffee';
const COLD_BREW = { type: 'campaign', id: 'sample-cold-brew-subscription' } as const;
const COFFEE_LOVERS = { type: 'adGroup', id: 'sample-coffee-lovers-us' } as const;
const GIFT_BOXES = { type: 'campaign', id: 'sample-holiday-gift-boxes' } as const;
const HOUR_MS = 3_600_000;

async function startSample(time = '2026-06-17T14:41:00-04:00', timeZone = 'America/New_York') {
  const clock = createTestClock(time);
  const api = createSampleApi(clock, timeZone);
  const { accounts } = await api.fetchAccountDirectory();
  const fetchRows = (dayCount: number, breakdowns: ReportBreakdown[], entity?: EntityRef, account = accounts[0]!) => {
    const window = getTrailingWindow(getAccountDate(clock.getCurrentTime(), account.timeZone), dayCount);
    return api.fetchReport(account, { window, breakdowns, entity });
  };
  return {
    api,
    clock,
    accounts,
    fetchRows,
    fetchSpend: async (entity: EntityRef, dayCount = 1) =>
      sumMetrics(await fetchRows(dayCount, [entity.type], entity)).spendMicro,
    updateEntity: (entity: EntityRef, changes: EntityChanges) =>
      api.updateEntity(ACCOUNT_ID, entity, changes, { sendSignal: new AbortController().signal }),
  };
}

describe.each([
  ['2026-06-17T00:00:00-04:00', 'America/New_York'],
  ['2026-06-17T00:01:00-04:00', 'America/New_York'],
  ['2026-01-11T14:41:00+05:30', 'Asia/Kolkata'],
  ['2026-03-29T03:10:00+02:00', 'Europe/Amsterdam'],
  ['2026-10-25T23:59:00+01:00', 'Europe/Amsterdam'],
  ['2026-12-31T23:59:00+13:00', 'Pacific/Auckland'],
])('at %s in %s', (time, timeZone) => {
  test('the first account has one hold of each kind and one rejected ad', async () => {
    const { api } = await startSample(time, timeZone);

    const { items: campaigns } = await api.fetchCampaigns(ACCOUNT_ID);
    const { items: ads } = await api.fetchFlaggedAds(ACCOUNT_ID);

    expect(campaigns.filter(({ effectiveStatus }) => effectiveStatus.startsWith('HELD'))).toMatchObject([
      { name: 'Spring Launch', effectiveStatus: 'HELD_BILLING' },
      { name: 'Wholesale leads', effectiveStatus: 'HELD_VERIFICATION' },
    ]);
    expect(ads.filter(({ reviewStatus }) => reviewStatus === 'REJECTED')).toMatchObject([
      { name: 'Morning ritual video', rejectionReason: 'BROKEN_URL' },
    ]);
  });

  test('only one daily budget of all accounts is 90% spent, at 92.00 of 100.00', async () => {
    const { api, accounts, fetchRows } = await startSample(time, timeZone);
    const nearlySpentBudgets = [];

    for (const account of accounts) {
      const rows = await fetchRows(1, ['campaign', 'adGroup'], undefined, account);
      const totals = {
        ...sumMetricsByKey(rows, (row) => row.campaignId),
        ...sumMetricsByKey(rows, (row) => row.adGroupId),
      };
      const holders = [...(await api.fetchCampaigns(account.id)).items, ...(await api.fetchAdGroups(account.id)).items];
      for (const { id, name, dailyBudgetMicro } of holders) {
        const spendMicro = totals[id]?.spendMicro ?? 0;
        if (dailyBudgetMicro && spendMicro >= dailyBudgetMicro * 0.9)
          nearlySpentBudgets.push([name, spendMicro, dailyBudgetMicro]);
      }
    }

    expect(nearlySpentBudgets).toEqual([['Coffee lovers, US', 92e6, 100e6]]);
  });

  test('every breakdown has the same total', async () => {
    const { fetchRows } = await startSample(time, timeZone);
    const breakdownLists: ReportBreakdown[][] = [
      ['date'],
      ['hour'],
      ['campaign', 'adGroup'],
      ['adGroup', 'ad'],
      ['community'],
    ];

    const totals = await Promise.all(
      breakdownLists.map(async (breakdowns) => sumMetrics(await fetchRows(7, breakdowns))),
    );

    expect(totals).toEqual(Array(5).fill(sumMetrics(await fetchRows(7, []))));
  });

  test('each of the last 30 dates has spend', async () => {
    const { fetchRows } = await startSample(time, timeZone);

    expect((await fetchRows(30, ['date'])).filter(({ spendMicro }) => spendMicro > 0)).toHaveLength(30);
  });

  test('no hour is in the future', async () => {
    const { fetchRows } = await startSample(time, timeZone);

    expect((await fetchRows(1, ['hour'])).filter(({ hourStartMs }) => hourStartMs! > Date.parse(time))).toEqual([]);
  });

  test('complete hours do not change as time passes', async () => {
    const { clock, fetchRows } = await startSample(time, timeZone);
    const completeRows = (await fetchRows(2, ['adGroup', 'hour'])).filter(
      ({ hourStartMs }) => hourStartMs! + HOUR_MS <= Date.parse(time),
    );

    clock.advanceTime(26 * HOUR_MS);

    expect(await fetchRows(4, ['adGroup', 'hour'])).toEqual(expect.arrayContaining(completeRows));
  });

  test('the nearly spent budget is at 92.00 on the next day too', async () => {
    const { clock, fetchSpend } = await startSample(time, timeZone);

    clock.advanceTime(24 * HOUR_MS);

    expect(await fetchSpend(COFFEE_LOVERS)).toBe(92e6);
  });
});

test('lists five accounts with their running campaigns', async () => {
  const { api, accounts } = await startSample();

  const summaries = await Promise.all(
    accounts.map(async ({ id, name, currency, timeZone }) => {
      const runningCampaigns = (await api.fetchCampaigns(id)).items.filter(
        ({ effectiveStatus }) => effectiveStatus === 'ACTIVE',
      );
      return [name, currency, timeZone, runningCampaigns.length];
    }),
  );

  expect(summaries).toEqual([
    ['Fernway Coffee', 'USD', 'America/New_York', 4],
    ['Lumen Keyboards', 'USD', 'America/New_York', 7],
    ['Trailhead Books', 'USD', 'America/New_York', 2],
    ['Harbor EU', 'EUR', 'Europe/Amsterdam', 3],
    ['Harbor Test', 'EUR', 'Europe/Amsterdam', 0],
  ]);
});

test('the 72 entities have distinct ids that start with sample-', async () => {
  const { api, accounts } = await startSample();
  const ids = [];

  for (const account of accounts) {
    const { items: adGroups } = await api.fetchAdGroups(account.id);
    const adLists = await Promise.all(adGroups.map(({ id }) => api.fetchAds(account.id, id)));
    ids.push(
      ...[(await api.fetchCampaigns(account.id)).items, adGroups, ...adLists.map(({ items }) => items)]
        .flat()
        .map(({ id }) => id),
    );
  }

  expect(new Set(ids.filter((id) => id.startsWith('sample-'))).size).toBe(72);
});

test('two instances with the same start time return the same figures', async () => {
  const [first, second] = await Promise.all([startSample(), startSample()]);

  expect(await first.fetchRows(7, ['ad', 'date'])).toEqual(await second.fetchRows(7, ['ad', 'date']));
});

test('a campaign that never ran has no rows', async () => {
  const { fetchRows } = await startSample();

  expect(await fetchRows(30, ['campaign'], { type: 'campaign', id: 'sample-decaf-evenings' })).toEqual([]);
});

test('lifetime spend is below the spend cap and the lifetime budget', async () => {
  const { fetchSpend } = await startSample();

  expect(await fetchSpend(COLD_BREW, 90)).toBeLessThan(30_000e6);
  expect(await fetchSpend({ type: 'adGroup', id: 'sample-pour-over-fans' }, 90)).toBeLessThan(24_000e6);
});

test('a text ad has a headline and no thumbnail', async () => {
  const { api } = await startSample();

  expect(await api.fetchCreative('sample-ask-our-roasters')).toEqual({
    headline: 'We roast two tons of coffee a week. Ask us anything',
    format: 'TEXT',
    thumbnail: null,
  });
});

test('an entity of another account is not found', async () => {
  const { api } = await startSample();

  await expect(api.fetchEntity('sample-harbor-eu', COLD_BREW)).rejects.toMatchObject({ code: 'notFound' });
});

describe('writes', () => {
  test('pausing a campaign pauses its ad groups in effect at once', async () => {
    const { api, updateEntity } = await startSample();

    await updateEntity(COLD_BREW, { configuredStatus: 'PAUSED' });

    expect(await api.fetchEntity(ACCOUNT_ID, COFFEE_LOVERS)).toMatchObject({
      configuredStatus: 'ACTIVE',
      effectiveStatus: 'PAUSED',
    });
  });

  test('a paused campaign keeps its spend and adds none', async () => {
    const { clock, fetchSpend, updateEntity } = await startSample();
    const spendBeforePause = await fetchSpend(COLD_BREW);

    await updateEntity(COLD_BREW, { configuredStatus: 'PAUSED' });
    clock.advanceTime(24 * HOUR_MS);

    expect(await fetchSpend(COLD_BREW, 2)).toBe(spendBeforePause);
  });

  test('a campaign that is turned on spends only from then on', async () => {
    const { clock, fetchRows, updateEntity } = await startSample();

    await updateEntity(GIFT_BOXES, { configuredStatus: 'ACTIVE' });
    clock.advanceTime(HOUR_MS);

    expect(await fetchRows(1, ['campaign', 'hour'], GIFT_BOXES)).toMatchObject([
      { hourStartMs: Date.UTC(2026, 5, 17, 18) },
      { hourStartMs: Date.UTC(2026, 5, 17, 19) },
    ]);
  });

  test('an ad group whose only approved ad is paused is not delivering', async () => {
    const { api, updateEntity } = await startSample();

    await updateEntity({ type: 'ad', id: 'sample-smooth-never-bitter' }, { configuredStatus: 'PAUSED' });

    expect(await api.fetchEntity(ACCOUNT_ID, COFFEE_LOVERS)).toMatchObject({ effectiveStatus: 'NOT_DELIVERING' });
  });

  test('a budget edit is the newest entry in the history of the campaign', async () => {
    const { api, updateEntity } = await startSample();

    await updateEntity(COFFEE_LOVERS, { dailyBudgetMicro: 125e6 });

    expect((await api.fetchHistory(ACCOUNT_ID, { sinceMs: 0, entity: COLD_BREW })).items[0]).toEqual({
      changedAtMs: Date.UTC(2026, 5, 17, 18, 41),
      actorName: 'You',
      entity: COFFEE_LOVERS,
      entityName: 'Coffee lovers, US',
      fieldName: 'goal_value',
      oldValue: '100000000',
      newValue: '125000000',
    });
  });

  test('null removes a spend cap', async () => {
    const { updateEntity } = await startSample();

    expect(await updateEntity(COLD_BREW, { spendCapMicro: null })).toMatchObject({ spendCapMicro: null });
  });

  test('an amount that the entity does not hold is refused', async () => {
    const { updateEntity } = await startSample();

    await expect(updateEntity(COFFEE_LOVERS, { lifetimeBudgetMicro: 1e9 })).rejects.toMatchObject({ code: 'refused' });
  });

  test('a write does not reach another instance', async () => {
    await (await startSample()).updateEntity(COFFEE_LOVERS, { dailyBudgetMicro: 125e6 });

    expect(await (await startSample()).api.fetchEntity(ACCOUNT_ID, COFFEE_LOVERS)).toMatchObject({
      dailyBudgetMicro: 100e6,
    });
  });
});

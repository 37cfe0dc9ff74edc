import * as fc from 'fast-check';

import type { AdsApi, ReportRow } from '@/core/adsApi';
import { DATE_RANGES, getAccountDate, getRangeWindow, type DateRange } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import { sumMetrics } from '@/core/metrics';

import { ACCOUNT_ID, setUpClientHarness } from './clientHarness';

const harness = setUpClientHarness();
const HOUR_MS = 3_600_000;

/** Returns one record with `spend` for each of the 32 days of hours up to `now`. */
function createHourlyRecords(now: string, spend: number) {
  return Array.from({ length: 32 * 24 }, (_, index) => ({
    hour: new Date(Date.parse(now) - index * HOUR_MS).toISOString(),
    spend,
  }));
}

function getWindow(account: AdAccount, range: DateRange) {
  return getRangeWindow(range, getAccountDate(harness.clock.getCurrentTime(), account.timeZone));
}

async function fetchRangeTotals(
  api: AdsApi,
  account: AdAccount,
  query: Omit<Parameters<AdsApi['fetchReport']>[1], 'window'>,
  isCounted = (_row: ReportRow) => true,
) {
  const reports = await Promise.all(
    DATE_RANGES.map((range) => api.fetchReport(account, { ...query, window: getWindow(account, range) })),
  );
  return reports.map((rows) => sumMetrics(rows.filter(isCounted)).spendMicro);
}

describe.each(['plus24Hours', 'exclusive'] as const)('when ends_at is read as %s', (endsAtReading) => {
  beforeEach(() => harness.reddit.configure({ endsAtReading }));

  test('an Amsterdam account that spent 10, 20, 30 and 40 on four days has 30 for yesterday', async () => {
    const records = [14, 15, 16, 17].map((day, index) => ({
      hour: `2026-06-${day}T09:00:00+02:00`,
      spend: (index + 1) * 10e6,
    }));
    const { api, account } = harness.connectAccount({ time_zone_id: 'Europe/Amsterdam', campaigns: [{ records }] });

    expect(await fetchRangeTotals(api, account, { breakdowns: [] })).toEqual([40e6, 30e6, 100e6, 100e6]);
  });

  // The counts are the UTC hours that start in Today, Yesterday, 7d and 30d, including the current hour.
  describe.each([
    ['UTC', 'UTC', '2026-06-17T14:30:00Z', [15, 24, 159, 711]],
    ['an account that is already on the next date', 'Pacific/Auckland', '2026-06-17T14:30:00Z', [3, 24, 147, 699]],
    [
      'an account that is still on the previous date',
      'America/Los_Angeles',
      '2026-06-17T03:30:00Z',
      [21, 24, 165, 717],
    ],
    ['a 23-hour yesterday', 'Europe/Amsterdam', '2026-03-30T10:30:00Z', [13, 23, 156, 708]],
    ['a 25-hour yesterday', 'Europe/Amsterdam', '2026-10-26T10:30:00Z', [12, 25, 157, 709]],
    ['a 25-hour today', 'America/New_York', '2026-11-02T04:30:00Z', [25, 24, 169, 721]],
    ['a half-hour zone', 'Asia/Kolkata', '2026-06-17T14:45:00Z', [20, 24, 164, 716]],
    ['a half-hour zone on a 23-hour yesterday', 'America/St_Johns', '2026-03-09T14:45:00Z', [12, 23, 155, 707]],
  ])('in %s', (_title, timeZone, now, hourCounts) => {
    function connectSteadyAccount() {
      harness.clock.setCurrentTime(now);
      const createAd = (id: string, spend: number) => ({ id, records: createHourlyRecords(now, spend) });
      const adGroups = [
        { id: 'g1', ads: [createAd('ad1', 1), createAd('ad2', 10)] },
        { id: 'g2', ads: [createAd('ad3', 100)] },
      ];
      return harness.connectAccount({
        time_zone_id: timeZone,
        campaigns: [
          { id: 'c1', adGroups },
          { id: 'c2', records: createHourlyRecords(now, 1000) },
        ],
      });
    }

    test.each([
      ['campaign', { breakdowns: ['campaign', 'adGroup'] }, (row: ReportRow) => row.campaignId === 'c1', 111],
      ['ad group', { breakdowns: ['campaign', 'adGroup'] }, (row: ReportRow) => row.adGroupId === 'g1', 11],
      [
        'ad',
        { breakdowns: ['adGroup', 'ad'], entity: { type: 'adGroup', id: 'g1' } },
        (row: ReportRow) => row.adId === 'ad2',
        10,
      ],
    ] as const)(
      'the %s totals of the four ranges count each hour once',
      async (_level, query, isCounted, hourlySpend) => {
        const { api, account } = connectSteadyAccount();

        const totals = await fetchRangeTotals(api, account, { ...query, breakdowns: [...query.breakdowns] }, isCounted);

        expect(totals.map((total) => total / hourlySpend)).toEqual(hourCounts);
      },
    );

    test('the hourly report of yesterday has one row for each of its hours', async () => {
      const { api, account } = connectSteadyAccount();

      const rows = await api.fetchReport(account, { window: getWindow(account, 'YESTERDAY'), breakdowns: ['hour'] });

      expect(rows).toHaveLength(hourCounts[1]!);
    });
  });

  test('totals equal the sums of the raw records, for any zone, time and range', async () => {
    const timeZones = [
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'America/Santiago',
      'Pacific/Kiritimati',
      'Europe/London',
    ];
    const cases = fc.tuple(
      fc.constantFrom(...timeZones),
      fc.integer({ min: 0, max: 365 * 24 * 60 }),
      fc.constantFrom(...DATE_RANGES),
    );
    await fc.assert(
      fc.asyncProperty(cases, async ([timeZone, minuteOfYear, range]) => {
        const now = new Date(Date.UTC(2026, 0, 1, 0, minuteOfYear));
        harness.clock.setCurrentTime(now);
        const records = createHourlyRecords(now.toISOString(), 0).map((record, index) => ({
          ...record,
          spend: 1 + index ** 2,
        }));
        const { api, account } = harness.connectAccount({ time_zone_id: timeZone, campaigns: [{ records }] });
        const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });
        const [firstAge, lastAge] = { TODAY: [0, 0], YESTERDAY: [1, 1], D7: [0, 6], D30: [0, 29] }[range] as [
          number,
          number,
        ];
        const expectedSpend = harness.reddit
          .listRecords(ACCOUNT_ID, now.getTime() - 33 * 24 * HOUR_MS, Infinity)
          .reduce((sum, record) => {
            const ageDays = (Date.parse(format(now)) - Date.parse(format(record.hourMs))) / (24 * HOUR_MS);
            return ageDays >= firstAge && ageDays <= lastAge ? sum + record.spend : sum;
          }, 0);

        const rows = await api.fetchReport(account, { window: getWindow(account, range), breakdowns: ['campaign'] });

        expect(sumMetrics(rows).spendMicro).toBe(expectedSpend);
      }),
      { seed: 7, numRuns: 40 },
    );
  });

  test('a 7-day report that is answered after midnight excludes the new day', async () => {
    harness.clock.setCurrentTime('2026-06-17T23:59:30Z');
    const records = [
      { hour: '2026-06-17T23:00:00Z', spend: 5 },
      { hour: '2026-06-18T00:00:00Z', spend: 70 },
    ];
    const { api, account } = harness.connectAccount({ campaigns: [{ records }] });
    harness.reddit.addFault({ type: 'rateLimit', resetSeconds: 50 });

    const rows = await api.fetchReport(account, { window: getWindow(account, 'D7'), breakdowns: ['campaign'] });

    expect(sumMetrics(rows).spendMicro).toBe(5);
  });
});

import type { ReportRow } from '@/core/adsApi';
import type { DateRange } from '@/core/dates';
import { addCalendarDays, getAccountDate, getRangeWindow, getTrailingWindow } from '@/core/dates';
import type { AdAccount, BudgetHolder, EntityRef } from '@/core/entities';
import type { AccountMetrics, Metrics } from '@/core/metrics';
import { sumAccountMetrics, sumMetrics, sumMetricsByKey } from '@/core/metrics';
import { getPacingWindow } from '@/core/pacing';
import { getEntityKey } from '@/core/structure';
import type { DailyPoint, Trend } from '@/core/trend';
import { getDailyPoints, getHourlyPoints } from '@/core/trend';
import type { Runtime } from '@/lib/runtime/runtime';

import type { DatedQuery, QuerySettings } from './createQuery';
import { createQuery } from './createQuery';

/** Reports reach back 24 months. The margin covers the time zone offset. */
const MAX_REPORT_DAY_COUNT = 728;

/** The account's totals per date, oldest first: the month so far, and at least eight days. */
export function createDailyTotalsQuery(runtime: Runtime, account: AdAccount): DatedQuery<DailyPoint[]> {
  return createQuery(runtime, {
    account,
    key: ['dailyTotals'],
    async fetchValue({ api, today, readOptions }) {
      const window = getPacingWindow(today);
      return getDailyPoints(await api.fetchReport(account, { window, breakdowns: ['date'] }, readOptions), window);
    },
  });
}

/** The account's totals per hour, for yesterday and today. */
export function createHourlyTotalsQuery(runtime: Runtime, account: AdAccount): DatedQuery<ReportRow[]> {
  return createQuery(runtime, {
    account,
    key: ['hourlyTotals'],
    fetchValue: ({ api, today, readOptions }) =>
      api.fetchReport(account, { window: getTrailingWindow(today, 2), breakdowns: ['hour'] }, readOptions),
  });
}

/** One report serves the campaign list, every campaign and every ad group. */
export function createRangeMetricsQuery(
  runtime: Runtime,
  account: AdAccount,
  range: DateRange,
  settings: QuerySettings = {},
): DatedQuery<AccountMetrics> {
  return createQuery(runtime, {
    ...settings,
    account,
    key: ['rangeMetrics', range],
    async fetchValue({ api, today, readOptions }) {
      const window = getRangeWindow(range, today);
      return sumAccountMetrics(
        await api.fetchReport(account, { window, breakdowns: ['campaign', 'adGroup'] }, readOptions),
      );
    },
  });
}

/** The metrics of one ad group's ads, by ad id. */
export function createAdMetricsQuery(
  runtime: Runtime,
  account: AdAccount,
  adGroupId: string,
  range: DateRange,
): DatedQuery<Record<string, Metrics>> {
  return createQuery(runtime, {
    account,
    key: ['adMetrics', adGroupId, range],
    async fetchValue({ api, today, readOptions }) {
      const rows = await api.fetchReport(
        account,
        {
          window: getRangeWindow(range, today),
          breakdowns: ['adGroup', 'ad'],
          entity: { type: 'adGroup', id: adGroupId },
        },
        readOptions,
      );
      return sumMetricsByKey(rows, (row) => row.adId);
    },
  });
}

export function createTrendQuery(
  runtime: Runtime,
  account: AdAccount,
  entity: EntityRef,
  range: DateRange,
): DatedQuery<Trend> {
  return createQuery(runtime, {
    account,
    key: ['trend', getEntityKey(entity), range],
    async fetchValue({ api, today, readOptions }): Promise<Trend> {
      const window = getRangeWindow(range, today);
      const interval = window.firstDate === window.lastDate ? 'hour' : 'date';
      const rows = await api.fetchReport(account, { window, breakdowns: [entity.type, interval], entity }, readOptions);
      return interval === 'hour'
        ? { interval, points: getHourlyPoints(rows, window.firstDate, account.timeZone) }
        : { interval, points: getDailyPoints(rows, window) };
    },
  });
}

export interface CommunityMetrics extends Metrics {
  community: string;
}

/** The targeted communities with spend, highest first. Their sum need not equal the entity's total. */
export function createCommunitiesQuery(
  runtime: Runtime,
  account: AdAccount,
  entity: EntityRef,
  range: DateRange,
): DatedQuery<CommunityMetrics[]> {
  return createQuery(runtime, {
    account,
    key: ['communities', getEntityKey(entity), range],
    async fetchValue({ api, today, readOptions }) {
      const window = getRangeWindow(range, today);
      const rows = await api.fetchReport(
        account,
        { window, breakdowns: [entity.type, 'community'], entity },
        readOptions,
      );
      return Object.entries(sumMetricsByKey(rows, (row) => row.community))
        .map(([community, metrics]) => ({ ...metrics, community }))
        .filter(({ spendMicro }) => spendMicro > 0)
        .sort((first, second) => second.spendMicro - first.spendMicro);
    },
  });
}

export interface LifetimeSpend {
  spendMicro: number;
  /** True when the entity can be older than Reddit's reports, so that `spendMicro` is a lower bound. */
  isLowerBound: boolean;
}

export function createLifetimeSpendQuery(
  runtime: Runtime,
  account: AdAccount,
  entity: BudgetHolder,
  settings: QuerySettings = {},
): DatedQuery<LifetimeSpend> {
  return createQuery(runtime, {
    ...settings,
    account,
    key: ['lifetimeSpend', getEntityKey(entity)],
    async fetchValue({ api, today, readOptions }) {
      const oldestDate = addCalendarDays(today, -MAX_REPORT_DAY_COUNT);
      const createdDate = getAccountDate(new Date(entity.createdAtMs ?? 0), account.timeZone);
      const isLowerBound = createdDate < oldestDate;
      const firstDate = isLowerBound ? oldestDate : createdDate;
      // The phone's clock can be behind Reddit's.
      const window = { firstDate: firstDate < today ? firstDate : today, lastDate: today };
      const rows = await api.fetchReport(account, { window, breakdowns: [entity.type], entity }, readOptions);
      return { spendMicro: sumMetrics(rows).spendMicro, isLowerBound };
    },
  });
}

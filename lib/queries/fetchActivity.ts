import type { ReportBreakdown, ReportRow } from '@/core/adsApi';
import { getDayStartMs, getTrailingWindow } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import type { Dated } from '@/core/loadable';
import type { AccountMetrics } from '@/core/metrics';
import { sumAccountMetrics } from '@/core/metrics';
import type { Runtime } from '@/lib/runtime/runtime';

import type { DatedQuery } from './createQuery';
import { createQuery } from './createQuery';
import { getScopeKey, TRANSIENT_KEY } from './queryKeys';
import { createRangeMetricsQuery } from './reportQueries';

/** 20 ad groups over two days of up to 25 hours fit in one page of 1,000 rows. */
const MAX_SINGLE_REPORT_AD_GROUP_COUNT = 20;

export interface AccountActivity {
  todayMetrics: AccountMetrics;
  /** Yesterday's and today's rows, each with `campaignId` and `hourStartMs`. Empty unless they were requested. */
  hourlyRows: ReportRow[];
}

function createActivityQuery(runtime: Runtime, account: AdAccount, adGroupCount: number): DatedQuery<AccountActivity> {
  return createQuery(runtime, {
    maxAgeMs: 0,
    priority: 'background',
    account,
    key: [TRANSIENT_KEY, 'activity'],
    async fetchValue({ api, today, readOptions }) {
      const fetchRows = (dayCount: number, breakdowns: ReportBreakdown[]): Promise<ReportRow[]> =>
        api.fetchReport(account, { window: getTrailingWindow(today, dayCount), breakdowns }, readOptions);

      if (adGroupCount > MAX_SINGLE_REPORT_AD_GROUP_COUNT) {
        const [hourlyRows, todayRows] = await Promise.all([
          fetchRows(2, ['campaign', 'hour']),
          fetchRows(1, ['campaign', 'adGroup']),
        ]);
        return { hourlyRows, todayMetrics: sumAccountMetrics(todayRows) };
      }
      const hourlyRows = await fetchRows(2, ['campaign', 'adGroup', 'hour']);
      const todayStartMs = getDayStartMs(today, account.timeZone);
      const todayRows = hourlyRows.filter((row) => (row.hourStartMs ?? 0) >= todayStartMs);
      return { hourlyRows, todayMetrics: sumAccountMetrics(todayRows) };
    },
  });
}

/** Takes one report for up to 20 ad groups, and two above that. */
export function fetchHourlyActivity(
  runtime: Runtime,
  account: AdAccount,
  adGroupCount: number,
): Promise<Dated<AccountActivity>> {
  // The cache would otherwise retain about 1,000 hourly rows per account, which only the running check reads.
  return runtime.queryClient.fetchQuery({ ...createActivityQuery(runtime, account, adGroupCount), gcTime: 0 });
}

/** Takes one report without hourly rows, or none when the cached figures are younger than `maxAgeMs`. */
export async function fetchTodayActivity(
  runtime: Runtime,
  account: AdAccount,
  maxAgeMs: number,
): Promise<Dated<AccountActivity>> {
  const query = createRangeMetricsQuery(runtime, account, 'TODAY', { maxAgeMs, priority: 'background' });
  const state = runtime.queryClient.getQueryState(query.queryKey);
  // Under the screens' key, Home would join a report that waits for the quota at background priority.
  const queryKey = [...getScopeKey(account.id), TRANSIENT_KEY, 'todayMetrics'];
  const todayMetrics =
    state?.data && !state.isInvalidated && query.staleTime({ state }) > 0
      ? state.data
      : await runtime.queryClient.fetchQuery({ queryKey, queryFn: query.queryFn, gcTime: 0 });
  return { ...todayMetrics, value: { todayMetrics: todayMetrics.value, hourlyRows: [] } };
}

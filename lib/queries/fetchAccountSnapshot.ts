import type { ReportBreakdown, ReportRow } from '@/core/adsApi';
import { getDayStartMs, getTrailingWindow } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import type { AccountMetrics } from '@/core/metrics';
import { sumAccountMetrics } from '@/core/metrics';
import type { AccountState } from '@/core/needsYou';
import { assertNotAborted } from '@/core/requestError';
import type { Runtime } from '@/lib/runtime/runtime';
import { requireSession } from '@/lib/runtime/runtime';

import { fetchFundingStatusIfNeeded, storeTodayMetrics } from './backgroundReads';
import type { DatedQuery, QuerySettings } from './createQuery';
import { createQuery } from './createQuery';
import { createStructureQuery } from './entityQueries';
import { TRANSIENT_KEY } from './queryKeys';

/** 20 ad groups over two days of up to 25 hours fit in one page of 1,000 rows. */
const MAX_SINGLE_REPORT_AD_GROUP_COUNT = 20;
const QUERY_SETTINGS: QuerySettings = { maxAgeMs: 0, priority: 'background' };

interface AccountActivity {
  todayMetrics: AccountMetrics;
  /** Yesterday's and today's rows, each with `campaignId` and `hourStartMs`. Several rows can share both. */
  hourlyRows: ReportRow[];
}

export interface AccountSnapshot extends AccountState, AccountActivity {
  accountDate: string;
}

function createActivityQuery(runtime: Runtime, account: AdAccount, adGroupCount: number): DatedQuery<AccountActivity> {
  return createQuery(runtime, {
    ...QUERY_SETTINGS,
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

/**
 * Fetches everything that the alerts need for one account, at background priority: one report for up to 20 ad groups,
 * and two above that. It rejects when the session ends.
 */
export async function fetchAccountSnapshot(runtime: Runtime, account: AdAccount): Promise<AccountSnapshot> {
  const { signal } = requireSession(runtime).abortController;

  const { value: structure } = await runtime.queryClient.fetchQuery(
    createStructureQuery(runtime, account, QUERY_SETTINGS),
  );
  assertNotAborted(signal);
  const activityQuery = createActivityQuery(runtime, account, structure.adGroups.length);
  // The cache would otherwise retain about 1,000 hourly rows per account, which only this check reads.
  const activity = await runtime.queryClient.fetchQuery({ ...activityQuery, gcTime: 0 });
  assertNotAborted(signal);
  const todayMetrics = { ...activity, value: activity.value.todayMetrics };
  storeTodayMetrics(runtime, account, todayMetrics);

  const fundingStatus = await fetchFundingStatusIfNeeded(runtime, account, structure, todayMetrics);
  assertNotAborted(signal);
  const { accountDate, fetchedAtMs, value } = activity;
  return { ...value, account, structure, fundingStatus, accountDate, fetchedAtMs };
}

import type { FundingStatus, ReportBreakdown, ReportRow } from '@/core/adsApi';
import { getDayStartMs, getTrailingWindow } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import type { Dated } from '@/core/loadable';
import type { AccountMetrics } from '@/core/metrics';
import { sumAccountMetrics } from '@/core/metrics';
import type { AccountState } from '@/core/needsYou';
import { shouldCheckFunding } from '@/core/needsYou';
import { assertNotAborted } from '@/core/requestError';
import type { Runtime } from '@/lib/runtime/runtime';
import { requireSession } from '@/lib/runtime/runtime';

import type { DatedQuery, QuerySettings } from './createQuery';
import { createQuery } from './createQuery';
import { createFundingQuery, createStructureQuery } from './entityQueries';
import { createRangeMetricsQuery } from './reportQueries';

/** 20 ad groups over two days of up to 25 hours fit in one page of 1,000 rows. */
const MAX_SINGLE_REPORT_AD_GROUP_COUNT = 20;

interface AccountActivity {
  todayMetrics: AccountMetrics;
  /** Yesterday's and today's rows, each with `campaignId` and `hourStartMs`. Several rows can share both. */
  hourlyRows: ReportRow[];
}

export interface AccountSnapshot extends AccountState, AccountActivity {
  accountDate: string;
}

function createActivityQuery(
  runtime: Runtime,
  account: AdAccount,
  adGroupCount: number,
  settings: QuerySettings,
): DatedQuery<AccountActivity> {
  return createQuery(runtime, {
    ...settings,
    account,
    key: ['activity'],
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

/** Lets the screens and the widgets use the snapshot's figures without a report of their own. */
function storeTodayMetrics(runtime: Runtime, account: AdAccount, activity: Dated<AccountActivity>): void {
  runtime.queryClient.setQueryData(createRangeMetricsQuery(runtime, account, 'TODAY').queryKey, (cached) =>
    cached && cached.fetchedAtMs > activity.fetchedAtMs
      ? undefined
      : { ...activity, value: activity.value.todayMetrics },
  );
}

async function fetchFundingStatus(runtime: Runtime, account: AdAccount): Promise<FundingStatus | null> {
  const [result] = await Promise.allSettled([
    runtime.queryClient.fetchQuery(createFundingQuery(runtime, account, 'background')),
  ]);
  return result.status === 'fulfilled' ? result.value.value : 'deferred';
}

/**
 * Fetches everything that Needs You and the alerts need for one account, at background priority: one report for up to
 * 20 ad groups, and two above that. Data younger than `maxAgeMs` is reused. It rejects when the session ends.
 */
export async function fetchAccountSnapshot(
  runtime: Runtime,
  account: AdAccount,
  { maxAgeMs }: { maxAgeMs: number },
): Promise<AccountSnapshot> {
  const { queryClient } = runtime;
  const { signal } = requireSession(runtime).abortController;
  const settings: QuerySettings = { maxAgeMs, priority: 'background' };

  const { value: structure } = await queryClient.fetchQuery(createStructureQuery(runtime, account, settings));
  assertNotAborted(signal);
  const activity = await queryClient.fetchQuery(
    createActivityQuery(runtime, account, structure.adGroups.length, settings),
  );
  assertNotAborted(signal);
  storeTodayMetrics(runtime, account, activity);

  const { accountDate, fetchedAtMs, value } = activity;
  const fundingStatus = shouldCheckFunding(structure, value.todayMetrics, fetchedAtMs)
    ? await fetchFundingStatus(runtime, account)
    : null;
  assertNotAborted(signal);
  return { ...value, account, structure, fundingStatus, accountDate, fetchedAtMs };
}

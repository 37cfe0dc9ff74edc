import type { FundingStatus } from '@/core/adsApi';
import type { AccountStructure, AdAccount } from '@/core/entities';
import type { Dated } from '@/core/loadable';
import type { AccountMetrics } from '@/core/metrics';
import { shouldCheckFunding } from '@/core/needsYou';
import type { Runtime } from '@/lib/runtime/runtime';

import { createFundingQuery } from './entityQueries';
import { createDailyTotalsQuery, createHourlyTotalsQuery, createRangeMetricsQuery } from './reportQueries';

/** Home's spend comes from other reports, and must not be older than the spend that Needs You shows beside it. */
function invalidateOlderTotals(runtime: Runtime, account: AdAccount, todayMetrics: Dated<AccountMetrics>): void {
  const { queryClient } = runtime;
  const dailyQuery = createDailyTotalsQuery(runtime, account);
  const dailyTotals = queryClient.getQueryData(dailyQuery.queryKey);
  if (!dailyTotals || dailyTotals.fetchedAtMs > todayMetrics.fetchedAtMs) return;
  // Sums of fractional micro-units differ by a floating-point remainder.
  const differenceMicro = (dailyTotals.value.at(-1)?.spendMicro ?? 0) - todayMetrics.value.total.spendMicro;
  if (Math.abs(differenceMicro) < 1) return;
  for (const { queryKey } of [dailyQuery, createHourlyTotalsQuery(runtime, account)]) {
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}

/** Lets the screens and the widgets use the figures of a background read without a report of their own. */
export function storeTodayMetrics(runtime: Runtime, account: AdAccount, todayMetrics: Dated<AccountMetrics>): void {
  const { queryKey } = createRangeMetricsQuery(runtime, account, 'TODAY');
  const cached = runtime.queryClient.getQueryData(queryKey);
  if (cached && cached.fetchedAtMs > todayMetrics.fetchedAtMs) return;
  runtime.queryClient.setQueryData(queryKey, todayMetrics);
  invalidateOlderTotals(runtime, account, todayMetrics);
}

/** Returns null without a request when `shouldCheckFunding` is false. A failed read gives `deferred`. */
export async function fetchFundingStatusIfNeeded(
  runtime: Runtime,
  account: AdAccount,
  structure: AccountStructure,
  todayMetrics: Dated<AccountMetrics>,
): Promise<FundingStatus | null> {
  if (!shouldCheckFunding(structure, todayMetrics.value, todayMetrics.fetchedAtMs)) return null;
  const [result] = await Promise.allSettled([
    runtime.queryClient.fetchQuery(createFundingQuery(runtime, account, 'background')),
  ]);
  return result.status === 'fulfilled' ? result.value.value : 'deferred';
}

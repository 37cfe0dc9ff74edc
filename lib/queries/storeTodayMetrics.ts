import type { AdAccount } from '@/core/entities';
import type { Dated } from '@/core/loadable';
import type { AccountMetrics } from '@/core/metrics';
import type { Runtime } from '@/lib/runtime/runtime';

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
  if (cached && (cached.value === todayMetrics.value || cached.fetchedAtMs > todayMetrics.fetchedAtMs)) return;
  runtime.queryClient.setQueryData(queryKey, todayMetrics);
  invalidateOlderTotals(runtime, account, todayMetrics);
}

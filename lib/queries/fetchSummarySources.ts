import type { AdAccount } from '@/core/entities';
import type { Dated } from '@/core/loadable';
import type { AccountMetrics } from '@/core/metrics';
import { assertNotAborted } from '@/core/requestError';
import type { Runtime } from '@/lib/runtime/runtime';
import { requireSession } from '@/lib/runtime/runtime';

import { fetchFundingStatusIfNeeded, storeTodayMetrics } from './backgroundReads';
import type { QuerySettings } from './createQuery';
import { createStructureQuery } from './entityQueries';
import { getScopeKey, TRANSIENT_KEY } from './queryKeys';
import { createRangeMetricsQuery } from './reportQueries';

async function fetchTodayMetrics(
  runtime: Runtime,
  account: AdAccount,
  settings: QuerySettings,
  sessionSignal: AbortSignal,
): Promise<Dated<AccountMetrics>> {
  const query = createRangeMetricsQuery(runtime, account, 'TODAY', settings);
  const state = runtime.queryClient.getQueryState(query.queryKey);
  if (state?.data && !state.isInvalidated && query.staleTime({ state }) > 0) return state.data;

  // Under the screens' key, Home would join a report that waits for the quota at background priority.
  const queryKey = [...getScopeKey(account.id), TRANSIENT_KEY, 'todayMetrics'];
  const todayMetrics = await runtime.queryClient.fetchQuery({ queryKey, queryFn: query.queryFn, gcTime: 0 });
  assertNotAborted(sessionSignal);
  storeTodayMetrics(runtime, account, todayMetrics);
  return todayMetrics;
}

/**
 * Caches what `readAccountSummary` reads, at background priority and with one report. Data younger than `maxAgeMs` is
 * reused. It rejects when the session ends.
 */
export async function fetchSummarySources(runtime: Runtime, account: AdAccount, maxAgeMs: number): Promise<void> {
  const { signal } = requireSession(runtime).abortController;
  const settings: QuerySettings = { maxAgeMs, priority: 'background' };
  const [structure, todayMetrics] = await Promise.all([
    runtime.queryClient.fetchQuery(createStructureQuery(runtime, account, settings)),
    fetchTodayMetrics(runtime, account, settings, signal),
  ]);
  assertNotAborted(signal);
  await fetchFundingStatusIfNeeded(runtime, account, structure.value, todayMetrics);
}

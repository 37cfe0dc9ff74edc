import type { FundingStatus } from '@/core/adsApi';
import type { AdAccount } from '@/core/entities';
import type { AccountState } from '@/core/needsYou';
import { shouldCheckFunding } from '@/core/needsYou';
import { assertNotAborted } from '@/core/requestError';
import type { Runtime } from '@/lib/runtime/runtime';
import { requireSession } from '@/lib/runtime/runtime';

import { createFundingQuery, createStructureQuery } from './entityQueries';
import type { AccountActivity } from './fetchActivity';
import { fetchHourlyActivity, fetchTodayActivity } from './fetchActivity';
import { storeTodayMetrics } from './storeTodayMetrics';

export interface AccountSnapshot extends AccountState, AccountActivity {
  accountDate: string;
}

interface SnapshotOptions {
  /** Cached entities and totals up to this age are reused. */
  maxAgeMs?: number;
  /** Only the alert rules read hourly rows. They are never cached. */
  includeHourlyRows?: boolean;
}

async function fetchFundingStatus(runtime: Runtime, account: AdAccount): Promise<FundingStatus | null> {
  const [result] = await Promise.allSettled([
    runtime.queryClient.fetchQuery(createFundingQuery(runtime, account, 'background')),
  ]);
  return result.status === 'fulfilled' ? result.value.value : 'deferred';
}

/**
 * Fetches and caches one account's state at background priority, for the all-accounts view and the background check.
 * It rejects when the session ends.
 */
export async function fetchAccountSnapshot(
  runtime: Runtime,
  account: AdAccount,
  { maxAgeMs = 0, includeHourlyRows = false }: SnapshotOptions = {},
): Promise<AccountSnapshot> {
  const { signal } = requireSession(runtime).abortController;
  const pendingStructure = runtime.queryClient
    .fetchQuery(createStructureQuery(runtime, account, { maxAgeMs, priority: 'background' }))
    .then(({ value }) => {
      assertNotAborted(signal);
      return value;
    });
  const [structure, activity] = await Promise.all([
    pendingStructure,
    includeHourlyRows
      ? pendingStructure.then(({ adGroups }) => fetchHourlyActivity(runtime, account, adGroups.length))
      : fetchTodayActivity(runtime, account, maxAgeMs),
  ]);
  assertNotAborted(signal);
  const { accountDate, fetchedAtMs, value } = activity;
  storeTodayMetrics(runtime, account, { accountDate, fetchedAtMs, value: value.todayMetrics });

  const needsFunding = shouldCheckFunding(structure, value.todayMetrics, fetchedAtMs);
  const fundingStatus = needsFunding ? await fetchFundingStatus(runtime, account) : null;
  assertNotAborted(signal);
  return { ...value, account, structure, fundingStatus, accountDate, fetchedAtMs };
}

import { CancelledError } from '@tanstack/react-query';
import pMap from 'p-map';

import type { AdAccount } from '@/core/entities';
import { STORED_ATTEMPT_ORDER, STORED_LAST_CHECK } from '@/lib/alerts/checkState';
import { readStoredValue, writeStoredValue } from '@/lib/database/storedValues';
import { createDirectoryQuery } from '@/lib/queries/loginQueries';
import { selectIsPro, type Session } from '@/lib/runtime/appState';
import { getCurrentTimeMs, reportFailure, type Runtime } from '@/lib/runtime/runtime';

import { invalidateAlertStatus } from './alertStatus';
import { checkAccount } from './checkAccount';

const CONCURRENT_ACCOUNT_COUNT = 8;

/** When the request fails, the cached directory still names the accounts to check. */
async function fetchAccounts(runtime: Runtime): Promise<AdAccount[]> {
  const query = createDirectoryQuery(runtime, { priority: 'background' });
  await runtime.queryClient.prefetchQuery(query);
  return runtime.queryClient.getQueryData(query.queryKey)?.value.accounts ?? [];
}

/** An account that was never attempted comes first. */
function sortByLastAttempt(accounts: readonly AdAccount[], attemptOrder: readonly string[]): AdAccount[] {
  const indexesById = new Map(attemptOrder.map((accountId, index) => [accountId, index]));
  const getIndex = ({ id }: AdAccount): number => indexesById.get(id) ?? -1;
  return [...accounts].sort((first, second) => getIndex(first) - getIndex(second));
}

/** The operating system can end the task at any time, so progress is stored after each account. */
export async function checkAllAccounts(runtime: Runtime, session: Session): Promise<void> {
  const { database } = runtime.services;
  const { signal } = session.abortController;
  const [listedAccounts, storedOrder] = await Promise.all([
    fetchAccounts(runtime),
    readStoredValue(database, STORED_ATTEMPT_ORDER),
  ]);
  const accounts = sortByLastAttempt(listedAccounts, storedOrder ?? []);
  const attemptOrder = new Set(accounts.map(({ id }) => id));
  let checkedCount = 0;

  async function checkAndCount(account: AdAccount): Promise<void> {
    try {
      await checkAccount(runtime, session, account);
    } catch (error) {
      // A query that a screen shares is cancelled when that screen closes.
      if (error instanceof CancelledError) return;
      throw error;
    }
    checkedCount += 1;
    const lastCheck = { checkedAtMs: getCurrentTimeMs(runtime), checkedCount, accountCount: accounts.length };
    if (!signal.aborted) await writeStoredValue(database, STORED_LAST_CHECK, lastCheck);
    await invalidateAlertStatus(runtime);
  }

  async function attemptAccount(account: AdAccount): Promise<void> {
    if (signal.aborted || !selectIsPro(runtime.store.getState())) return;
    await reportFailure(runtime, checkAndCount(account));
    attemptOrder.delete(account.id);
    attemptOrder.add(account.id);
    if (!signal.aborted) await writeStoredValue(database, STORED_ATTEMPT_ORDER, [...attemptOrder]);
  }

  await pMap(accounts, attemptAccount, { concurrency: CONCURRENT_ACCOUNT_COUNT });
}

import pMap from 'p-map';

import type { AccountSummary } from '@/core/accountSummary';
import type { AdAccount } from '@/core/entities';
import type { Loadable } from '@/core/loadable';
import { selectIsOffline } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';

import { restoreQueries } from './cachePersistence';
import { fetchAccountSnapshot } from './fetchAccountSnapshot';
import { readAccountSummary, subscribeToAccountChanges } from './readAccountSummary';
import { waitForRunningCheck } from './runningChecks';

const CONCURRENT_ACCOUNT_COUNT = 8;

interface LoadOptions {
  /** Data up to this age is reused. */
  maxAgeMs: number;
  /** Aborting it starts no further account, and ends the calls to `onSummary`. */
  signal: AbortSignal;
  onSummary(accountId: string, summary: Loadable<AccountSummary>): void;
}

/**
 * Reports each account's cached summary, then its fetched one, then every later change until `signal` aborts.
 * Resolves when every account was attempted. A failure is reported as that account's error.
 */
export async function loadAccountSummaries(
  runtime: Runtime,
  accounts: readonly AdAccount[],
  { maxAgeMs, signal, onSummary }: LoadOptions,
): Promise<void> {
  const { session } = runtime.store.getState();
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  const errorsByAccountId = new Map<string, Error>();

  function reportSummary(accountId: string): void {
    const account = accountsById.get(accountId);
    if (!account || signal.aborted) return;
    const summary = readAccountSummary(runtime, account);
    const error = errorsByAccountId.get(accountId);
    if (!error) onSummary(accountId, summary);
    else
      onSummary(
        accountId,
        summary.status === 'ready' ? { ...summary, refreshError: error } : { status: 'error', error },
      );
  }

  async function restoreAccount({ id }: AdAccount): Promise<void> {
    await restoreQueries(runtime, id);
    reportSummary(id);
  }

  async function fetchAccount(account: AdAccount): Promise<void> {
    // A check caches the same figures, and both together would exhaust the report quota.
    if (session) await waitForRunningCheck(session);
    const state = runtime.store.getState();
    if (signal.aborted || state.session !== session || selectIsOffline(state)) return;
    await fetchAccountSnapshot(runtime, account, { maxAgeMs }).catch((error: Error) => {
      errorsByAccountId.set(account.id, error);
    });
    reportSummary(account.id);
  }

  signal.addEventListener('abort', subscribeToAccountChanges(runtime, reportSummary));
  await Promise.all(accounts.map(restoreAccount));
  await pMap(accounts, fetchAccount, { concurrency: CONCURRENT_ACCOUNT_COUNT });
}

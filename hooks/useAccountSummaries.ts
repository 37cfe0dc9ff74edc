import { useEffect, useState } from 'react';

import { useAccountToday } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import type { AccountSummary } from '@/core/accountSummary';
import { MINUTE_MS } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import type { Loadable } from '@/core/loadable';
import { loadAccountSummaries } from '@/lib/queries/loadAccountSummaries';

import { useIsOffline, useIsPro } from './useSession';

const SUMMARY_MAX_AGE_MS = 5 * MINUTE_MS;

export interface AccountSummaries {
  /** An account without an entry is loading. */
  summariesByAccountId: Record<string, Loadable<AccountSummary>>;
  /** Fetches the accounts that failed or are older than five minutes. */
  reloadSummaries(): void;
}

/** Loads the summaries of `accounts`, which must keep its identity between renders. A free user's are not loaded. */
export function useAccountSummaries(accounts: readonly AdAccount[] | undefined): AccountSummaries {
  const runtime = useRuntime();
  const isPro = useIsPro();
  const isOffline = useIsOffline();
  const today = useAccountToday();
  const [summariesByAccountId, setSummaries] = useState<AccountSummaries['summariesByAccountId']>({});
  const [reloadCount, setReloadCount] = useState(0);
  const reloadSummaries = (): void => setReloadCount((count) => count + 1);

  useEffect(() => {
    if (!accounts || !isPro) return undefined;
    const controller = new AbortController();
    void loadAccountSummaries(runtime, accounts, {
      maxAgeMs: SUMMARY_MAX_AGE_MS,
      signal: controller.signal,
      onSummary: (accountId, summary) => setSummaries((summaries) => ({ ...summaries, [accountId]: summary })),
    });
    const unsubscribe = runtime.services.appLifecycle.onChange((isInForeground) => {
      if (isInForeground) setReloadCount((count) => count + 1);
    });
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [runtime, accounts, isPro, isOffline, today, reloadCount]);

  return { summariesByAccountId, reloadSummaries };
}

import type { QueryKey } from '@tanstack/react-query';

import type { AccountSummary } from '@/core/accountSummary';
import { summarizeAccount } from '@/core/accountSummary';
import { getAccountDate } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import type { Dated, Loadable } from '@/core/loadable';
import { mapLoadable } from '@/core/loadable';
import type { Unsubscribe } from '@/core/services/platform';
import { applyPendingStructureChanges } from '@/core/structure';
import { selectIsOffline } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';

import type { DatedQuery } from './createQuery';
import { createFundingQuery, createStructureQuery } from './entityQueries';
import { getQueryAccountId } from './queryKeys';
import { createRangeMetricsQuery } from './reportQueries';
import { toLoadable } from './toLoadable';

/** Derives the summary from the in-memory cache and the pending changes. It makes no request. */
export function readAccountSummary(runtime: Runtime, account: AdAccount): Loadable<AccountSummary> {
  const state = runtime.store.getState();
  const today = getAccountDate(runtime.services.clock.getCurrentTime(), account.timeZone);

  function readQuery<Value>({ queryKey }: DatedQuery<Value>): Loadable<Value> {
    return toLoadable(runtime.queryClient.getQueryState<Dated<Value>>(queryKey), today, selectIsOffline(state));
  }

  return summarizeAccount(account, {
    structure: mapLoadable(readQuery(createStructureQuery(runtime, account)), (structure) =>
      applyPendingStructureChanges(structure, state.pendingChangesByAccountId[account.id]),
    ),
    todayMetrics: readQuery(createRangeMetricsQuery(runtime, account, 'TODAY')),
    funding: readQuery(createFundingQuery(runtime, account)),
  });
}

function isSummarySource([, , name, range]: QueryKey): boolean {
  return name === 'structure' || name === 'funding' || (name === 'rangeMetrics' && range === 'TODAY');
}

/** Calls `listener` when a query that an account's summary reads settles, or when its pending changes differ. */
export function subscribeToAccountChanges(runtime: Runtime, listener: (accountId: string) => void): Unsubscribe {
  const unsubscribeFromQueries = runtime.queryClient.getQueryCache().subscribe((event) => {
    const hasSettled = event.type === 'updated' && (event.action.type === 'success' || event.action.type === 'error');
    const accountId = getQueryAccountId(event.query.queryKey);
    if (hasSettled && accountId !== null && isSummarySource(event.query.queryKey)) listener(accountId);
  });
  const unsubscribeFromStore = runtime.store.subscribe((state, previousState) => {
    for (const [accountId, pendingChanges] of Object.entries(state.pendingChangesByAccountId)) {
      if (pendingChanges !== previousState.pendingChangesByAccountId[accountId]) listener(accountId);
    }
  });
  return () => {
    unsubscribeFromQueries();
    unsubscribeFromStore();
  };
}

import type { Dated } from '@/core/loadable';
import type { Runtime } from '@/lib/runtime/runtime';

import { getScopeKey } from './queryKeys';

/**
 * Marks the selected account's queries stale, and fetches the visible ones again, with any visible query of the login
 * that failed. It never rejects: each query holds its own error.
 */
export async function refreshQueries({ queryClient, store }: Runtime): Promise<void> {
  const { selectedAccount } = store.getState();
  const options = { cancelRefetch: false };
  await Promise.all([
    selectedAccount &&
      queryClient.invalidateQueries(
        {
          queryKey: getScopeKey(selectedAccount.id),
          // The funding quota allows one read an hour, unless the last one gave no answer.
          predicate: ({ queryKey, state }) => queryKey[2] !== 'funding' || state.status === 'error',
        },
        options,
      ),
    queryClient.invalidateQueries(
      { queryKey: getScopeKey(null), predicate: ({ state }) => !selectedAccount || state.status === 'error' },
      options,
    ),
  ]);
}

/** Refreshes the selected account's queries whose value is from a date before `today`. */
export async function refreshOutdatedQueries({ queryClient, store }: Runtime, today: string): Promise<void> {
  const { selectedAccount } = store.getState();
  if (!selectedAccount) return;
  await queryClient.invalidateQueries(
    {
      queryKey: getScopeKey(selectedAccount.id),
      predicate: ({ queryKey }) => (queryClient.getQueryData<Dated<unknown>>(queryKey)?.accountDate ?? today) < today,
    },
    { cancelRefetch: false },
  );
}

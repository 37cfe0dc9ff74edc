import type { AdAccount } from '@/core/entities';
import { createDirectoryQuery } from '@/lib/queries/loginQueries';
import type { Runtime } from '@/lib/runtime/runtime';

/** Uses the cached directory at any age, so that a notification also opens offline. */
export async function findAccount(runtime: Runtime, accountId: string): Promise<AdAccount | null> {
  const { selectedAccount } = runtime.store.getState();
  if (selectedAccount?.id === accountId) return selectedAccount;
  const directory = await runtime.queryClient.ensureQueryData(createDirectoryQuery(runtime));
  return directory.value.accounts.find((account) => account.id === accountId) ?? null;
}

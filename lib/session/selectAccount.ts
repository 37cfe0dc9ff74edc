import type { AccountDirectory } from '@/core/adsApi';
import type { AdAccount } from '@/core/entities';
import { deleteStoredValue, writeStoredValue } from '@/lib/database/storedValues';
import { restoreQueries } from '@/lib/queries/cachePersistence';
import { selectIsConnected, selectIsPro } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';

import { STORED_SELECTED_ACCOUNT } from './storedSession';

async function storeSelectedAccount({ services, store }: Runtime, account: AdAccount | null): Promise<void> {
  store.setState({ selectedAccount: account });
  if (!selectIsConnected(store.getState())) return;
  await (account
    ? writeStoredValue(services.database, STORED_SELECTED_ACCOUNT, account)
    : deleteStoredValue(services.database, STORED_SELECTED_ACCOUNT));
}

/** Returns false when the selection did not change to `account`: a free user's first choice is fixed. */
export async function selectAccount(runtime: Runtime, account: AdAccount): Promise<boolean> {
  const { session } = runtime.store.getState();
  await restoreQueries(runtime, account.id);
  const state = runtime.store.getState();
  if (!session || state.session !== session) return false;
  if (state.selectedAccount?.id === account.id) return true;
  if (state.selectedAccount && !selectIsPro(state)) return false;
  await storeSelectedAccount(runtime, account);
  return true;
}

/** Applies a renamed account, and returns to the account choice when the login lost access to the selected one. */
export async function reconcileSelectedAccount(runtime: Runtime, directory: AccountDirectory): Promise<void> {
  const { selectedAccount } = runtime.store.getState();
  if (!selectedAccount) return;
  const listedAccount = directory.accounts.find((account) => account.id === selectedAccount.id) ?? null;
  if (!listedAccount && directory.unreadableCount > 0) return;
  if (JSON.stringify(listedAccount) !== JSON.stringify(selectedAccount)) {
    await storeSelectedAccount(runtime, listedAccount);
  }
}

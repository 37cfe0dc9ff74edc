import { getAccountCheck, getCheckProgress, type AccountCheck, type CheckProgress } from '@/core/accountCheck';
import type { AdAccount } from '@/core/entities';
import { useAccountSummaries } from '@/hooks/useAccountSummaries';
import { useDataStatus, type DataStatus } from '@/hooks/useDataStatus';
import { useIsOffline } from '@/hooks/useSession';

interface AccountChecks {
  checks: AccountCheck[];
  progress: CheckProgress;
  dataStatus: DataStatus;
}

/** Returns one check per account, in the order of `accounts`, which must keep its identity between renders. */
export function useAccountChecks(accounts: readonly AdAccount[] | undefined): AccountChecks {
  const isOffline = useIsOffline();
  const { summariesByAccountId, reloadSummaries } = useAccountSummaries(accounts);
  const checks = (accounts ?? []).map((account) =>
    getAccountCheck(account, summariesByAccountId[account.id], isOffline),
  );
  const progress = getCheckProgress(checks);
  const dataStatus = useDataStatus(progress.checkedSummaries);

  function refreshAccounts(): Promise<unknown> {
    reloadSummaries();
    return dataStatus.onRefresh();
  }

  return { checks, progress, dataStatus: { ...dataStatus, onRefresh: refreshAccounts } };
}

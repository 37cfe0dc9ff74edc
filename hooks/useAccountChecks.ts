import { getAccountCheck, getCheckProgress, type AccountCheck, type CheckProgress } from '@/core/accountCheck';
import type { AccountDirectory } from '@/core/adsApi';
import { useAccountSummaries } from '@/hooks/useAccountSummaries';
import { useDataStatus, type DataStatus } from '@/hooks/useDataStatus';
import { useIsOffline } from '@/hooks/useSession';

interface AccountChecks {
  checks: AccountCheck[];
  progress: CheckProgress;
  dataStatus: DataStatus;
}

/** Returns one check per account, in the order of `directory`. Makes no request while that is undefined. */
export function useAccountChecks(directory: AccountDirectory | undefined): AccountChecks {
  const isOffline = useIsOffline();
  const { summariesByAccountId, reloadSummaries } = useAccountSummaries(directory?.accounts);
  const checks = (directory?.accounts ?? []).map((account) =>
    getAccountCheck(account, summariesByAccountId[account.id], isOffline),
  );
  const progress = getCheckProgress(checks, directory?.unreadableCount ?? 0);
  const dataStatus = useDataStatus(progress.checkedSummaries);

  function refreshAccounts(): Promise<unknown> {
    reloadSummaries();
    return dataStatus.onRefresh();
  }

  return { checks, progress, dataStatus: { ...dataStatus, onRefresh: refreshAccounts } };
}

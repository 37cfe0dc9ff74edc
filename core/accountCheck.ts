import type { AccountSummary } from './accountSummary';
import type { AdAccount } from './entities';
import type { Loadable, Loaded } from './loadable';

export type AccountCheck = { account: AdAccount } & (
  { status: 'pending' | 'failed' } | { status: 'checked'; summary: Loaded<AccountSummary> }
);

/** A summary from an earlier account-local date, or one whose refresh failed, does not count as checked. */
export function getAccountCheck(
  account: AdAccount,
  summary: Loadable<AccountSummary> | undefined,
  isOffline: boolean,
): AccountCheck {
  if (!summary || summary.status === 'loading') return { account, status: 'pending' };
  if (summary.status !== 'ready' || (summary.refreshError && !isOffline)) return { account, status: 'failed' };
  if (summary.isOutdated) return { account, status: isOffline ? 'failed' : 'pending' };
  return { account, status: 'checked', summary };
}

export interface CheckProgress {
  checkedSummaries: Loaded<AccountSummary>[];
  pendingCount: number;
  failedCount: number;
  /** True when the Needs You items of the checked accounts are all that there are. */
  hasAllItems: boolean;
}

export function getCheckProgress(checks: readonly AccountCheck[]): CheckProgress {
  const checkedSummaries = checks.flatMap((check) => (check.status === 'checked' ? [check.summary] : []));
  return {
    checkedSummaries,
    pendingCount: checks.filter((check) => check.status === 'pending').length,
    failedCount: checks.filter((check) => check.status === 'failed').length,
    hasAllItems: checkedSummaries.length === checks.length && checkedSummaries.every(({ value }) => !value.isPartial),
  };
}

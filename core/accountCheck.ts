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
  accountCount: number;
  checkedSummaries: Loaded<AccountSummary>[];
  pendingCount: number;
  failedCount: number;
  /** True when the Needs You items of the checked accounts are all that there are. */
  hasAllItems: boolean;
}

/** `unreadableCount` accounts are absent from `checks`, and count as failed. */
export function getCheckProgress(checks: readonly AccountCheck[], unreadableCount: number): CheckProgress {
  const accountCount = checks.length + unreadableCount;
  const checkedSummaries = checks.flatMap((check) => (check.status === 'checked' ? [check.summary] : []));
  return {
    accountCount,
    checkedSummaries,
    pendingCount: checks.filter((check) => check.status === 'pending').length,
    failedCount: checks.filter((check) => check.status === 'failed').length + unreadableCount,
    hasAllItems: checkedSummaries.length === accountCount && checkedSummaries.every(({ value }) => !value.isPartial),
  };
}

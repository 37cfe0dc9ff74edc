import type { FundingStatus } from './adsApi';
import { countRunningCampaigns } from './displayStatus';
import type { AccountStructure, AdAccount } from './entities';
import type { Loadable } from './loadable';
import { combineLoadables } from './loadable';
import type { AccountMetrics } from './metrics';
import type { NeedsYouItem } from './needsYou';
import { getNeedsYouItems, shouldCheckFunding } from './needsYou';
import { NEARLY_SPENT_THRESHOLD_PCT } from './budget';

export interface AccountSummary {
  spendTodayMicro: number;
  runningCount: number;
  needsYouItems: NeedsYouItem[];
  /** True when items can be missing, so that an empty list does not mean "Nothing needs you." */
  isPartial: boolean;
}

export interface AccountSummarySources {
  structure: Loadable<AccountStructure>;
  todayMetrics: Loadable<AccountMetrics>;
  funding: Loadable<FundingStatus | null>;
}

/** Returns true when the summary depends on the funding status. */
export function needsFundingStatus({ structure, todayMetrics }: Omit<AccountSummarySources, 'funding'>): boolean {
  if (structure.status !== 'ready' || todayMetrics.status !== 'ready') return false;
  return shouldCheckFunding(structure.value, todayMetrics.value, structure.fetchedAtMs);
}

export function summarizeAccount(account: AdAccount, sources: AccountSummarySources): Loadable<AccountSummary> {
  const combined = combineLoadables(sources.structure, sources.todayMetrics);
  if (combined.status !== 'ready') return combined;

  const [structure, todayMetrics] = combined.value;
  const { fetchedAtMs } = combined;
  const funding = needsFundingStatus(sources) ? sources.funding : null;
  const fundingStatus = funding?.status === 'ready' ? funding.value : null;
  const needsYouItems = getNeedsYouItems(
    { account, structure, todayMetrics, fundingStatus, fetchedAtMs },
    NEARLY_SPENT_THRESHOLD_PCT,
  );
  if (funding?.status === 'loading' && needsYouItems.length === 0) return funding;

  const isFundingUnknown = funding?.status === 'error' || funding?.status === 'offline';
  return {
    ...combined,
    value: {
      spendTodayMicro: todayMetrics.total.spendMicro,
      runningCount: countRunningCampaigns(structure.campaigns, fetchedAtMs),
      needsYouItems,
      isPartial: structure.unreadableCount > 0 || isFundingUnknown,
    },
  };
}

import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import type { AccountSummary } from '@/core/accountSummary';
import { needsFundingStatus, summarizeAccount } from '@/core/accountSummary';
import type { Loadable } from '@/core/loadable';
import { createFundingQuery } from '@/lib/queries/entityQueries';
import { createRangeMetricsQuery } from '@/lib/queries/reportQueries';

import { useLoadable } from './useLoadable';
import { useStructure } from './useStructure';

/** Returns the selected account's Needs You items, running count and spend today. */
export function useAccountSummary(): Loadable<AccountSummary> {
  const runtime = useRuntime();
  const account = useSelectedAccount();
  const structure = useStructure();
  const todayMetrics = useLoadable(createRangeMetricsQuery(runtime, account, 'TODAY'));
  const funding = useLoadable(createFundingQuery(runtime, account), {
    isEnabled: needsFundingStatus({ structure, todayMetrics }),
  });
  return summarizeAccount(account, { structure, todayMetrics, funding });
}

import { useIsFetching } from '@tanstack/react-query';

import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import { getHolderMetrics } from '@/core/budget';
import type { BudgetHolder } from '@/core/entities';
import { useLoadable } from '@/hooks/useLoadable';
import { createLifetimeSpendQuery, createRangeMetricsQuery, type LifetimeSpend } from '@/lib/queries/reportQueries';

export interface HolderSpend {
  todayMicro: number | null;
  /** Null unless it is current: a cached value can be below the real spend. */
  lifetimeSpend: LifetimeSpend | null;
  lifetimeSpendError: Error | null;
}

/** Loads the spend against which the amounts of `holder` are judged. */
export function useHolderSpend(holder: BudgetHolder): HolderSpend {
  const runtime = useRuntime();
  const account = useSelectedAccount();
  const today = useLoadable(createRangeMetricsQuery(runtime, account, 'TODAY'), {
    isEnabled: holder.dailyBudgetMicro !== null,
  });
  const lifetimeQuery = createLifetimeSpendQuery(runtime, account, holder);
  const lifetime = useLoadable(lifetimeQuery, {
    isEnabled: holder.lifetimeBudgetMicro !== null || holder.type === 'campaign',
  });
  const isFetchingLifetime = useIsFetching({ queryKey: lifetimeQuery.queryKey }) > 0;

  const todayMicro =
    today.status === 'ready' && !today.isOutdated ? getHolderMetrics(holder, today.value).spendMicro : null;
  if (isFetchingLifetime || lifetime.status === 'loading' || lifetime.status === 'offline') {
    return { todayMicro, lifetimeSpend: null, lifetimeSpendError: null };
  }
  if (lifetime.status === 'error') return { todayMicro, lifetimeSpend: null, lifetimeSpendError: lifetime.error };
  const { value, refreshError } = lifetime;
  return { todayMicro, lifetimeSpend: refreshError ? null : value, lifetimeSpendError: refreshError };
}

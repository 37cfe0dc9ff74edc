import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import { getHolderMetrics, hasBudget } from '@/core/budget';
import type { BudgetHolder } from '@/core/entities';
import type { Loadable } from '@/core/loadable';
import { mapLoadable } from '@/core/loadable';
import { useLoadable } from '@/hooks/useLoadable';
import type { LifetimeSpend } from '@/lib/queries/reportQueries';
import { createLifetimeSpendQuery, createRangeMetricsQuery } from '@/lib/queries/reportQueries';

export interface DailyBudgetUsage {
  holder: BudgetHolder;
  budgetMicro: number;
  /** Today's spend in micro-units. */
  spend: Loadable<number>;
  /** True for an ad group whose campaign holds the budget. */
  isShared: boolean;
}

export interface LifetimeLimitUsage {
  label: string;
  limitMicro: number;
  spend: Loadable<LifetimeSpend>;
}

interface BudgetUsage {
  daily: DailyBudgetUsage | null;
  /** A lifetime budget or a spend cap. Reddit allows only one of them. */
  lifetime: LifetimeLimitUsage | null;
}

export function useBudgetUsage(entity: BudgetHolder, ancestors: readonly BudgetHolder[]): BudgetUsage {
  const runtime = useRuntime();
  const account = useSelectedAccount();
  const holder = [entity, ...ancestors].find(hasBudget) ?? entity;
  const isShared = holder !== entity;
  const { dailyBudgetMicro: budgetMicro, lifetimeBudgetMicro } = holder;
  const limitMicro = lifetimeBudgetMicro ?? (entity.type === 'campaign' ? entity.spendCapMicro : null);
  const lifetimeBudgetLabel = isShared ? 'Campaign lifetime budget' : 'Lifetime budget';

  const todayMetrics = useLoadable(createRangeMetricsQuery(runtime, account, 'TODAY'), {
    isEnabled: budgetMicro !== null,
  });
  const todaySpend = mapLoadable(todayMetrics, (metrics) => getHolderMetrics(holder, metrics).spendMicro);
  const lifetimeSpend = useLoadable(createLifetimeSpendQuery(runtime, account, holder), {
    isEnabled: limitMicro !== null,
  });

  return {
    daily: budgetMicro === null ? null : { holder, budgetMicro, spend: todaySpend, isShared },
    lifetime:
      limitMicro === null
        ? null
        : { label: lifetimeBudgetMicro === null ? 'Spend cap' : lifetimeBudgetLabel, limitMicro, spend: lifetimeSpend },
  };
}

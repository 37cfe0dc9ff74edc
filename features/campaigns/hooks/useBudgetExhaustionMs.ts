import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import type { BudgetHolder } from '@/core/entities';
import { getHourlyCutoffMs } from '@/core/hourlySpend';
import { combineLoadables } from '@/core/loadable';
import { estimateBudgetExhaustionMs } from '@/core/pacing';
import { useLoadable } from '@/hooks/useLoadable';
import { useIsOffline } from '@/hooks/useSession';
import { createHourlyTotalsQuery, createTrendQuery } from '@/lib/queries/reportQueries';

/** Returns when today's budget runs out, or null when there is no current estimate. */
export function useBudgetExhaustionMs(holder: BudgetHolder, budgetMicro: number, isSpending: boolean): number | null {
  const runtime = useRuntime();
  const account = useSelectedAccount();
  const isOffline = useIsOffline();
  // A weekly schedule can stop delivery at any hour, so the recent pace predicts nothing.
  const isEnabled = isSpending && !holder.hasSchedule && !isOffline;
  const reports = combineLoadables(
    useLoadable(createTrendQuery(runtime, account, { type: holder.type, id: holder.id }, 'TODAY'), { isEnabled }),
    useLoadable(createHourlyTotalsQuery(runtime, account), { isEnabled }),
  );
  if (!isEnabled || reports.status !== 'ready' || reports.isOutdated || reports.refreshError) return null;

  const [trend, accountHours] = reports.value;
  if (trend.interval !== 'hour') return null;
  const cutoffMs = getHourlyCutoffMs(accountHours, reports.fetchedAtMs);
  return estimateBudgetExhaustionMs(trend.points, budgetMicro, cutoffMs, reports.fetchedAtMs);
}

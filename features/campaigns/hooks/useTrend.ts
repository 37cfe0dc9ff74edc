import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import type { EntityRef } from '@/core/entities';
import type { Loadable } from '@/core/loadable';
import type { Metrics } from '@/core/metrics';
import type { Trend } from '@/core/trend';
import { useLoadable } from '@/hooks/useLoadable';
import { usePreference } from '@/hooks/useSession';
import { createTrendQuery } from '@/lib/queries/reportQueries';

/** Returns null, without a request, when `metrics` shows that the range has no spend to chart. */
export function useTrend({ type, id }: EntityRef, metrics: Loadable<Metrics>): Loadable<Trend> | null {
  const [range] = usePreference('lastRange');
  const isEnabled = metrics.status !== 'ready' || metrics.value.spendMicro > 0;
  const trend = useLoadable(createTrendQuery(useRuntime(), useSelectedAccount(), { type, id }, range), { isEnabled });
  return isEnabled ? trend : null;
}

import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import type { Loadable } from '@/core/loadable';
import type { AccountMetrics, Metrics } from '@/core/metrics';
import { useLoadable } from '@/hooks/useLoadable';
import { usePreference } from '@/hooks/useSession';
import { createAdMetricsQuery, createRangeMetricsQuery } from '@/lib/queries/reportQueries';

/** Returns the metrics of every campaign and ad group for the selected range. */
export function useRangeMetrics(): Loadable<AccountMetrics> {
  const [range] = usePreference('lastRange');
  return useLoadable(createRangeMetricsQuery(useRuntime(), useSelectedAccount(), range));
}

/** Returns the metrics of one ad group's ads for the selected range, by ad id. */
export function useAdMetrics(adGroupId: string): Loadable<Record<string, Metrics>> {
  const [range] = usePreference('lastRange');
  return useLoadable(createAdMetricsQuery(useRuntime(), useSelectedAccount(), adGroupId, range));
}

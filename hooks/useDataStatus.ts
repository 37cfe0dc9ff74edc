import { useRuntime } from '@/contexts/ServicesContext';
import { getFreshness, type Loadable } from '@/core/loadable';
import { refreshQueries } from '@/lib/queries/refreshQueries';

export interface DataStatus {
  /** When the oldest data on the screen was fetched. */
  updatedAtMs: number | null;
  /** True when the screen shows cached data because the last refresh failed. */
  hasRefreshFailed: boolean;
  /** Serves pull to refresh and every retry. */
  onRefresh: () => Promise<unknown>;
}

/** Returns the screen props for the banner and pull to refresh. A null stands for data that the screen does not show. */
export function useDataStatus(loadables: readonly (Loadable<unknown> | null)[]): DataStatus {
  const runtime = useRuntime();
  const { fetchedAtMs, hasRefreshError } = getFreshness(loadables.filter((loadable) => loadable !== null));
  return { updatedAtMs: fetchedAtMs, hasRefreshFailed: hasRefreshError, onRefresh: () => refreshQueries(runtime) };
}

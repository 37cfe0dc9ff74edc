import { useState } from 'react';

import { useRuntime } from '@/contexts/ServicesContext';
import { refreshQueries } from '@/lib/queries/refreshQueries';

export interface Refresh {
  /** True only during a refresh that the user started. */
  isRefreshing: boolean;
  refreshScreen(): void;
}

/** Serves pull to refresh and every "Try again" button. */
export function useRefresh(): Refresh {
  const runtime = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshScreen(): void {
    setIsRefreshing(true);
    void refreshQueries(runtime).then(() => setIsRefreshing(false));
  }

  return { isRefreshing, refreshScreen };
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/ServicesContext';

import { ALERT_STATUS_KEY, invalidateAlertStatus, readAlertStatus, type AlertStatus } from '../api/alertStatus';

export function useAlertStatus(): UseQueryResult<AlertStatus> {
  const runtime = useRuntime();

  // The permission can change in the system settings.
  useEffect(
    () =>
      runtime.services.appLifecycle.onChange((isInForeground) => {
        if (isInForeground) void invalidateAlertStatus(runtime);
      }),
    [runtime],
  );

  return useQuery({ queryKey: ALERT_STATUS_KEY, queryFn: () => readAlertStatus(runtime) });
}

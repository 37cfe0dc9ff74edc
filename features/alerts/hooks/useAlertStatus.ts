import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/ServicesContext';
import type { PermissionStatus } from '@/core/services/alerts';
import { STORED_LAST_CHECK, type LastCheck } from '@/lib/alerts/checkState';
import { readStoredValue } from '@/lib/database/storedValues';
import { reportFailure } from '@/lib/runtime/runtime';

import { waitForRunningCheck } from '../api/runBackgroundCheck';

interface AlertStatus {
  permissionStatus: PermissionStatus;
  lastCheck: LastCheck | null;
}

interface AlertStatusState {
  /** Null until it has been read. */
  status: AlertStatus | null;
  requestPermission(): Promise<PermissionStatus>;
}

/** Reads the status again on return from the system settings, and when a running check ends. */
export function useAlertStatus(): AlertStatusState {
  const runtime = useRuntime();
  const [status, setStatus] = useState<AlertStatus | null>(null);

  useEffect(() => {
    const { alerts, appLifecycle, database } = runtime.services;
    async function readStatus(): Promise<void> {
      const [permissionStatus, lastCheck] = await Promise.all([
        alerts.getPermissionStatus(),
        readStoredValue(database, STORED_LAST_CHECK),
      ]);
      setStatus({ permissionStatus, lastCheck });
    }
    const readAfterCheck = (): Promise<void> => waitForRunningCheck(runtime).then(readStatus);
    void reportFailure(runtime, readStatus().then(readAfterCheck));
    return appLifecycle.onChange((isInForeground) => {
      if (isInForeground) void reportFailure(runtime, readStatus());
    });
  }, [runtime]);

  return {
    status,
    async requestPermission() {
      const permissionStatus = await runtime.services.alerts.requestPermission();
      setStatus((current) => current && { ...current, permissionStatus });
      return permissionStatus;
    },
  };
}

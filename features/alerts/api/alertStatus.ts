import type { PermissionStatus } from '@/core/services/alerts';
import { STORED_LAST_CHECK, type LastCheck } from '@/lib/alerts/checkState';
import { readStoredValue } from '@/lib/database/storedValues';
import type { Runtime } from '@/lib/runtime/runtime';

export const ALERT_STATUS_KEY = ['alertStatus'];

export interface AlertStatus {
  permissionStatus: PermissionStatus;
  lastCheck: LastCheck | null;
}

export async function readAlertStatus({ services }: Runtime): Promise<AlertStatus> {
  const [permissionStatus, lastCheck] = await Promise.all([
    services.alerts.getPermissionStatus(),
    readStoredValue(services.database, STORED_LAST_CHECK),
  ]);
  return { permissionStatus, lastCheck };
}

/** Has Alert Settings, if it is open, read the status again. */
export async function invalidateAlertStatus({ queryClient }: Runtime): Promise<void> {
  // Invalidation alone would reuse a first read that is still in flight.
  await queryClient.cancelQueries({ queryKey: ALERT_STATUS_KEY });
  await queryClient.invalidateQueries({ queryKey: ALERT_STATUS_KEY });
}

export async function requestAlertPermission(runtime: Runtime): Promise<PermissionStatus> {
  const permissionStatus = await runtime.services.alerts.requestPermission();
  await invalidateAlertStatus(runtime);
  return permissionStatus;
}

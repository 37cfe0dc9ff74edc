import { createNotifications, getAlertKey } from '@/core/alertRules/notifications';
import type { Alert, CheckedAccount } from '@/core/alertRules/types';
import { assertNotAborted } from '@/core/requestError';
import { claimAlertKey, releaseAlertKey } from '@/lib/alerts/alertLog';
import { getCurrentTimeMs, type Runtime } from '@/lib/runtime/runtime';

/** Posts the alerts that AlertLog does not hold. When posting fails, the unposted ones remain for the next check. */
export async function postAlerts(
  runtime: Runtime,
  checked: CheckedAccount,
  alerts: readonly Alert[],
  signal: AbortSignal,
): Promise<void> {
  const { services } = runtime;
  const { database } = services;
  const unpostedAlerts = new Map<string, Alert>();
  try {
    for (const alert of alerts) {
      assertNotAborted(signal);
      const key = getAlertKey(checked, alert);
      if (await claimAlertKey(database, key, getCurrentTimeMs(runtime))) unpostedAlerts.set(key, alert);
    }
    const notifications = createNotifications(checked, [...unpostedAlerts.values()], services.settings.locale);
    for (const { key, title, body, target, alertKeys } of notifications) {
      // Disconnect dismisses notifications in the same queue, so none that is being posted can outlast it.
      await runtime.runSessionChange(() => {
        assertNotAborted(signal);
        return services.alerts.postNotification(key, title, body, target);
      });
      alertKeys.forEach((alertKey) => unpostedAlerts.delete(alertKey));
    }
  } finally {
    if (!signal.aborted) await Promise.all([...unpostedAlerts.keys()].map((key) => releaseAlertKey(database, key)));
  }
}

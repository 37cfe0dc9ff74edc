import { createAlertNotification } from '@/core/alertRules/notifications';
import { findBudgetAlerts } from '@/core/alertRules/spendAlerts';
import type { AdAccount } from '@/core/entities';
import { fetchAccountSnapshot } from '@/lib/queries/fetchAccountSnapshot';
import type { Runtime } from '@/lib/runtime/runtime';

/** Posts the alert for the sample account's fullest daily budget. Returns false when no such budget is on. */
export async function postSampleAlert(runtime: Runtime, account: AdAccount): Promise<boolean> {
  const { alerts, settings } = runtime.services;
  const checked = await fetchAccountSnapshot(runtime, account);
  const [alert] = findBudgetAlerts(checked, 0);
  if (!alert) return false;
  const { key, title, body, target } = createAlertNotification(checked, alert, settings.locale);
  await alerts.postNotification(key, `Sample · ${title}`, body, target);
  return true;
}

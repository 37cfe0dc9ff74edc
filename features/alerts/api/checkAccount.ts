import { advanceRejectionBaseline, findNewRejections } from '@/core/alertRules/rejections';
import { findBudgetAlerts, findJumpAlerts } from '@/core/alertRules/spendAlerts';
import { advanceStopBaseline, findNewStops, listCampaignDeliveries, type StopVerdict } from '@/core/alertRules/stops';
import type { AdAccount } from '@/core/entities';
import { assertNotAborted } from '@/core/requestError';
import { getAlertSettingsStore } from '@/lib/alerts/alertSettingsStore';
import { getStoredBaseline } from '@/lib/alerts/checkState';
import { readStoredValue, writeStoredValue } from '@/lib/database/storedValues';
import { fetchAccountSnapshot } from '@/lib/queries/fetchAccountSnapshot';
import type { Session } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';

import { fetchStopVerdict } from './fetchStopVerdict';
import { postAlerts } from './postAlerts';

/** Posts the account's new alerts, and only then advances its baseline. Without a baseline it records one. */
export async function checkAccount(runtime: Runtime, session: Session, account: AdAccount): Promise<void> {
  const { alerts, database } = runtime.services;
  const { signal } = session.abortController;
  const storedBaseline = getStoredBaseline(account.id);

  const checked = await fetchAccountSnapshot(runtime, account, { includeHourlyRows: true });
  const [baseline, settings, permissionStatus] = await Promise.all([
    readStoredValue(database, storedBaseline),
    getAlertSettingsStore(runtime, session).loadSettings(),
    alerts.getPermissionStatus(),
  ]);
  const canNotify = permissionStatus === 'granted';
  // Without permission the baseline stays, so that a change that still matters is reported once permission is granted.
  if (baseline && !canNotify) return;

  const deliveries = listCampaignDeliveries(checked);
  const stops = baseline && settings.stoppedEnabled ? findNewStops(deliveries, baseline.stops) : [];
  const verdicts = new Map<string, StopVerdict>();
  for (const stop of stops) verdicts.set(stop.entity.id, await fetchStopVerdict(runtime, checked, stop, signal));

  const newAlerts = [
    ...stops.filter((stop) => verdicts.get(stop.entity.id) === 'confirmed'),
    ...(settings.jumpEnabled ? findJumpAlerts(checked, settings.jumpThresholdPct) : []),
    ...(baseline && settings.rejectedEnabled ? findNewRejections(checked, baseline.rejections) : []),
    ...(settings.budgetEnabled ? findBudgetAlerts(checked, settings.budgetThresholdPct) : []),
  ];
  if (canNotify) await postAlerts(runtime, checked, newAlerts, signal);

  assertNotAborted(signal);
  await writeStoredValue(database, storedBaseline, {
    rejections: advanceRejectionBaseline(checked.structure, baseline?.rejections ?? null),
    stops: advanceStopBaseline(checked, deliveries, baseline?.stops ?? {}, verdicts),
  });
}

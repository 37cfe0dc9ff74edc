import { deleteCheckState, STORED_LAST_CHECK } from '@/lib/alerts/checkState';
import { readStoredValue } from '@/lib/database/storedValues';
import type { Runtime } from '@/lib/runtime/runtime';

import { runBackgroundCheck } from './runBackgroundCheck';

export async function deactivateAlerts({ services }: Runtime): Promise<void> {
  await Promise.all([services.alerts.setBackgroundCheckEnabled(false), deleteCheckState(services.database)]);
}

/** The operating system's first run can be hours away, and a change before the first baseline raises no alert. */
export async function runFirstCheck({ services }: Runtime): Promise<void> {
  if (!(await readStoredValue(services.database, STORED_LAST_CHECK))) await runBackgroundCheck(services);
}

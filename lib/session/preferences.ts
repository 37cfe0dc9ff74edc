import type { Preferences } from '@/core/preferences';
import { writeStoredValue } from '@/lib/database/storedValues';
import type { Runtime } from '@/lib/runtime/runtime';

import { STORED_PREFERENCES } from './storedSession';

export function applyPreferences({ store, services }: Runtime, preferences: Preferences): void {
  services.crashReporter.setEnabled(preferences.crashReportsEnabled && !preferences.sampleMode);
  store.setState({ preferences });
}

/** The change takes effect synchronously. The promise settles when it is stored. */
export async function updatePreferences(runtime: Runtime, changes: Partial<Preferences>): Promise<void> {
  const preferences = { ...runtime.store.getState().preferences, ...changes };
  applyPreferences(runtime, preferences);
  await writeStoredValue(runtime.services.database, STORED_PREFERENCES, preferences);
}

import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/core/services/platform';
import { createDatabase } from '@/lib/database/createDatabase';

export function openAppDatabase(): Database {
  return createDatabase(openDatabaseAsync('pacelight.db'));
}

import { DAY_MS } from '@/core/dates';
import type { Database } from '@/core/services/platform';

const RETENTION_MS = 7 * DAY_MS;

/** Returns true for exactly one caller per `key`, also across processes. */
export async function claimAlertKey(database: Database, key: string, nowMs: number): Promise<boolean> {
  return (
    (await database.runStatement('INSERT OR IGNORE INTO alert_log (key, sent_at) VALUES (?, ?)', [key, nowMs])) > 0
  );
}

export async function releaseAlertKey(database: Database, key: string): Promise<void> {
  await database.runStatement('DELETE FROM alert_log WHERE key = ?', [key]);
}

export async function pruneAlertLog(database: Database, nowMs: number): Promise<void> {
  await database.runStatement('DELETE FROM alert_log WHERE sent_at < ?', [nowMs - RETENTION_MS]);
}

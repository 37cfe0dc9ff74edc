import { parseJson, type Schema } from '@/core/parseJson';
import type { Database } from '@/core/services/platform';

/** Describes one row of `stored_values`. Unlike a cache row, it is never pruned. */
export interface StoredValue<Value> {
  key: string;
  /** Disconnect deletes `login` values and keeps `device` values. */
  scope: 'device' | 'login';
  schema: Schema<Value>;
}

/** Returns null when the row is absent or unreadable. */
export async function readStoredValue<Value>(
  database: Database,
  { key, schema }: StoredValue<Value>,
): Promise<Value | null> {
  const [row] = await database.selectRows<{ json: string }>('SELECT json FROM stored_values WHERE key = ?', [key]);
  return row ? parseJson(row.json, schema) : null;
}

export async function writeStoredValue<Value>(
  database: Database,
  { key, scope }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  await database.runStatement('INSERT OR REPLACE INTO stored_values (key, json, scope) VALUES (?, ?, ?)', [
    key,
    JSON.stringify(value),
    scope,
  ]);
}

export async function deleteStoredValue(database: Database, { key }: { key: string }): Promise<void> {
  await database.runStatement('DELETE FROM stored_values WHERE key = ?', [key]);
}

/** Deletes every row that belongs to the login, in all three tables. */
export async function deleteLoginData(database: Database): Promise<void> {
  await Promise.all([
    database.runStatement("DELETE FROM stored_values WHERE scope = 'login'"),
    database.runStatement('DELETE FROM cache'),
    database.runStatement('DELETE FROM alert_log'),
  ]);
}

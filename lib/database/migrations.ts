/** The statement at index N upgrades schema version N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE cache (key TEXT PRIMARY KEY, json TEXT NOT NULL, fetched_at INTEGER NOT NULL);
   CREATE TABLE alert_log (key TEXT PRIMARY KEY, sent_at INTEGER NOT NULL);
   CREATE TABLE stored_values (key TEXT PRIMARY KEY, json TEXT NOT NULL, scope TEXT NOT NULL);`,
];

import type { Database, SqlValue } from '@/core/services/platform';

import { MIGRATIONS } from './migrations';

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

async function migrateSchema(connection: SqlConnection): Promise<SqlConnection> {
  // Deleted ads data must not remain in free pages of the file after Disconnect.
  await connection.execAsync('PRAGMA secure_delete = ON');
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version += 1) {
    await connection.execAsync(`BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`);
  }
  return connection;
}

/** Returns at once. The first statement waits for `pendingConnection` and the migrations. */
export function createDatabase(pendingConnection: Promise<SqlConnection>): Database {
  const migratedConnection = pendingConnection.then(migrateSchema);
  let previousOperation: Promise<unknown> = Promise.allSettled([migratedConnection]);

  // expo-sqlite does not order concurrent calls, and a write must not overtake the deletion that follows it.
  function enqueueOperation<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    const result = previousOperation.then(() => migratedConnection).then(operation);
    previousOperation = Promise.allSettled([result]);
    return result;
  }

  return {
    runStatement: (sql, parameters = []) =>
      enqueueOperation(async (connection) => (await connection.runAsync(sql, parameters)).changes),
    selectRows: (sql, parameters = []) => enqueueOperation((connection) => connection.getAllAsync(sql, parameters)),
  };
}

import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import type { SqlValue } from '@/core/services/platform';
import type { SqlConnection } from '@/lib/database/createDatabase';

export interface TestSqlConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database to do so, which resets its connection pragmas. */
  exportBytes(): Uint8Array;
}

let pendingSqlJs: ReturnType<typeof initSqlJs> | undefined;

/** Opens an in-memory SQLite database, empty or from the `fileBytes` of an earlier `exportBytes()`. */
export async function openSqlConnection(fileBytes?: Uint8Array): Promise<TestSqlConnection> {
  pendingSqlJs ??= initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });
  const database = new (await pendingSqlJs).Database(fileBytes);

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      return { changes: database.run(sql, parameters).getRowsModified() };
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const [result] = database.exec(sql, parameters);
      return (result?.values ?? []).map(
        (values) => Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row,
      );
    },
    exportBytes: () => database.export(),
  };
}

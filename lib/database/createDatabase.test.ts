import { openSqlConnection } from '@/test/helpers/sqlConnection';

import { createDatabase } from './createDatabase';
import { MIGRATIONS } from './migrations';

test('a new database has the latest schema version', async () => {
  const database = createDatabase(openSqlConnection());
  expect(await database.selectRows('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('reopening keeps the rows', async () => {
  const connection = await openSqlConnection();
  await createDatabase(Promise.resolve(connection)).runStatement('INSERT INTO alert_log VALUES (?, ?)', ['key', 1]);
  const database = createDatabase(openSqlConnection(connection.exportBytes()));
  expect(await database.selectRows('SELECT key FROM alert_log')).toEqual([{ key: 'key' }]);
});

test('a failed statement does not block the next', async () => {
  const database = createDatabase(openSqlConnection());
  await expect(database.runStatement('DELETE FROM missing_table')).rejects.toThrow('no such table');
  expect(await database.selectRows('SELECT key FROM cache')).toEqual([]);
});

import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createFakeKeychain } from '@/dev/fakes/keychain';
import { getAlertSettingsStore } from '@/lib/alerts/alertSettingsStore';
import { getStoredBaseline, STORED_ATTEMPT_ORDER, STORED_LAST_CHECK } from '@/lib/alerts/checkState';
import { createDatabase } from '@/lib/database/createDatabase';
import { MIGRATIONS } from '@/lib/database/migrations';
import { readStoredValue } from '@/lib/database/storedValues';
import { createTestServices } from '@/test/helpers/createTestServices';
import { renderTestServices } from '@/test/helpers/renderApp';
import { openSqlConnection } from '@/test/helpers/sqlConnection';
import { CURRENT_TIME } from '@/test/session/shopLogin';

const SCHEMA_VERSIONS = MIGRATIONS.map((_, index) => index + 1);

/** Launches the app offline, so that everything it shows comes from the fixture. */
async function openFixture(schemaVersion) {
  const connection = await openSqlConnection();
  await connection.execAsync(readFileSync(`${__dirname}/fixtures/version${schemaVersion}.sql`, 'utf8'));
  const database = createDatabase(Promise.resolve(connection));
  const keychain = createFakeKeychain({ 'reddit.refreshToken': 'refresh-token' });
  return createTestServices({ currentTime: CURRENT_TIME, isOffline: true, overrides: { database, keychain } });
}

describe.each(SCHEMA_VERSIONS)('a database of schema version %i', (schemaVersion) => {
  let app;

  beforeEach(async () => {
    app = await openFixture(schemaVersion);
  });

  test('opens with its preferences, account and entitlement', () => {
    expect(app.runtime.store.getState()).toMatchObject({
      preferences: { crashReportsEnabled: false, lastRange: 'D7', lastFilter: 'ON', lastSort: 'NAME' },
      selectedAccount: { id: 'a2_shop', name: 'Corner Shop' },
      entitlement: { isPro: true },
    });
  });

  test('opens with its alert settings', async () => {
    const settingsStore = getAlertSettingsStore(app.runtime, app.runtime.store.getState().session);
    expect(await settingsStore.loadSettings()).toMatchObject({ budgetThresholdPct: 75, jumpEnabled: false });
  });

  test('opens with its alert log', async () => {
    expect(await app.services.database.selectRows('SELECT key FROM alert_log')).toEqual([
      { key: 'a2_shop:AD_REJECTED:ad:ad1:2026-06-17' },
    ]);
  });

  test("opens with the background check's progress", async () => {
    const storedValues = [getStoredBaseline('a2_shop'), STORED_LAST_CHECK, STORED_ATTEMPT_ORDER];
    expect(await Promise.all(storedValues.map((value) => readStoredValue(app.services.database, value)))).toMatchObject(
      [
        { rejections: { rejectedAdIds: ['ad1'] } },
        { checkedCount: 2 },
        expect.arrayContaining(['a2_shop', 'a2_outlet']),
      ],
    );
  });

  test('shows its cached spend and rejected ad on Home', async () => {
    await renderTestServices(app);
    expect(screen.getByText('$40.00')).toBeOnTheScreen();
    expect(screen.getByText('Banner')).toBeOnTheScreen();
  });
});

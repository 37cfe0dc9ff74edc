import { waitFor } from '@testing-library/react-native';

import { STORED_LAST_CHECK } from '@/lib/alerts/checkState';
import { readStoredValue } from '@/lib/database/storedValues';
import { renderApp } from '@/test/helpers/renderApp';

import { buildLogin } from './shopLogin';

/** Opens the app as Pro, and resolves when the check that this starts has covered both accounts. */
export async function renderCheckedApp(options = {}) {
  const app = await renderApp({ login: buildLogin(), isPro: true, ...options });
  await waitFor(async () =>
    expect(await readStoredValue(app.services.database, STORED_LAST_CHECK)).toMatchObject({ checkedCount: 2 }),
  );
  return app;
}

// Firebase Auth captures `fetch` when it loads, so the recorder is imported first.
import { requests } from './recordedRequests';

import { createHash } from 'node:crypto';

import { getOrigin } from '@/dev/backend/addresses';
import { createDevSettings } from '@/dev/createDevSettings';
import { DEV_PRODUCT_IDS } from '@/dev/stores/catalog';
import { createFakeStore } from '@/dev/stores/createFakeStore';
import { completeSignIn } from '@/features/auth/api/completeSignIn';
import { createPendingSignIn } from '@/features/auth/api/pendingSignIn';
import { buildAuthorizeUrl } from '@/features/auth/core/authorization';
import { getAlertSettingsStore } from '@/lib/alerts/alertSettingsStore';
import { createBilling } from '@/lib/billing/createBilling';
import { systemClock } from '@/lib/platform/clock';
import { createStructureQuery } from '@/lib/queries/entityQueries';
import { createDirectoryQuery } from '@/lib/queries/loginQueries';
import { submitWrite } from '@/lib/queries/submitWrite';
import { getRuntime } from '@/lib/runtime/runtime';
import { disconnectLogin } from '@/lib/session/endSession';
import { selectAccount } from '@/lib/session/selectAccount';
import { loadSession } from '@/lib/session/startSession';
import { syncEntitlement } from '@/lib/session/syncEntitlement';
import { runBackgroundCheck } from '@/features/alerts/api/runBackgroundCheck';
import { setUpBackendFixture } from '@/test/functions/backendFixture';
import { createTestServices } from '@/test/helpers/createTestServices';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  randomUUID: () => crypto.randomUUID(),
  digestStringAsync: async (_algorithm, text) => mockHashText(text),
}));

function mockHashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

const fixture = setUpBackendFixture();
const accessTokens = [];
let adsTerms;

async function createEmulatorServices() {
  const { reddit, oauthRedirectUrl, storeSimulatorUrl } = fixture.stack;
  const { services: device } = await createTestServices();
  const settings = {
    ...createDevSettings({ redditOrigin: reddit.origin, oauthRedirectUrl, locale: 'en-US' }),
    requestTimeoutMs: 120_000,
  };
  const backend = fixture.createBackend();
  const store = createFakeStore({ simulatorUrl: storeSimulatorUrl, storeAccountId: 'privacy' });
  const billing = createBilling({
    store,
    backend,
    database: device.database,
    clock: systemClock,
    productIds: DEV_PRODUCT_IDS,
  });
  return { ...device, settings, backend, billing, clock: systemClock };
}

async function signIn(runtime) {
  const state = await createPendingSignIn(runtime.services);
  const redirectUrl = await fixture.stack.reddit.authorize(
    buildAuthorizeUrl(runtime.services.settings, state),
    'founder',
  );
  const response = await fetch(redirectUrl, { redirect: 'manual' });
  expect(await completeSignIn(runtime, response.headers.get('location'))).toBe('connected');
}

// Signs in, subscribes, reads, writes, refreshes the token, checks for alerts, saves settings and disconnects.
beforeAll(async () => {
  const { reddit } = fixture.stack;
  const services = await createEmulatorServices();
  const runtime = getRuntime(services);
  const recordAccessToken = () =>
    accessTokens.push(JSON.parse(services.keychain.items['reddit.accessToken']).accessToken);

  await loadSession(runtime);
  await signIn(runtime);
  recordAccessToken();
  const { accounts } = (await runtime.queryClient.fetchQuery(createDirectoryQuery(runtime))).value;
  await selectAccount(runtime, accounts[0]);
  await services.billing.purchaseProduct(DEV_PRODUCT_IDS.yearly);
  await syncEntitlement(runtime);
  const { campaigns, adGroups } = (await runtime.queryClient.fetchQuery(createStructureQuery(runtime, accounts[0])))
    .value;
  const outcome = await submitWrite(runtime, { entity: campaigns[0], changes: { configuredStatus: 'PAUSED' } });
  expect(outcome.kind).toBe('applied');
  reddit.expireAccessTokens();
  await runBackgroundCheck(services);
  recordAccessToken();
  const settingsStore = getAlertSettingsStore(runtime, runtime.store.getState().session);
  await settingsStore.updateSettings({ budgetThresholdPct: 80 });
  await settingsStore.syncSettings();
  await disconnectLogin(runtime);

  adsTerms = [...accounts, ...campaigns, ...adGroups].flatMap(({ id, name }) => [id, name]);
}, 300_000);

function listRequestsTo(serviceName) {
  return requests.filter(({ url }) => url.startsWith(getOrigin(fixture.stack.addresses, serviceName)));
}

test('the app calls only these functions', () => {
  const functionNames = listRequestsTo('functions').map(({ url }) => new URL(url).pathname.split('/').at(-1));
  expect(new Set(functionNames)).toEqual(
    new Set(['handleOAuthRedirect', 'exchangeCode', 'verifyPurchase', 'refreshAccessToken', 'revokeToken']),
  );
});

test.each(['functions', 'firestore', 'auth'])('no request to %s holds an id or name of the ads data', (serviceName) => {
  const sentText = listRequestsTo(serviceName)
    .map(({ text }) => text)
    .join('\n');
  expect(sentText).not.toBe('');
  expect(adsTerms.filter((term) => sentText.includes(term))).toEqual([]);
});

test.each([0, 1])('access token %i goes only to the Ads API', (index) => {
  const recipients = requests
    .filter(({ text }) => text.includes(accessTokens[index]))
    .map(({ url }) => url.slice(0, fixture.stack.reddit.apiBaseUrl.length));
  expect(new Set(recipients)).toEqual(new Set([fixture.stack.reddit.apiBaseUrl]));
});

import { startBackgroundWork } from '@/bootstrap/startBackgroundWork';
import type { AppSettings, Services } from '@/core/services';
import { createDevSettings } from '@/dev/createDevSettings';
import { createFakeAlerts } from '@/dev/fakes/alerts';
import { createFakeAppLifecycle, createFakeConnectivity } from '@/dev/fakes/deviceState';
import { createFakeKeychain } from '@/dev/fakes/keychain';
import { createFakeShareSheet } from '@/dev/fakes/shareSheet';
import { createFakeWidgetStore } from '@/dev/fakes/widgetStore';
import type { LoginFixture } from '@/dev/reddit/data/fixtures';
import { startRedditSimulator, type RedditSimulatorOptions } from '@/dev/reddit/startRedditSimulator';
import { DEV_PRODUCT_IDS } from '@/dev/stores/catalog';
import { createFakeStore } from '@/dev/stores/createFakeStore';
import { createStoreControl } from '@/dev/stores/createStoreControl';
import { startStoreSimulator } from '@/dev/stores/startStoreSimulator';
import { createBilling } from '@/lib/billing/createBilling';
import { createDatabase } from '@/lib/database/createDatabase';
import { getRuntime, requireSession } from '@/lib/runtime/runtime';
import { selectAccount } from '@/lib/session/selectAccount';
import { loadSession, startConnectedSession, startSampleSession } from '@/lib/session/startSession';
import { createRecordingCrashReporter } from '@/test/crash/recordingCrashReporter';

import { addTeardown } from './teardown';
import { openSqlConnection } from './sqlConnection';
import { createTestBackend } from './testBackend';
import { createTestBrowserSession } from './testBrowserSession';
import { createTestClock } from './testClock';

const STORE_ACCOUNT_ID = 'test-device';
const MONTH_MS = 30 * 86_400_000;

export interface TestServicesOptions {
  /** Starts connected as this test login, or as a login built from this fixture. */
  login?: string | LoginFixture;
  /** The selected account. The default is the login's first; null leaves the choice open. */
  accountId?: string | null;
  isSample?: boolean;
  isPro?: boolean;
  isOffline?: boolean;
  currentTime?: Date | string;
  locale?: string;
  settings?: Partial<AppSettings>;
  redditOptions?: RedditSimulatorOptions;
  /** Replaces whole services, such as `clock` with the system clock. */
  overrides?: Partial<Services>;
}

/** Creates what outlasts a launch of the app: the servers and the device. */
async function createEnvironment({ currentTime, locale = 'en-US', ...options }: TestServicesOptions) {
  const clock = createTestClock(currentTime);
  const { getCurrentTime } = options.overrides?.clock ?? clock;
  const reddit = await startRedditSimulator({ getCurrentTime, ...options.redditOptions });
  addTeardown(reddit.close);
  const stores = await startStoreSimulator();
  addTeardown(stores.close);

  const oauthRedirectUrl = 'https://functions.example/handleOAuthRedirect';
  const settings = {
    ...createDevSettings({ redditOrigin: reddit.origin, oauthRedirectUrl, locale }),
    ...options.settings,
  };
  const listPurchases = () => createStoreControl(stores.url).listPurchases(STORE_ACCOUNT_ID);
  const sqlConnection = await openSqlConnection();

  const device = {
    settings,
    clock,
    alerts: createFakeAlerts(options.overrides?.clock ?? clock),
    appLifecycle: createFakeAppLifecycle(),
    backend: createTestBackend({ reddit, settings, clock: options.overrides?.clock ?? clock, listPurchases }),
    browserSession: createTestBrowserSession(reddit),
    connectivity: createFakeConnectivity(),
    crashReporter: createRecordingCrashReporter(),
    database: createDatabase(Promise.resolve(sqlConnection)),
    keychain: createFakeKeychain(),
    shareSheet: createFakeShareSheet(),
    widgetStore: createFakeWidgetStore(),
  };
  return { device, reddit, storeSimulatorUrl: stores.url, sqlConnection, overrides: options.overrides };
}

type Environment = Awaited<ReturnType<typeof createEnvironment>>;

/** Does what an entry does at launch, without React. */
function launchServices(environment: Environment) {
  const { device, overrides, ...servers } = environment;
  const store = createFakeStore({ simulatorUrl: servers.storeSimulatorUrl, storeAccountId: STORE_ACCOUNT_ID });
  const { backend, database, clock } = { ...device, ...overrides };
  const billing = createBilling({ store, backend, database, clock, productIds: DEV_PRODUCT_IDS });
  const services = { ...device, billing, ...(overrides as object) };
  const runtime = getRuntime(services);
  const stopBackgroundWork = startBackgroundWork(services);

  function endLaunch(): void {
    stopBackgroundWork();
    runtime.store.getState().session?.abortController.abort();
    runtime.queryClient.clear();
  }
  addTeardown(endLaunch);

  return {
    ...servers,
    services,
    runtime,
    store,
    /** Switches the device's connectivity, the Reddit simulator and the backend together. */
    setOffline(isOffline: boolean): void {
      servers.reddit.configure({ isOffline });
      device.connectivity.setOnline(!isOffline);
    },
    /** Ends this launch, and returns a new one on the same device and servers. Its session is not loaded yet. */
    relaunch() {
      endLaunch();
      return launchServices(environment);
    },
  };
}

export type TestServices = ReturnType<typeof launchServices>;

async function connectLogin({ services, runtime, reddit }: TestServices, options: TestServicesOptions): Promise<void> {
  const { id, accounts } =
    typeof options.login === 'string' ? reddit.getLogin(options.login) : reddit.addLogin(options.login);
  const { expiresAtMs, ...tokens } = reddit.issueTokens(id);
  await services.backend.signInWithCustomToken('custom-token');
  await startConnectedSession(runtime, { ...tokens, expiresAt: expiresAtMs, scopes: ['adsread', 'adsedit'] });

  const { accountId = accounts[0]?.id ?? null } = options;
  if (accountId !== null) {
    const directory = await requireSession(runtime).api.fetchAccountDirectory();
    const account = directory.accounts.find((candidate) => candidate.id === accountId);
    if (!account) throw new Error(`login ${id} has no account with accountId ${accountId}`);
    await selectAccount(runtime, account);
  }
  await services.billing.syncEntitlement();
  runtime.store.setState({ entitlement: await services.billing.getEntitlement() });
}

/**
 * Returns the production client, database code, billing and runtime on in-process simulators and fakes, with the
 * session loaded and the request logs empty. Jest tears it down after each test; other callers call `runTeardown`.
 */
export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const environment = await createEnvironment(options);
  const testServices = launchServices(environment);
  const { services, runtime, reddit } = testServices;
  const { backend } = environment.device;

  if (options.isPro && !options.isSample) {
    const expiresAt = services.clock.getCurrentTime().getTime() + MONTH_MS;
    backend.entitlement = { isPro: true, productId: DEV_PRODUCT_IDS.monthly, expiresAt, inTrial: false };
  }
  await loadSession(runtime);
  if (options.login) await connectLogin(testServices, options);
  if (options.isSample) {
    await startSampleSession(runtime);
    runtime.store.setState({ isSampleProEnabled: options.isPro ?? false });
  }
  if (options.isOffline) {
    testServices.setOffline(true);
    runtime.store.setState({ isOnline: false });
  }
  reddit.clearRequests();
  backend.calls.length = 0;
  return testServices;
}

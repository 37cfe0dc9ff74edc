import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { AccessTokenProvider, AdsApi, ReportQuery } from '@/core/adsApi';
import type { AdAccount } from '@/core/entities';
import type { AccountFixture } from '@/dev/reddit/data/fixtures';
import { startRedditSimulator } from '@/dev/reddit/startRedditSimulator';
import { createRedditApi } from '@/lib/reddit/createRedditApi';
import { createTestClock } from '@/test/helpers/testClock';

export const USER_AGENT = 'ios:app.pacelight:1.0.0 (by /u/pacelight)';
export const ACCOUNT_ID = 'a2_shop';
const INITIAL_TIME = '2026-06-17T14:30:00Z';

export const TODAY_QUERY: ReportQuery = { window: { firstDate: '2026-06-17', lastDate: '2026-06-17' }, breakdowns: [] };

/** Starts one simulator for the test file, and resets it and the clock before each test. */
export function setUpClientHarness() {
  const clock = createTestClock(INITIAL_TIME);
  let simulator: Awaited<ReturnType<typeof startRedditSimulator>>;

  beforeAll(async () => {
    simulator = await startRedditSimulator({ getCurrentTime: clock.getCurrentTime });
  });
  afterAll(() => simulator.close());
  beforeEach(() => {
    clock.setCurrentTime(INITIAL_TIME);
    clock.requestedDelaysMs.length = 0;
    simulator.reset();
  });

  function connectLogin(loginId: string, requestTimeoutMs = 30_000) {
    const throttleChanges: boolean[] = [];
    let { accessToken } = simulator.issueTokens(loginId);
    const tokenProvider = {
      getAccessToken: jest.fn(async () => accessToken),
      replaceAccessToken: jest.fn(async (rejectedToken: string) => {
        if (rejectedToken === accessToken) ({ accessToken } = simulator.issueTokens(loginId));
        return accessToken;
      }),
    } satisfies AccessTokenProvider;
    const api: AdsApi = createRedditApi({
      settings: { adsApiUrl: simulator.apiBaseUrl, userAgent: USER_AGENT, requestTimeoutMs },
      clock,
      tokenProvider,
      onThrottleChange: (isThrottled) => throttleChanges.push(isThrottled),
    });
    return { api, tokenProvider, throttleChanges };
  }

  return {
    clock,
    get reddit() {
      return simulator;
    },
    connectLogin,
    /** Adds a login named `shop` with one account, and connects to it. */
    connectAccount(fixture: AccountFixture = {}, requestTimeoutMs?: number) {
      simulator.addLogin({ id: 'shop', accounts: [{ id: ACCOUNT_ID, ...fixture }] });
      const account: AdAccount = {
        id: ACCOUNT_ID,
        businessId: 'business',
        name: 'Shop',
        currency: fixture.currency ?? 'USD',
        timeZone: fixture.time_zone_id ?? 'UTC',
        restriction: null,
      };
      return { account, ...connectLogin('shop', requestTimeoutMs) };
    },
    listStatuses: () => simulator.requests.map(({ status }) => status),
    listPaths: () => simulator.requests.map(({ method, path }) => `${method} ${path}`),
  };
}

export function createWriteOptions() {
  return { sendSignal: new AbortController().signal };
}

/** Runs `runScenario` with a second loopback origin, and returns the headers of the requests that reached it. */
export async function recordOtherOrigin(runScenario: (origin: string) => Promise<void>) {
  const receivedHeaders: IncomingHttpHeaders[] = [];
  const server = createServer((request, response) => {
    receivedHeaders.push(request.headers);
    response.end('{"data":[]}');
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  try {
    await runScenario(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    server.close();
  }
  return receivedHeaders;
}

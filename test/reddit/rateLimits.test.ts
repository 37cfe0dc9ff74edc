import pMap from 'p-map';

import { ACCOUNT_ID, createWriteOptions, setUpClientHarness, TODAY_QUERY } from './clientHarness';

const harness = setUpClientHarness();
const BACKGROUND = { priority: 'background' } as const;

function repeatCall<Result>(count: number, call: () => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, call));
}

/** Returns the number of timestamps in each minute since `startMs`. */
function countPerMinute(timesMs: number[], startMs: number) {
  const counts: number[] = [];
  for (const timeMs of timesMs) {
    const minute = Math.floor((timeMs - startMs) / 60_000);
    counts[minute] = (counts[minute] ?? 0) + 1;
  }
  return counts;
}

describe('a 429', () => {
  test('is repeated after the largest delay of the exhausted policies', async () => {
    const { api, account } = harness.connectAccount();
    const headers = { RateLimit: '"a";r=0;t=12, "ads-reporting";r=0;t=42, "b";r=3;t=59', 'Retry-After': '5' };
    harness.reddit.addFault({ type: 'status', status: 429, headers });

    await api.fetchReport(account, TODAY_QUERY);

    expect(harness.clock.requestedDelaysMs).toEqual([42_000]);
  });

  test('is repeated after Retry-After when RateLimit states no delay', async () => {
    const { api, account } = harness.connectAccount();
    harness.reddit.addFault({ type: 'status', status: 429, headers: { 'Retry-After': '7' } });

    await api.fetchReport(account, TODAY_QUERY);

    expect(harness.clock.requestedDelaysMs).toEqual([7000]);
  });

  test('is repeated three times with backoff, and then rejects', async () => {
    const { api, account } = harness.connectAccount();
    harness.reddit.addFault({ type: 'status', status: 429, count: Infinity });

    await expect(api.fetchReport(account, TODAY_QUERY)).rejects.toMatchObject({ code: 'rateLimited' });
    expect(harness.clock.requestedDelaysMs).toEqual([1000, 2000, 4000]);
  });

  test('that states more than two minutes rejects at once', async () => {
    const { api, account } = harness.connectAccount();
    harness.reddit.addFault({ type: 'rateLimit', resetSeconds: 3600 });

    await expect(api.fetchReport(account, TODAY_QUERY)).rejects.toMatchObject({ code: 'rateLimited' });
    expect(harness.clock.requestedDelaysMs).toEqual([]);
  });

  test('reports throttling for the wait of a visible read', async () => {
    const { api, account, throttleChanges } = harness.connectAccount();
    harness.reddit.addFault({ type: 'rateLimit' });

    await api.fetchReport(account, TODAY_QUERY);

    expect(throttleChanges).toEqual([true, false]);
  });

  test('reports throttling for the wait of a write', async () => {
    const { api, throttleChanges } = harness.connectAccount({ campaigns: [{ id: 'c1' }] });
    harness.reddit.addFault({ type: 'rateLimit' });

    await api.updateEntity(
      ACCOUNT_ID,
      { type: 'campaign', id: 'c1' },
      { configuredStatus: 'PAUSED' },
      createWriteOptions(),
    );

    expect(throttleChanges).toEqual([true, false]);
  });

  test('reports no throttling for a background read', async () => {
    const { api, account, throttleChanges } = harness.connectAccount();
    harness.reddit.addFault({ type: 'rateLimit' });

    await api.fetchReport(account, TODAY_QUERY, BACKGROUND);

    expect(throttleChanges).toEqual([]);
  });
});

describe('the report quota', () => {
  test.each([1, 8, 120])(
    'admits 50 background reports a minute without a 429, at concurrency %i',
    async (concurrency) => {
      const { api, account } = harness.connectAccount();
      const startMs = harness.clock.getCurrentTime().getTime();
      harness.reddit.addFault({ type: 'delay', delayMs: 40, skip: 44, count: 3 });

      const finishTimesMs = await pMap(
        Array.from({ length: 120 }),
        () => api.fetchReport(account, TODAY_QUERY, BACKGROUND).then(() => harness.clock.getCurrentTime().getTime()),
        { concurrency },
      );

      expect(countPerMinute(finishTimesMs, startMs)).toEqual([50, 50, 20]);
      expect(harness.listStatuses()).not.toContain(429);
    },
  );

  test('admits 10 visible reports without a wait after 50 background ones', async () => {
    const { api, account } = harness.connectAccount();
    await repeatCall(50, () => api.fetchReport(account, TODAY_QUERY, BACKGROUND));

    await repeatCall(10, () => api.fetchReport(account, TODAY_QUERY));

    expect(harness.clock.requestedDelaysMs).toEqual([]);
  });

  test('delays the 61st visible report to the next window without a 429', async () => {
    const { api, account, throttleChanges } = harness.connectAccount();

    await repeatCall(61, () => api.fetchReport(account, TODAY_QUERY));

    expect(harness.listStatuses()).toEqual(Array(61).fill(200));
    expect(harness.clock.requestedDelaysMs).toEqual([60_000]);
    expect(throttleChanges).toEqual([true, false]);
  });

  test('counts the reports that another device of the login sent', async () => {
    const otherDevice = harness.connectAccount();
    await repeatCall(57, () => otherDevice.api.fetchReport(otherDevice.account, TODAY_QUERY));
    harness.clock.advanceTime(20_000);
    const { api } = harness.connectLogin('shop');
    await api.fetchReport(otherDevice.account, TODAY_QUERY);

    await repeatCall(5, () => api.fetchReport(otherDevice.account, TODAY_QUERY));

    expect(harness.listStatuses()).not.toContain(429);
    expect(harness.clock.requestedDelaysMs).toEqual([40_000]);
  });

  test('does not delay entity reads when it is exhausted', async () => {
    const { api, account } = harness.connectAccount();
    await repeatCall(60, () => api.fetchReport(account, TODAY_QUERY));

    await api.fetchCampaigns(ACCOUNT_ID);

    expect(harness.clock.requestedDelaysMs).toEqual([]);
  });

  test('is not used up by requests that fail offline', async () => {
    const { api, account } = harness.connectAccount();
    harness.reddit.configure({ isOffline: true });

    await Promise.allSettled(Array.from({ length: 70 }, () => api.fetchReport(account, TODAY_QUERY)));

    expect(harness.clock.requestedDelaysMs).toEqual([]);
  });

  test('a read that is aborted during its wait is not sent, and ends the throttling', async () => {
    const { api, account, throttleChanges } = harness.connectAccount();
    await repeatCall(60, () => api.fetchReport(account, TODAY_QUERY));
    const controller = new AbortController();

    const report = api.fetchReport(account, TODAY_QUERY, { signal: controller.signal });
    controller.abort();

    await expect(report).rejects.toMatchObject({ code: 'aborted' });
    expect(harness.reddit.requests).toHaveLength(60);
    expect(throttleChanges).toEqual([true, false]);
  });
});

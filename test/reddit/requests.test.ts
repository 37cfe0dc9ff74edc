import { RequestError } from '@/core/requestError';

import { ACCOUNT_ID, recordOtherOrigin, setUpClientHarness, USER_AGENT } from './clientHarness';

const harness = setUpClientHarness();
const createCampaigns = (count: number) => ({ campaigns: Array.from({ length: count }, () => ({})) });

test('every request carries the User-Agent, later pages included', async () => {
  harness.reddit.configure({ maxPageSize: 1 });

  await harness.connectAccount(createCampaigns(2)).api.fetchCampaigns(ACCOUNT_ID);

  expect(harness.reddit.requests.map(({ headers }) => headers['user-agent'])).toEqual([USER_AGENT, USER_AGENT]);
});

test('a request forbids the HTTP cache', async () => {
  await harness.connectAccount().api.fetchCampaigns(ACCOUNT_ID);

  expect(harness.reddit.requests.map(({ headers }) => headers['cache-control'])).toEqual(['no-store']);
});

describe('a 401', () => {
  test('is repeated once with the replacement token', async () => {
    const { api, tokenProvider } = harness.connectAccount();
    const expiredToken = await tokenProvider.getAccessToken();
    harness.reddit.expireAccessTokens();

    await api.fetchCampaigns(ACCOUNT_ID);

    expect(harness.listStatuses()).toEqual([401, 200]);
    expect(tokenProvider.replaceAccessToken.mock.calls).toEqual([[expiredToken]]);
  });

  test('for the replacement token is unauthorized', async () => {
    const { api } = harness.connectAccount();
    harness.reddit.addFault({ type: 'status', status: 401, count: Infinity });

    await expect(api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(harness.listStatuses()).toEqual([401, 401]);
  });

  test('rejects with the error of a failed refresh', async () => {
    const { api, tokenProvider } = harness.connectAccount();
    harness.reddit.expireAccessTokens();
    tokenProvider.replaceAccessToken.mockRejectedValue(new RequestError('network', 'refresh failed'));

    await expect(api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({ code: 'network' });
  });
});

test.each([
  [{ type: 'status', status: 200, body: '<html>Blocked</html>' }, 'badResponse'],
  [{ type: 'status', status: 200, body: { data: null } }, 'badResponse'],
  [{ type: 'truncatedJson' }, 'badResponse'],
  [{ type: 'status', status: 502, body: '<html>Bad gateway</html>' }, 'serverError'],
  [{ type: 'status', status: 500 }, 'serverError'],
  [{ type: 'status', status: 403 }, 'forbidden'],
  [{ type: 'status', status: 404 }, 'notFound'],
  [{ type: 'status', status: 422 }, 'refused'],
  [{ type: 'connectionReset' }, 'network'],
] as const)('%j rejects with %s, and the next request succeeds', async (fault, code) => {
  const { api } = harness.connectAccount(createCampaigns(1));
  harness.reddit.addFault(fault);

  await expect(api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({ code });
  expect((await api.fetchCampaigns(ACCOUNT_ID)).items).toHaveLength(1);
});

test('an error message names the method, the path template and the status', async () => {
  const { api } = harness.connectAccount();
  harness.reddit.addFault({ type: 'status', status: 503 });

  await expect(api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({
    message: 'GET /ad_accounts/{id}/campaigns returned status 503',
  });
});

test('a request without a response times out', async () => {
  const { api } = harness.connectAccount({}, 50);
  harness.reddit.addFault({ type: 'noResponse' });

  await expect(api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({ code: 'timeout' });
});

test('a read in flight is cancelled by its signal', async () => {
  const { api } = harness.connectAccount();
  const controller = new AbortController();
  void harness.reddit.addFault({ type: 'noResponse' }).matched.then(() => controller.abort());

  await expect(api.fetchCampaigns(ACCOUNT_ID, { signal: controller.signal })).rejects.toMatchObject({
    code: 'aborted',
  });
});

describe('paging', () => {
  test('a next_url that loops is a bad response', async () => {
    const { api } = harness.connectAccount(createCampaigns(1));
    harness.reddit.addFault({ type: 'loopingNextUrl', count: Infinity });

    await expect(api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({ code: 'badResponse' });
    expect(harness.reddit.requests).toHaveLength(2);
  });

  test('a next_url to another origin is not followed', async () => {
    const { api } = harness.connectAccount();

    const receivedHeaders = await recordOtherOrigin(async (origin) => {
      harness.reddit.addFault({ type: 'foreignNextUrl', nextUrl: `${origin}/api/v3/page` });
      await expect(api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({ code: 'badResponse' });
    });

    expect(receivedHeaders).toEqual([]);
  });

  test('a redirect to another origin is not followed', async () => {
    const { api } = harness.connectAccount();

    const receivedHeaders = await recordOtherOrigin(async (origin) => {
      harness.reddit.addFault({ type: 'status', status: 307, headers: { Location: origin } });
      await expect(api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({ code: 'badResponse' });
    });

    expect(receivedHeaders).toEqual([]);
  });

  test('a malformed next_url is a bad response', async () => {
    const { api } = harness.connectAccount();
    harness.reddit.addFault({ type: 'foreignNextUrl', nextUrl: 'page two' });

    await expect(api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({ code: 'badResponse' });
  });

  test('a failed later page rejects the whole list', async () => {
    harness.reddit.configure({ maxPageSize: 1 });
    const { api } = harness.connectAccount(createCampaigns(2));
    harness.reddit.addFault({ type: 'connectionReset', skip: 1 });

    await expect(api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({ code: 'network' });
  });

  test('a list of 200 pages is complete', async () => {
    harness.reddit.configure({ maxPageSize: 1 });

    expect((await harness.connectAccount(createCampaigns(200)).api.fetchCampaigns(ACCOUNT_ID)).items).toHaveLength(200);
  });

  test('a list of 201 pages exceeds the page limit', async () => {
    harness.reddit.configure({ maxPageSize: 1 });

    await expect(harness.connectAccount(createCampaigns(201)).api.fetchCampaigns(ACCOUNT_ID)).rejects.toMatchObject({
      code: 'pageLimitExceeded',
    });
  });
});

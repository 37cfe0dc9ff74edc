import { ACCOUNT_ID, setUpClientHarness } from './clientHarness';
import type { AccountFixture } from '@/dev/reddit/data/fixtures';

const harness = setUpClientHarness();

function connectAccounts(accounts: AccountFixture[]) {
  const { businesses } = harness.reddit.addLogin({ id: 'studio', accounts });
  const getBusinessId = (name: string) => businesses.find((business) => business.name === name)?.id;
  return { ...harness.connectLogin('studio'), getBusinessId };
}

test('returns the Reddit username', async () => {
  harness.reddit.addLogin({ id: 'studio', username: 'studio_ads' });

  expect(await harness.connectLogin('studio').api.fetchUsername()).toBe('studio_ads');
});

describe('fetchAccountDirectory', () => {
  test('lists owned and shared accounts once each, sorted by name', async () => {
    const { api } = connectAccounts([{ name: 'Zinc' }, { name: 'Élan', isShared: true }, { name: 'apex' }]);

    const { accounts } = await api.fetchAccountDirectory();

    expect(accounts.map(({ name }) => name)).toEqual(['apex', 'Élan', 'Zinc']);
  });

  test('lists a shared account under the business that sees it', async () => {
    const { api, getBusinessId } = connectAccounts([{ business: 'Agency', isShared: true }]);

    expect((await api.fetchAccountDirectory()).accounts).toMatchObject([{ businessId: getBusinessId('Agency') }]);
  });

  test('lists an account that several businesses see under its owner', async () => {
    const { api, getBusinessId } = connectAccounts([{ business: 'Owner', sharedWith: ['Agency', 'Partner'] }]);

    expect((await api.fetchAccountDirectory()).accounts).toMatchObject([{ businessId: getBusinessId('Owner') }]);
  });

  test('requests the lists of all businesses without waiting for one of them', async () => {
    const { api } = connectAccounts([{ business: 'First' }, { business: 'Second' }]);
    const heldLists = Array.from({ length: 4 }, () => harness.reddit.addFault({ type: 'hold', path: '/ad_accounts' }));

    const directory = api.fetchAccountDirectory();
    await Promise.all(heldLists.map(({ matched }) => matched));
    harness.reddit.clearFaults();

    expect((await directory).accounts).toHaveLength(2);
    expect(harness.reddit.requests).toHaveLength(5);
  });

  test('a business that answers 403 is counted as unreadable and hides no other', async () => {
    const { api, getBusinessId } = connectAccounts([{ business: 'Closed' }, { business: 'Open', name: 'Shop' }]);
    harness.reddit.addFault({ type: 'status', status: 403, path: getBusinessId('Closed'), count: 2 });

    expect(await api.fetchAccountDirectory()).toMatchObject({ accounts: [{ name: 'Shop' }], unreadableCount: 1 });
  });

  test('a 403 from the query endpoint keeps the owned accounts', async () => {
    const { api } = connectAccounts([{ name: 'Shop' }]);
    harness.reddit.addFault({ type: 'status', status: 403, path: '/query' });

    expect(await api.fetchAccountDirectory()).toMatchObject({ accounts: [{ name: 'Shop' }], unreadableCount: 0 });
  });

  test('a server error for one business rejects the directory', async () => {
    const { api } = connectAccounts([{ business: 'First' }]);
    harness.reddit.addFault({ type: 'status', status: 500, path: '/query' });

    await expect(api.fetchAccountDirectory()).rejects.toMatchObject({ code: 'serverError' });
  });

  test('a null name is readable and a null time zone is UTC', async () => {
    const { api } = connectAccounts([{ name: null, time_zone_id: null }]);

    expect((await api.fetchAccountDirectory()).accounts).toMatchObject([{ name: 'Untitled account', timeZone: 'UTC' }]);
  });

  test.each([{ currency: null }, { currency: 'dollars' }, { time_zone_id: 'Mars/Olympus' }])(
    'an account with %j is counted once as unreadable',
    async (fields) => {
      const { api } = connectAccounts([{ id: 'a2_broken' }, { name: 'Shop' }]);
      harness.reddit.changeAccount('a2_broken', fields);

      expect(await api.fetchAccountDirectory()).toMatchObject({ accounts: [{ name: 'Shop' }], unreadableCount: 1 });
    },
  );

  test('a login without accounts has an empty directory', async () => {
    expect(await harness.connectLogin('no-accounts').api.fetchAccountDirectory()).toMatchObject({
      accounts: [],
      unreadableCount: 0,
    });
  });
});

test.each([
  ['VALID', null],
  ['NEEDS_ID_VERIFICATION', 'HELD_VERIFICATION'],
  ['SUSPENDED', 'SUSPENDED'],
  ['BANNED', 'SUSPENDED'],
  ['FUTURE_VALUE', null],
])('admin_approval %s is the restriction %s', async (approval, restriction) => {
  const { api } = harness.connectAccount({ admin_approval: approval });

  expect(await api.fetchAccountRestriction(ACCOUNT_ID)).toBe(restriction);
});

describe('fetchFundingStatus', () => {
  test.each([
    [true, 'servable'],
    [false, 'missing'],
  ])('an instrument with is_servable %s is %s', async (isFunded, status) => {
    const { api } = harness.connectAccount({ isFunded });

    expect(await api.fetchFundingStatus(ACCOUNT_ID)).toBe(status);
  });

  test('a null is_servable does not report missing billing', async () => {
    const { api } = harness.connectAccount();
    harness.reddit.addFault({ type: 'nullFields' });

    expect(await api.fetchFundingStatus(ACCOUNT_ID)).toBe('servable');
  });

  test('is deferred without a request or a wait when five requests of the quota remain', async () => {
    const { api } = harness.connectAccount();

    const statuses = await Promise.all(Array.from({ length: 28 }, () => api.fetchFundingStatus(ACCOUNT_ID)));

    expect(statuses.slice(24)).toEqual(['servable', 'deferred', 'deferred', 'deferred']);
    expect(harness.reddit.requests).toHaveLength(25);
    expect(harness.clock.requestedDelaysMs).toEqual([]);
  });

  test('is deferred after a 429', async () => {
    const { api } = harness.connectAccount();
    harness.reddit.addFault({ type: 'rateLimit', resetSeconds: 40 });

    expect(await api.fetchFundingStatus(ACCOUNT_ID)).toBe('deferred');
  });
});

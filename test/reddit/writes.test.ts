import { ACCOUNT_ID, createWriteOptions, setUpClientHarness } from './clientHarness';

const harness = setUpClientHarness();
const CAMPAIGN = { type: 'campaign', id: 'c1' } as const;
const AD_GROUP = { type: 'adGroup', id: 'g1' } as const;
const PAUSE = { configuredStatus: 'PAUSED' } as const;
const FIXTURE = {
  campaigns: [
    { id: 'c1', spend_cap: 500e6, adGroups: [{ id: 'g1', bid_type: 'CPM', bid_value: 5e6, ads: [{ id: 'ad1' }] }] },
  ],
};

test.each([
  [CAMPAIGN, { spendCapMicro: 600e6 }, '/campaigns/c1', { spend_cap: 600e6 }],
  [CAMPAIGN, { spendCapMicro: null }, '/campaigns/c1', { spend_cap: null }],
  [AD_GROUP, { dailyBudgetMicro: 125e6, bidMicro: undefined }, '/ad_groups/g1', { goal_value: 125e6 }],
  [AD_GROUP, { bidMicro: 6e6 }, '/ad_groups/g1', { bid_value: 6e6 }],
  [{ type: 'ad', id: 'ad1' } as const, PAUSE, '/ads/ad1', { configured_status: 'PAUSED' }],
])('%j with %j sends one PATCH with only the changed field', async (entity, changes, path, data) => {
  const { api } = harness.connectAccount(FIXTURE);

  await api.updateEntity(ACCOUNT_ID, entity, changes, createWriteOptions());

  expect(harness.reddit.requests.map((request) => [request.method, request.path, request.body])).toEqual([
    ['PATCH', path, { data }],
  ]);
  expect(harness.reddit.getEntity(entity.id)).toMatchObject(data);
});

test('returns the new switch position while the effective status lags', async () => {
  const { api } = harness.connectAccount(FIXTURE);

  expect(await api.updateEntity(ACCOUNT_ID, CAMPAIGN, PAUSE, createWriteOptions())).toMatchObject({
    configuredStatus: 'PAUSED',
    effectiveStatus: 'ACTIVE',
  });
});

test.each([
  [{ dailyBudgetMicro: 4_990_000 }, 'Daily budget must be at least $5.00.'],
  [{ bidMicro: 3_490_000 }, 'CPM bid must be between $3.50 and $100.00.'],
])('the refusal of %j carries the message of the field', async (changes, serverMessage) => {
  const { api } = harness.connectAccount(FIXTURE);

  await expect(api.updateEntity(ACCOUNT_ID, AD_GROUP, changes, createWriteOptions())).rejects.toMatchObject({
    code: 'refused',
    serverMessage,
  });
});

test('no minimum is enforced on the phone', async () => {
  const { api } = harness.connectAccount({ ...FIXTURE, currency: 'EUR' });

  expect(await api.updateEntity(ACCOUNT_ID, AD_GROUP, { dailyBudgetMicro: 1e6 }, createWriteOptions())).toMatchObject({
    dailyBudgetMicro: 1e6,
  });
});

test('a long server message is shortened and stays out of the error message', async () => {
  const { api } = harness.connectAccount(FIXTURE);
  harness.reddit.addFault({ type: 'status', status: 400, message: 'x'.repeat(5000) });

  await expect(api.updateEntity(ACCOUNT_ID, CAMPAIGN, PAUSE, createWriteOptions())).rejects.toMatchObject({
    message: 'PATCH /campaigns/{id} returned status 400',
    serverMessage: `${'x'.repeat(239)}…`,
  });
});

test('a read-only role is forbidden without a token refresh', async () => {
  harness.reddit.addLogin({ id: 'viewer', isReadOnly: true, accounts: [{ id: ACCOUNT_ID, ...FIXTURE }] });
  const { api, tokenProvider } = harness.connectLogin('viewer');

  await expect(api.updateEntity(ACCOUNT_ID, CAMPAIGN, PAUSE, createWriteOptions())).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(tokenProvider.replaceAccessToken).not.toHaveBeenCalled();
});

test.each([NaN, Infinity, 0, -1, 1.5])('a spend cap of %s is refused without a request', async (spendCapMicro) => {
  const { api } = harness.connectAccount(FIXTURE);

  await expect(api.updateEntity(ACCOUNT_ID, CAMPAIGN, { spendCapMicro }, createWriteOptions())).rejects.toMatchObject({
    code: 'refused',
  });
  expect(harness.reddit.requests).toEqual([]);
});

test.each([
  [{ type: 'lostResponse' }, 'network'],
  [{ type: 'lostResponse', status: 503 }, 'serverError'],
  [{ type: 'truncatedJson' }, 'badResponse'],
] as const)('a write that was applied before %j is not repeated', async (fault, code) => {
  const { api } = harness.connectAccount(FIXTURE);
  harness.reddit.addFault(fault);

  await expect(api.updateEntity(ACCOUNT_ID, CAMPAIGN, PAUSE, createWriteOptions())).rejects.toMatchObject({ code });
  expect(harness.listPaths()).toEqual(['PATCH /campaigns/c1']);
});

test('a write in flight completes after sendSignal aborts', async () => {
  const { api } = harness.connectAccount(FIXTURE);
  const fault = harness.reddit.addFault({ type: 'hold' });
  const controller = new AbortController();

  const write = api.updateEntity(ACCOUNT_ID, CAMPAIGN, PAUSE, { sendSignal: controller.signal });
  await fault.matched;
  controller.abort();
  fault.release();

  expect(await write).toMatchObject({ configuredStatus: 'PAUSED' });
});

test('a write is not sent when sendSignal aborts while the token is read', async () => {
  const { api } = harness.connectAccount(FIXTURE);
  const controller = new AbortController();

  const write = api.updateEntity(ACCOUNT_ID, CAMPAIGN, PAUSE, { sendSignal: controller.signal });
  controller.abort();

  await expect(write).rejects.toMatchObject({ code: 'aborted' });
  expect(harness.reddit.requests).toEqual([]);
});

test.each([{ type: 'rateLimit' }, { type: 'status', status: 401 }] as const)(
  'a write that got %j is not repeated after sendSignal aborts',
  async (rule) => {
    const { api } = harness.connectAccount(FIXTURE);
    const controller = new AbortController();
    void harness.reddit.addFault(rule).matched.then(() => controller.abort());

    await expect(
      api.updateEntity(ACCOUNT_ID, CAMPAIGN, PAUSE, { sendSignal: controller.signal }),
    ).rejects.toMatchObject({ code: 'aborted' });
    expect(harness.reddit.getEntity('c1')).toMatchObject({ configured_status: 'ACTIVE' });
  },
);

import { setUpSimulator } from './setUpSimulator';

const simulator = setUpSimulator();

beforeEach(() => {
  const campaigns = [
    { id: 'c1', adGroups: [{ id: 'g1', bid_type: 'CPM', ads: [{ id: 'ad1' }] }] },
    { id: 'c2', is_campaign_budget_optimization: true, goal_type: 'LIFETIME_SPEND', adGroups: [{ id: 'g2' }] },
  ];
  simulator.reddit.addLogin({ id: 'shop', accounts: [{ campaigns }] });
});

test('effective_status follows a pause after the lag, on children too', async () => {
  const { data } = await simulator.fetchJson('shop', 'PATCH', '/campaigns/c1', { configured_status: 'PAUSED' });
  simulator.clock.advanceTime(120_000);

  expect(data).toMatchObject({ configured_status: 'PAUSED', effective_status: 'ACTIVE' });
  expect(simulator.reddit.getEntity('ad1')).toMatchObject({
    configured_status: 'ACTIVE',
    effective_status: 'CAMPAIGN_PAUSED',
  });
});

test('a write adds a history entry', async () => {
  await simulator.sendRequest('shop', 'PATCH', '/ad_groups/g1', { goal_value: 5_000_000 });

  expect((await simulator.fetchJson('shop', 'POST', '/ad_accounts/a2_shop1/history', {})).data).toMatchObject([
    {
      cause: { reddit_username: 'shop', changed_at: '2026-03-13T14:30:00Z' },
      change: { entity_id: 'g1', field_name: 'goal_value', before_value: '100000000', after_value: '5000000' },
    },
  ]);
});

test.each([
  ['/ad_groups/g1', { goal_value: 4_990_000 }, 'Daily budget must be at least $5.00.'],
  ['/ad_groups/g1', { bid_value: 3_490_000 }, 'CPM bid must be between $3.50 and $100.00.'],
  ['/ad_groups/g1', { goal_type: 'LIFETIME_SPEND' }, 'Unrecognized key: "goal_type"'],
  ['/ad_groups/g2', { goal_value: 50_000_000 }, 'The budget and bid are set on its campaign.'],
  ['/campaigns/c2', { bid_value: 1_000_000 }, 'A bid cannot be set with the lowest cost strategy.'],
  ['/campaigns/c2', { spend_cap: 50_000_000 }, 'A spend cap cannot be combined with a lifetime campaign budget.'],
])('refuses PATCH %s with %j', async (path, data, message) => {
  const { error } = await simulator.fetchJson('shop', 'PATCH', path, data);

  expect(error).toMatchObject({ code: 400, fields: [{ message }] });
});

test.each([
  ['PUT', 'shop', 'PUT', '/campaigns/c1'],
  ['an account-scoped path', 'shop', 'PATCH', '/ad_accounts/a2_shop1/campaigns/c1'],
  ['an entity of another login', 'empty', 'PATCH', '/campaigns/c1'],
])('answers %s with 404', async (_, loginId, method, path) => {
  expect((await simulator.sendRequest(loginId, method, path, { configured_status: 'PAUSED' })).status).toBe(404);
});

test('a read-only login gets 403', async () => {
  const path = `/campaigns/${simulator.reddit.listEntities('a2_analyst1').campaigns[0].id}`;

  expect((await simulator.sendRequest('analyst', 'PATCH', path, { configured_status: 'PAUSED' })).status).toBe(403);
});

import { DAY_MS, HOUR_MS } from '@/core/dates';
import { getAlertSettingsStore } from '@/lib/alerts/alertSettingsStore';

import { buildLogin, createProServices, listTitles, NEARLY_SPENT, REJECTION, todayAt, yesterdayAt } from './shopLogin';

function updateSettings({ runtime }, changes) {
  return getAlertSettingsStore(runtime, runtime.store.getState().session).updateSettings(changes);
}

const runTask = (app) => app.services.alerts.runBackgroundCheck();

describe('budget nearly spent', () => {
  test('names the account, the entity and the figures, and offers Pause', async () => {
    const app = await createProServices({ login: buildLogin({}, NEARLY_SPENT) });
    await runTask(app);
    expect(app.services.alerts.notifications).toMatchObject([
      {
        title: 'Cafe fans is at 92%',
        body: 'Cafe · $92.00 of $100.00 today',
        target: { accountId: 'cafe', entity: { type: 'adGroup', id: 'cafe-g' }, canPause: true },
      },
    ]);
  });

  test('uses the user’s threshold', async () => {
    const app = await createProServices({ login: buildLogin(NEARLY_SPENT) });
    await updateSettings(app, { budgetThresholdPct: 95 });
    await runTask(app);
    expect(listTitles(app)).toEqual([]);
  });

  test('fires once per account-local day', async () => {
    const app = await createProServices({ login: buildLogin(NEARLY_SPENT) });
    await runTask(app);
    await runTask(app);
    app.services.clock.advanceTime(DAY_MS);
    app.reddit.addRecords('shop-a', [{ hour: '2026-06-18T09:00:00Z', spend: 97e6, impressions: 500 }]);
    await runTask(app);
    expect(listTitles(app)).toEqual(['Shop fans is at 92%', 'Shop fans is at 97%']);
  });

  test('four budgets of one account become one summary, which is not repeated', async () => {
    const adGroups = ['A', 'B', 'C', 'D'].map((name) => ({ name, goal_value: 100e6, ...NEARLY_SPENT }));
    const app = await createProServices({ login: buildLogin({ campaign: { adGroups } }) });
    await runTask(app);
    await runTask(app);
    expect(listTitles(app)).toEqual(['Shop has 4 new alerts']);
  });
});

const JUMP = {
  records: [
    { hour: yesterdayAt(9), spend: 20e6, impressions: 50 },
    { hour: todayAt(9), spend: 30e6, impressions: 50 },
    { hour: todayAt(13), spend: 1e6, impressions: 5 },
  ],
};

test('a spend jump states the spend up to the cutoff on both days', async () => {
  const app = await createProServices({ login: buildLogin(JUMP) });
  await runTask(app);
  expect(app.services.alerts.notifications).toMatchObject([
    {
      title: 'Shop sale is spending 50% more',
      body: 'Shop · $30.00 today, against $20.00 in the same hours yesterday',
      target: { entity: { type: 'campaign', id: 'shop-c' }, canPause: true },
    },
  ]);
});

test.each([
  ['budgetEnabled', NEARLY_SPENT, {}],
  ['jumpEnabled', JUMP, {}],
  ['rejectedEnabled', {}, REJECTION],
  ['stoppedEnabled', {}, { effective_status: 'PENDING_BILLING_INFO' }],
])('turning off %s suppresses its kind', async (toggle, shopOptions, adChanges) => {
  const app = await createProServices({ login: buildLogin(shopOptions) });
  await updateSettings(app, { [toggle]: false });
  await runTask(app);
  app.reddit.changeEntity('shop-a', adChanges);
  await runTask(app);
  expect(listTitles(app)).toEqual([]);
});

describe('stopped delivering', () => {
  const records = [
    { hour: yesterdayAt(9), spend: 10e6, impressions: 400 },
    { hour: todayAt(3), spend: 5e6, impressions: 200 },
  ];

  /** The first check is at 14:30, and the second at 20:30, when the six hours from 08:00 have no impressions. */
  async function checkBeforeAndAfter(shopOptions, changeReddit = () => undefined) {
    const app = await createProServices({ login: buildLogin({ records, ...shopOptions }) });
    await runTask(app);
    changeReddit(app.reddit);
    app.services.clock.advanceTime(6 * HOUR_MS);
    await runTask(app);
    return app;
  }

  test('reports six hours without impressions', async () => {
    const app = await checkBeforeAndAfter({});
    expect(app.services.alerts.notifications).toMatchObject([
      {
        title: 'Shop sale stopped delivering',
        body: 'Shop · No impressions for 6 hours, against at least 400 in those hours yesterday',
        target: { canPause: false },
      },
    ]);
  });

  test('reports a hold with its cause', async () => {
    const app = await checkBeforeAndAfter({}, (reddit) =>
      reddit.changeEntity('shop-c', { effective_status: 'PENDING_BILLING_INFO' }),
    );
    expect(app.services.alerts.notifications).toMatchObject([{ body: 'Shop · Held: billing details missing' }]);
  });

  test.each(['shop-c', 'shop-g', 'shop-a'])('reports nothing when the user paused %s', async (entityId) => {
    const app = await checkBeforeAndAfter({}, (reddit) =>
      reddit.changeEntity(entityId, { configured_status: 'PAUSED' }),
    );
    expect(listTitles(app)).toEqual([]);
  });

  test.each([
    [15e6, []],
    [500e6, ['Shop sale stopped delivering']],
  ])('with 15 spent of a spend cap of %i, posts %j', async (spendCap, expectedTitles) => {
    expect(listTitles(await checkBeforeAndAfter({ campaign: { spend_cap: spendCap } }))).toEqual(expectedTitles);
  });

  test('reports a stop at the next check when its lifetime spend could not be read', async () => {
    const app = await checkBeforeAndAfter({ campaign: { spend_cap: 500e6 } }, (reddit) =>
      reddit.addFault({ path: 'shop/reports', skip: 1, type: 'status', status: 500 }),
    );
    expect(listTitles(app)).toEqual([]);
    await runTask(app);
    expect(listTitles(app)).toEqual(['Shop sale stopped delivering']);
  });

  const weekdays = [1, 2, 3, 4, 5].map((day) => ({ start_day: day, start_hour: 0, end_day: day, end_hour: 23 }));

  test.each([
    ['a weekday-only ad group raises no alert on Saturday', weekdays, []],
    ['the same ad group without a schedule raises one', null, ['Shop sale stopped delivering']],
  ])('%s', async (_title, schedule, expectedTitles) => {
    const fridayRecords = [{ hour: '2026-06-19T09:00:00Z', spend: 10e6, impressions: 400 }];
    const login = buildLogin({ records: fridayRecords, adGroup: { schedule } });
    const app = await createProServices({ login, currentTime: '2026-06-19T14:30:00Z' });
    await runTask(app);
    app.services.clock.setCurrentTime('2026-06-20T20:30:00Z');
    await runTask(app);
    expect(listTitles(app)).toEqual(expectedTitles);
  });
});

import { DAY_MS } from '@/core/dates';
import { FREE_ENTITLEMENT } from '@/core/services/billing';
import { getUnexpiredFigures } from '@/core/widgetSnapshot';
import { findAccount } from '@/features/alerts/api/findAccount';
import { disconnectLogin } from '@/lib/session/endSession';
import { selectAccount } from '@/lib/session/selectAccount';
import { waitForWidgetUpdates } from '@/lib/widgets/widgetQueue';
import { buildLogin, createProServices, NEARLY_SPENT, todayAt } from '@/test/alerts/shopLogin';

async function createCheckedServices() {
  const app = await createProServices({ login: buildLogin(NEARLY_SPENT) });
  await app.services.alerts.runBackgroundCheck();
  return app;
}

test('a headless check ends only after a slow store has the selected account’s figures', async () => {
  const app = (await createProServices({ login: buildLogin(NEARLY_SPENT) })).relaunch();
  const { widgetStore } = app.services;
  const { writeSnapshot } = widgetStore;
  widgetStore.writeSnapshot = (snapshot) =>
    new Promise((resolve) => setTimeout(resolve, 200)).then(() => writeSnapshot(snapshot));
  await app.services.alerts.runBackgroundCheck();
  expect(widgetStore.snapshot.figures).toMatchObject({
    accountName: 'Shop',
    spendText: '$92.00',
    needsYouText: '1 needs you',
    items: [{ title: 'Shop fans' }],
  });
});

test('a later check replaces the figures', async () => {
  const app = await createCheckedServices();
  app.reddit.addRecords('shop-a', [{ hour: todayAt(13), spend: 3e6 }]);
  await app.services.alerts.runBackgroundCheck();
  expect(app.services.widgetStore.snapshot.figures.spendText).toBe('$95.00');
});

test('a headless launch without a cache or a network keeps the figures', async () => {
  const app = await createCheckedServices();
  await app.services.database.runStatement('DELETE FROM cache');
  app.setOffline(true);
  await app.relaunch().services.alerts.runBackgroundCheck();
  expect(app.services.widgetStore.snapshot.figures.spendText).toBe('$92.00');
});

test('yesterday’s cached spend is not shown after a launch on the next day', async () => {
  const app = await createCheckedServices();
  const { alerts, clock, widgetStore } = app.services;
  clock.advanceTime(DAY_MS);
  app.setOffline(true);
  app.relaunch();
  await alerts.runBackgroundCheck();
  expect(getUnexpiredFigures(widgetStore.snapshot, clock.getCurrentTime().getTime())).toBeNull();
  expect(widgetStore.snapshot.message.title).toBe('Out of date');
});

test('switching to an account that has not loaded removes the other account’s figures', async () => {
  const app = await createProServices({ login: buildLogin(NEARLY_SPENT) });
  app.reddit.addFault({ path: 'cafe/', type: 'status', status: 500, count: Infinity });
  await app.services.alerts.runBackgroundCheck();
  await selectAccount(app.runtime, await findAccount(app.runtime, 'cafe'));
  await waitForWidgetUpdates(app.runtime);
  expect(app.services.widgetStore.snapshot).toMatchObject({ figures: null, message: { title: 'No figures yet' } });
});

test('a check after Pro has ended replaces the figures with the upgrade prompt', async () => {
  const app = await createCheckedServices();
  app.services.backend.entitlement = FREE_ENTITLEMENT;
  app.services.clock.advanceTime(31 * DAY_MS);
  await app.relaunch().services.alerts.runBackgroundCheck();
  expect(app.services.widgetStore.snapshot).toMatchObject({ figures: null, message: { title: 'Widgets need Pro' } });
});

test('an update that began before Disconnect does not restore a snapshot', async () => {
  const app = await createCheckedServices();
  const { widgetStore } = app.services;
  let finishRead;
  const readStarted = new Promise((resolve) => {
    jest.spyOn(widgetStore, 'readSnapshot').mockImplementationOnce(() => {
      const { snapshot } = widgetStore;
      resolve();
      return new Promise((resolveRead) => (finishRead = () => resolveRead(snapshot)));
    });
  });
  await selectAccount(app.runtime, await findAccount(app.runtime, 'cafe'));
  await readStarted;
  await disconnectLogin(app.runtime);
  const writeSnapshot = jest.spyOn(widgetStore, 'writeSnapshot');
  finishRead();
  await waitForWidgetUpdates(app.runtime);
  expect(writeSnapshot).not.toHaveBeenCalled();
  expect(widgetStore.snapshot).toBeNull();
});

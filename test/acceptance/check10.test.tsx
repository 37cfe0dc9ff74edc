import { act } from '@testing-library/react-native';

import { DAY_MS } from '@/core/dates';
import { renderCheckedApp } from '@/test/alerts/renderCheckedApp';
import { listTitles, REJECTION } from '@/test/alerts/shopLogin';

async function renderWithNewRejection() {
  const app = await renderCheckedApp();
  app.reddit.changeEntity('shop-a', REJECTION);
  return app;
}

const runTask = (app) => act(() => app.services.alerts.runBackgroundCheck());

test('check 10: two runs of the background task post one notification for a newly rejected ad', async () => {
  const app = await renderWithNewRejection();
  await runTask(app);
  await runTask(app);
  expect(listTitles(app)).toEqual(['Shop video was rejected']);
});

test('check 10: two overlapping runs post one notification', async () => {
  const app = await renderWithNewRejection();
  const { runBackgroundCheck } = app.services.alerts;
  await act(() => Promise.all([runBackgroundCheck(), runBackgroundCheck()]));
  expect(listTitles(app)).toEqual(['Shop video was rejected']);
});

test('check 10: a run on the next day, after a restart, does not repeat the notification', async () => {
  const app = await renderWithNewRejection();
  await runTask(app);
  app.services.clock.advanceTime(DAY_MS);
  await runTask(await app.restart());
  expect(listTitles(app)).toEqual(['Shop video was rejected']);
});

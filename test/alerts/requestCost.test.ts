import { buildAccount, createProServices, listReportAccountIds } from './shopLogin';

function buildAgency(accountCount) {
  const records = [{ hour: '2026-06-17T13:00:00Z', spend: 1e6, impressions: 10 }];
  const accounts = Array.from({ length: accountCount }, (_, index) => buildAccount(`a${index}`, 'Shop', { records }));
  return { id: 'owner', accounts };
}

const countRateLimited = ({ reddit }) => reddit.requests.filter(({ status }) => status === 429).length;

test('a check of 40 typical accounts takes 40 reports and no wait', async () => {
  const app = await createProServices({ login: 'agency' });
  await app.services.alerts.runBackgroundCheck();
  expect(listReportAccountIds(app)).toHaveLength(40);
  expect(countRateLimited(app)).toBe(0);
  expect(app.services.clock.requestedDelaysMs).toEqual([]);
});

test('a check of 400 accounts requests each once, within 8 quota windows and without a 429', async () => {
  const app = await createProServices({ login: buildAgency(400) });
  const startMs = app.services.clock.getCurrentTime().getTime();
  await app.services.alerts.runBackgroundCheck();
  expect(listReportAccountIds(app)).toHaveLength(400);
  expect(new Set(listReportAccountIds(app)).size).toBe(400);
  expect(countRateLimited(app)).toBe(0);
  expect(Math.floor((app.services.clock.getCurrentTime().getTime() - startMs) / 60_000) + 1).toBe(8);
});

test('a check that is ended at the quota limit resumes with the accounts that it did not reach', async () => {
  const app = await createProServices({ login: buildAgency(100) });
  const { alerts, clock } = app.services;

  async function runUntilQuotaLimit(launch) {
    const quotaWait = new Promise((resolve) => {
      clock.waitFor = (_delayMs, signal) => {
        resolve();
        return new Promise((endWait) => signal.addEventListener('abort', endWait));
      };
    });
    const check = alerts.runBackgroundCheck();
    await quotaWait;
    // The accounts that received their report store their progress before the process ends.
    await new Promise((resolve) => setImmediate(resolve));
    const nextLaunch = launch.relaunch();
    await check;
    clock.advanceTime(60_000);
    return nextLaunch;
  }

  const secondLaunch = await runUntilQuotaLimit(app);
  expect(listReportAccountIds(app)).toHaveLength(50);
  await runUntilQuotaLimit(secondLaunch);
  expect(new Set(listReportAccountIds(app)).size).toBe(100);
});

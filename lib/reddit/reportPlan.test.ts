import { createReportPlan } from './reportPlan';

const NOW_MS = Date.UTC(2026, 5, 17, 12);

test.each([
  ['a week that ends today', '2026-06-11', '2026-06-17', 'Europe/Amsterdam', ['campaign']],
  ['a single day', '2026-06-17', '2026-06-17', 'Europe/Amsterdam', ['campaign', 'date']],
  ['a week that ended yesterday', '2026-06-10', '2026-06-16', 'Europe/Amsterdam', ['campaign', 'date']],
  ['a week in a half-hour zone', '2026-06-11', '2026-06-17', 'Asia/Kolkata', ['campaign', 'date']],
])('%s (%s to %s, %s) has the breakdowns %j', (_title, firstDate, lastDate, timeZone, breakdowns) => {
  expect(
    createReportPlan({ window: { firstDate, lastDate }, breakdowns: ['campaign'] }, timeZone, NOW_MS).breakdowns,
  ).toEqual(breakdowns);
});

test('the request for a 23-hour day spans 23 hours', () => {
  const window = { firstDate: '2026-03-29', lastDate: '2026-03-29' };

  expect(createReportPlan({ window, breakdowns: [] }, 'Europe/Amsterdam', NOW_MS)).toMatchObject({
    startsAt: '2026-03-28T23:00:00Z',
    endsAt: '2026-03-29T22:00:00Z',
  });
});

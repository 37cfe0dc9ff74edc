import { HOUR_MS } from './dates';
import { ZERO_METRICS } from './metrics';
import { estimateBudgetExhaustionMs, getMonthPacing, getPacingWindow } from './pacing';

function buildDays(amounts) {
  return amounts.map((spendMicro) => ({ ...ZERO_METRICS, spendMicro, date: '' }));
}

function buildHours(amounts) {
  return Array.from({ length: 24 }, (_, index) => ({
    ...ZERO_METRICS,
    spendMicro: amounts[index] ?? 0,
    hourStartMs: index * HOUR_MS,
  }));
}

test.each([
  ['2027-01-03', '2026-12-27'],
  ['2027-01-31', '2027-01-01'],
])('getPacingWindow on %s starts on %s', (today, expected) => {
  expect(getPacingWindow(today).firstDate).toBe(expected);
});

describe('getMonthPacing', () => {
  const days = buildDays([70, 70, 70, 70, 70, 140, 210, 40]);

  test('excludes the previous month from the month so far', () => {
    expect(getMonthPacing(days, '2027-02-03').monthToDateMicro).toBe(390);
  });

  test('projects today and the remaining days at the seven-day average', () => {
    // 350 on February 1 and 2, and 100 on each of the other 26 days.
    expect(getMonthPacing(days, '2027-02-03').projectedMicro).toBe(2950);
  });

  test("keeps today's spend when it exceeds the average", () => {
    expect(getMonthPacing(buildDays([10, 10, 10, 10, 10, 10, 10, 50]), '2027-02-01').projectedMicro).toBe(320);
  });

  test('returns no projection from four days with spend', () => {
    expect(getMonthPacing(buildDays([0, 0, 0, 70, 70, 70, 70, 40]), '2027-02-03').projectedMicro).toBeNull();
  });
});

describe('estimateBudgetExhaustionMs', () => {
  const cutoffMs = 4 * HOUR_MS;
  const nowMs = 4.5 * HOUR_MS;

  test('extends the pace of the last three whole hours', () => {
    expect(estimateBudgetExhaustionMs(buildHours([20, 10, 10, 10, 2]), 100, cutoffMs, nowMs)).toBe(9 * HOUR_MS);
  });

  test.each([
    ['the budget lasts the day', [1, 1, 1, 1]],
    ['the budget is spent', [25, 25, 25, 25]],
    ['one of the three hours has no spend', [20, 10, 0, 10]],
  ])('returns null when %s', (_, amounts) => {
    expect(estimateBudgetExhaustionMs(buildHours(amounts), 100, cutoffMs, nowMs)).toBeNull();
  });

  test('returns null before three whole hours have passed', () => {
    expect(estimateBudgetExhaustionMs(buildHours([20, 20, 20]), 100, 2 * HOUR_MS, nowMs)).toBeNull();
  });
});

import { compareSpendAtCutoff, getHourlyCutoffMs } from './hourlySpend';
import { ZERO_METRICS } from './metrics';

function buildRow(hour, spendMicro) {
  return { ...ZERO_METRICS, hourStartMs: Date.parse(hour), spendMicro };
}

describe('getHourlyCutoffMs', () => {
  const nowMs = Date.parse('2026-03-10T14:30:00Z');

  test('returns the start of the newest hour with data', () => {
    const rows = [buildRow('2026-03-10T12:00:00Z', 5), buildRow('2026-03-10T13:00:00Z', 0)];
    expect(getHourlyCutoffMs(rows, nowMs)).toBe(Date.parse('2026-03-10T12:00:00Z'));
  });

  test('returns six hours ago when the data is older', () => {
    expect(getHourlyCutoffMs([buildRow('2026-03-10T03:00:00Z', 5)], nowMs)).toBe(Date.parse('2026-03-10T08:30:00Z'));
  });
});

describe('compareSpendAtCutoff', () => {
  test('counts only the whole hours before the cutoff on both days', () => {
    const rows = [
      buildRow('2026-03-09T01:00:00Z', 10),
      buildRow('2026-03-09T02:00:00Z', 100),
      buildRow('2026-03-10T01:00:00Z', 15),
      buildRow('2026-03-10T02:00:00Z', 3),
    ];
    expect(compareSpendAtCutoff(rows, Date.parse('2026-03-10T02:30:00Z'), '2026-03-10', 'UTC')).toEqual({
      todayMicro: 15,
      yesterdayMicro: 10,
    });
  });

  test('compares elapsed hours, not wall-clock hours, on a daylight-saving day', () => {
    // At 04:00 in Amsterdam three hours have elapsed. Yesterday's fourth hour starts at 02:00 UTC.
    const rows = [buildRow('2026-03-28T01:00:00Z', 10), buildRow('2026-03-28T02:00:00Z', 100)];
    const cutoffMs = Date.parse('2026-03-29T02:00:00Z');
    expect(compareSpendAtCutoff(rows, cutoffMs, '2026-03-29', 'Europe/Amsterdam').yesterdayMicro).toBe(10);
  });

  test('counts nothing when the cutoff is before midnight', () => {
    const rows = [buildRow('2026-03-09T01:00:00Z', 10)];
    expect(compareSpendAtCutoff(rows, Date.parse('2026-03-09T23:00:00Z'), '2026-03-10', 'UTC').yesterdayMicro).toBe(0);
  });
});

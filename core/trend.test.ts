import { ZERO_METRICS } from './metrics';
import { getDailyPoints, getHourlyPoints } from './trend';

test('getDailyPoints returns zero for a date without a row', () => {
  const rows = [{ ...ZERO_METRICS, spendMicro: 7, date: '2026-03-10' }];
  const points = getDailyPoints(rows, { firstDate: '2026-03-09', lastDate: '2026-03-11' });
  expect(points.map((point) => point.spendMicro)).toEqual([0, 7, 0]);
});

test.each([
  ['2026-03-29', 23],
  ['2026-10-25', 25],
])('getHourlyPoints on %s in Amsterdam returns %i points', (date, expected) => {
  expect(getHourlyPoints([], date, 'Europe/Amsterdam')).toHaveLength(expected);
});

test('getHourlyPoints puts the first UTC hour of a half-hour zone at index 0', () => {
  const rows = [{ ...ZERO_METRICS, spendMicro: 7, hourStartMs: Date.parse('2026-03-10T19:00:00Z') }];
  expect(getHourlyPoints(rows, '2026-03-11', 'Asia/Kolkata')[0].spendMicro).toBe(7);
});

import { adjustByPercent, isLargeIncrease } from './amountChanges';

test.each([
  [100_000_000, 199_990_000, false],
  [100_000_000, 200_000_000, true],
  [100_000_000, null, true],
  [null, 500_000_000, false],
])('a change from %p to %p is a large increase: %p', (oldMicro, newMicro, expected) => {
  expect(isLargeIncrease({ field: 'spendCapMicro', oldMicro, newMicro })).toBe(expected);
});

test.each([
  [100_000_000, 25, 'USD', 125_000_000],
  [33_330_000, -10, 'USD', 30_000_000],
  [1_005_000_000, 10, 'JPY', 1_106_000_000],
])('adjusts %d by %d percent to a whole minor unit of %s', (amountMicro, changePct, currency, expected) => {
  expect(adjustByPercent(amountMicro, changePct, currency)).toBe(expected);
});

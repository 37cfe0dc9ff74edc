import { applyPolicy, countResponse } from './quotaUsage';

const USAGE = { remainingCount: 20, resetAtMs: 60_000, isReported: true };
const createPolicy = (remainingCount: number, resetDelayMs: number) => ({
  name: 'reports',
  remainingCount,
  resetDelayMs,
});

test('a late response from the same window does not raise the remaining count', () => {
  expect(applyPolicy(USAGE, createPolicy(35, 55_000), 10_000)).toEqual(USAGE);
});

test('a response from the next window replaces the usage', () => {
  expect(applyPolicy(USAGE, createPolicy(59, 60_000), 59_500)).toEqual({
    remainingCount: 59,
    resetAtMs: 119_500,
    isReported: true,
  });
});

test('a late response from the previous window is ignored', () => {
  expect(applyPolicy(USAGE, createPolicy(0, 1000), 2000)).toEqual(USAGE);
});

test('a reported count replaces a local one', () => {
  expect(applyPolicy({ ...USAGE, isReported: false }, createPolicy(50, 5000), 0)).toEqual({
    remainingCount: 50,
    resetAtMs: 5000,
    isReported: true,
  });
});

test('a response without a policy starts a local window of one minute', () => {
  expect(countResponse(null, 60, 1000)).toEqual({ remainingCount: 59, resetAtMs: 61_000, isReported: false });
});

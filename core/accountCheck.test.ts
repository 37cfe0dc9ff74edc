import { getAccountCheck, getCheckProgress } from './accountCheck';

const account = { id: 'shop' };
const summary = { status: 'ready', isOutdated: false, refreshError: null, value: { isPartial: false } };
const outdatedSummary = { ...summary, isOutdated: true };
const unrefreshedSummary = { ...summary, refreshError: new Error('request failed') };

test.each([
  ['a missing summary', 'pending', undefined, false],
  ['a current summary', 'checked', summary, false],
  ['an error', 'failed', { status: 'error' }, false],
  ['a summary whose refresh failed', 'failed', unrefreshedSummary, false],
  ['a summary of today while offline', 'checked', unrefreshedSummary, true],
  ['a summary of an earlier date', 'pending', outdatedSummary, false],
  ['a summary of an earlier date while offline', 'failed', outdatedSummary, true],
])('%s has the status %s', (_, expectedStatus, loadable, isOffline) => {
  expect(getAccountCheck(account, loadable, isOffline).status).toBe(expectedStatus);
});

test('an unreadable account counts as failed', () => {
  expect(getCheckProgress([{ account, status: 'checked', summary }], 1)).toMatchObject({
    accountCount: 2,
    failedCount: 1,
    hasAllItems: false,
  });
});

test('a partial summary means that items can be missing', () => {
  const partialSummary = { ...summary, value: { isPartial: true } };

  expect(getCheckProgress([{ account, status: 'checked', summary: partialSummary }], 0).hasAllItems).toBe(false);
});

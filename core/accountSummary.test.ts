import { ACCOUNT, buildStructure } from '@/test/helpers/entityFixtures';

import { summarizeAccount } from './accountSummary';
import { sumAccountMetrics } from './metrics';

const FAILED = { status: 'error', error: new Error('request failed') };

function buildLoaded(value, fields = {}) {
  return {
    status: 'ready',
    value,
    accountDate: '2026-03-10',
    fetchedAtMs: 2,
    isOutdated: false,
    refreshError: null,
    ...fields,
  };
}

function summarizeSources(sources) {
  return summarizeAccount(ACCOUNT, {
    structure: buildLoaded(buildStructure()),
    todayMetrics: buildLoaded(sumAccountMetrics([])),
    funding: buildLoaded('servable'),
    ...sources,
  });
}

test('is complete when every source has loaded', () => {
  expect(summarizeSources({}).value.isPartial).toBe(false);
});

test('fails when the report failed', () => {
  expect(summarizeSources({ todayMetrics: FAILED }).status).toBe('error');
});

test('is partial when an entity is unreadable', () => {
  expect(summarizeSources({ structure: buildLoaded(buildStructure({ unreadableCount: 1 })) }).value.isPartial).toBe(
    true,
  );
});

test('is partial when a required funding read failed', () => {
  expect(summarizeSources({ funding: FAILED }).value.isPartial).toBe(true);
});

test('is loading while an empty list waits for the funding read', () => {
  expect(summarizeSources({ funding: { status: 'loading' } }).status).toBe('loading');
});

test('has the date of its older source', () => {
  const todayMetrics = buildLoaded(sumAccountMetrics([]), {
    fetchedAtMs: 1,
    accountDate: '2026-03-09',
    isOutdated: true,
  });
  expect(summarizeSources({ todayMetrics })).toMatchObject({ accountDate: '2026-03-09', isOutdated: true });
});

import { HOUR_MS } from '@/core/dates';
import { sumAccountMetrics, ZERO_METRICS } from '@/core/metrics';
import { ACCOUNT, buildStructure } from '@/test/helpers/entityFixtures';

const TODAY_START_MS = Date.parse('2026-06-17T00:00:00Z');

/** `hourIndex` counts from today's midnight, so yesterday's hours are -24 to -1. */
export function getHourMs(hourIndex) {
  return TODAY_START_MS + hourIndex * HOUR_MS;
}

export function buildRow(hourIndex, fields) {
  return { ...ZERO_METRICS, campaignId: 'c1', adGroupId: 'g1', hourStartMs: getHourMs(hourIndex), ...fields };
}

/** The account at 14:30. An unlisted campaign delivers in the current hour, which puts the cutoff at 14:00. */
export function buildCheckedAccount({ rows = [], fundingStatus = null, ...structureFields } = {}) {
  const hourlyRows = [...rows, buildRow(14, { campaignId: 'unlisted', adGroupId: 'unlisted', impressions: 1 })];
  return {
    account: ACCOUNT,
    accountDate: '2026-06-17',
    fetchedAtMs: getHourMs(14.5),
    structure: buildStructure(structureFields),
    hourlyRows,
    todayMetrics: sumAccountMetrics(hourlyRows.filter((row) => row.hourStartMs >= TODAY_START_MS)),
    fundingStatus,
  };
}

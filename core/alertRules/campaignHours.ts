import type { ReportRow } from '../adsApi';
import { HOUR_MS } from '../dates';
import { getHourlyCutoffMs } from '../hourlySpend';
import type { CheckedAccount } from './types';

export function groupRowsByCampaignId(rows: readonly ReportRow[]): Map<string | undefined, ReportRow[]> {
  const rowsByCampaignId = new Map<string | undefined, ReportRow[]>();
  for (const row of rows) {
    const campaignRows = rowsByCampaignId.get(row.campaignId) ?? [];
    campaignRows.push(row);
    rowsByCampaignId.set(row.campaignId, campaignRows);
  }
  return rowsByCampaignId;
}

export const STOP_HOUR_COUNT = 6;

/** Returns the start of the whole hours before the cutoff in which a stopped campaign has no impressions. */
export function getStopWindowStartMs({ hourlyRows, fetchedAtMs }: CheckedAccount): number {
  return (Math.floor(getHourlyCutoffMs(hourlyRows, fetchedAtMs) / HOUR_MS) - STOP_HOUR_COUNT) * HOUR_MS;
}

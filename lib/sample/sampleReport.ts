import type { ReportQuery, ReportRow } from '@/core/adsApi';
import { getAccountDate, getDayEndMs, getDayStartMs, listWindowDates } from '@/core/dates';
import { sumMetrics } from '@/core/metrics';
import { REPORT_ROW_KEYS } from '@/lib/reddit/reportBreakdowns';

import { listHourlyMetrics, type SampleDay } from './hourlyMetrics';
import type { SampleAccount } from './sampleAccount';

function listHourlyRows(sample: SampleAccount, { window, entity }: ReportQuery, nowMs: number): ReportRow[] {
  const { timeZone } = sample.account;
  const today = getAccountDate(new Date(nowMs), timeZone);
  const ads = sample.ads.filter((ad) => !entity || [ad.campaignId, ad.adGroupId, ad.id].includes(entity.id));
  return listWindowDates(window)
    .filter((date) => date <= today)
    .flatMap((date) => {
      const day: SampleDay = { startMs: getDayStartMs(date, timeZone), endMs: getDayEndMs(date, timeZone) };
      return ads.flatMap((ad) =>
        listHourlyMetrics(ad, day, sample.startedAtMs, nowMs).map((metrics) => ({
          ...metrics,
          date,
          campaignId: ad.campaignId,
          adGroupId: ad.adGroupId,
          adId: ad.id,
        })),
      );
    });
}

export function createSampleReport(sample: SampleAccount, query: ReportQuery, nowMs: number): ReportRow[] {
  const rowKeys = query.breakdowns.map((breakdown) => REPORT_ROW_KEYS[breakdown]);
  const groups = new Map<string, ReportRow[]>();
  for (const row of listHourlyRows(sample, query, nowMs)) {
    const groupKey = rowKeys.map((key) => row[key]).join(' ');
    const group = groups.get(groupKey) ?? [];
    group.push(row);
    groups.set(groupKey, group);
  }
  return [...groups.values()].map((rows) => ({
    ...Object.fromEntries(rowKeys.map((key) => [key, rows[0]?.[key]])),
    ...sumMetrics(rows),
  }));
}

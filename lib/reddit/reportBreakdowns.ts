import type { ReportBreakdown, ReportRow } from '@/core/adsApi';

/** The key under which a row holds the value of each breakdown. */
export const REPORT_ROW_KEYS = {
  campaign: 'campaignId',
  adGroup: 'adGroupId',
  ad: 'adId',
  date: 'date',
  hour: 'hourStartMs',
  community: 'community',
} as const satisfies Record<ReportBreakdown, keyof ReportRow>;

/** Returns the metrics of `row` with only the keys of `breakdowns`. */
export function selectBreakdowns(row: ReportRow, breakdowns: ReportBreakdown[]): ReportRow {
  const { spendMicro, impressions, clicks, conversions } = row;
  const keys = breakdowns.map((breakdown) => REPORT_ROW_KEYS[breakdown]).filter((key) => row[key] !== undefined);
  return { ...Object.fromEntries(keys.map((key) => [key, row[key]])), spendMicro, impressions, clicks, conversions };
}

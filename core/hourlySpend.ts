import type { ReportRow } from './adsApi';
import { addCalendarDays, getDayStartMs, HOUR_MS } from './dates';
import type { Metrics } from './metrics';
import { sumMetrics } from './metrics';

const MAX_REPORT_LAG_MS = 6 * HOUR_MS;

/** From `startMs` up to, and excluding, `endMs`. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/**
 * Reports lag, so hourly rules count only the whole hours before this instant: the start of the account's newest hour
 * with data, or six hours before `nowMs` if that is later.
 */
export function getHourlyCutoffMs(accountRows: readonly ReportRow[], nowMs: number): number {
  return accountRows
    .filter((row) => row.spendMicro > 0 || row.impressions > 0)
    .reduce((cutoffMs, row) => Math.max(cutoffMs, row.hourStartMs ?? 0), nowMs - MAX_REPORT_LAG_MS);
}

/** Returns spans of equal length from today's and yesterday's midnight. Both are empty when the cutoff is before today. */
function getComparableSpans(
  cutoffMs: number,
  today: string,
  timeZone: string,
): { today: TimeSpan; yesterday: TimeSpan } {
  const todayStartMs = getDayStartMs(today, timeZone);
  const yesterdayStartMs = getDayStartMs(addCalendarDays(today, -1), timeZone);
  const elapsedMs = Math.max(0, Math.min(cutoffMs - todayStartMs, todayStartMs - yesterdayStartMs));
  return {
    today: { startMs: todayStartMs, endMs: todayStartMs + elapsedMs },
    yesterday: { startMs: yesterdayStartMs, endMs: yesterdayStartMs + elapsedMs },
  };
}

/** Sums the rows whose whole hour lies inside `span`. */
export function sumHoursInSpan(rows: readonly ReportRow[], { startMs, endMs }: TimeSpan): Metrics {
  return sumMetrics(
    rows.filter(
      ({ hourStartMs }) => hourStartMs !== undefined && hourStartMs >= startMs && hourStartMs + HOUR_MS <= endMs,
    ),
  );
}

export interface SpendComparison {
  todayMicro: number;
  yesterdayMicro: number;
}

/** Returns the spend of `rows` up to the cutoff, and in the same elapsed hours of yesterday. */
export function compareSpendAtCutoff(
  rows: readonly ReportRow[],
  cutoffMs: number,
  today: string,
  timeZone: string,
): SpendComparison {
  const spans = getComparableSpans(cutoffMs, today, timeZone);
  return {
    todayMicro: sumHoursInSpan(rows, spans.today).spendMicro,
    yesterdayMicro: sumHoursInSpan(rows, spans.yesterday).spendMicro,
  };
}

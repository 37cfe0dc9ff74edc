import type { ReportRow } from './adsApi';
import type { DateWindow } from './dates';
import { getDayEndMs, getDayStartMs, HOUR_MS, listWindowDates } from './dates';
import type { Metrics } from './metrics';
import { sumMetricsByKey, ZERO_METRICS } from './metrics';

export interface DailyPoint extends Metrics {
  date: string;
}

export interface HourlyPoint extends Metrics {
  hourStartMs: number;
}

export type Trend = { interval: 'date'; points: DailyPoint[] } | { interval: 'hour'; points: HourlyPoint[] };

/** Returns one point per date of `window`, oldest first. An idle day can have no row. */
export function getDailyPoints(rows: readonly ReportRow[], window: DateWindow): DailyPoint[] {
  const metricsByDate = sumMetricsByKey(rows, (row) => row.date);
  return listWindowDates(window).map((date) => ({ ...(metricsByDate[date] ?? ZERO_METRICS), date }));
}

/** Returns one point per hour of `date`: 23 or 25 on the day of a clock change. */
export function getHourlyPoints(rows: readonly ReportRow[], date: string, timeZone: string): HourlyPoint[] {
  const dayStartMs = getDayStartMs(date, timeZone);
  const hourCount = Math.ceil((getDayEndMs(date, timeZone) - dayStartMs) / HOUR_MS);
  const metricsByIndex = sumMetricsByKey(rows, ({ hourStartMs }) =>
    hourStartMs === undefined ? undefined : String(Math.floor((hourStartMs - dayStartMs) / HOUR_MS)),
  );
  return Array.from({ length: hourCount }, (_, index) => ({
    ...(metricsByIndex[index] ?? ZERO_METRICS),
    hourStartMs: dayStartMs + index * HOUR_MS,
  }));
}

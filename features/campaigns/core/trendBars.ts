import { getAccountDate } from '@/core/dates';
import type { Formatters } from '@/core/formatters';
import type { Dated } from '@/core/loadable';
import type { Metrics } from '@/core/metrics';
import type { Trend } from '@/core/trend';

export interface TrendBar {
  /** Names the bar on the axis. */
  shortLabel: string;
  /** Always includes the date, so that it stays true for a cached trend. */
  label: string;
  metrics: Metrics;
  /** True for an hour that had not begun at the time of the request. */
  isFuture: boolean;
}

export function listTrendBars(
  { value: trend, fetchedAtMs }: Dated<Trend>,
  timeZone: string,
  { formatAccountDate, formatAccountHour, formatWeekday }: Formatters,
): TrendBar[] {
  if (trend.interval === 'date') {
    return trend.points.map((point) => ({
      shortLabel: formatAccountDate(point.date),
      label: `${formatWeekday(point.date)}, ${formatAccountDate(point.date)}`,
      metrics: point,
      isFuture: false,
    }));
  }
  return trend.points.map((point) => {
    const hour = formatAccountHour(point.hourStartMs);
    return {
      shortLabel: hour,
      label: `${formatAccountDate(getAccountDate(new Date(point.hourStartMs), timeZone))}, ${hour}`,
      metrics: point,
      isFuture: point.hourStartMs > fetchedAtMs,
    };
  });
}

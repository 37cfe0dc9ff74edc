import type { ReportBreakdown, ReportQuery, ReportRow } from '@/core/adsApi';
import { getDayEndMs, getDayStartMs, HOUR_MS, MINUTE_MS } from '@/core/dates';

export interface ReportPlan {
  startsAt: string;
  endsAt: string;
  /** The breakdowns of the query, and `date` when the window cannot be enforced without it. */
  breakdowns: ReportBreakdown[];
  /** Returns null when `row` lacks the date or hour that decides it. */
  isInWindow(row: ReportRow): boolean | null;
}

/** A window that ends this soon can be over when Reddit answers, after a quota wait or with a slow device clock. */
const END_MARGIN_MS = 10 * MINUTE_MS;

function formatHour(hourIndex: number): string {
  return `${new Date(hourIndex * HOUR_MS).toISOString().slice(0, 13)}:00:00Z`;
}

/**
 * Reddit takes whole UTC hours, and may include the 24 hours after `ends_at`. The request therefore covers at least
 * the window, and the surplus is removed by hour or date. The surplus is empty, and needs no breakdown, only when the
 * window starts on a whole hour and ends in the future.
 */
export function createReportPlan({ window, breakdowns }: ReportQuery, timeZone: string, nowMs: number): ReportPlan {
  const { firstDate, lastDate } = window;
  const startMs = getDayStartMs(firstDate, timeZone);
  const endMs = getDayEndMs(lastDate, timeZone);
  const bounds = {
    startsAt: formatHour(Math.floor(startMs / HOUR_MS)),
    endsAt: formatHour(Math.ceil(endMs / HOUR_MS)),
  };

  if (breakdowns.includes('hour')) {
    return {
      ...bounds,
      breakdowns,
      isInWindow: ({ hourStartMs }) =>
        hourStartMs === undefined ? null : hourStartMs >= startMs && hourStartMs < endMs,
    };
  }
  const canHaveSurplus = startMs % HOUR_MS !== 0 || endMs < nowMs + END_MARGIN_MS;
  // For a single day the breakdown adds no rows, so it is always requested.
  if (canHaveSurplus || firstDate === lastDate || breakdowns.includes('date')) {
    return {
      ...bounds,
      breakdowns: [...new Set<ReportBreakdown>([...breakdowns, 'date'])],
      isInWindow: ({ date }) => (date === undefined ? null : date >= firstDate && date <= lastDate),
    };
  }
  return { ...bounds, breakdowns, isInWindow: () => true };
}

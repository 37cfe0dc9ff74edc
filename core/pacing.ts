import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import type { DateWindow } from './dates';
import { getTrailingWindow, HOUR_MS } from './dates';
import { sumHoursInSpan } from './hourlySpend';
import { sumMetrics } from './metrics';
import type { DailyPoint, HourlyPoint } from './trend';

const PACE_DAY_COUNT = 7;
/** A weekday-only account has five days with spend in any seven. */
const MIN_SPENDING_DAY_COUNT = 5;
const PACE_HOUR_COUNT = 3;

function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** Returns the dates that `getMonthPacing` needs: the month so far, and the last seven complete days. */
export function getPacingWindow(today: string): DateWindow {
  return getTrailingWindow(today, Math.max(getDayOfMonth(today), PACE_DAY_COUNT + 1));
}

export interface MonthPacing {
  monthToDateMicro: number;
  /** Null when fewer than five of the last seven complete days had spend. */
  projectedMicro: number | null;
}

/** `days` covers `getPacingWindow(today)`, oldest first. */
export function getMonthPacing(days: readonly DailyPoint[], today: string): MonthPacing {
  const monthToDateMicro = sumMetrics(days.slice(-getDayOfMonth(today))).spendMicro;
  const completeDays = days.slice(-PACE_DAY_COUNT - 1, -1);
  if (completeDays.filter((day) => day.spendMicro > 0).length < MIN_SPENDING_DAY_COUNT) {
    return { monthToDateMicro, projectedMicro: null };
  }
  const dailyAverageMicro = sumMetrics(completeDays).spendMicro / PACE_DAY_COUNT;
  const restOfTodayMicro = Math.max(0, dailyAverageMicro - (days.at(-1)?.spendMicro ?? 0));
  const remainingDayCount = getDaysInMonth(parseISO(today)) - getDayOfMonth(today);
  return {
    monthToDateMicro,
    projectedMicro: monthToDateMicro + restOfTodayMicro + dailyAverageMicro * remainingDayCount,
  };
}

/**
 * Returns when `budgetMicro` runs out at the pace of the last three whole hours before `cutoffMs`. Returns null when it
 * is already spent, when it lasts the day, or when one of those hours had no spend. `hours` is today's trend.
 */
export function estimateBudgetExhaustionMs(
  hours: readonly HourlyPoint[],
  budgetMicro: number,
  cutoffMs: number,
  nowMs: number,
): number | null {
  const paceHours = hours.filter((hour) => hour.hourStartMs + HOUR_MS <= cutoffMs).slice(-PACE_HOUR_COUNT);
  const lastPaceHour = paceHours[PACE_HOUR_COUNT - 1];
  if (!lastPaceHour || paceHours.some((hour) => hour.spendMicro === 0)) return null;
  if (sumMetrics(hours).spendMicro >= budgetMicro) return null;

  const countedUntilMs = lastPaceHour.hourStartMs + HOUR_MS;
  const remainingMicro = budgetMicro - sumHoursInSpan(hours, { startMs: 0, endMs: countedUntilMs }).spendMicro;
  const hourlyRateMicro = sumMetrics(paceHours).spendMicro / PACE_HOUR_COUNT;
  const exhaustionMs = Math.max(nowMs, countedUntilMs + (remainingMicro / hourlyRateMicro) * HOUR_MS);
  const dayEndMs = (hours.at(-1)?.hourStartMs ?? 0) + HOUR_MS;
  return exhaustionMs < dayEndMs ? exhaustionMs : null;
}

import { DAY_MS, getWallClockTime, MINUTE_MS } from './dates';
import { getDateTimeFormat } from './intlCache';

const TIME_OF_DAY: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
const MONTH_AND_DAY: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };

/** Reddit's days and months are Gregorian, whichever calendar `locale` defaults to. */
function formatWallClock(wallClockMs: number, options: Intl.DateTimeFormatOptions, locale: string): string {
  return getDateTimeFormat(locale, { ...options, timeZone: 'UTC', calendar: 'gregory' }).format(wallClockMs);
}

/** A cached formatter would keep the time zone that the phone had at its construction, so the offset is applied here. */
function getDeviceWallClockMs(instantMs: number): number {
  return instantMs - new Date(instantMs).getTimezoneOffset() * MINUTE_MS;
}

/** Formats the time in the phone's time zone. */
export function formatTimeOfDay(instantMs: number, locale: string): string {
  return formatWallClock(getDeviceWallClockMs(instantMs), TIME_OF_DAY, locale);
}

/** Formats the time in the phone's time zone, preceded by the date when that is not the date of `nowMs`. */
export function formatLastUpdated(instantMs: number, nowMs: number, locale: string): string {
  const wallClockMs = getDeviceWallClockMs(instantMs);
  const isSameDate = Math.floor(wallClockMs / DAY_MS) === Math.floor(getDeviceWallClockMs(nowMs) / DAY_MS);
  const timeText = formatTimeOfDay(instantMs, locale);
  return isSameDate ? timeText : `${formatWallClock(wallClockMs, MONTH_AND_DAY, locale)}, ${timeText}`;
}

/** Formats the date and year in the phone's time zone. */
export function formatFullDate(instantMs: number, locale: string): string {
  return formatWallClock(getDeviceWallClockMs(instantMs), { ...MONTH_AND_DAY, year: 'numeric' }, locale);
}

/** `date` is an account-local date as YYYY-MM-DD, as in the next two functions. */
export function formatAccountDate(date: string, locale: string): string {
  return formatWallClock(Date.parse(date), MONTH_AND_DAY, locale);
}

export function formatWeekday(date: string, locale: string): string {
  return formatWallClock(Date.parse(date), { weekday: 'short' }, locale);
}

export function formatMonthName(date: string, locale: string): string {
  return formatWallClock(Date.parse(date), { month: 'long' }, locale);
}

/** Formats the hour that contains `instantMs` in the account's `timeZone`. */
export function formatAccountHour(instantMs: number, timeZone: string, locale: string): string {
  return formatWallClock(getWallClockTime(new Date(instantMs), timeZone).getTime(), { hour: 'numeric' }, locale);
}

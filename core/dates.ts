import timeZoneAliases from './timeZoneAliases.json';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DATE_RANGES = ['TODAY', 'YESTERDAY', 'D7', 'D30'] as const;
export type DateRange = (typeof DATE_RANGES)[number];

/** Account-local calendar dates as YYYY-MM-DD, both inclusive. */
export interface DateWindow {
  firstDate: string;
  lastDate: string;
}

const wallClockFormatters = new Map<string, Intl.DateTimeFormat>();

/** Hermes rejects some valid names, such as `US/Eastern` and `Asia/Kolkata`, so each alias of the zone is tried. */
function createWallClockFormatter(timeZone: string): Intl.DateTimeFormat {
  const aliases = timeZoneAliases.find((names) => names.includes(timeZone)) ?? [];
  let lastError: unknown;
  for (const name of [timeZone, ...aliases]) {
    try {
      return new Intl.DateTimeFormat('en-US', {
        timeZone: name,
        hour12: false,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
        hour: '2-digit',
        minute: '2-digit',
      });
    } catch (error) {
      lastError = error;
    }
  }
  throw new RangeError(`timeZone must be supported by Intl, received ${timeZone}`, { cause: lastError });
}

function computeWallClockMs(instant: Date, timeZone: string): number {
  const formatter = wallClockFormatters.get(timeZone) ?? createWallClockFormatter(timeZone);
  wallClockFormatters.set(timeZone, formatter);
  const text = formatter.format(instant);
  const match = /(\d{2})\/(\d{2})\/(\d{4})\D+(\d{1,2}):(\d{2})/.exec(text);
  if (!match) throw new RangeError(`Intl output must have the form MM/DD/YYYY, hh:mm, received ${text}`);
  const [, month, day, year, hour, minute] = match;
  // The first hour of a day can be formatted as 24.
  return Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour) % 24, Number(minute));
}

/** On Hermes each `format` is a call into the platform, and every query asks for the current date at every render. */
const wallClockMsByZoneAndMinute = new Map<string, number>();
const MAX_CACHED_MINUTE_COUNT = 2000;

/**
 * Returns a date whose UTC fields equal the wall clock of `timeZone` at `instant`, to the minute.
 * Format it with `timeZone: 'UTC'`.
 */
export function getWallClockTime(instant: Date, timeZone: string): Date {
  const key = `${timeZone} ${Math.floor(instant.getTime() / MINUTE_MS)}`;
  const wallClockMs = wallClockMsByZoneAndMinute.get(key) ?? computeWallClockMs(instant, timeZone);
  if (wallClockMsByZoneAndMinute.size >= MAX_CACHED_MINUTE_COUNT) wallClockMsByZoneAndMinute.clear();
  wallClockMsByZoneAndMinute.set(key, wallClockMs);
  return new Date(wallClockMs);
}

function formatUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Returns the calendar date in `timeZone`, as YYYY-MM-DD. */
export function getAccountDate(instant: Date, timeZone: string): string {
  return formatUtcDate(getWallClockTime(instant, timeZone));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Returns the first instant of `date` in `timeZone`, also when a clock change skips or repeats midnight. */
export function getDayStartMs(date: string, timeZone: string): number {
  const utcMidnightMs = Date.parse(date);
  const candidatesMs = [utcMidnightMs - DAY_MS, utcMidnightMs + DAY_MS]
    .map((probeMs) => utcMidnightMs - (getWallClockTime(new Date(probeMs), timeZone).getTime() - probeMs))
    .filter((candidateMs) => getAccountDate(new Date(candidateMs), timeZone) === date);
  return Math.min(...candidatesMs);
}

/** Returns the first instant after `date` in `timeZone`. */
export function getDayEndMs(date: string, timeZone: string): number {
  return getDayStartMs(addCalendarDays(date, 1), timeZone);
}

/** Returns the window of `dayCount` dates that ends on `lastDate`. */
export function getTrailingWindow(lastDate: string, dayCount: number): DateWindow {
  return { firstDate: addCalendarDays(lastDate, 1 - dayCount), lastDate };
}

export function getRangeWindow(range: DateRange, today: string): DateWindow {
  switch (range) {
    case 'TODAY':
      return getTrailingWindow(today, 1);
    case 'YESTERDAY':
      return getTrailingWindow(addCalendarDays(today, -1), 1);
    case 'D7':
      return getTrailingWindow(today, 7);
    case 'D30':
      return getTrailingWindow(today, 30);
  }
}

export function listWindowDates({ firstDate, lastDate }: DateWindow): string[] {
  const dayCount = (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}

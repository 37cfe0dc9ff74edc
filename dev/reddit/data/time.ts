export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function floorToHour(instantMs: number): number {
  return Math.floor(instantMs / HOUR_MS) * HOUR_MS;
}

export function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString().replace(/\.\d+Z$/, 'Z');
}

export interface LocalHour {
  startMs: number;
  /** YYYY-MM-DD */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  hourOfDay: number;
  /** ISO 8601 with the offset of the time zone. */
  timestamp: string;
}

const zoneCaches = new Map<string, { formatter: Intl.DateTimeFormat; hours: Map<number, LocalHour> }>();

function createLocalHour(startMs: number, formatter: Intl.DateTimeFormat): LocalHour {
  const [, sign = '+', hours = '00', minutes = '00'] = /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(startMs)) ?? [];
  const offsetMs = Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  const wallClock = new Date(startMs + offsetMs);
  const wallClockText = wallClock.toISOString();
  return {
    startMs,
    date: wallClockText.slice(0, 10),
    weekday: wallClock.getUTCDay(),
    hourOfDay: wallClock.getUTCHours(),
    timestamp: `${wallClockText.slice(0, 19)}${sign}${hours}:${minutes}`,
  };
}

/** Lists the whole UTC hours that start in `[startMs, endMs)`, each labelled by its start in `timeZone`. */
export function listLocalHours(startMs: number, endMs: number, timeZone: string): LocalHour[] {
  const cache = zoneCaches.get(timeZone) ?? {
    formatter: new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
    hours: new Map<number, LocalHour>(),
  };
  zoneCaches.set(timeZone, cache);
  const hours: LocalHour[] = [];
  for (let hourMs = Math.ceil(startMs / HOUR_MS) * HOUR_MS; hourMs < endMs; hourMs += HOUR_MS) {
    const hour = cache.hours.get(hourMs) ?? createLocalHour(hourMs, cache.formatter);
    cache.hours.set(hourMs, hour);
    hours.push(hour);
  }
  return hours;
}

export function isTimeZone(name: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

import { z } from 'zod/v3';

/** A numeric id is invalid, because `JSON.parse` has already rounded one of 19 digits. */
export const idSchema = z.string().min(1);

/** Free text or an open enum. A blank or absent value is null. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || null);

const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:\.(\d+))?(?:Z|([+\u2212-])(\d\d):?(\d\d)?)$/;
/** Reddit's usual forms, which every engine parses as they are. */
const STANDARD_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:Z|[+-]\d\d:\d\d)$/;

/** Returns `text` in a form that every engine must parse, or an empty string when it is not a timestamp. */
function toStandardTimestamp(text: string): string {
  if (STANDARD_TIMESTAMP_PATTERN.test(text)) return text;
  const match = TIMESTAMP_PATTERN.exec(text);
  if (!match) return '';
  const [, date, time, seconds = ':00', fraction = '', sign = '+', offsetHours = '00', offsetMinutes = '00'] = match;
  const offset = `${sign === '+' ? '+' : '-'}${offsetHours}:${offsetMinutes}`;
  return `${date}T${time}${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${offset}`;
}

/**
 * Returns null unless `text` is an ISO timestamp with an offset, whose minus sign can be U+2212. `Date.parse` is
 * several times faster than a general parser.
 */
export function parseInstantMs(text: string | null | undefined): number | null {
  const instantMs = text ? Date.parse(toStandardTimestamp(text)) : NaN;
  return Number.isNaN(instantMs) ? null : instantMs;
}

export const optionalInstantSchema = z.string().nullish().transform(parseInstantMs);

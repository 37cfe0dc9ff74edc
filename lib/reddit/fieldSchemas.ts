import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A numeric id is invalid, because `JSON.parse` has already rounded one of 19 digits. */
export const idSchema = z.string().min(1);

/** Free text or an open enum. A blank or absent value is null. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || null);

const TIME_WITH_OFFSET_PATTERN = /[T ]\d.*(?:Z|[+-]\d\d(?::?\d\d)?)$/;

/** Returns null unless `text` is an ISO timestamp with an offset, whose minus sign can be U+2212. */
export function parseInstantMs(text: string | null | undefined): number | null {
  const asciiText = text?.replaceAll('\u2212', '-') ?? '';
  const instantMs = TIME_WITH_OFFSET_PATTERN.test(asciiText) ? parseISO(asciiText).getTime() : NaN;
  return Number.isNaN(instantMs) ? null : instantMs;
}

export const optionalInstantSchema = z.string().nullish().transform(parseInstantMs);

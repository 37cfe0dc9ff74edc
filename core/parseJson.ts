import type { ZodType, ZodTypeDef } from 'zod/v3';

/** Converts any input to a `Value`, or fails. */
export type Schema<Value> = ZodType<Value, ZodTypeDef, unknown>;

/** Returns null when `json` is malformed or does not match `schema`. */
export function parseJson<Value>(json: string, schema: Schema<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

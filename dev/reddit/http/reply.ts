import { STATUS_CODES } from 'node:http';
import type { z } from 'zod';

export interface Reply {
  status: number;
  /** A string is sent as HTML, undefined as an empty body, and any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

interface FieldError {
  field: string;
  message: string;
}

export function createErrorReply(status: number, message = STATUS_CODES[status], fields?: FieldError[]): Reply {
  return { status, body: { error: { code: status, message, ...(fields && { fields }) } } };
}

/** Ends a handler with `reply`. */
export class ReplyError extends Error {
  constructor(readonly reply: Reply) {
    super(`The request was refused with status ${reply.status}`);
  }
}

/** Like Reddit, this puts the useful text in `error.fields` and a generic one in `error.message`. */
export function createFieldError(field: string, message: string): ReplyError {
  return new ReplyError(createErrorReply(400, 'Bad Request', [{ field, message }]));
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = result.error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
  throw new ReplyError(createErrorReply(400, 'Bad Request', fields));
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ReplyError(createErrorReply(404));
  return value;
}

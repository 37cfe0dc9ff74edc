import { RequestError, type RequestErrorCode } from '@/core/requestError';

const MAX_FRAME_COUNT = 30;

const ALLOWED_ERROR_NAMES = [
  'AbortError',
  'AggregateError',
  'Error',
  'FirebaseError',
  'RangeError',
  'ReferenceError',
  'RequestError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'ZodError',
];

/** A position in the release's bundle, which its source map resolves to a file and a function. */
interface StackFrame {
  line: number;
  column: number;
}

/** Holds only constants and bundle positions. Messages, function names and URLs can contain user data. */
export interface ScrubbedError {
  errorName: string;
  errorCode: RequestErrorCode | null;
  frames: StackFrame[];
}

/**
 * A stack starts with the error's message, whose lines can imitate frames. When `message` is not that prefix, the end
 * of the original message is unknown, and no line is trusted.
 */
function listFrameLines({ stack, message }: Error): string[] {
  if (typeof stack !== 'string') return [];
  const header = `${/^[\w$]*/.exec(stack)?.[0]}${message === '' ? '' : `: ${message}`}\n`;
  return stack.startsWith(header) ? stack.slice(header.length).split('\n', MAX_FRAME_COUNT) : [];
}

function parseFrames(error: Error): StackFrame[] {
  return listFrameLines(error).flatMap((frameLine) => {
    const match = /^\s+at .*:(\d{1,7}):(\d{1,8})\)?$/.exec(frameLine);
    return match ? [{ line: Number(match[1]), column: Number(match[2]) }] : [];
  });
}

export function scrubError(error: unknown): ScrubbedError {
  if (!(error instanceof Error)) return { errorName: 'NonError', errorCode: null, frames: [] };
  return {
    errorName: ALLOWED_ERROR_NAMES.includes(error.name) ? error.name : 'Error',
    errorCode: error instanceof RequestError ? error.code : null,
    frames: parseFrames(error),
  };
}

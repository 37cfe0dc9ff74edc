export type RequestErrorCode =
  /** No response arrived: no network, or a locked keychain. A write may have been applied. */
  | 'network'
  /** No complete response arrived in time. A write may have been applied. */
  | 'timeout'
  /** A 5xx response. A write may have been applied. */
  | 'serverError'
  /** The body or its paging failed validation. A write may have been applied. */
  | 'badResponse'
  /** The 429 retries are exhausted. */
  | 'rateLimited'
  /** The token was refused, or there is no session. */
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  /** Any other 4xx response. */
  | 'refused'
  | 'pageLimitExceeded'
  /** The caller's signal aborted. A write was not sent. */
  | 'aborted';

/** The failure of a request to Reddit or to the backend. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: RequestErrorCode;
  /** The server's explanation, shortened for display. It can echo request values, so it is never reported. */
  readonly serverMessage: string | null;

  constructor(code: RequestErrorCode, message: string, details: { serverMessage?: string; cause?: unknown } = {}) {
    super(message, { cause: details.cause });
    this.code = code;
    this.serverMessage = details.serverMessage ?? null;
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new RequestError('aborted', 'signal is aborted');
}

const USER_MESSAGES: Record<RequestErrorCode, string> = {
  network: 'Couldn’t reach Reddit. Check your connection and try again.',
  timeout: 'Reddit took too long to answer. Try again.',
  serverError: 'Reddit is having trouble right now. Try again in a moment.',
  badResponse: 'Reddit sent an answer that Pacelight couldn’t read. Try again.',
  rateLimited: 'Reddit is busy. Wait a minute and try again.',
  unauthorized: 'Reddit didn’t accept your sign-in. Try again, or reconnect in Settings.',
  forbidden: 'Your Reddit login doesn’t have access to this. Ask an admin of the ad account.',
  notFound: 'This is no longer on Reddit Ads.',
  refused: 'Reddit didn’t accept the request. Try again.',
  pageLimitExceeded: 'This account has more data than Pacelight can load. Open it on Reddit Ads.',
  aborted: 'That was interrupted. Try again.',
};

/** Returns the sentence that the user sees for a failed request to Reddit. */
export function describeRequestError(error: unknown): string {
  return error instanceof RequestError ? USER_MESSAGES[error.code] : 'Something went wrong. Try again.';
}

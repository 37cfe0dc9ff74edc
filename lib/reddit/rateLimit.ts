export interface RateLimitPolicy {
  name: string;
  remainingCount: number;
  resetDelayMs: number;
}

const SECONDS_PATTERN = /^\d+(?:\.\d+)?$/;

function parsePolicy(item: string): RateLimitPolicy[] {
  const name = /^\s*"?([^";]*)/.exec(item)?.[1];
  const remainingCount = /;\s*r=(\d+)/.exec(item)?.[1];
  const resetSeconds = /;\s*t=(\d+(?:\.\d+)?)/.exec(item)?.[1];
  if (name === undefined || remainingCount === undefined || resetSeconds === undefined) return [];
  return [{ name, remainingCount: Number(remainingCount), resetDelayMs: Number(resetSeconds) * 1000 }];
}

/** Parses a header such as `RateLimit: "ads-reporting";r=0;t=42`. A policy without `r` or `t` is skipped. */
export function parseRateLimitPolicies(headers: Headers): RateLimitPolicy[] {
  return headers.get('RateLimit')?.split(',').flatMap(parsePolicy) ?? [];
}

/** Returns the delay that a 429 response states, or null when it states none. */
export function getRetryDelayMs(headers: Headers): number | null {
  const exhaustedPolicies = parseRateLimitPolicies(headers).filter(({ remainingCount }) => remainingCount === 0);
  if (exhaustedPolicies.length > 0) return Math.max(...exhaustedPolicies.map(({ resetDelayMs }) => resetDelayMs));
  const retryAfter = headers.get('Retry-After')?.trim() ?? '';
  return SECONDS_PATTERN.test(retryAfter) ? Number(retryAfter) * 1000 : null;
}

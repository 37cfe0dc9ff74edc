import { MINUTE_MS } from '@/core/dates';

import type { RateLimitPolicy } from './rateLimit';

const WINDOW_MS = MINUTE_MS;

/** What the responses so far show of the current window of a quota. */
export interface QuotaUsage {
  remainingCount: number;
  resetAtMs: number;
  /** False when the values are counted on the phone, because no response had a `RateLimit` header. */
  isReported: boolean;
}

/** Returns the usage after a response that has no policy for the quota. */
export function countResponse(usage: QuotaUsage | null, requestLimit: number, nowMs: number): QuotaUsage {
  const current = usage ?? { remainingCount: requestLimit, resetAtMs: nowMs + WINDOW_MS, isReported: false };
  return { ...current, remainingCount: current.remainingCount - 1 };
}

/**
 * Returns the usage after a response that has `policy`. Responses arrive in any order, so the lowest count of a window
 * is its latest. Reset times that differ by more than half a window belong to different windows.
 */
export function applyPolicy(usage: QuotaUsage | null, policy: RateLimitPolicy, nowMs: number): QuotaUsage {
  const resetAtMs = nowMs + Math.min(policy.resetDelayMs, WINDOW_MS);
  if (!usage?.isReported || resetAtMs - usage.resetAtMs > WINDOW_MS / 2) {
    return { remainingCount: policy.remainingCount, resetAtMs, isReported: true };
  }
  if (usage.resetAtMs - resetAtMs > WINDOW_MS / 2) return usage;
  return {
    remainingCount: Math.min(usage.remainingCount, policy.remainingCount),
    resetAtMs: Math.min(usage.resetAtMs, resetAtMs),
    isReported: true,
  };
}

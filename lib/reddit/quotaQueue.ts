import type { ReadOptions } from '@/core/adsApi';
import { MINUTE_MS } from '@/core/dates';
import type { Clock } from '@/core/services/platform';

import { applyPolicy, countResponse, type QuotaUsage } from './quotaUsage';
import { parseRateLimitPolicies } from './rateLimit';

type Priority = NonNullable<ReadOptions['priority']>;

export interface Quota {
  policyName: string;
  /** The number of requests per minute, used until a response states the remaining count. */
  requestLimit: number;
}

export interface QuotaQueue {
  /** Takes a permit and returns true when a request can be sent at once. */
  tryAcquirePermit(priority: Priority): boolean;
  /** Resolves to true with a permit, or to false without one as soon as `signal` aborts. */
  waitForPermit(priority: Priority, signal: AbortSignal | undefined): Promise<boolean>;
  /** Counts a response other than 429. Call it before `releasePermit`. */
  recordResponse(headers: Headers): void;
  /** Grants no permit for `delayMs`. Call it before `releasePermit`. */
  blockFor(delayMs: number): void;
  releasePermit(): void;
}

interface Waiter {
  priority: Priority;
  grantPermit(): void;
}

export const MAX_QUOTA_WAIT_MS = 2 * MINUTE_MS;

/** Background requests leave one request in six unused, which is 10 reports a minute. */
const RESERVE_DIVISOR = 6;

export function createQuotaQueue({ policyName, requestLimit }: Quota, clock: Clock): QuotaQueue {
  const waiters = new Set<Waiter>();
  let usage: QuotaUsage | null = null;
  let blockedUntilMs: number | null = null;
  let inFlightCount = 0;
  let timer: AbortController | null = null;

  const getNowMs = (): number => clock.getCurrentTime().getTime();

  function expireLimits(nowMs: number): void {
    if (usage && usage.resetAtMs <= nowMs) usage = null;
    if (blockedUntilMs !== null && blockedUntilMs <= nowMs) blockedUntilMs = null;
  }

  function takePermit(priority: Priority): boolean {
    const reservedCount = priority === 'background' ? Math.floor(requestLimit / RESERVE_DIVISOR) : 0;
    const availableCount = (usage?.remainingCount ?? requestLimit) - inFlightCount;
    if (blockedUntilMs !== null || availableCount <= reservedCount) return false;
    inFlightCount += 1;
    return true;
  }

  async function dispatchAt(deadlineMs: number, signal: AbortSignal): Promise<void> {
    // The upper bound and the explicit expiry hold the wait to its length when the device clock is set back.
    await clock.waitFor(Math.min(deadlineMs - getNowMs(), MAX_QUOTA_WAIT_MS), signal);
    if (signal.aborted) return;
    expireLimits(deadlineMs);
    dispatchWaiters();
  }

  function dispatchWaiters(): void {
    expireLimits(getNowMs());
    for (const priority of ['visible', 'background']) {
      for (const waiter of waiters) {
        if (waiter.priority === priority && takePermit(waiter.priority)) waiter.grantPermit();
      }
    }
    timer?.abort();
    timer = null;
    // A request in flight may already be counted in `usage`, so its response can free a permit without a wait.
    const deadlineMs = blockedUntilMs ?? (inFlightCount === 0 ? usage?.resetAtMs : undefined);
    if (waiters.size === 0 || deadlineMs === undefined) return;
    timer = new AbortController();
    void dispatchAt(deadlineMs, timer.signal);
  }

  return {
    tryAcquirePermit(priority) {
      if (waiters.size > 0) dispatchWaiters();
      expireLimits(getNowMs());
      return takePermit(priority);
    },
    waitForPermit: (priority, signal) =>
      new Promise((resolve) => {
        const settleWait = (hasPermit: boolean): void => {
          waiters.delete(waiter);
          signal?.removeEventListener('abort', cancelWait);
          resolve(hasPermit);
        };
        const cancelWait = (): void => {
          settleWait(false);
          dispatchWaiters();
        };
        const waiter: Waiter = { priority, grantPermit: () => settleWait(true) };
        if (signal?.aborted) return resolve(false);
        signal?.addEventListener('abort', cancelWait);
        waiters.add(waiter);
        dispatchWaiters();
      }),
    recordResponse(headers) {
      const nowMs = getNowMs();
      expireLimits(nowMs);
      const policy = parseRateLimitPolicies(headers).find(({ name }) => name === policyName);
      usage = policy ? applyPolicy(usage, policy, nowMs) : countResponse(usage, requestLimit, nowMs);
    },
    blockFor(delayMs) {
      blockedUntilMs = Math.max(blockedUntilMs ?? 0, getNowMs() + Math.min(delayMs, MAX_QUOTA_WAIT_MS));
    },
    releasePermit() {
      inFlightCount -= 1;
      dispatchWaiters();
    },
  };
}

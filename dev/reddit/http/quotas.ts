import { createErrorReply, type Reply } from './reply';

const WINDOW_SECONDS = 60;

const QUOTAS = {
  'ads-reporting': 60,
  'ads-campaign-management-read': 400,
  'ads-campaign-management-write': 200,
  'ads-creative-management': 200,
  'ads-business-manager': 100,
  'ads-funding-instruments': 30,
  // Reddit documents that default user agents are throttled, but neither a policy name nor a quota for them.
  'default-user-agent': 10,
};

export type QuotaPolicy = keyof typeof QUOTAS;

interface QuotaUsage {
  policy: QuotaPolicy;
  remainingCount: number;
  resetSeconds: number;
}

const DEFAULT_USER_AGENT_PATTERN = /^$|^(node|undici|okhttp|python|java|curl|axios)\b|CFNetwork/i;

export function listUserAgentPolicies(userAgent = ''): QuotaPolicy[] {
  return DEFAULT_USER_AGENT_PATTERN.test(userAgent) ? ['default-user-agent'] : [];
}

function formatHeaders(usages: QuotaUsage[]): Record<string, string> {
  return {
    RateLimit: usages.map((usage) => `"${usage.policy}";r=${usage.remainingCount};t=${usage.resetSeconds}`).join(','),
    'RateLimit-Policy': usages.map(({ policy }) => `"${policy}";q=${QUOTAS[policy]};w=${WINDOW_SECONDS}`).join(','),
  };
}

export function createRateLimitReply(policy: QuotaPolicy, resetSeconds: number): Reply {
  return { ...createErrorReply(429), headers: formatHeaders([{ policy, remainingCount: 0, resetSeconds }]) };
}

/** Counts requests per user and policy, in fixed windows that start with the first request. */
export class QuotaStore {
  private readonly windows = new Map<string, { endMs: number; requestCount: number }>();

  constructor(private readonly getNowMs: () => number) {}

  /** Returns the reply of `handle`, or 429 without calling it when one of `policies` is exhausted. */
  runWithinQuota(userId: string, policies: QuotaPolicy[], handle: () => Reply): Reply {
    if (policies.length === 0) return handle();
    const nowMs = this.getNowMs();
    const entries = policies.map((policy) => ({ policy, window: this.getWindow(`${userId}/${policy}`, nowMs) }));
    const isAllowed = entries.every(({ policy, window }) => window.requestCount < QUOTAS[policy]);
    if (isAllowed) entries.forEach(({ window }) => window.requestCount++);
    const usages = entries.map(({ policy, window }) => ({
      policy,
      remainingCount: QUOTAS[policy] - window.requestCount,
      resetSeconds: Math.ceil((window.endMs - nowMs) / 1000),
    }));
    const reply = isAllowed ? handle() : createErrorReply(429);
    return { ...reply, headers: { ...reply.headers, ...formatHeaders(usages) } };
  }

  clear(): void {
    this.windows.clear();
  }

  private getWindow(key: string, nowMs: number): { endMs: number; requestCount: number } {
    const current = this.windows.get(key);
    if (current && nowMs < current.endMs && nowMs >= current.endMs - WINDOW_SECONDS * 1000) return current;
    const window = { endMs: nowMs + WINDOW_SECONDS * 1000, requestCount: 0 };
    this.windows.set(key, window);
    return window;
  }
}

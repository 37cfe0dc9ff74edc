import type { AccessTokenProvider, ReadOptions } from '@/core/adsApi';
import { parseJson, type Schema } from '@/core/parseJson';
import type { AppSettings } from '@/core/services';
import type { Clock } from '@/core/services/platform';

import { fetchResponse, type CompleteResponse } from './fetchResponse';
import { createQuotaQueue, MAX_QUOTA_WAIT_MS, type Quota, type QuotaQueue } from './quotaQueue';
import { getRetryDelayMs } from './rateLimit';
import { getRequestUrl, type RequestTarget } from './requestUrl';
import { createEndpointError, createStatusError } from './responseErrors';

export interface RedditApiOptions {
  settings: Pick<AppSettings, 'adsApiUrl' | 'userAgent' | 'requestTimeoutMs'>;
  clock: Clock;
  tokenProvider: AccessTokenProvider;
  /** Called with true while a visible read or a write waits on a rate limit, and with false afterwards. */
  onThrottleChange: (isThrottled: boolean) => void;
}

/** For a PATCH, `signal` cancels only the attempts that have not been sent. */
export interface RedditRequest extends RequestTarget, ReadOptions {
  body?: unknown;
  /** Rejects with `rateLimited` where another request would wait. */
  isDeferrable?: boolean;
}

export type SendRequest = <Body>(request: RedditRequest, schema: Schema<Body>) => Promise<Body>;

interface RetryState {
  /** The token that the previous attempt sent, when its response was 401. */
  rejectedToken: string | null;
  /** The number of 429 responses so far. */
  retryCount: number;
}

const MAX_RATE_LIMIT_RETRY_COUNT = 3;
const INITIAL_BACKOFF_MS = 1000;

function canRetry(headers: Headers, retryCount: number): boolean {
  return retryCount < MAX_RATE_LIMIT_RETRY_COUNT && (getRetryDelayMs(headers) ?? 0) <= MAX_QUOTA_WAIT_MS;
}

/** Returns the function that sends every request. It owns the quotas, the timeout, the 401 refresh and the 429 retry. */
export function createRequestSender({
  settings,
  clock,
  tokenProvider,
  onThrottleChange,
}: RedditApiOptions): SendRequest {
  const queuesByQuota = new Map<Quota, QuotaQueue>();
  let throttledCount = 0;

  function getQueue(quota: Quota): QuotaQueue {
    const queue = queuesByQuota.get(quota) ?? createQuotaQueue(quota, clock);
    queuesByQuota.set(quota, queue);
    return queue;
  }

  function addThrottledCount(change: 1 | -1): void {
    const wasThrottled = throttledCount > 0;
    throttledCount += change;
    const isThrottled = throttledCount > 0;
    if (isThrottled !== wasThrottled) onThrottleChange(isThrottled);
  }

  async function acquirePermit(queue: QuotaQueue, request: RedditRequest): Promise<void> {
    const { endpoint, priority = 'visible', signal, isDeferrable } = request;
    if (queue.tryAcquirePermit(priority)) return;
    if (isDeferrable) throw createEndpointError('rateLimited', endpoint, 'was deferred because its quota is low');
    if (priority === 'visible') addThrottledCount(1);
    const hasPermit = await queue.waitForPermit(priority, signal);
    if (priority === 'visible') addThrottledCount(-1);
    if (!hasPermit) throw createEndpointError('aborted', endpoint, 'was aborted while waiting for its quota');
  }

  async function sendAttempt(
    request: RedditRequest,
    url: string,
    { rejectedToken, retryCount }: RetryState,
  ): Promise<CompleteResponse & { accessToken: string }> {
    const { endpoint, body, signal } = request;
    const queue = getQueue(endpoint.quota);
    await acquirePermit(queue, request);
    try {
      // The token is read after the wait, because the session can end or be refreshed during it.
      const accessToken = await (rejectedToken === null
        ? tokenProvider.getAccessToken()
        : tokenProvider.replaceAccessToken(rejectedToken));
      if (signal?.aborted) throw createEndpointError('aborted', endpoint, 'was aborted before it was sent');
      const response = await fetchResponse({
        endpoint,
        url,
        body,
        accessToken,
        userAgent: settings.userAgent,
        timeoutMs: settings.requestTimeoutMs,
        signal: endpoint.method === 'PATCH' ? undefined : signal,
      });
      const backoffMs = INITIAL_BACKOFF_MS * 2 ** retryCount;
      if (response.status === 429) queue.blockFor(Math.max(getRetryDelayMs(response.headers) ?? 0, backoffMs));
      else if (response.status !== 401) queue.recordResponse(response.headers);
      return { ...response, accessToken };
    } finally {
      queue.releasePermit();
    }
  }

  /** Only 401 and 429 are repeated, because only they prove that Reddit did not apply the request. */
  async function sendWithRetries(request: RedditRequest): Promise<CompleteResponse> {
    const url = getRequestUrl(settings.adsApiUrl, request);
    let state: RetryState = { rejectedToken: null, retryCount: 0 };
    let hasReplacedToken = false;
    for (;;) {
      const response = await sendAttempt(request, url, state);
      if (response.status === 401 && !hasReplacedToken) {
        hasReplacedToken = true;
        state = { ...state, rejectedToken: response.accessToken };
      } else if (response.status === 429 && canRetry(response.headers, state.retryCount)) {
        state = { rejectedToken: null, retryCount: state.retryCount + 1 };
      } else {
        return response;
      }
    }
  }

  return async (request, schema) => {
    const { status, bodyText } = await sendWithRetries(request);
    if (status < 200 || status >= 300) throw createStatusError(request.endpoint, status, bodyText);
    const body = parseJson(bodyText, schema);
    if (body === null)
      throw createEndpointError('badResponse', request.endpoint, `returned status ${status} with an invalid body`);
    return body;
  };
}

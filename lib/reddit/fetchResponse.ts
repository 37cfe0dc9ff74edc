import { RequestError } from '@/core/requestError';

import { describeEndpoint, type Endpoint } from './endpoints';
import { createEndpointError } from './responseErrors';

export interface CompleteResponse {
  status: number;
  headers: Headers;
  bodyText: string;
}

interface Attempt {
  endpoint: Endpoint;
  url: string;
  body: unknown;
  accessToken: string;
  userAgent: string;
  timeoutMs: number;
  signal: AbortSignal | undefined;
}

/** Sends one HTTP request and reads its whole body within `timeoutMs`. */
export async function fetchResponse(attempt: Attempt): Promise<CompleteResponse> {
  const { endpoint, url, body, accessToken, userAgent, timeoutMs, signal } = attempt;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timeoutId = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      method: endpoint.method,
      headers: {
        Accept: 'application/json',
        Authorization: `Bearer ${accessToken}`,
        // Android's HTTP cache would keep ads data on disk after Disconnect.
        'Cache-Control': 'no-store',
        'User-Agent': userAgent,
        ...(body === undefined ? {} : { 'Content-Type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
      credentials: 'omit',
      // A followed redirect could carry the token to another origin, or repeat a write.
      redirect: 'manual',
      signal: controller.signal,
    });
    return { status: response.status, headers: response.headers, bodyText: await response.text() };
  } catch (cause) {
    if (signal?.aborted) throw createEndpointError('aborted', endpoint, 'was aborted');
    if (controller.signal.aborted) throw createEndpointError('timeout', endpoint, `timed out after ${timeoutMs} ms`);
    throw new RequestError('network', `${describeEndpoint(endpoint)} received no complete response`, { cause });
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
}

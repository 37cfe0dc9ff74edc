import { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import type { ZodType } from 'zod';

/** A function makes up to two sequential requests for one answer, and the app waits 15 seconds. */
const UPSTREAM_TIMEOUT_MS = 7_000;

export interface UpstreamResponse {
  /** Identifies the endpoint in logs. Addresses and bodies are never logged, because they can hold tokens. */
  endpointName: string;
  status: number;
  /** Null when the body is not JSON. */
  body: unknown;
}

/** Logs `message`, and returns an error that tells the app to keep its session and entitlement. */
export function reportOutage(message: string): HttpsError {
  warn(message);
  return new HttpsError('unavailable', message);
}

function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Sends a request to Reddit or to a store. Rejects only when no complete response arrives. */
export async function fetchUpstream(endpointName: string, url: string, init: RequestInit): Promise<UpstreamResponse> {
  try {
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
    });
    return { endpointName, status: response.status, body: parseJsonBody(await response.text()) };
  } catch (error) {
    throw reportOutage(`${endpointName} did not respond: ${error instanceof Error ? error.name : 'unknown error'}`);
  }
}

/** Returns the body of a 200 response that matches `schema`. Any other response is an outage. */
export function parseUpstreamBody<Body>(response: UpstreamResponse, schema: ZodType<Body>): Body {
  const result = schema.safeParse(response.body);
  if (response.status !== 200 || !result.success) {
    throw reportOutage(`${response.endpointName} returned an unexpected response with status ${response.status}`);
  }
  return result.data;
}

import type { Request, RequestHandler, Response } from 'express';
import { setTimeout as sleep } from 'node:timers/promises';
import { URL } from 'node:url';

import type { LoggedRequest, SimulatorState } from '../state';
import { corruptBody } from './corruptBody';
import type { FaultRule } from './faults';
import { createRateLimitReply, type QuotaPolicy } from './quotas';
import { createErrorReply, type Reply, ReplyError } from './reply';

export const API_PATH_PREFIX = '/api/v3';

export interface EndpointRequest {
  /** The absolute URL, with the host that the client addressed. */
  url: URL;
  query: Record<string, string>;
  params: Request['params'];
  headers: Request['headers'];
  body: unknown;
}

/** Returns the reply of `handle`, also when it ends with a `ReplyError`. */
export function captureReply(handle: () => Reply): Reply {
  try {
    return handle();
  } catch (error) {
    if (error instanceof ReplyError) return error.reply;
    throw error;
  }
}

function parseUrl(request: Request): URL {
  return new URL(request.originalUrl, `http://${request.headers.host}`);
}

function logRequest(state: SimulatorState, request: Request): LoggedRequest {
  const url = parseUrl(request);
  const entry = {
    method: request.method,
    path: url.pathname.replace(API_PATH_PREFIX, ''),
    query: Object.fromEntries(url.searchParams),
    headers: { ...request.headers },
    body: request.body,
    status: null,
    responseBody: undefined,
  };
  if (state.behavior.logsRequests) state.requests.push(entry);
  return entry;
}

/** Calls `handle` unless `rule` prevents the request from being applied. Null resets the connection. */
function computeReply(rule: FaultRule | undefined, policy: QuotaPolicy, url: URL, handle: () => Reply): Reply | null {
  if (!rule) return handle();
  switch (rule.type) {
    case 'connectionReset':
      return null;
    case 'rateLimit':
      return createRateLimitReply(policy, rule.resetSeconds);
    case 'status': {
      const fields = rule.status === 400 && rule.message ? [{ field: 'data', message: rule.message }] : undefined;
      const errorReply = createErrorReply(rule.status, fields ? undefined : rule.message, fields);
      return { status: rule.status, body: rule.body ?? errorReply.body, headers: rule.headers };
    }
    case 'lostResponse':
      handle();
      return rule.status ? createErrorReply(rule.status) : null;
    default: {
      const reply = handle();
      return { ...reply, body: corruptBody(reply.body, rule, url.href) };
    }
  }
}

function sendReply(response: Response, { status, body, headers = {} }: Reply, isTruncated: boolean): void {
  response.status(status).set(headers);
  if (body === undefined || typeof body === 'string') {
    response.send(body);
    return;
  }
  const json = JSON.stringify(body);
  response.type('json').send(isTruncated ? json.slice(0, json.length / 2) : json);
}

/** Wraps `handle` with the request log, the faults and the latency. An injected 429 names `policy`. */
export function createEndpoint(
  state: SimulatorState,
  handle: (request: EndpointRequest) => Reply,
  policy: QuotaPolicy = 'default-user-agent',
): RequestHandler {
  return async (request, response) => {
    const entry = logRequest(state, request);
    const fault = state.faults.consumeFault(entry.method, entry.path);
    const rule = fault?.rule;
    if (rule?.type === 'noResponse') return;

    // The timer starts before the reply is computed, so that the computation does not add to the latency.
    const delayMs = state.behavior.latencyMs + (rule?.type === 'delay' ? rule.delayMs : 0);
    const delay = delayMs > 0 ? sleep(delayMs, undefined, { ref: false }) : undefined;
    // The request's half of the round trip passes first, so that the computation delays no parallel request's timer.
    if (state.behavior.latencyMs > 0) await sleep(state.behavior.latencyMs / 2, undefined, { ref: false });
    const url = parseUrl(request);
    const { params, headers, body } = request;
    const reply = computeReply(rule, policy, url, () =>
      captureReply(() => handle({ url, query: entry.query, params, headers, body })),
    );
    await delay;
    if (rule?.type === 'hold') await fault?.released.promise;

    if (!reply) {
      request.socket.destroy();
      return;
    }
    entry.status = reply.status;
    entry.responseBody = reply.body;
    sendReply(response, reply, rule?.type === 'truncatedJson');
  };
}

export function createOfflineMiddleware(state: SimulatorState): RequestHandler {
  return (request, _response, next) => {
    if (!state.behavior.isOffline) return next();
    logRequest(state, request);
    request.socket.destroy();
  };
}

import cors from 'cors';
import express, { type Express, static as serveStatic } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { createApiRouter } from './api/apiRouter';
import { type Behavior, behaviorSchema } from './behavior';
import { createControlRouter } from './controlRouter';
import { createControls, type SimulatorControls } from './controls';
import { LoginStore } from './data/loginStore';
import { API_PATH_PREFIX, createEndpoint, createOfflineMiddleware } from './http/endpoint';
import { FaultStore } from './http/faults';
import { QuotaStore } from './http/quotas';
import { createErrorReply } from './http/reply';
import { type DatasetOptions, listTestLogins } from './logins/testLogins';
import { createOAuthRouter } from './oauth/oauthRouter';
import { TokenStore } from './oauth/tokenStore';
import type { SimulatorState } from './state';

export interface RedditSimulatorOptions extends Partial<Behavior>, Partial<DatasetOptions> {
  /** 0, the default, selects a free port. */
  port?: number;
  host?: string;
  /** Drives the data, token expiry, status lag and quotas. Latency and delays use real time. */
  getCurrentTime?: () => Date;
  clientId?: string;
  clientSecret?: string;
  /** The only address that the authorize page accepts. By default it accepts every http(s) address. */
  redirectUri?: string;
}

export interface RedditSimulator extends SimulatorControls {
  origin: string;
  apiBaseUrl: string;
  authorizeUrl: string;
  clientId: string;
  clientSecret: string;
  close(): Promise<void>;
}

function createApp(state: SimulatorState, controls: SimulatorControls): Express {
  const allowBrowsers = cors({ exposedHeaders: ['RateLimit', 'RateLimit-Policy', 'Retry-After'], maxAge: 600 });
  return express()
    .disable('etag')
    .use('/control', allowBrowsers, createControlRouter(controls))
    .use(createOfflineMiddleware(state), allowBrowsers)
    .use('/thumbnails', serveStatic(join(__dirname, 'thumbnails')))
    .use('/api/v1', createOAuthRouter(state))
    .use(API_PATH_PREFIX, createApiRouter(state))
    .use(createEndpoint(state, () => createErrorReply(404)));
}

export async function startRedditSimulator({
  port = 0,
  host = '127.0.0.1',
  getCurrentTime = () => new Date(),
  clientId = 'pacelight-dev',
  clientSecret = 'pacelight-dev-secret',
  redirectUri,
  seed = 1,
  agencyAccountCount = 40,
  largeAccountScale = 1,
  ...behavior
}: RedditSimulatorOptions = {}): Promise<RedditSimulator> {
  const getNowMs = (): number => getCurrentTime().getTime();
  const state: SimulatorState = {
    getNowMs,
    client: { id: clientId, secret: clientSecret, redirectUri },
    logins: new LoginStore(listTestLogins({ seed, agencyAccountCount, largeAccountScale }), getNowMs),
    tokens: new TokenStore(getNowMs),
    quotas: new QuotaStore(getNowMs),
    faults: new FaultStore(),
    requests: [],
    behavior: behaviorSchema.parse(behavior),
  };
  const controls = createControls(state);
  // A timeout of 0 keeps idle connections open. Closing one can race with the client's next request and reset it.
  const server = createServer({ keepAliveTimeout: 0 }, createApp(state, controls)).listen(port, host);
  await once(server, 'listening');
  const origin = `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${(server.address() as AddressInfo).port}`;

  return {
    ...controls,
    origin,
    apiBaseUrl: origin + API_PATH_PREFIX,
    authorizeUrl: `${origin}/api/v1/authorize`,
    clientId,
    clientSecret,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

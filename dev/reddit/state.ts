import type { Behavior } from './behavior';
import type { LoginStore } from './data/loginStore';
import type { FaultStore } from './http/faults';
import type { QuotaStore } from './http/quotas';
import type { TokenStore } from './oauth/tokenStore';

export interface LoggedRequest {
  method: string;
  /** Without the query string, and without the /api/v3 prefix of the Ads API. */
  path: string;
  query: Record<string, string>;
  headers: Record<string, string | string[] | undefined>;
  body: unknown;
  /** Null until a response is sent, and for a connection that was reset. */
  status: number | null;
  responseBody: unknown;
}

interface OAuthClient {
  id: string;
  secret: string;
  /** When undefined, every http(s) address is accepted. */
  redirectUri: string | undefined;
}

export interface SimulatorState {
  readonly getNowMs: () => number;
  readonly client: OAuthClient;
  readonly logins: LoginStore;
  readonly tokens: TokenStore;
  readonly quotas: QuotaStore;
  readonly faults: FaultStore;
  readonly requests: LoggedRequest[];
  behavior: Behavior;
}

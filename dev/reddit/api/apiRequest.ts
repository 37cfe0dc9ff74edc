import type { Behavior } from '../behavior';
import type { Account, Login } from '../data/model';
import type { EndpointRequest } from '../http/endpoint';
import { requireFound } from '../http/reply';

export interface ApiRequest extends EndpointRequest {
  /** The path parameter. Every path has at most one. */
  id: string;
  login: Login;
  behavior: Behavior;
  nowMs: number;
}

export function getRequestedAccount({ login, id }: ApiRequest): Account {
  return requireFound(login.accounts.get(id));
}

import type { QueryKey } from '@tanstack/react-query';

/** Starts the key of a query that only shares a request in flight. Its value is neither kept nor persisted. */
export const TRANSIENT_KEY = 'transient';

/** Returns the prefix of every query of one account, or of the login when `accountId` is null. */
export function getScopeKey(accountId: string | null): readonly string[] {
  return accountId === null ? ['login'] : ['account', accountId];
}

export function getQueryAccountId([scope, accountId]: QueryKey): string | null {
  return scope === 'account' && typeof accountId === 'string' ? accountId : null;
}

/** Other scopes hold no `Dated` values. */
export function isPersisted([scope, , name]: QueryKey): boolean {
  return scope === 'login' || (scope === 'account' && name !== TRANSIENT_KEY);
}

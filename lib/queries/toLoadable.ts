import type { Dated, Loadable } from '@/core/loadable';

interface QueryStatus<Value> {
  data?: Dated<Value>;
  error: Error | null;
}

/** `today` is the account's current date, or null for a query of the login. */
export function toLoadable<Value>(
  query: QueryStatus<Value> | undefined,
  today: string | null,
  isOffline: boolean,
): Loadable<Value> {
  const error = query?.error ?? null;
  if (query?.data) {
    const isOutdated = today !== null && query.data.accountDate < today;
    return { ...query.data, status: 'ready', isOutdated, refreshError: error };
  }
  if (isOffline) return { status: 'offline' };
  return error ? { status: 'error', error } : { status: 'loading' };
}

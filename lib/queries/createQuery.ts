import type { DataTag, QueryKey } from '@tanstack/react-query';

import type { AdsApi, ReadOptions } from '@/core/adsApi';
import { getAccountDate, MINUTE_MS } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import type { Dated } from '@/core/loadable';
import type { Runtime } from '@/lib/runtime/runtime';
import { requireSession } from '@/lib/runtime/runtime';

import { getScopeKey } from './queryKeys';

const DEFAULT_MAX_AGE_MS = 2 * MINUTE_MS;

interface FetchContext {
  api: AdsApi;
  /** The account-local date at the time of the request. */
  today: string;
  readOptions: ReadOptions;
}

export interface QuerySettings {
  /** A cached value up to this age is used without a request. */
  maxAgeMs?: number;
  priority?: ReadOptions['priority'];
}

interface QueryDefinition<Value> extends QuerySettings {
  /** Null for a query of the login. */
  account: AdAccount | null;
  key: readonly string[];
  fetchValue(context: FetchContext): Promise<Value>;
}

export interface DatedQuery<Value> {
  queryKey: DataTag<QueryKey, Dated<Value>>;
  queryFn(context: { signal: AbortSignal }): Promise<Dated<Value>>;
  staleTime(query: { state: { data?: Dated<Value> } }): number;
  initialData?: () => Dated<Value> | undefined;
}

/** Returns TanStack Query options whose value records its request time and account-local date. */
export function createQuery<Value>(runtime: Runtime, definition: QueryDefinition<Value>): DatedQuery<Value> {
  const { account, key, fetchValue, priority, maxAgeMs = DEFAULT_MAX_AGE_MS } = definition;
  const { clock } = runtime.services;
  const timeZone = account?.timeZone ?? 'UTC';

  function isFresh({ fetchedAtMs, accountDate }: Dated<Value>): boolean {
    const now = clock.getCurrentTime();
    const ageMs = now.getTime() - fetchedAtMs;
    return ageMs >= 0 && ageMs < maxAgeMs && accountDate === getAccountDate(now, timeZone);
  }

  const queryKey: QueryKey = [...getScopeKey(account?.id ?? null), ...key];
  return {
    queryKey: queryKey as DataTag<QueryKey, Dated<Value>>,
    async queryFn({ signal }) {
      const now = clock.getCurrentTime();
      const today = getAccountDate(now, timeZone);
      const value = await fetchValue({ api: requireSession(runtime).api, today, readOptions: { signal, priority } });
      return { value, accountDate: today, fetchedAtMs: now.getTime() };
    },
    // The age is measured on the injected clock, and a value is stale from the account's midnight.
    staleTime: ({ state }) => (state.data && isFresh(state.data) ? Infinity : 0),
  };
}

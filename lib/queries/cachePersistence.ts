import { z } from 'zod/v3';

import { DAY_MS } from '@/core/dates';
import type { Dated } from '@/core/loadable';
import { parseJson } from '@/core/parseJson';
import type { Session } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';
import { getCurrentTimeMs, reportFailure } from '@/lib/runtime/runtime';

import { getScopeKey, isPersisted } from './queryKeys';

/** Increment when the shape of a query's value changes. Rows of another version are fetched again. */
const CACHE_FORMAT_VERSION = 1;
const MAX_ROW_AGE_MS = 30 * DAY_MS;
const MAX_ROW_COUNT = 2000;

const cacheKeySchema = z.array(z.string());
const cacheValueSchema = z.object({
  version: z.literal(CACHE_FORMAT_VERSION),
  value: z.unknown(),
  accountDate: z.string().date(),
  fetchedAtMs: z.number(),
});

const restoredValues = new WeakSet<object>();
const pendingRestores = new WeakMap<Session, Map<string | null, Promise<void>>>();

/** Writes each new value of a login or account query to the cache table, until `sessionSignal` aborts. */
export function persistQueries(runtime: Runtime, sessionSignal: AbortSignal): void {
  const unsubscribe = runtime.queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !isPersisted(event.query.queryKey)) return;
    const data: Dated<unknown> = event.query.state.data;
    if (restoredValues.has(data)) return;
    const write = runtime.services.database.runStatement(
      'INSERT OR REPLACE INTO cache (key, json, fetched_at) VALUES (?, ?, ?)',
      [
        JSON.stringify(event.query.queryKey),
        JSON.stringify({ version: CACHE_FORMAT_VERSION, ...data }),
        data.fetchedAtMs,
      ],
    );
    void reportFailure(runtime, write);
  });
  sessionSignal.addEventListener('abort', unsubscribe);
}

async function readCacheRows(
  { services, queryClient }: Runtime,
  session: Session,
  accountId: string | null,
): Promise<void> {
  const keyPrefix = `${JSON.stringify(getScopeKey(accountId)).slice(0, -1)},`;
  const rows = await services.database.selectRows<{ key: string; json: string }>(
    // U+FFFF sorts after every character that follows the prefix, and a range uses the primary key's index.
    'SELECT key, json FROM cache WHERE key > ? AND key < ?',
    [keyPrefix, `${keyPrefix}\uffff`],
  );
  if (session.abortController.signal.aborted) return;
  for (const row of rows) {
    const queryKey = parseJson(row.key, cacheKeySchema);
    const stored = parseJson(row.json, cacheValueSchema);
    if (!queryKey || !stored || queryClient.getQueryData(queryKey) !== undefined) continue;
    const data: Dated<unknown> = {
      value: stored.value,
      accountDate: stored.accountDate,
      fetchedAtMs: stored.fetchedAtMs,
    };
    restoredValues.add(data);
    queryClient.setQueryData(queryKey, data);
  }
}

/** Loads the stored queries of one account, or of the login when `accountId` is null, once per session. */
export async function restoreQueries(runtime: Runtime, accountId: string | null): Promise<void> {
  const { session } = runtime.store.getState();
  if (session?.mode !== 'connected') return;
  const restoresByAccountId = pendingRestores.get(session) ?? new Map<string | null, Promise<void>>();
  const pendingRestore =
    restoresByAccountId.get(accountId) ?? reportFailure(runtime, readCacheRows(runtime, session, accountId));
  pendingRestores.set(session, restoresByAccountId.set(accountId, pendingRestore));
  await pendingRestore;
}

export async function pruneCache(runtime: Runtime): Promise<void> {
  await runtime.services.database.runStatement(
    'DELETE FROM cache WHERE fetched_at < ? OR key NOT IN (SELECT key FROM cache ORDER BY fetched_at DESC LIMIT ?)',
    [getCurrentTimeMs(runtime) - MAX_ROW_AGE_MS, MAX_ROW_COUNT],
  );
}

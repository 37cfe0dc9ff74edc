/** A query's value, with the time and the account-local date of its request. */
export interface Dated<Value> {
  value: Value;
  accountDate: string;
  fetchedAtMs: number;
}

export interface Loaded<Value> extends Dated<Value> {
  status: 'ready';
  /** True when `accountDate` is before the account's current date. The value must then not be labelled "Today". */
  isOutdated: boolean;
  /** The error of the last refresh, when the value is older than that refresh. */
  refreshError: Error | null;
}

export type Loadable<Value> =
  | { status: 'loading' }
  /** There is no network, and the value was never loaded. */
  | { status: 'offline' }
  | { status: 'error'; error: Error }
  | Loaded<Value>;

export function mapLoadable<Value, Result>(
  loadable: Loadable<Value>,
  mapValue: (value: Value, loaded: Loaded<Value>) => Result,
): Loadable<Result> {
  return loadable.status === 'ready' ? { ...loadable, value: mapValue(loadable.value, loadable) } : loadable;
}

/** The result is ready when both are, and is as old as the older one. A failure takes precedence over loading. */
export function combineLoadables<First, Second>(
  first: Loadable<First>,
  second: Loadable<Second>,
): Loadable<[First, Second]> {
  if (first.status === 'error' || first.status === 'offline') return first;
  if (second.status !== 'ready') return second;
  if (first.status !== 'ready') return first;
  return {
    ...(first.fetchedAtMs <= second.fetchedAtMs ? first : second),
    value: [first.value, second.value],
    refreshError: first.refreshError ?? second.refreshError,
  };
}

export interface Freshness {
  /** The request time of the oldest value, or null when none has loaded. */
  fetchedAtMs: number | null;
  hasRefreshError: boolean;
}

export function getFreshness(loadables: readonly Loadable<unknown>[]): Freshness {
  const loadedValues = loadables.filter((loadable) => loadable.status === 'ready');
  return {
    fetchedAtMs: loadedValues.length === 0 ? null : Math.min(...loadedValues.map((loaded) => loaded.fetchedAtMs)),
    hasRefreshError: loadedValues.some((loaded) => loaded.refreshError !== null),
  };
}

import type { AccountDirectory } from '@/core/adsApi';
import { DAY_MS, HOUR_MS } from '@/core/dates';
import type { Runtime } from '@/lib/runtime/runtime';
import { reconcileSelectedAccount } from '@/lib/session/selectAccount';

import type { DatedQuery, QuerySettings } from './createQuery';
import { createQuery } from './createQuery';

export function createDirectoryQuery(runtime: Runtime, settings: QuerySettings = {}): DatedQuery<AccountDirectory> {
  return createQuery(runtime, {
    maxAgeMs: HOUR_MS,
    ...settings,
    account: null,
    key: ['directory'],
    async fetchValue({ api, readOptions }) {
      const directory = await api.fetchAccountDirectory(readOptions);
      if (!readOptions.signal?.aborted) await reconcileSelectedAccount(runtime, directory);
      return directory;
    },
  });
}

export function createUsernameQuery(runtime: Runtime): DatedQuery<string | null> {
  return createQuery(runtime, {
    maxAgeMs: DAY_MS,
    account: null,
    key: ['username'],
    fetchValue: ({ api, readOptions }) => api.fetchUsername(readOptions),
  });
}

import type { EntityList, FundingStatus, HistoryEntry } from '@/core/adsApi';
import { DAY_MS, HOUR_MS } from '@/core/dates';
import type { AccountStructure, Ad, AdAccount, AdCreative, EntityRef } from '@/core/entities';
import type { Dated } from '@/core/loadable';
import { hasErrorCode, RequestError } from '@/core/requestError';
import { getEntityKey, mapStructureEntities, removeOrphans } from '@/core/structure';
import type { Runtime } from '@/lib/runtime/runtime';
import { getCurrentTimeMs } from '@/lib/runtime/runtime';

import { trackConfirmedEntities } from './confirmedEntities';
import type { DatedQuery, QuerySettings } from './createQuery';
import { createQuery } from './createQuery';
import { getScopeKey } from './queryKeys';

export const HISTORY_DAY_COUNT = 30;

export function createStructureQuery(
  runtime: Runtime,
  account: AdAccount,
  settings: QuerySettings = {},
): DatedQuery<AccountStructure> {
  return createQuery(runtime, {
    ...settings,
    account,
    key: ['structure'],
    async fetchValue({ api, readOptions }) {
      const preferConfirmedEntity = trackConfirmedEntities(runtime);
      const [restriction, campaigns, adGroups, flaggedAds] = await Promise.all([
        api.fetchAccountRestriction(account.id, readOptions),
        api.fetchCampaigns(account.id, readOptions),
        api.fetchAdGroups(account.id, readOptions),
        api.fetchFlaggedAds(account.id, readOptions),
      ]);
      const structure = removeOrphans({
        restriction,
        campaigns: campaigns.items,
        adGroups: adGroups.items,
        flaggedAds: flaggedAds.items,
        unreadableCount: campaigns.unreadableCount + adGroups.unreadableCount + flaggedAds.unreadableCount,
      });
      return mapStructureEntities(structure, preferConfirmedEntity);
    },
  });
}

export function createAdListQuery(
  runtime: Runtime,
  account: AdAccount,
  adGroupId: string,
  settings: QuerySettings = {},
): DatedQuery<EntityList<Ad>> {
  return createQuery(runtime, {
    ...settings,
    account,
    key: ['adList', adGroupId],
    async fetchValue({ api, readOptions }) {
      const preferConfirmedEntity = trackConfirmedEntities(runtime);
      const list = await api.fetchAds(account.id, adGroupId, readOptions);
      return { ...list, items: list.items.map(preferConfirmedEntity) };
    },
  });
}

/** Returns the newest cached copy of an ad from the lists that hold it. */
function findListedAd(runtime: Runtime, account: AdAccount, adId: string): Dated<Ad> | undefined {
  const { queryClient } = runtime;
  const structure = queryClient.getQueryData(createStructureQuery(runtime, account).queryKey);
  const adLists = queryClient
    .getQueriesData<Dated<EntityList<Ad>>>({ queryKey: [...getScopeKey(account.id), 'adList'] })
    .flatMap(([, list]) => (list ? [{ ...list, value: list.value.items }] : []));
  if (structure) adLists.push({ ...structure, value: structure.value.flaggedAds });
  return adLists
    .flatMap((list) => list.value.filter((ad) => ad.id === adId).map((ad) => ({ ...list, value: ad })))
    .sort((first, second) => second.fetchedAtMs - first.fetchedAtMs)[0];
}

/** The value is null when the ad is archived, deleted or in another account. */
export function createAdQuery(runtime: Runtime, account: AdAccount, adId: string): DatedQuery<Ad | null> {
  const query = createQuery(runtime, {
    account,
    key: ['ad', adId],
    async fetchValue({ api, readOptions }) {
      const preferConfirmedEntity = trackConfirmedEntities(runtime);
      try {
        const entity = await api.fetchEntity(account.id, { type: 'ad', id: adId }, readOptions);
        return entity.type === 'ad' ? preferConfirmedEntity(entity) : null;
      } catch (error) {
        // Reddit answers 403 for an ad of a foreign account, and 400 for a malformed id.
        if (hasErrorCode(error, 'notFound', 'forbidden', 'refused')) return null;
        throw error;
      }
    },
  });
  return { ...query, initialData: () => findListedAd(runtime, account, adId) };
}

export function createCreativeQuery(
  runtime: Runtime,
  account: AdAccount,
  postId: string | null,
): DatedQuery<AdCreative | null> {
  return createQuery(runtime, {
    maxAgeMs: DAY_MS,
    account,
    key: ['creative', postId ?? ''],
    fetchValue: async ({ api, readOptions }) => (postId === null ? null : api.fetchCreative(postId, readOptions)),
  });
}

/** The value is null for a role that may not read billing. A deferred read is an error, so that it is tried again. */
export function createFundingQuery(
  runtime: Runtime,
  account: AdAccount,
  priority?: QuerySettings['priority'],
): DatedQuery<FundingStatus | null> {
  return createQuery(runtime, {
    maxAgeMs: HOUR_MS,
    priority,
    account,
    key: ['funding'],
    async fetchValue({ api, readOptions }) {
      const status = await api.fetchFundingStatus(account.id, readOptions).catch((error: unknown) => {
        if (hasErrorCode(error, 'forbidden')) return null;
        throw error;
      });
      if (status === 'deferred') throw new RequestError('rateLimited', 'fetchFundingStatus returned deferred');
      return status;
    },
  });
}

export function createHistoryQuery(
  runtime: Runtime,
  account: AdAccount,
  entity: EntityRef | null,
): DatedQuery<EntityList<HistoryEntry>> {
  return createQuery(runtime, {
    account,
    key: ['history', entity ? getEntityKey(entity) : 'account'],
    fetchValue({ api, readOptions }) {
      const sinceMs = getCurrentTimeMs(runtime) - HISTORY_DAY_COUNT * DAY_MS;
      return api.fetchHistory(account.id, { sinceMs, entity: entity ?? undefined }, readOptions);
    },
  });
}

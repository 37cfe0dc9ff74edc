import type { AdsApi, EntityList, HistoryEntry } from '@/core/adsApi';
import { MINUTE_MS } from '@/core/dates';
import type { Entity, EntityChanges, EntityRef, EntityType } from '@/core/entities';
import { RequestError } from '@/core/requestError';
import type { Clock } from '@/core/services/platform';
import { listChangedFields } from '@/lib/reddit/entityChanges';

import { ACCOUNT_DEFINITIONS } from './accountDefinitions';
import { listLineageIds, updateDelivery } from './delivery';
import { loadIllustration } from './illustrations';
import { createSampleAccount, createSampleId, type SampleAccount } from './sampleAccount';
import { createHistoryEntries, createInitialHistory, getEditableFields } from './sampleHistory';
import { createSampleReport } from './sampleReport';

interface AccountRecords extends SampleAccount {
  history: HistoryEntry[];
}

function createEntityList<Item>(items: Item[]): EntityList<Item> {
  return { items, unreadableCount: 0 };
}

function getEntity({ entitiesById }: SampleAccount, { type, id }: EntityRef): Entity {
  const entity = entitiesById.get(id);
  if (entity?.type !== type) throw new RequestError('notFound', `The sample account has no ${type} with this id`);
  return entity;
}

function applyChanges(records: AccountRecords, entity: Entity, changes: EntityChanges, nowMs: number): void {
  const previous = getEditableFields(entity);
  const fields = listChangedFields(changes);
  const absentField = fields.find((field) => previous[field] === undefined);
  if (absentField) throw new RequestError('refused', `The sample ${entity.type} does not hold ${absentField}`);
  const changedValues = Object.fromEntries(fields.map((field) => [field, changes[field]]));
  records.entitiesById.set(entity.id, { ...entity, ...changedValues, modifiedAtMs: nowMs });
  records.history.unshift(...createHistoryEntries(entity, previous, changes, { actorName: 'You', changedAtMs: nowMs }));
  updateDelivery(records, nowMs);
}

/** Returns an in-memory `AdsApi`. The accounts of the first business are in `timeZone`. */
export function createSampleApi(clock: Clock, timeZone: string): AdsApi {
  const getNowMs = (): number => clock.getCurrentTime().getTime();
  const startedAtMs = getNowMs();
  const allRecords = ACCOUNT_DEFINITIONS.map((definition): AccountRecords => {
    const sample = createSampleAccount(definition, timeZone, startedAtMs);
    updateDelivery(sample, startedAtMs);
    return { ...sample, history: createInitialHistory(sample) };
  });

  function getRecords(accountId: string): AccountRecords {
    const records = allRecords.find(({ account }) => account.id === accountId);
    if (!records) throw new RequestError('notFound', 'accountId must be the id of a sample account');
    return records;
  }

  function listEntities<Type extends EntityType>(accountId: string, type: Type): Extract<Entity, { type: Type }>[] {
    return [...getRecords(accountId).entitiesById.values()].filter(
      (entity): entity is Extract<Entity, { type: Type }> => entity.type === type,
    );
  }

  return {
    fetchUsername: async () => null,
    async fetchAccountDirectory() {
      const businessNames = new Set(ACCOUNT_DEFINITIONS.map(({ businessName }) => businessName));
      return {
        businesses: [...businessNames].map((name) => ({ id: createSampleId(name), name })),
        accounts: allRecords.map(({ account }) => account),
        unreadableCount: 0,
      };
    },
    fetchAccountRestriction: async (accountId) => getRecords(accountId).account.restriction,
    fetchFundingStatus: async () => 'servable',
    fetchCampaigns: async (accountId) => createEntityList(listEntities(accountId, 'campaign')),
    fetchAdGroups: async (accountId) => createEntityList(listEntities(accountId, 'adGroup')),
    fetchFlaggedAds: async (accountId) =>
      createEntityList(
        listEntities(accountId, 'ad').filter(({ effectiveStatus }) => !['ACTIVE', 'PAUSED'].includes(effectiveStatus)),
      ),
    fetchAds: async (accountId, adGroupId) =>
      createEntityList(listEntities(accountId, 'ad').filter((ad) => ad.adGroupId === adGroupId)),
    fetchEntity: async (accountId, entity) => getEntity(getRecords(accountId), entity),
    async fetchCreative(postId) {
      const ad = allRecords.flatMap(({ ads }) => ads).find(({ id }) => id === postId);
      if (!ad) return null;
      const { headline, format = 'IMAGE', illustration } = ad.definition;
      return { headline, format, thumbnail: illustration ? loadIllustration(illustration) : null };
    },
    async fetchReport(account, query) {
      // Reports of the same minute agree with each other.
      const minuteStartMs = Math.floor(getNowMs() / MINUTE_MS) * MINUTE_MS;
      return createSampleReport(getRecords(account.id), query, minuteStartMs);
    },
    async fetchHistory(accountId, { sinceMs, entity }) {
      const records = getRecords(accountId);
      const isInScope = (subject: EntityRef | null): boolean =>
        !entity || (subject !== null && listLineageIds(getEntity(records, subject)).includes(entity.id));
      return createEntityList(
        records.history.filter((entry) => entry.changedAtMs >= sinceMs && isInScope(entry.entity)),
      );
    },
    async updateEntity(accountId, entity, changes, { sendSignal }) {
      if (sendSignal.aborted) throw new RequestError('aborted', 'sendSignal aborted before the sample write');
      const records = getRecords(accountId);
      applyChanges(records, getEntity(records, entity), changes, getNowMs());
      return getEntity(records, entity);
    },
  };
}

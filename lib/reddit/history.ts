import { z } from 'zod/v3';

import type { EntityList, HistoryEntry, HistoryQuery, ReadOptions } from '@/core/adsApi';
import type { EntityRef, EntityType } from '@/core/entities';

import { ENDPOINTS } from './endpoints';
import { optionalInstantSchema, optionalTextSchema } from './fieldSchemas';
import { createListFormat, fetchAllPages, toEntityList } from './paging';
import type { SendRequest } from './sendRequest';

const REDDIT_ENTITY_TYPES: Record<EntityType, string> = { campaign: 'CAMPAIGN', adGroup: 'AD_GROUP', ad: 'AD' };

function getEntityRef(redditType: string | null, id: string | null): EntityRef | null {
  const type = (['campaign', 'adGroup', 'ad'] as const).find(
    (candidate) => REDDIT_ENTITY_TYPES[candidate] === redditType,
  );
  return type && id ? { type, id } : null;
}

const historyFormat = createListFormat(
  z
    .object({
      cause: z.object({
        changed_at: optionalInstantSchema.pipe(z.number()),
        fullname: optionalTextSchema,
        reddit_username: optionalTextSchema,
        partner_business_name: optionalTextSchema,
      }),
      change: z.object({
        entity_type: optionalTextSchema,
        entity_id: optionalTextSchema,
        entity_name: optionalTextSchema,
        field_name: z.string().min(1),
        before_value: optionalTextSchema,
        after_value: optionalTextSchema,
      }),
    })
    .transform(({ cause, change }): HistoryEntry => ({
      changedAtMs: cause.changed_at,
      actorName: cause.fullname ?? cause.reddit_username ?? cause.partner_business_name,
      entity: getEntityRef(change.entity_type, change.entity_id),
      entityName: change.entity_name,
      fieldName: change.field_name,
      oldValue: change.before_value,
      newValue: change.after_value,
    })),
);

export async function fetchHistory(
  sendRequest: SendRequest,
  accountId: string,
  { sinceMs, entity }: HistoryQuery,
  options?: ReadOptions,
): Promise<EntityList<HistoryEntry>> {
  const data = {
    start_time: `${new Date(sinceMs).toISOString().slice(0, 19)}Z`,
    entity_id_filters: entity && [
      { entity_type: REDDIT_ENTITY_TYPES[entity.type], entity_ids: [entity.id], include_child_entities: true },
    ],
  };
  const request = { ...options, endpoint: ENDPOINTS.history, id: accountId, body: { data } };
  const { items, unreadableCount } = toEntityList(await fetchAllPages(sendRequest, request, historyFormat));
  return { items: items.sort((first, second) => second.changedAtMs - first.changedAtMs), unreadableCount };
}

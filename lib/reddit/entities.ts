import { z } from 'zod/v3';

import type { EntityList, ReadOptions, WriteOptions } from '@/core/adsApi';
import type { Ad, Entity, EntityChanges, EntityRef, EntityType } from '@/core/entities';
import { hasErrorCode } from '@/core/requestError';

import { ENTITY_ENDPOINTS } from './endpoints';
import { toRedditFields } from './entityChanges';
import { ENTITY_SCHEMAS, type EntityOfType, type EntityRecord } from './entitySchemas';
import { createListFormat, fetchAllPages, fetchFirstPage, toEntityList } from './paging';
import { createEndpointError } from './responseErrors';
import type { RedditRequest, SendRequest } from './sendRequest';

const FLAGGED_STATUS_FILTER = 'REJECTED,PENDING_BILLING_INFO,PENDING_ID_VERIFICATION';
const UNPAUSED_STATUS_FILTER = 'ACTIVE,PENDING_APPROVAL,PROCESSING';

function isVisibleInAccount({ entity, isRemoved }: EntityRecord<Entity>, accountId: string): boolean {
  return !isRemoved && (entity.accountId === accountId || entity.accountId === '');
}

/** An entity can occur twice, when the list changes between two requests. */
function listVisibleEntities<Item extends Entity>(
  records: (EntityRecord<Item> | null)[],
  accountId: string,
): EntityList<Item> {
  const { items, unreadableCount } = toEntityList(records);
  const entries = items
    .filter((record) => isVisibleInAccount(record, accountId))
    .map(({ entity }): [string, Item] => [entity.id, { ...entity, accountId }]);
  return { items: [...new Map(entries).values()], unreadableCount };
}

export async function fetchEntityList<Type extends EntityType>(
  sendRequest: SendRequest,
  type: Type,
  accountId: string,
  options?: ReadOptions & Pick<RedditRequest, 'query'>,
): Promise<EntityList<EntityOfType<Type>>> {
  const request = { ...options, endpoint: ENTITY_ENDPOINTS[type].list, id: accountId };
  return listVisibleEntities(
    await fetchAllPages(sendRequest, request, createListFormat(ENTITY_SCHEMAS[type])),
    accountId,
  );
}

export async function fetchAds(
  sendRequest: SendRequest,
  accountId: string,
  adGroupId: string,
  options?: ReadOptions,
): Promise<EntityList<Ad>> {
  const ads = await fetchEntityList(sendRequest, 'ad', accountId, { ...options, query: { ad_group_id: adGroupId } });
  return { ...ads, items: ads.items.filter((ad) => ad.adGroupId === adGroupId) };
}

/**
 * A hold or a rejection may appear only in `delivery_status`, by which Reddit cannot filter. The first page of unpaused
 * ads is therefore read in parallel with the filtered list.
 */
export async function fetchFlaggedAds(
  sendRequest: SendRequest,
  accountId: string,
  options?: ReadOptions,
): Promise<EntityList<Ad>> {
  const request = { ...options, endpoint: ENTITY_ENDPOINTS.ad.list, id: accountId };
  const format = createListFormat(ENTITY_SCHEMAS.ad);
  const [flaggedRecords, unpausedPage] = await Promise.all([
    fetchAllPages(sendRequest, { ...request, query: { effective_status: FLAGGED_STATUS_FILTER } }, format),
    fetchFirstPage(sendRequest, { ...request, query: { effective_status: UNPAUSED_STATUS_FILTER } }, format),
  ]);
  const ads = listVisibleEntities([...flaggedRecords, ...unpausedPage.items], accountId);
  const isFlagged = ({ effectiveStatus }: Ad): boolean =>
    ['REJECTED', 'HELD_BILLING', 'HELD_VERIFICATION'].includes(effectiveStatus);
  return { ...ads, items: ads.items.filter(isFlagged) };
}

async function requestEntity(
  sendRequest: SendRequest,
  request: RedditRequest,
  type: EntityType,
  accountId: string,
): Promise<Entity> {
  const { data: record } = await sendRequest(request, z.object({ data: ENTITY_SCHEMAS[type] }));
  if (record.entity.id !== request.id)
    throw createEndpointError('badResponse', request.endpoint, 'returned another entity');
  if (isVisibleInAccount(record, accountId)) return { ...record.entity, accountId };
  throw createEndpointError('notFound', request.endpoint, 'returned an entity that is removed or in another account');
}

export async function fetchEntity(
  sendRequest: SendRequest,
  accountId: string,
  { type, id }: EntityRef,
  options?: ReadOptions,
): Promise<Entity> {
  const endpoint = ENTITY_ENDPOINTS[type].read;
  try {
    return await requestEntity(sendRequest, { ...options, endpoint, id }, type, accountId);
  } catch (error) {
    // A link can hold the id of another advertiser's entity, which gives 403, or a malformed id, which gives 400.
    if (hasErrorCode(error, 'forbidden', 'refused')) throw createEndpointError('notFound', endpoint, 'refused the id');
    throw error;
  }
}

export async function updateEntity(
  sendRequest: SendRequest,
  accountId: string,
  { type, id }: EntityRef,
  changes: EntityChanges,
  { sendSignal }: WriteOptions,
): Promise<Entity> {
  const endpoint = ENTITY_ENDPOINTS[type].update;
  const data = toRedditFields(changes);
  // JSON turns NaN and Infinity into null, which would remove a spend cap.
  if (Object.values(data).some((value) => typeof value === 'number' && !(Number.isSafeInteger(value) && value > 0))) {
    throw createEndpointError('refused', endpoint, 'needs each amount in changes to be a positive integer');
  }
  return requestEntity(sendRequest, { endpoint, id, body: { data }, signal: sendSignal }, type, accountId);
}

import { getReportedStatus, serializeEntity } from '../data/entityStatus';
import type { Entity, EntityType } from '../data/model';
import { createFieldError, requireFound } from '../http/reply';
import { type ApiRequest, getRequestedAccount } from './apiRequest';
import { createPage } from './paging';

const MAX_FILTER_VALUE_COUNT = 200;

const FILTER_NAMES: Record<EntityType, string[]> = {
  CAMPAIGN: ['id'],
  AD_GROUP: ['id', 'campaign_id'],
  AD: ['id', 'campaign_id', 'ad_group_id', 'configured_status', 'effective_status'],
};

function createFilter(type: EntityType, name: string, text: string, nowMs: number): (entity: Entity) => boolean {
  // The ad group list takes a single `campaign_id`.
  const values = new Set<unknown>(type === 'AD_GROUP' && name === 'campaign_id' ? [text] : text.split(','));
  if (values.size > MAX_FILTER_VALUE_COUNT) {
    throw createFieldError(name, `${name} must have at most ${MAX_FILTER_VALUE_COUNT} items, received ${values.size}.`);
  }
  if (name === 'effective_status') return (entity) => values.has(getReportedStatus(entity, nowMs).effective_status);
  return (entity) => values.has(entity.fields[name]);
}

export function listEntities(type: EntityType, request: ApiRequest): object {
  const { query, nowMs } = request;
  const filters = Object.entries(query)
    .filter(([name]) => FILTER_NAMES[type].includes(name))
    .map(([name, text]) => createFilter(type, name, text, nowMs));
  const entities = getRequestedAccount(request).entities[type].filter(
    (entity) => !entity.isUnlisted && filters.every((isMatch) => isMatch(entity)),
  );
  return createPage(request, entities, (entity) => serializeEntity(entity, nowMs));
}

export function getRequestedEntity(type: EntityType, { login, id }: ApiRequest): Entity {
  const entity = login.entities.get(id);
  return requireFound(entity?.type === type ? entity : undefined);
}

export function getEntity(type: EntityType, request: ApiRequest): object {
  return { data: serializeEntity(getRequestedEntity(type, request), request.nowMs) };
}

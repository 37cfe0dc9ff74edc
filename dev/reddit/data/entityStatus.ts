import type { ComputedStatus, Entity, JsonObject } from './model';

const PAUSED_STATUSES = { CAMPAIGN: 'CAMPAIGN_PAUSED', AD_GROUP: 'AD_GROUP_PAUSED', AD: 'PAUSED' };

/** Returns the campaign first and `entity` last. */
export function listLineage(entity: Entity): Entity[] {
  return entity.parent ? [...listLineage(entity.parent), entity] : [entity];
}

export function listSubtree(entity: Entity): Entity[] {
  return [entity, ...entity.children.flatMap(listSubtree)];
}

export function isSwitchedOn(entity: Entity): boolean {
  return listLineage(entity).every(({ fields }) => fields.configured_status === 'ACTIVE');
}

function deriveEffectiveStatus(entity: Entity, nowMs: number): string {
  const { configured_status: configuredStatus, rejection_reason: rejectionReason } = entity.fields;
  if (configuredStatus === 'ARCHIVED' || configuredStatus === 'DELETED') return configuredStatus;
  const lineage = listLineage(entity);
  const pausedEntity = lineage.find(({ fields }) => fields.configured_status === 'PAUSED');
  if (pausedEntity) return PAUSED_STATUSES[pausedEntity.type];
  if (rejectionReason) return 'REJECTED';
  const hasEnded = lineage.some(
    ({ fields }) => typeof fields.end_time === 'string' && Date.parse(fields.end_time) <= nowMs,
  );
  return hasEnded ? 'COMPLETED' : 'ACTIVE';
}

/** Returns the status that Reddit reaches once every write has propagated. */
export function getSettledStatus(entity: Entity, nowMs: number): ComputedStatus {
  const derivedStatus = { effective_status: deriveEffectiveStatus(entity, nowMs), delivery_status: [] };
  const override = entity.statusOverride;
  return override?.wasSwitchedOn === isSwitchedOn(entity) ? { ...derivedStatus, ...override.status } : derivedStatus;
}

export function getReportedStatus(entity: Entity, nowMs: number): ComputedStatus {
  const { laggingStatus } = entity;
  return laggingStatus && nowMs < laggingStatus.untilMs ? laggingStatus.status : getSettledStatus(entity, nowMs);
}

/** Assigns `changes` to the fields of `entity`. A field of `ComputedStatus` becomes its status override. */
export function assignFields(entity: Entity, changes: JsonObject & Partial<ComputedStatus>): void {
  const { effective_status, delivery_status, ...fields } = changes;
  Object.assign(entity.fields, fields);
  if (effective_status === undefined && delivery_status === undefined) return;
  const wasSwitchedOn = isSwitchedOn(entity);
  entity.statusOverride = {
    wasSwitchedOn,
    status: {
      ...(entity.statusOverride?.wasSwitchedOn === wasSwitchedOn && entity.statusOverride.status),
      ...(effective_status !== undefined && { effective_status }),
      ...(delivery_status !== undefined && { delivery_status }),
    },
  };
}

export function serializeEntity(entity: Entity, nowMs: number): JsonObject {
  return { ...entity.fields, ...getReportedStatus(entity, nowMs) };
}

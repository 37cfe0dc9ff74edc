import type { BudgetHolder, Campaign, EffectiveStatus, Entity } from './entities';

export type DisplayStatus =
  | Exclude<EffectiveStatus, 'ACTIVE'>
  | 'RUNNING'
  | 'PARENT_PAUSED'
  /** Turned on, while Reddit still reports it as paused. */
  | 'STARTING'
  | 'SCHEDULED';

function isPaused(entity: Entity): boolean {
  return entity.configuredStatus === 'PAUSED';
}

function hasEnded(entity: Entity, nowMs: number): boolean {
  if (entity.effectiveStatus === 'COMPLETED') return true;
  return entity.type !== 'ad' && entity.endsAtMs !== null && entity.endsAtMs <= nowMs;
}

function startsLater(entity: Entity, nowMs: number): boolean {
  return entity.type !== 'ad' && entity.startsAtMs !== null && entity.startsAtMs > nowMs;
}

/** Returns true when neither `entity` nor one of its `ancestors` is paused or has ended. */
export function isExpectedToDeliver(entity: Entity, ancestors: readonly BudgetHolder[], nowMs: number): boolean {
  return [entity, ...ancestors].every((member) => !isPaused(member) && !hasEnded(member, nowMs));
}

/** `configuredStatus` decides every pause, because `effectiveStatus` lags a write by minutes. */
export function getDisplayStatus(entity: Entity, ancestors: readonly BudgetHolder[], nowMs: number): DisplayStatus {
  const lineage = [entity, ...ancestors];
  if (isPaused(entity)) return 'PAUSED';
  if (entity.type === 'ad' && entity.reviewStatus === 'REJECTED') return 'REJECTED';
  if (lineage.some((member) => hasEnded(member, nowMs))) return 'COMPLETED';
  if (ancestors.some(isPaused)) return 'PARENT_PAUSED';
  if (entity.effectiveStatus === 'PAUSED') return 'STARTING';
  if (entity.effectiveStatus !== 'ACTIVE') return entity.effectiveStatus;
  return lineage.some((member) => startsLater(member, nowMs)) ? 'SCHEDULED' : 'RUNNING';
}

export function countRunningCampaigns(campaigns: readonly Campaign[], nowMs: number): number {
  return campaigns.filter((campaign) => getDisplayStatus(campaign, [], nowMs) === 'RUNNING').length;
}

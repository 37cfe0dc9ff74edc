import type { EffectiveStatus, Entity } from '@/core/entities';

import type { SampleAccount } from './sampleAccount';

/** Returns the ids of `entity` and its ancestors, starting with the campaign. */
export function listLineageIds(entity: Entity): string[] {
  switch (entity.type) {
    case 'campaign':
      return [entity.id];
    case 'adGroup':
      return [entity.campaignId, entity.id];
    case 'ad':
      return [entity.campaignId, entity.adGroupId, entity.id];
  }
}

function getEffectiveStatus(sample: SampleAccount, entity: Entity): EffectiveStatus {
  const { entitiesById, holdsByCampaignId } = sample;
  if (listLineageIds(entity).some((id) => entitiesById.get(id)?.configuredStatus === 'PAUSED')) return 'PAUSED';
  if (entity.type === 'ad' && entity.reviewStatus === 'REJECTED') return 'REJECTED';
  const hold = holdsByCampaignId.get(entity.type === 'campaign' ? entity.id : entity.campaignId);
  if (hold) return hold;
  if (entity.type === 'ad') return 'ACTIVE';
  const hasActiveAd = [...entitiesById.values()].some(
    (other) =>
      other.type === 'ad' &&
      listLineageIds(other).includes(entity.id) &&
      getEffectiveStatus(sample, other) === 'ACTIVE',
  );
  return hasActiveAd ? 'ACTIVE' : 'NOT_DELIVERING';
}

/** Derives every effective status from the switches, and starts or stops the spend of each ad at `nowMs`. */
export function updateDelivery(sample: SampleAccount, nowMs: number): void {
  for (const entity of sample.entitiesById.values()) {
    sample.entitiesById.set(entity.id, { ...entity, effectiveStatus: getEffectiveStatus(sample, entity) });
  }
  for (const { id, deliveryIntervals } of sample.ads) {
    const isActive = sample.entitiesById.get(id)?.effectiveStatus === 'ACTIVE';
    const openInterval = deliveryIntervals.find(({ endMs }) => endMs === Infinity);
    if (isActive && !openInterval) deliveryIntervals.push({ startMs: nowMs, endMs: Infinity });
    if (!isActive && openInterval) openInterval.endMs = nowMs;
  }
}

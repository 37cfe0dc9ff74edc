import type { AccountStructure, AdGroup, BudgetHolder, Campaign, Entity, EntityChanges, EntityRef } from './entities';

/** Ids are unique only within an entity type. */
export function getEntityKey({ type, id }: EntityRef): string {
  return `${type}:${id}`;
}

/** Changes that the user chose and Reddit has not confirmed, by entity key. */
export type PendingChanges = Record<string, EntityChanges>;

export function applyPendingChanges<Item extends Entity>(entity: Item, pendingChanges: PendingChanges = {}): Item {
  const changes = pendingChanges[getEntityKey(entity)];
  return changes ? { ...entity, ...changes } : entity;
}

/** Maps one entity to another of the same type. */
export type EntityMapper = <Item extends Entity>(entity: Item) => Item;

export function mapStructureEntities(structure: AccountStructure, mapEntity: EntityMapper): AccountStructure {
  return {
    ...structure,
    campaigns: structure.campaigns.map(mapEntity),
    adGroups: structure.adGroups.map(mapEntity),
    flaggedAds: structure.flaggedAds.map(mapEntity),
  };
}

export function applyPendingStructureChanges(
  structure: AccountStructure,
  pendingChanges: PendingChanges = {},
): AccountStructure {
  if (Object.keys(pendingChanges).length === 0) return structure;
  return mapStructureEntities(structure, (entity) => applyPendingChanges(entity, pendingChanges));
}

export interface StructureIndex {
  campaignsById: ReadonlyMap<string, Campaign>;
  adGroupsById: ReadonlyMap<string, AdGroup>;
}

export function indexStructure({ campaigns, adGroups }: AccountStructure): StructureIndex {
  return {
    campaignsById: new Map(campaigns.map((campaign) => [campaign.id, campaign])),
    adGroupsById: new Map(adGroups.map((adGroup) => [adGroup.id, adGroup])),
  };
}

/** Returns the campaign first, then the ad group. Returns null when one of them is not in `index`. */
export function findAncestors(entity: Entity, index: StructureIndex): BudgetHolder[] | null {
  if (entity.type === 'campaign') return [];
  const campaign = index.campaignsById.get(entity.campaignId);
  if (!campaign) return null;
  if (entity.type === 'adGroup') return [campaign];
  const adGroup = index.adGroupsById.get(entity.adGroupId);
  return adGroup ? [campaign, adGroup] : null;
}

/** Archiving a parent does not change its children, so Reddit still lists them. */
export function removeOrphans(structure: AccountStructure): AccountStructure {
  const index = indexStructure(structure);
  const hasAncestors = (entity: Entity): boolean => findAncestors(entity, index) !== null;
  return {
    ...structure,
    adGroups: structure.adGroups.filter(hasAncestors),
    flaggedAds: structure.flaggedAds.filter(hasAncestors),
  };
}

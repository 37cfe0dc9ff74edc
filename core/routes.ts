import type { EntityRef, EntityType } from './entities';

const ENTITY_PATHS = {
  campaign: '/campaign/[id]',
  adGroup: '/ad-group/[id]',
  ad: '/ad/[id]',
} as const satisfies Record<EntityType, string>;

export interface EntityHref {
  pathname: (typeof ENTITY_PATHS)[EntityType];
  params: { id: string };
}

export function getEntityHref({ type, id }: EntityRef): EntityHref {
  return { pathname: ENTITY_PATHS[type], params: { id } };
}

/** Returns null when the route parameters do not name an entity. */
export function parseEntityParams({ type, id }: { type?: unknown; id?: unknown }): EntityRef | null {
  const isEntityType = type === 'campaign' || type === 'adGroup' || type === 'ad';
  return isEntityType && typeof id === 'string' && id !== '' ? { type, id } : null;
}

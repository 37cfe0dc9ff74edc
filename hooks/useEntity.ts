import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import type { DisplayStatus } from '@/core/displayStatus';
import { getDisplayStatus } from '@/core/displayStatus';
import type { AccountStructure, BudgetHolder, Entity, EntityRef } from '@/core/entities';
import type { Loadable, Loaded } from '@/core/loadable';
import { combineLoadables } from '@/core/loadable';
import { RequestError } from '@/core/requestError';
import type { StructureIndex } from '@/core/structure';
import { applyPendingChanges, findAncestors, indexStructure } from '@/core/structure';
import { createAdQuery } from '@/lib/queries/entityQueries';

import { useLoadable } from './useLoadable';
import { usePendingChanges, useStructure } from './useStructure';

export interface EntityDetail {
  entity: Entity;
  /** The campaign first, then the ad group. */
  ancestors: BudgetHolder[];
  displayStatus: DisplayStatus;
  structure: AccountStructure;
}

function resolveEntityDetail(
  structure: Loaded<AccountStructure>,
  findEntity: (index: StructureIndex) => Entity | null | undefined,
): Loadable<EntityDetail | null> {
  const index = indexStructure(structure.value);
  const entity = findEntity(index);
  const ancestors = entity && findAncestors(entity, index);
  if (entity && ancestors) {
    const displayStatus = getDisplayStatus(entity, ancestors, structure.fetchedAtMs);
    return { ...structure, value: { entity, ancestors, displayStatus, structure: structure.value } };
  }
  // An incomplete or stale list does not prove that the entity is gone.
  const { unreadableCount } = structure.value;
  if (unreadableCount > 0) {
    return { status: 'error', error: new RequestError('badResponse', `unreadableCount is ${unreadableCount}`) };
  }
  return structure.refreshError ? { status: 'error', error: structure.refreshError } : { ...structure, value: null };
}

/** The value is null when the entity is archived, deleted or not in the selected account. */
export function useEntity({ type, id }: EntityRef): Loadable<EntityDetail | null> {
  const structure = useStructure();
  const pendingChanges = usePendingChanges();
  const adQuery = createAdQuery(useRuntime(), useSelectedAccount(), type === 'ad' ? id : '');
  const ad = useLoadable(adQuery, { isEnabled: type === 'ad' });

  if (type !== 'ad') {
    if (structure.status !== 'ready') return structure;
    return resolveEntityDetail(structure, (index) =>
      (type === 'campaign' ? index.campaignsById : index.adGroupsById).get(id),
    );
  }
  const combined = combineLoadables(structure, ad);
  if (combined.status !== 'ready') return combined;
  const [structureValue, adValue] = combined.value;
  return resolveEntityDetail(
    { ...combined, value: structureValue },
    () => adValue && applyPendingChanges(adValue, pendingChanges),
  );
}

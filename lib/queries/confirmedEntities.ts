import type { EntityList } from '@/core/adsApi';
import type { AccountStructure, Ad, Entity } from '@/core/entities';
import type { Dated } from '@/core/loadable';
import type { EntityMapper } from '@/core/structure';
import { mapStructureEntities } from '@/core/structure';
import type { Session } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';
import { requireSession } from '@/lib/runtime/runtime';

import { getScopeKey } from './queryKeys';

/** The entities that Reddit returned for a session's writes, oldest first. */
const confirmationLogs = new WeakMap<Session, Entity[]>();

function getConfirmationLog(runtime: Runtime): Entity[] {
  const session = requireSession(runtime);
  const log = confirmationLogs.get(session) ?? [];
  confirmationLogs.set(session, log);
  return log;
}

function findNewestCopy<Item extends Entity>(entity: Item, copies: readonly Entity[]): Item {
  return copies.filter((copy): copy is Item => copy.id === entity.id && copy.type === entity.type).at(-1) ?? entity;
}

/**
 * Call before a read. The returned mapper replaces each entity that a write confirmed while the read was in flight,
 * so that the read's older response does not undo the write.
 */
export function trackConfirmedEntities(runtime: Runtime): EntityMapper {
  const log = getConfirmationLog(runtime);
  const startIndex = log.length;
  return (entity) => findNewestCopy(entity, log.slice(startIndex));
}

/** Replaces every cached copy of `confirmedEntity`. The queries keep their request times. */
export function storeConfirmedEntity(runtime: Runtime, confirmedEntity: Entity): void {
  const { queryClient } = runtime;
  const scopeKey = getScopeKey(confirmedEntity.accountId);
  const replaceEntity: EntityMapper = (entity) => findNewestCopy(entity, [confirmedEntity]);

  function updateValues<Value>(key: string[], mapValue: (value: Value) => Value): void {
    queryClient.setQueriesData<Dated<Value>>(
      { queryKey: [...scopeKey, ...key] },
      (data) => data && { ...data, value: mapValue(data.value) },
    );
  }

  getConfirmationLog(runtime).push(confirmedEntity);
  updateValues<AccountStructure>(['structure'], (structure) => mapStructureEntities(structure, replaceEntity));
  if (confirmedEntity.type === 'ad') {
    updateValues<Ad | null>(['ad', confirmedEntity.id], () => confirmedEntity);
    updateValues<EntityList<Ad>>(['adList', confirmedEntity.adGroupId], (list) => ({
      ...list,
      items: list.items.map(replaceEntity),
    }));
  }
  void queryClient.invalidateQueries({ queryKey: [...scopeKey, 'history'] });
}

import type { HistoryEntry } from '@/core/adsApi';
import { DAY_MS, HOUR_MS } from '@/core/dates';
import type { Entity, EntityChanges } from '@/core/entities';
import { getRedditFieldName, listChangedFields } from '@/lib/reddit/entityChanges';

import type { SampleAccount } from './sampleAccount';

/** Returns one entry for each field that `changes` sets to a value other than the one in `previous`. */
export function createHistoryEntries(
  entity: Entity,
  previous: EntityChanges,
  changes: EntityChanges,
  cause: Pick<HistoryEntry, 'actorName' | 'changedAtMs'>,
): HistoryEntry[] {
  return listChangedFields(changes)
    .filter((field) => changes[field] !== previous[field])
    .map((field) => ({
      ...cause,
      entity: { type: entity.type, id: entity.id },
      entityName: entity.name,
      fieldName: getRedditFieldName(field),
      oldValue: previous[field]?.toString() ?? null,
      newValue: changes[field]?.toString() ?? null,
    }));
}

export function getEditableFields(entity: Entity): EntityChanges {
  if (entity.type === 'ad') return { configuredStatus: entity.configuredStatus };
  return {
    configuredStatus: entity.configuredStatus,
    dailyBudgetMicro: entity.dailyBudgetMicro ?? undefined,
    lifetimeBudgetMicro: entity.lifetimeBudgetMicro ?? undefined,
    bidMicro: entity.bidMicro ?? undefined,
    spendCapMicro: entity.type === 'campaign' ? entity.spendCapMicro : undefined,
  };
}

function createPastEntries(entity: Entity, index: number, startedAtMs: number): HistoryEntry[] {
  const current = getEditableFields(entity);
  const createEntries = (previous: EntityChanges, actorName: string, changedAtMs: number): HistoryEntry[] =>
    createHistoryEntries(entity, { ...current, ...previous }, current, { actorName, changedAtMs });
  const editedAtMs = startedAtMs - (1 + (index % 12)) * DAY_MS - (index % 5) * HOUR_MS;

  if (entity.configuredStatus === 'PAUSED') {
    return createEntries({ configuredStatus: 'ACTIVE' }, 'Growth team', entity.modifiedAtMs ?? editedAtMs);
  }
  if (entity.effectiveStatus !== 'ACTIVE' || entity.type === 'ad') return [];
  const { dailyBudgetMicro, lifetimeBudgetMicro, bidMicro, spendCapMicro } = current;
  return [
    dailyBudgetMicro ? createEntries({ dailyBudgetMicro: dailyBudgetMicro * 0.9 }, 'Media buying', editedAtMs) : [],
    lifetimeBudgetMicro
      ? createEntries({ lifetimeBudgetMicro: lifetimeBudgetMicro * 0.75 }, 'Finance', editedAtMs)
      : [],
    spendCapMicro ? createEntries({ spendCapMicro: spendCapMicro * 0.8 }, 'Finance', editedAtMs) : [],
    bidMicro ? createEntries({ bidMicro: bidMicro - 50_000 }, 'Growth team', editedAtMs - 3.3 * DAY_MS) : [],
  ].flat();
}

/** Returns past edits that lead to the current values of the account, newest first. */
export function createInitialHistory({ entitiesById, startedAtMs }: SampleAccount): HistoryEntry[] {
  return [...entitiesById.values()]
    .flatMap((entity, index) => createPastEntries(entity, index, startedAtMs))
    .sort((first, second) => second.changedAtMs - first.changedAtMs);
}

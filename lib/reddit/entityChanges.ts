import type { EntityChanges } from '@/core/entities';

const REDDIT_FIELD_NAMES: Record<keyof EntityChanges, string> = {
  configuredStatus: 'configured_status',
  dailyBudgetMicro: 'goal_value',
  lifetimeBudgetMicro: 'goal_value',
  bidMicro: 'bid_value',
  spendCapMicro: 'spend_cap',
};

/** Returns the keys of `changes` that hold a value. Null is a value. */
export function listChangedFields(changes: EntityChanges): (keyof EntityChanges)[] {
  return (Object.keys(REDDIT_FIELD_NAMES) as (keyof EntityChanges)[]).filter((field) => changes[field] !== undefined);
}

export function getRedditFieldName(field: keyof EntityChanges): string {
  return REDDIT_FIELD_NAMES[field];
}

export function toRedditFields(changes: EntityChanges): Record<string, string | number | null> {
  return Object.fromEntries(
    listChangedFields(changes).map((field) => [getRedditFieldName(field), changes[field] ?? null]),
  );
}

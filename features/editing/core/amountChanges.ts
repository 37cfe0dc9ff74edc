import { roundToMinorUnit } from '@/core/currency';
import type { AmountField, BudgetHolder, EntityChanges } from '@/core/entities';

import { getAmountMicro } from './amountFields';

/** A null amount is a spend cap that is not set. */
export interface AmountChange {
  field: AmountField;
  oldMicro: number | null;
  newMicro: number | null;
}

/** Doubling an amount and removing a cap both need a confirmation. */
export function isLargeIncrease({ oldMicro, newMicro }: AmountChange): boolean {
  return oldMicro !== null && (newMicro === null || newMicro >= 2 * oldMicro);
}

/** Compares `changes` with the amounts of `entity` instead, and omits those that it already has. */
export function rebaseChanges(changes: readonly AmountChange[], entity: BudgetHolder): AmountChange[] {
  return changes
    .map((change) => ({ ...change, oldMicro: getAmountMicro(entity, change.field) }))
    .filter(({ oldMicro, newMicro }) => oldMicro !== newMicro);
}

export function toEntityChanges(changes: readonly AmountChange[]): EntityChanges {
  return Object.fromEntries(changes.map(({ field, newMicro }) => [field, newMicro]));
}

export function adjustByPercent(amountMicro: number, changePct: number, currency: string): number {
  return roundToMinorUnit((amountMicro * (100 + changePct)) / 100, currency);
}

import { hasBudget } from '@/core/budget';
import type { AmountField, BidType, BudgetHolder, Entity } from '@/core/entities';

export const ENTITY_NOUNS: Record<BudgetHolder['type'], string> = { campaign: 'campaign', adGroup: 'ad group' };

const BID_LABELS: Record<BidType, string> = {
  CPC: 'Bid per click',
  CPM: 'Bid per 1,000 impressions',
  CPV: 'Bid per view',
  UNKNOWN: 'Bid',
};

const FIELD_LABELS: Record<Exclude<AmountField, 'bidMicro'>, string> = {
  dailyBudgetMicro: 'Daily budget',
  lifetimeBudgetMicro: 'Lifetime budget',
  spendCapMicro: 'Spend cap',
};

export function getFieldLabel(entity: BudgetHolder, field: AmountField): string {
  return field === 'bidMicro' ? BID_LABELS[entity.bidType] : FIELD_LABELS[field];
}

export function getAmountMicro(entity: BudgetHolder, field: AmountField): number | null {
  if (field === 'spendCapMicro') return entity.type === 'campaign' ? entity.spendCapMicro : null;
  return entity[field];
}

/** Lists the amounts that `entity` holds, the budget first. Reddit allows no spend cap beside a lifetime budget. */
export function listAmountFields(entity: BudgetHolder): AmountField[] {
  const heldFields = (['dailyBudgetMicro', 'lifetimeBudgetMicro', 'bidMicro'] as const).filter(
    (field) => entity[field] !== null,
  );
  const allowsSpendCap = entity.type === 'campaign' && entity.lifetimeBudgetMicro === null;
  return allowsSpendCap ? [...heldFields, 'spendCapMicro'] : heldFields;
}

/** Under budget optimization an ad group holds no amount, so its edit goes to the campaign. */
export function findEditableHolder(entity: Entity, ancestors: readonly BudgetHolder[]): BudgetHolder | null {
  if (entity.type === 'ad') return null;
  return listAmountFields(entity).length > 0 ? entity : (ancestors.find(hasBudget) ?? null);
}

import type { AmountField, BudgetHolder } from '@/core/entities';
import { formatMoneyInput } from '@/core/moneyFormat';
import type { LifetimeSpend } from '@/lib/queries/reportQueries';

import type { AmountChange } from './amountChanges';
import { getAmountMicro, getFieldLabel, listAmountFields } from './amountFields';
import { validateAmount, type AmountValidation } from './amountValidation';

export interface AmountDraft {
  /** The entity that the user saw while typing. A save is compared with it, not with a later refresh. */
  entity: BudgetHolder;
  typedTexts: Partial<Record<AmountField, string>>;
}

export interface FieldState {
  field: AmountField;
  label: string;
  text: string;
  currentMicro: number | null;
  validation: AmountValidation;
}

interface DraftContext {
  currency: string;
  locale: string;
  lifetimeSpend: LifetimeSpend | null;
}

export function listFieldStates({ entity, typedTexts }: AmountDraft, context: DraftContext): FieldState[] {
  const { currency, locale, lifetimeSpend } = context;
  return listAmountFields(entity).map((field) => {
    const currentMicro = getAmountMicro(entity, field);
    const initialText = currentMicro === null ? '' : formatMoneyInput(currentMicro, currency, locale);
    const text = typedTexts[field] ?? initialText;
    const validation = validateAmount({ field, text, initialText, currentMicro, currency, lifetimeSpend });
    return { field, label: getFieldLabel(entity, field), text, currentMicro, validation };
  });
}

export function listAmountChanges(fieldStates: readonly FieldState[]): AmountChange[] {
  return fieldStates.flatMap(({ field, currentMicro, validation }) =>
    validation.status === 'changed' ? [{ field, oldMicro: currentMicro, newMicro: validation.amountMicro }] : [],
  );
}

/** Keeps only the text of `changes`. Text that equalled the old amount would otherwise overwrite a newer one. */
export function rebaseDraft(draft: AmountDraft, entity: BudgetHolder, changes: readonly AmountChange[]): AmountDraft {
  return { entity, typedTexts: Object.fromEntries(changes.map(({ field }) => [field, draft.typedTexts[field]])) };
}

import { roundToMinorUnit } from '@/core/currency';
import type { AmountField } from '@/core/entities';
import { parseMoneyInput, type MoneyInputError } from '@/core/money';
import type { LifetimeSpend } from '@/lib/queries/reportQueries';

export type AmountError = MoneyInputError | 'belowLifetimeSpend' | 'lifetimeSpendUnknown' | 'lifetimeSpendIncomplete';

export type AmountValidation =
  | { status: 'unchanged' }
  /** An `amountMicro` of null removes the spend cap. */
  | { status: 'changed'; amountMicro: number | null }
  | { status: 'invalid'; error: AmountError };

interface AmountInput {
  field: AmountField;
  text: string;
  /** The text that prefilled the field. It is valid even when the stored amount is outside the app's limits. */
  initialText: string;
  currentMicro: number | null;
  currency: string;
  /** Null while it is loading or after its load failed. */
  lifetimeSpend: LifetimeSpend | null;
}

function findLifetimeBudgetError(
  amountMicro: number,
  { currentMicro, lifetimeSpend }: AmountInput,
): AmountError | null {
  if (lifetimeSpend === null) return 'lifetimeSpendUnknown';
  if (amountMicro < lifetimeSpend.spendMicro) return 'belowLifetimeSpend';
  const isDecrease = currentMicro !== null && amountMicro < currentMicro;
  return lifetimeSpend.isLowerBound && isDecrease ? 'lifetimeSpendIncomplete' : null;
}

export function validateAmount(input: AmountInput): AmountValidation {
  const { field, text, initialText, currentMicro, currency } = input;
  if (text === initialText) return { status: 'unchanged' };

  const result = parseMoneyInput(text, currency);
  if (!result.ok) {
    if (field !== 'spendCapMicro' || result.error !== 'empty') return { status: 'invalid', error: result.error };
    return currentMicro === null ? { status: 'unchanged' } : { status: 'changed', amountMicro: null };
  }

  const { amountMicro } = result;
  if (currentMicro !== null && amountMicro === roundToMinorUnit(currentMicro, currency)) return { status: 'unchanged' };
  const error = field === 'lifetimeBudgetMicro' ? findLifetimeBudgetError(amountMicro, input) : null;
  return error ? { status: 'invalid', error } : { status: 'changed', amountMicro };
}

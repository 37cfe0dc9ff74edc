import { getFractionDigitCount } from '@/core/currency';
import type { Formatters } from '@/core/formatters';
import { getChangePct } from '@/core/metrics';
import { MAX_AMOUNT_MICRO } from '@/core/money';

import type { FieldState } from './amountDraft';
import type { AmountError } from './amountValidation';

export interface FieldMessage {
  tone: 'hint' | 'warning' | 'error';
  text: string;
}

interface MessageContext {
  currency: string;
  formatters: Formatters;
  lifetimeSpendMicro: number | null;
}

function describeAmountError(error: AmountError, { currency, formatters, lifetimeSpendMicro }: MessageContext): string {
  switch (error) {
    case 'empty':
      return 'Enter an amount.';
    case 'notANumber':
      return 'Enter the amount in digits.';
    case 'otherCurrency':
      return `This account is billed in ${currency}. Enter the amount in ${currency}.`;
    case 'negative':
      return 'The amount can’t be negative.';
    case 'zero':
      return 'Enter an amount above 0.';
    case 'tooLarge':
      return `Enter ${formatters.formatWholeMoney(MAX_AMOUNT_MICRO)} or less.`;
    case 'tooLong':
      return 'That’s too long for an amount.';
    case 'tooManyDecimals':
      return getFractionDigitCount(currency) === 0 ? `${currency} has no decimals.` : 'Use at most two decimals.';
    case 'ambiguousSeparator':
      return 'Use at most two decimals, or leave out the thousands separator.';
    case 'invalidGrouping':
      return 'Leave out spaces and thousands separators.';
    case 'belowLifetimeSpend':
      return `The budget can’t be below the ${formatters.formatMoney(lifetimeSpendMicro)} already spent.`;
    case 'lifetimeSpendUnknown':
      return 'You can save once the spend so far has loaded.';
    case 'lifetimeSpendIncomplete':
      return 'Reddit reports only the last two years of spend, so lower this budget on Reddit Ads.';
  }
}

function describeDifference(oldMicro: number, newMicro: number, formatters: Formatters): string {
  const direction = newMicro > oldMicro ? 'Up' : 'Down';
  const changePct = Math.abs(getChangePct(newMicro, oldMicro) ?? 0);
  const size = changePct < 1 ? '' : ` ${formatters.formatPercent(changePct)}`;
  return `${direction}${size} from ${formatters.formatMoney(oldMicro)}`;
}

/** Returns the line below a field, or null when there is nothing to say. */
export function getFieldMessage(fieldState: FieldState, context: MessageContext): FieldMessage | null {
  const { field, currentMicro, validation } = fieldState;
  const { formatters, lifetimeSpendMicro } = context;
  if (validation.status === 'invalid') return { tone: 'error', text: describeAmountError(validation.error, context) };

  const isSpendCap = field === 'spendCapMicro';
  const blankCapHint: FieldMessage = { tone: 'hint', text: 'Leave it blank for no cap.' };
  if (validation.status === 'unchanged') return isSpendCap ? blankCapHint : null;

  const { amountMicro } = validation;
  if (amountMicro === null) {
    return { tone: 'warning', text: `This removes the ${formatters.formatMoney(currentMicro)} cap.` };
  }
  if (isSpendCap && lifetimeSpendMicro !== null && amountMicro <= lifetimeSpendMicro) {
    const spendText = formatters.formatMoney(lifetimeSpendMicro);
    return { tone: 'warning', text: `${spendText} is already spent, so this cap stops the campaign.` };
  }
  if (currentMicro === null) return blankCapHint;
  return { tone: 'hint', text: describeDifference(currentMicro, amountMicro, formatters) };
}

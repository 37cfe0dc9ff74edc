import { getCurrencyFormat, getFractionDigitCount, MICRO_PER_UNIT, roundToMinorUnit } from './currency';
import { getNumberFormat } from './intlCache';
import { formatMoney } from './money';
import { formatShortNumber, MISSING_VALUE } from './numberFormat';
import { convertToAsciiDigits } from './numerals';

export function formatWholeMoney(amountMicro: number | null, currency: string, locale: string): string {
  if (amountMicro === null) return MISSING_VALUE;
  return getCurrencyFormat(currency, locale, 0).format(Math.round(amountMicro / MICRO_PER_UNIT));
}

/** Formats a chart label without a currency symbol, such as 842 or 1.6K. */
export function formatShortAmount(amountMicro: number, locale: string): string {
  return formatShortNumber(amountMicro / MICRO_PER_UNIT, 2, locale);
}

/** The three parts concatenate to the result of `formatMoney`. */
export interface MoneyParts {
  major: string;
  /** The decimal separator and the fraction digits. Empty in a currency without a minor unit. */
  decimals: string;
  suffix: string;
}

export function splitMoney(amountMicro: number, currency: string, locale: string): MoneyParts {
  const text = formatMoney(amountMicro, currency, locale);
  const fractionDigitCount = getFractionDigitCount(currency);
  const suffixIndex = convertToAsciiDigits(text).search(/\d\D*$/) + 1;
  const decimalsIndex = fractionDigitCount === 0 ? suffixIndex : suffixIndex - fractionDigitCount - 1;
  return {
    major: text.slice(0, decimalsIndex),
    decimals: text.slice(decimalsIndex, suffixIndex),
    suffix: text.slice(suffixIndex),
  };
}

/** Formats the text that prefills an amount field: the locale's digits and decimal separator, and nothing else. */
export function formatMoneyInput(amountMicro: number, currency: string, locale: string): string {
  const fractionDigitCount = getFractionDigitCount(currency);
  return getNumberFormat(locale, {
    useGrouping: false,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(roundToMinorUnit(amountMicro, currency) / MICRO_PER_UNIT);
}

import { getCurrencyFormat, getFractionDigitCount, MICRO_PER_UNIT, roundToMinorUnit } from './currency';
import { getNumberFormat } from './intlCache';
import { formatShortNumber, MISSING_VALUE } from './numberFormat';

export function formatWholeMoney(amountMicro: number | null, currency: string, locale: string): string {
  if (amountMicro === null) return MISSING_VALUE;
  return getCurrencyFormat(currency, locale, 0).format(Math.round(amountMicro / MICRO_PER_UNIT));
}

/** Formats a chart label without a currency symbol, such as 842 or 1.6K. */
export function formatShortAmount(amountMicro: number, locale: string): string {
  return formatShortNumber(amountMicro / MICRO_PER_UNIT, 2, locale);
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

import { getNumberFormat } from './intlCache';

export const MISSING_VALUE = '—';

const MAGNITUDE_SUFFIXES = ['', 'K', 'M', 'B', 'T'];

export function formatCount(count: number | null, locale: string): string {
  return count === null ? MISSING_VALUE : getNumberFormat(locale, { maximumFractionDigits: 0 }).format(count);
}

/**
 * Formats a non-negative `value` with a K, M, B or T suffix, because Hermes lacks compact notation. Fraction digits
 * fill up to `significantDigitCount`; integer digits are never dropped.
 */
export function formatShortNumber(value: number, significantDigitCount: number, locale: string): string {
  // From 999.5 upward the rounded value has four digits, so it takes the next suffix.
  const exponent = MAGNITUDE_SUFFIXES.slice(1).filter((_, index) => value >= 999.5 * 1000 ** index).length;
  const scaledValue = value / 1000 ** exponent;
  const maximumFractionDigits = Math.max(0, significantDigitCount - String(Math.trunc(scaledValue)).length);
  return getNumberFormat(locale, { maximumFractionDigits }).format(scaledValue) + MAGNITUDE_SUFFIXES[exponent];
}

/** Formats `count` in full below one million, and as in 3.79M from there. */
export function formatShortCount(count: number | null, locale: string): string {
  return count !== null && count >= 1_000_000 ? formatShortNumber(count, 3, locale) : formatCount(count, locale);
}

function formatPercentWithDigits(pct: number | null, fractionDigitCount: number, locale: string): string {
  if (pct === null) return MISSING_VALUE;
  return getNumberFormat(locale, {
    style: 'percent',
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(pct / 100);
}

export function formatPercent(pct: number | null, locale: string): string {
  return formatPercentWithDigits(pct, 0, locale);
}

export function formatCtr(ctrPct: number | null, locale: string): string {
  return formatPercentWithDigits(ctrPct, 2, locale);
}

/** Rounds down, so that the text reaches a threshold only when the spend does. */
export function formatBudgetPercent(spendMicro: number, budgetMicro: number, locale: string): string {
  return formatPercent(budgetMicro === 0 ? null : Math.floor((spendMicro * 100) / budgetMicro), locale);
}

/** `singularNoun` must form its plural with "s". */
export function formatCountedNoun(count: number, singularNoun: string, locale: string): string {
  return `${formatCount(count, locale)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

import { getNumberFormat } from './intlCache';
import { convertToAsciiDigits, removeInvisibleCharacters } from './numerals';

export const MICRO_PER_UNIT = 1_000_000;

const fractionDigitCounts = new Map<string, 0 | 2>();

/** Returns 0 for a currency without a minor unit, such as JPY, and 2 for every other. */
export function getFractionDigitCount(currency: string): 0 | 2 {
  const digitCount =
    fractionDigitCounts.get(currency) ??
    (getNumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits === 0 ? 0 : 2);
  fractionDigitCounts.set(currency, digitCount);
  return digitCount;
}

/** Rounds half up to the smallest amount that the app displays and accepts in `currency`. */
export function roundToMinorUnit(amountMicro: number, currency: string): number {
  const minorUnitMicro = MICRO_PER_UNIT / 10 ** getFractionDigitCount(currency);
  return Math.round(amountMicro / minorUnitMicro) * minorUnitMicro;
}

export function getCurrencyFormat(currency: string, locale: string, fractionDigitCount: number): Intl.NumberFormat {
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}

export interface CurrencySymbol {
  text: string;
  position: 'prefix' | 'suffix';
}

export function getCurrencySymbol(currency: string, locale: string): CurrencySymbol {
  const sample = removeInvisibleCharacters(convertToAsciiDigits(getCurrencyFormat(currency, locale, 0).format(1)));
  return { text: sample.replace('1', '').trim(), position: sample.startsWith('1') ? 'suffix' : 'prefix' };
}

const DOLLAR_SIGN_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP'];

const LOCAL_SYMBOLS: Record<string, string[]> = {
  BRL: ['BR$'],
  CAD: ['C$'],
  CHF: ['Fr', 'Fr.', 'SFr.'],
  CNY: ['¥', '元'],
  CZK: ['Kč'],
  DKK: ['kr', 'kr.', 'Dkr'],
  EUR: ['euro', 'euros'],
  GBP: ['UK£', 'pounds'],
  HUF: ['Ft'],
  IDR: ['Rp'],
  INR: ['Rs', 'Rs.'],
  JPY: ['円', 'yen'],
  MYR: ['RM'],
  NOK: ['kr', 'Nkr'],
  PLN: ['zł'],
  RON: ['lei'],
  SEK: ['kr', 'Skr'],
  SGD: ['S$'],
  THB: ['฿'],
  TRY: ['₺', 'TL'],
  UAH: ['₴', 'грн'],
  USD: ['щ.д.'],
  ZAR: ['R'],
};

/** Lists the ways in which people and locales write `currency` beside an amount, such as USD, $, US$ and $US. */
export function listCurrencySymbols(currency: string): string[] {
  const regionCode = currency.slice(0, 2);
  const dollarSigns = DOLLAR_SIGN_CURRENCIES.includes(currency) ? ['$', 'dollar', 'dollars'] : [];
  return [getCurrencySymbol(currency, 'en').text, ...dollarSigns, ...(LOCAL_SYMBOLS[currency] ?? [])]
    .flatMap((symbol) => [symbol, regionCode + symbol, symbol + regionCode, `${symbol} ${regionCode}`])
    .concat(currency);
}

import {
  getCurrencyFormat,
  getFractionDigitCount,
  listCurrencySymbols,
  MICRO_PER_UNIT,
  roundToMinorUnit,
} from './currency';
import { MISSING_VALUE } from './numberFormat';
import { convertToAsciiDigits, removeInvisibleCharacters } from './numerals';

export const MAX_AMOUNT_MICRO = 10_000_000 * MICRO_PER_UNIT;
const MAX_INPUT_LENGTH = 100;

export type MoneyInputError =
  | 'empty'
  | 'notANumber'
  | 'otherCurrency'
  | 'negative'
  | 'zero'
  | 'tooLarge'
  | 'tooLong'
  | 'tooManyDecimals'
  /** One separator before three digits, as in `1,000` and `12.345`, can be a decimal or a group separator. */
  | 'ambiguousSeparator'
  | 'invalidGrouping';

type MoneyInputResult = { ok: true; amountMicro: number } | { ok: false; error: MoneyInputError };

export function formatMoney(amountMicro: number | null, currency: string, locale: string): string {
  if (amountMicro === null) return MISSING_VALUE;
  const amount = roundToMinorUnit(amountMicro, currency) / MICRO_PER_UNIT;
  return getCurrencyFormat(currency, locale, getFractionDigitCount(currency)).format(amount);
}

/** Maps each script's digits, separators and signs to one form, in lower case. */
function normalizeText(text: string): string {
  return removeInvisibleCharacters(convertToAsciiDigits(text))
    .replace(/[＄￥￡￦，．－]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/[’‘ʼ٬]/g, "'")
    .replace(/،/g, ',')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function removeCurrencySymbols(text: string, currency: string): string {
  const symbols = listCurrencySymbols(currency)
    .map(normalizeText)
    .sort((first, second) => second.length - first.length);
  const prefix = symbols.find((symbol) => text.startsWith(symbol)) ?? '';
  const remainder = text.slice(prefix.length);
  const suffix = symbols.find((symbol) => remainder.endsWith(symbol)) ?? '';
  return remainder.slice(0, remainder.length - suffix.length).trim();
}

function classifyNonNumericText(text: string): MoneyInputError {
  if (/^\D*-\D*\d|\d-$|^\(.*\d.*\)$/.test(text)) return 'negative';
  const hasSymbolOrCode = /[$¢-¥\u20a0-\u20cf]|^[a-z]{2,3} ?\d|\d ?[a-z]{2,3}$/.test(text);
  return hasSymbolOrCode ? 'otherCurrency' : 'notANumber';
}

/** Splits at the last period or comma, unless it repeats and is therefore a group separator. */
function splitAtDecimalSeparator(numberText: string): { integerText: string; fractionText: string } {
  const [, integerText = '', separator, fractionText = ''] = /^(.*)([.,٫])(\d*)$/.exec(numberText) ?? [];
  return separator === undefined || integerText.includes(separator)
    ? { integerText: numberText, fractionText: '' }
    : { integerText, fractionText };
}

const UNGROUPED_INTEGER = /^\d*$/;
const THOUSANDS_GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;
const LAKH_GROUPED_INTEGER = /^[1-9]\d?([,'])(\d{2}\1)+\d{3}$/;
const SINGLE_SEPARATOR_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function parseNumberText(numberText: string, fractionDigitCount: number): MoneyInputResult {
  const isAmbiguous = SINGLE_SEPARATOR_BEFORE_THREE_DIGITS.test(numberText);
  if (isAmbiguous && fractionDigitCount > 0) return { ok: false, error: 'ambiguousSeparator' };

  const { integerText, fractionText } = isAmbiguous
    ? { integerText: numberText, fractionText: '' }
    : splitAtDecimalSeparator(numberText);
  const integerPatterns = [UNGROUPED_INTEGER, THOUSANDS_GROUPED_INTEGER, LAKH_GROUPED_INTEGER];
  if (!integerPatterns.some((pattern) => pattern.test(integerText))) return { ok: false, error: 'invalidGrouping' };
  if (fractionText.length > fractionDigitCount) return { ok: false, error: 'tooManyDecimals' };

  // Concatenating the digits keeps the value an exact integer; multiplying a parsed fraction would not.
  const amountMicro = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(6, '0'));
  if (amountMicro === 0) return { ok: false, error: 'zero' };
  if (amountMicro > MAX_AMOUNT_MICRO) return { ok: false, error: 'tooLarge' };
  return { ok: true, amountMicro };
}

/** Parses a positive amount of at most `MAX_AMOUNT_MICRO`, as typed or pasted in any locale. */
export function parseMoneyInput(text: string, currency: string): MoneyInputResult {
  if (text.length > MAX_INPUT_LENGTH) return { ok: false, error: 'tooLong' };
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { ok: false, error: 'empty' };

  // "12,-" and "12.-" are common European notations for a whole amount.
  const numberText = removeCurrencySymbols(normalizedText, currency).replace(/(\d)[.,]--?$/, '$1');
  if (!/\d/.test(numberText)) return { ok: false, error: 'notANumber' };
  if (/[^\d.,٫ ']/.test(numberText)) return { ok: false, error: classifyNonNumericText(numberText) };
  return parseNumberText(numberText, getFractionDigitCount(currency));
}

import { restrictIntlToHermes } from '@/test/editing/hermesIntl';
import { getCurrencySymbol } from './currency';
import { formatMoneyInput, formatShortAmount, formatWholeMoney } from './moneyFormat';

restrictIntlToHermes();

test.each([
  [18_419_500_000, '$18,420'],
  [null, '—'],
])('formats %p micro-units in whole units as %s', (amountMicro, expected) => {
  expect(formatWholeMoney(amountMicro, 'USD', 'en-US')).toBe(expected);
});

test.each([
  [0, '0'],
  [400_000, '0.4'],
  [842_100_000, '842'],
  [999_600_000, '1K'],
  [1_612_000_000, '1.6K'],
  [1_980_000_000, '2K'],
  [125_400_000_000, '125K'],
  [9_999_999_990_000, '10M'],
])('shortens %d micro-units to %s', (amountMicro, expected) => {
  expect(formatShortAmount(amountMicro, 'en-US')).toBe(expected);
});

test.each([
  ['USD', 'en-US', '1284.60'],
  ['EUR', 'de-DE', '1284,60'],
  ['JPY', 'ja-JP', '1285'],
])('prefills a field in %s and %s with %s', (currency, locale, expected) => {
  expect(formatMoneyInput(1_284_600_000, currency, locale)).toBe(expected);
});

test.each([
  ['USD', 'en-US', { text: '$', position: 'prefix' }],
  ['EUR', 'de-DE', { text: '€', position: 'suffix' }],
  ['CHF', 'en-US', { text: 'CHF', position: 'prefix' }],
  ['EUR', 'ar-EG', { text: '€', position: 'suffix' }],
])('finds the symbol of %s in %s and its position', (currency, locale, expected) => {
  expect(getCurrencySymbol(currency, locale)).toEqual(expected);
});

import fc from 'fast-check';
import { restrictIntlToHermes } from '@/test/editing/hermesIntl';
import { formatMoney, parseMoneyInput } from './money';
import { formatMoneyInput } from './moneyFormat';

restrictIntlToHermes();

describe('formatMoney', () => {
  test.each([
    [1_284_600_000, 'USD', 'en-US', '$1,284.60'],
    [1_284_600_000, 'EUR', 'de-DE', '1.284,60\u00a0€'],
    [1_284_600_000, 'JPY', 'en-US', '¥1,285'],
    [9_999_999_990_000, 'USD', 'en-US', '$9,999,999.99'],
    [1_005_000, 'USD', 'en-US', '$1.01'],
    [0, 'USD', 'en-US', '$0.00'],
    [null, 'USD', 'en-US', '—'],
  ])('formats %p micro-units of %s in %s as %s', (amountMicro, currency, locale, expected) => {
    expect(formatMoney(amountMicro, currency, locale)).toBe(expected);
  });
});

describe('parseMoneyInput', () => {
  test.each([
    ['125', 'USD', 125_000_000],
    ['2,55', 'USD', 2_550_000],
    ['2.55', 'EUR', 2_550_000],
    ['8.2', 'USD', 8_200_000],
    ['.5', 'USD', 500_000],
    ['$.50', 'USD', 500_000],
    ['12.', 'USD', 12_000_000],
    ['007', 'USD', 7_000_000],
    ['  12.50\n', 'USD', 12_500_000],
    ['$1,000.00', 'USD', 1_000_000_000],
    ['1.000,5 €', 'EUR', 1_000_500_000],
    ['1,000,000', 'USD', 1_000_000_000_000],
    ['1 000', 'EUR', 1_000_000_000],
    ['1\u202f234,56\u00a0$\u00a0US', 'USD', 1_234_560_000],
    ['CHF 1’234.50', 'CHF', 1_234_500_000],
    ['₹12,34,567.89', 'INR', 1_234_567_890_000],
    ['12 usd', 'USD', 12_000_000],
    ['$12 CAD', 'CAD', 12_000_000],
    ['R$ 12,50', 'BRL', 12_500_000],
    ['50,- €', 'EUR', 50_000_000],
    ['Fr. 50.–', 'CHF', 50_000_000],
    ['١٬٢٣٤٫٥٠', 'USD', 1_234_500_000],
    ['۱۲٫۵', 'USD', 12_500_000],
    ['१२.५०', 'INR', 12_500_000],
    ['１２．５', 'USD', 12_500_000],
    ['1,000', 'JPY', 1_000_000_000],
    ['1.000', 'JPY', 1_000_000_000],
    ['１，０００円', 'JPY', 1_000_000_000],
    ['10000000', 'USD', 10_000_000_000_000],
  ])('reads %j in %s as %d micro-units', (text, currency, amountMicro) => {
    expect(parseMoneyInput(text, currency)).toEqual({ ok: true, amountMicro });
  });

  test.each([
    ['', 'USD', 'empty'],
    ['  ', 'USD', 'empty'],
    ['0', 'USD', 'zero'],
    ['0,00', 'USD', 'zero'],
    ['12.345', 'USD', 'ambiguousSeparator'],
    ['1,000', 'USD', 'ambiguousSeparator'],
    ['0.125', 'USD', 'tooManyDecimals'],
    ['1234.567', 'USD', 'tooManyDecimals'],
    ['1,000.000', 'JPY', 'tooManyDecimals'],
    ['12.5', 'JPY', 'tooManyDecimals'],
    ['1,00,0', 'USD', 'invalidGrouping'],
    ['1.2.3', 'USD', 'invalidGrouping'],
    ['1,000,50', 'USD', 'invalidGrouping'],
    ['12 50', 'USD', 'invalidGrouping'],
    ['12..5', 'USD', 'invalidGrouping'],
    ['-5', 'USD', 'negative'],
    ['−$5.00', 'USD', 'negative'],
    ['5-', 'USD', 'negative'],
    ['(5.00)', 'USD', 'negative'],
    ['€5', 'USD', 'otherCurrency'],
    ['CA$5', 'USD', 'otherCurrency'],
    ['$5', 'BRL', 'otherCurrency'],
    ['5 EUR', 'USD', 'otherCurrency'],
    ['10000000.01', 'USD', 'tooLarge'],
    ['9'.repeat(30), 'USD', 'tooLarge'],
    ['.', 'USD', 'notANumber'],
    ['$', 'USD', 'notANumber'],
    ['1e3', 'USD', 'notANumber'],
    ['5k', 'USD', 'notANumber'],
    ['5²', 'USD', 'notANumber'],
    ['+10', 'USD', 'notANumber'],
    ['10%', 'USD', 'notANumber'],
    ['10-20', 'USD', 'notANumber'],
  ])('refuses %j in %s as %s', (text, currency, error) => {
    expect(parseMoneyInput(text, currency)).toEqual({ ok: false, error });
  });

  test('refuses a megabyte of pasted text by its length', () => {
    expect(parseMoneyInput('1'.repeat(1_000_000), 'USD')).toEqual({ ok: false, error: 'tooLong' });
  });
});

describe('formatting and then parsing', () => {
  const locales = `en-US en-GB en-CA en-AU en-NZ en-SG en-IN en-ZA de-DE de-AT de-CH fr-FR fr-CA fr-CH es-ES es-MX
    pt-BR pt-PT it-IT nl-NL sv-SE nb-NO da-DK fi-FI pl-PL cs-CZ hu-HU ro-RO bg-BG ru-RU uk-UA tr-TR el-GR he-IL ar-EG
    ar-MA fa-IR hi-IN mr-IN bn-BD ne-NP my-MM th-TH vi-VN id-ID ja-JP ko-KR zh-CN zh-TW`.split(/\s+/);
  const currencies = ['USD', 'GBP', 'CAD', 'EUR', 'AUD', 'NZD', 'SGD', 'BRL', 'CHF', 'SEK', 'NOK', 'INR', 'JPY'];
  const minorUnitCounts = fc.oneof(fc.integer({ min: 1, max: 200_000 }), fc.integer({ min: 1, max: 1_000_000_000 }));

  test.each([
    ['formatMoney', formatMoney],
    ['formatMoneyInput', formatMoneyInput],
  ])('returns the amount that %s received', (_name, format) => {
    fc.assert(
      fc.property(
        fc.constantFrom(...locales),
        fc.constantFrom(...currencies),
        minorUnitCounts,
        (locale, currency, minorUnitCount) => {
          const amountMicro = currency === 'JPY' ? Math.ceil(minorUnitCount / 100) * 1e6 : minorUnitCount * 1e4;
          expect(parseMoneyInput(format(amountMicro, currency, locale), currency)).toEqual({ ok: true, amountMicro });
        },
      ),
      { seed: 20270111, numRuns: 5000 },
    );
  });
});

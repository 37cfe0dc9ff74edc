import fc from 'fast-check';

import { getAccountDate, getDayEndMs, getDayStartMs, getRangeWindow, listWindowDates } from './dates';

afterEach(() => jest.restoreAllMocks());

describe('getAccountDate', () => {
  test.each([
    ['2026-03-10T23:30:00Z', 'Europe/Amsterdam', '2026-03-11'],
    ['2026-03-10T02:00:00Z', 'America/Los_Angeles', '2026-03-09'],
    ['2026-03-10T18:29:00Z', 'Asia/Kolkata', '2026-03-10'],
    ['2026-03-10T18:30:00Z', 'Asia/Kolkata', '2026-03-11'],
    ['2026-03-10T00:10:00Z', 'UTC', '2026-03-10'],
  ])('returns the date of %s in %s', (instant, timeZone, expected) => {
    expect(getAccountDate(new Date(instant), timeZone)).toBe(expected);
  });

  test('uses an alias when Intl rejects the zone name', () => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options.timeZone === 'US/Eastern') throw new RangeError('Incorrect timeZone information provided');
      return new DateTimeFormat(locale, options);
    });
    expect(getAccountDate(new Date('2026-03-10T02:00:00Z'), 'US/Eastern')).toBe('2026-03-09');
  });

  test('throws for an unknown zone', () => {
    expect(() => getAccountDate(new Date(0), 'Mars/Olympus')).toThrow('received Mars/Olympus');
  });
});

describe('getDayStartMs', () => {
  test.each([
    ['a half-hour zone', '2026-03-11', 'Asia/Kolkata', '2026-03-10T18:30:00.000Z'],
    ['the day after a clock change', '2026-03-30', 'Europe/Amsterdam', '2026-03-29T22:00:00.000Z'],
    ['a skipped midnight', '2026-09-06', 'America/Santiago', '2026-09-06T04:00:00.000Z'],
    ['a repeated midnight', '2026-11-01', 'America/Havana', '2026-11-01T04:00:00.000Z'],
  ])('returns the first instant for %s', (_, date, timeZone, expected) => {
    expect(new Date(getDayStartMs(date, timeZone)).toISOString()).toBe(expected);
  });

  test('bounds every instant of its date', () => {
    const instants = fc.date({ min: new Date('2024-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(instants, fc.constantFrom(...Intl.supportedValuesOf('timeZone')), (instant, timeZone) => {
        const date = getAccountDate(instant, timeZone);
        return getDayStartMs(date, timeZone) <= instant.getTime() && instant.getTime() < getDayEndMs(date, timeZone);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test.each([
  ['TODAY', '2026-03-02', '2026-03-02'],
  ['YESTERDAY', '2026-03-01', '2026-03-01'],
  ['D7', '2026-02-24', '2026-03-02'],
  ['D30', '2026-02-01', '2026-03-02'],
])('getRangeWindow returns the dates of %s', (range, firstDate, lastDate) => {
  expect(getRangeWindow(range, '2026-03-02')).toEqual({ firstDate, lastDate });
});

test('listWindowDates includes both ends', () => {
  expect(listWindowDates({ firstDate: '2026-12-31', lastDate: '2027-01-01' })).toEqual(['2026-12-31', '2027-01-01']);
});

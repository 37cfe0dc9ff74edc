import { restrictIntlToHermes } from '@/test/editing/hermesIntl';
import {
  formatAccountDate,
  formatAccountHour,
  formatFullDate,
  formatLastUpdated,
  formatMonthName,
  formatTimeOfDay,
  formatWeekday,
} from './dateFormat';

restrictIntlToHermes();

const INSTANT_MS = Date.parse('2027-01-11T03:41:00Z');

// ICU versions differ in the space before AM and PM.
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');
const setDeviceUtcOffset = (hours) => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hours * 60);

beforeEach(() => setDeviceUtcOffset(-8));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-US', '7:41 PM'],
  ['de-DE', '19:41'],
])('formats the time on the phone’s clock in %s', (locale, expected) => {
  expect(normalizeSpaces(formatTimeOfDay(INSTANT_MS, locale))).toBe(expected);
});

test('follows a change of the phone’s time zone', () => {
  formatTimeOfDay(INSTANT_MS, 'de-DE');
  setDeviceUtcOffset(9);
  expect(formatTimeOfDay(INSTANT_MS, 'de-DE')).toBe('12:41');
});

test.each([
  ['2027-01-11T07:59:00Z', '7:41 PM'],
  ['2027-01-11T08:00:00Z', 'Jan 10, 7:41 PM'],
])('adds the date to the last update only after the phone’s midnight (now %s)', (now, expected) => {
  expect(normalizeSpaces(formatLastUpdated(INSTANT_MS, Date.parse(now), 'en-US'))).toBe(expected);
});

test('formats a full date on the phone’s calendar', () => {
  expect(formatFullDate(INSTANT_MS, 'en-US')).toBe('Jan 10, 2027');
});

test.each([
  [formatAccountDate, 'Jan 1'],
  [formatWeekday, 'Fri'],
  [formatMonthName, 'January'],
])('%p does not shift an account date by the phone’s time zone', (format, expected) => {
  expect(format('2027-01-01', 'en-US')).toBe(expected);
});

test('names the Gregorian month in a locale with another calendar', () => {
  expect(formatMonthName('2027-01-10', 'en-US-u-ca-hebrew')).toBe('January');
});

test('formats an hour in the account’s time zone', () => {
  expect(normalizeSpaces(formatAccountHour(INSTANT_MS, 'Asia/Kolkata', 'en-US'))).toBe('9 AM');
});

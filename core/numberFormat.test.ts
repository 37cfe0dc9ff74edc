import { restrictIntlToHermes } from '@/test/editing/hermesIntl';
import {
  formatBudgetPercent,
  formatCount,
  formatCountedNoun,
  formatCtr,
  formatPercent,
  formatShortCount,
} from './numberFormat';

restrictIntlToHermes();

test('groups a count as the locale does', () => {
  expect(formatCount(31_870, 'de-DE')).toBe('31.870');
});

test.each([
  [999_999, 'en-US', '999,999'],
  [1_000_000, 'en-US', '1M'],
  [3_791_204, 'en-US', '3.79M'],
  [3_791_204, 'de-DE', '3,79M'],
  [37_912_040, 'en-US', '37.9M'],
  [999_700_000, 'en-US', '1B'],
])('shortens the count %d in %s to %s', (count, locale, expected) => {
  expect(formatShortCount(count, locale)).toBe(expected);
});

test('formats a CTR with two decimals', () => {
  expect(formatCtr(0.8, 'en-US')).toBe('0.80%');
});

test('rounds a percentage to a whole number', () => {
  expect(formatPercent(30.6, 'de-DE')).toBe('31\u00a0%');
});

test.each([formatCount, formatShortCount, formatCtr, formatPercent])('%p formats null as a dash', (format) => {
  expect(format(null, 'en-US')).toBe('—');
});

test.each([
  [89_600_000, 100_000_000, '89%'],
  [89_999_999, 100_000_000, '89%'],
  [29_000_000, 100_000_000, '29%'],
  [118_000_000, 100_000_000, '118%'],
  [5_000_000, 0, '—'],
])('rounds a spend of %d in a budget of %d down to %s', (spendMicro, budgetMicro, expected) => {
  expect(formatBudgetPercent(spendMicro, budgetMicro, 'en-US')).toBe(expected);
});

test.each([
  [0, '0 ad groups'],
  [1, '1 ad group'],
  [1000, '1,000 ad groups'],
])('counts %d nouns as %s', (count, expected) => {
  expect(formatCountedNoun(count, 'ad group', 'en-US')).toBe(expected);
});

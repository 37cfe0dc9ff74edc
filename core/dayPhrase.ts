import type { Formatters } from './formatters';
import type { Loaded } from './loadable';

/** Returns "today", or "on Jan 10" for a value from an earlier account-local date. */
export function getDayPhrase(
  { isOutdated, accountDate }: Pick<Loaded<unknown>, 'isOutdated' | 'accountDate'>,
  formatters: Formatters,
): string {
  return isOutdated ? `on ${formatters.formatAccountDate(accountDate)}` : 'today';
}

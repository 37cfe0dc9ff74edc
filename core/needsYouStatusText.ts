import { getDayPhrase } from './dayPhrase';
import type { Formatters } from './formatters';
import type { Loaded } from './loadable';

interface StatusText {
  title: string;
  message: string;
}

export const INCOMPLETE_CHECK_TEXT: StatusText = {
  title: 'Couldn’t check everything',
  message: 'Some details didn’t load, so problems may be missing. Pull down to try again.',
};

/** Describes a complete check that found no item. A check from an earlier date is in the past tense. */
export function describeAllClear(summary: Loaded<unknown>, formatters: Formatters): StatusText {
  return {
    title: summary.isOutdated ? `Nothing needed you ${getDayPhrase(summary, formatters)}.` : 'Nothing needs you.',
    message: `No holds, rejected ads or spent budgets as of ${formatters.formatLastUpdated(summary.fetchedAtMs)}.`,
  };
}

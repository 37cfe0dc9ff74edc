import type { HistoryEntry } from '@/core/adsApi';
import type { Formatters } from '@/core/formatters';

export interface HistoryItem {
  entry: HistoryEntry;
  /** The date heading above the first entry of each day on the phone's calendar, and null for the others. */
  heading: string | null;
  isLastOfDate: boolean;
}

/** `entries` is in the order of time. */
export function listHistoryItems(entries: readonly HistoryEntry[], formatters: Formatters): HistoryItem[] {
  const dates = entries.map((entry) => formatters.formatFullDate(entry.changedAtMs));
  return entries.map((entry, index) => ({
    entry,
    heading: dates[index] === dates[index - 1] ? null : (dates[index] ?? null),
    isLastOfDate: dates[index] !== dates[index + 1],
  }));
}

import { NEARLY_SPENT_THRESHOLD_PCT } from '@/core/budget';
import type { NeedsYouItem } from '@/core/needsYou';

const SECTIONS: readonly { kind: NeedsYouItem['kind']; label: string; pluralLabel?: string }[] = [
  { kind: 'ACCOUNT_HOLD', label: 'Account on hold', pluralLabel: 'Accounts on hold' },
  { kind: 'HELD_BILLING', label: 'Held by billing' },
  { kind: 'HELD_VERIFICATION', label: 'Held by verification' },
  { kind: 'AD_REJECTED', label: 'Rejected ad', pluralLabel: 'Rejected ads' },
  { kind: 'BUDGET_NEARLY_SPENT', label: `Budget ${NEARLY_SPENT_THRESHOLD_PCT}% or more spent` },
];

export type ListEntry = { key: string } & (
  { type: 'section'; label: string } | { type: 'item'; item: NeedsYouItem; isFirst: boolean; isLast: boolean }
);

/** Groups `items` by kind, each group after its section label, and keeps their order within a group. */
export function buildListEntries(items: readonly NeedsYouItem[]): ListEntry[] {
  return SECTIONS.flatMap(({ kind, label, pluralLabel = label }): ListEntry[] => {
    const sectionItems = items.filter((item) => item.kind === kind);
    if (sectionItems.length === 0) return [];
    return [
      { type: 'section', key: kind, label: sectionItems.length === 1 ? label : pluralLabel },
      ...sectionItems.map((item, index): ListEntry => ({
        type: 'item',
        key: item.key,
        item,
        isFirst: index === 0,
        isLast: index === sectionItems.length - 1,
      })),
    ];
  });
}

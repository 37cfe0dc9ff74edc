import type { AccountDirectory } from '@/core/adsApi';
import type { AdAccount } from '@/core/entities';
import { searchByName } from '@/core/search';

export type AccountEntry = { key: string } & (
  { type: 'business'; name: string } | { type: 'account'; account: AdAccount; isFirst: boolean; isLast: boolean }
);

/** Lists each business before its accounts. `searchText` matches an account's name and its business's. */
export function buildAccountEntries({ businesses, accounts }: AccountDirectory, searchText: string): AccountEntry[] {
  const businessIds = new Set(accounts.map((account) => account.businessId));

  return [...businessIds].flatMap((businessId): AccountEntry[] => {
    const businessName = businesses.find(({ id }) => id === businessId)?.name ?? 'Other accounts';
    const candidates = accounts
      .filter((account) => account.businessId === businessId)
      .map((account) => ({ account, name: `${account.name} ${businessName}` }));
    const matches = searchByName(candidates, searchText);
    if (matches.length === 0) return [];
    return [
      { type: 'business', key: `business:${businessId}`, name: businessName },
      ...matches.map(({ account }, index): AccountEntry => ({
        type: 'account',
        key: `account:${account.id}`,
        account,
        isFirst: index === 0,
        isLast: index === matches.length - 1,
      })),
    ];
  });
}

/** Returns `directory` with its accounts in the order of the list, so that the first rows load first. */
export function sortAccountsAsListed(directory: AccountDirectory): AccountDirectory {
  const accounts = buildAccountEntries(directory, '').flatMap((entry) =>
    entry.type === 'account' ? [entry.account] : [],
  );
  return { ...directory, accounts };
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Destructuring takes a whole code point, where an index would split an emoji's surrogate pair.
  return words
    .map(([firstCharacter = '']) => firstCharacter)
    .join('')
    .toUpperCase();
}

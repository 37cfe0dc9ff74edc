import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { AccountStructure } from '@/core/entities';
import { useRedditAdsAction } from '@/hooks/useRedditAdsAction';
import { usePreference } from '@/hooks/useSession';

interface NoCampaignsProps {
  structure: AccountStructure;
  /** The number of campaigns that match the search, before the status filter. */
  searchResultCount: number;
  isSearching: boolean;
}

export function NoCampaigns({ structure, searchResultCount, isSearching }: NoCampaignsProps): ReactElement | null {
  const [filter, setFilter] = usePreference('lastFilter');
  const redditAdsAction = useRedditAdsAction();

  if (structure.campaigns.length === 0) {
    if (structure.unreadableCount > 0) return null;
    return (
      <EmptyState icon="layers" title="No campaigns yet" message="Create one on Reddit Ads and it will show up here.">
        <Button {...redditAdsAction} variant="secondary" size="small" />
      </EmptyState>
    );
  }
  if (searchResultCount === 0) {
    return <EmptyState icon="search" title="No matching campaigns" message="Check the spelling, or try fewer words." />;
  }
  const [hiddenState, shownState] = filter === 'ON' ? ['off', 'on'] : ['on', 'off'];
  return (
    <EmptyState
      icon="filter"
      title={`No campaigns are ${shownState}`}
      message={`Every campaign ${isSearching ? 'that matches your search' : 'in this account'} is ${hiddenState}.`}
    >
      <Button label="Show all" variant="secondary" size="small" onPress={() => setFilter('ALL')} />
    </EmptyState>
  );
}

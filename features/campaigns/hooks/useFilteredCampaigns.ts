import { useState } from 'react';

import type { Campaign } from '@/core/entities';

import type { CampaignFilter } from '../core/campaignList';
import { matchesFilter } from '../core/campaignList';

/**
 * A campaign that the user toggles stays listed until `filter` or `fetchedAtMs` changes. Removing it at once would move
 * the next campaign's switch under the finger, where a second tap would pause it.
 */
export function useFilteredCampaigns(
  campaigns: readonly Campaign[],
  filter: CampaignFilter,
  fetchedAtMs: number,
): Campaign[] {
  const key = `${filter}:${fetchedAtMs}`;
  const [retained, setRetained] = useState({ key: '', ids: new Set<string>() });
  const isRetained = (campaign: Campaign): boolean => retained.key === key && retained.ids.has(campaign.id);
  const filteredCampaigns = campaigns.filter((campaign) => matchesFilter(campaign, filter) || isRetained(campaign));
  if (retained.key !== key || !filteredCampaigns.every(isRetained)) {
    setRetained({ key, ids: new Set(filteredCampaigns.map((campaign) => campaign.id)) });
  }
  return filteredCampaigns;
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListScreen } from '@/components/screen/ListScreen';
import { CARD_GAP } from '@/constants/spacing';
import { useServices } from '@/contexts/ServicesContext';
import { getDisplayStatus } from '@/core/displayStatus';
import { mapLoadable } from '@/core/loadable';
import { searchByName } from '@/core/search';
import { useDataStatus } from '@/hooks/useDataStatus';
import { usePreference } from '@/hooks/useSession';
import { useStructure } from '@/hooks/useStructure';

import { countByFilter, sortEntities } from '../core/campaignList';
import { getRowMetrics } from '../core/metricText';
import { useFilteredCampaigns } from '../hooks/useFilteredCampaigns';
import { useLastLoadedValue } from '../hooks/useLastLoadedValue';
import { useRangeMetrics } from '../hooks/useRangeMetrics';
import { AccountHoldCard } from './AccountHoldCard';
import { CampaignListControls } from './CampaignListControls';
import { CampaignListFooter } from './CampaignListFooter';
import { CampaignListSkeleton, CampaignRow } from './CampaignRow';
import { CampaignsHeader } from './CampaignsHeader';
import { IncompleteListNotice } from './IncompleteListNotice';
import { CardLoadFailure, ScreenLoadFailure } from './queryFailures';
import { NoCampaigns } from './NoCampaigns';
import { RangeControl } from './RangeControl';

function RowGap(): ReactElement {
  return <View style={{ height: CARD_GAP }} />;
}

export function CampaignsScreen(): ReactElement {
  const { locale } = useServices().settings;
  const [filter] = usePreference('lastFilter');
  const [sortOrder] = usePreference('lastSort');
  const [searchText, setSearchText] = useState<string | null>(null);
  const structure = useStructure();
  const metrics = useRangeMetrics();
  const dataStatus = useDataStatus([structure, metrics]);

  const loaded = structure.status === 'ready' ? structure : null;
  const campaigns = loaded?.value.campaigns ?? [];
  const fetchedAtMs = loaded?.fetchedAtMs ?? 0;
  const searchResults = searchByName(campaigns, searchText ?? '');
  const metricsById = mapLoadable(metrics, (value) => value.byCampaignId);
  const listedCampaigns = sortEntities(
    useFilteredCampaigns(searchResults, filter, fetchedAtMs),
    useLastLoadedValue(metricsById) ?? {},
    sortOrder,
    locale,
  );
  const hasControls = structure.status === 'loading' || campaigns.length > 0;

  return (
    <ListScreen
      {...dataStatus}
      header={
        <CampaignsHeader
          searchText={searchText}
          onChangeSearchText={setSearchText}
          canShare={listedCampaigns.length > 0 && metrics.status === 'ready'}
        />
      }
      listHeader={
        <>
          <AccountHoldCard />
          {hasControls && <RangeControl figures={metrics} />}
          {hasControls && <CampaignListControls counts={loaded && countByFilter(searchResults)} />}
          {campaigns.length > 0 && <CardLoadFailure loadable={metrics} subject="the figures" />}
          <IncompleteListNotice unreadableCount={loaded?.value.unreadableCount ?? 0} />
        </>
      }
      data={listedCampaigns}
      keyExtractor={(campaign) => campaign.id}
      ItemSeparatorComponent={RowGap}
      renderItem={({ item: campaign }) => (
        <CampaignRow
          campaign={campaign}
          displayStatus={getDisplayStatus(campaign, [], fetchedAtMs)}
          metrics={getRowMetrics(metricsById, campaign.id)}
          hasCostPerConversion={sortOrder === 'COST_PER_CONVERSION'}
        />
      )}
      placeholder={
        <>
          {structure.status === 'loading' && <CampaignListSkeleton />}
          <ScreenLoadFailure loadable={structure} subject="campaigns" />
          {loaded && (
            <NoCampaigns
              structure={loaded.value}
              searchResultCount={searchResults.length}
              isSearching={Boolean(searchText)}
            />
          )}
        </>
      }
      listFooter={
        listedCampaigns.length > 0 && !searchText && <CampaignListFooter campaigns={campaigns} metrics={metrics} />
      }
    />
  );
}

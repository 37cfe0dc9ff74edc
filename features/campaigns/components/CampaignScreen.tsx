import type { ReactElement } from 'react';

import type { Campaign } from '@/core/entities';
import { mapLoadable } from '@/core/loadable';
import { useFormatters } from '@/hooks/useFormatters';

import { describeBid, describeObjective } from '../core/entityText';
import { useRangeMetrics } from '../hooks/useRangeMetrics';
import { BudgetHolderDetail } from './BudgetHolderDetail';
import { EntityLoader, type EntityDetailProps } from './EntityLoader';

function CampaignDetail({ entity: campaign, detail }: EntityDetailProps<Campaign>): ReactElement {
  const formatters = useFormatters();
  const metrics = useRangeMetrics();
  return (
    <BudgetHolderDetail
      holder={campaign}
      detail={detail}
      facts={[campaign.objective && describeObjective(campaign.objective), describeBid(campaign, formatters)]}
      childList={mapLoadable(detail, ({ structure: { adGroups, unreadableCount } }) => ({
        items: adGroups.filter((adGroup) => adGroup.campaignId === campaign.id),
        unreadableCount,
      }))}
      childMetrics={mapLoadable(metrics, (value) => value.byAdGroupId)}
    />
  );
}

export function CampaignScreen(): ReactElement {
  return <EntityLoader type="campaign" DetailComponent={CampaignDetail} />;
}

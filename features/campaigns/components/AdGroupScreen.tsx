import type { ReactElement } from 'react';

import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import type { AdGroup } from '@/core/entities';
import { mapLoadable } from '@/core/loadable';
import { applyPendingChanges } from '@/core/structure';
import { useFormatters } from '@/hooks/useFormatters';
import { useLoadable } from '@/hooks/useLoadable';
import { usePendingChanges } from '@/hooks/useStructure';
import { createAdListQuery } from '@/lib/queries/entityQueries';

import { describeBid } from '../core/entityText';
import { useAdMetrics } from '../hooks/useRangeMetrics';
import { BudgetHolderDetail } from './BudgetHolderDetail';
import { EntityLoader, type EntityDetailProps } from './EntityLoader';

function AdGroupDetail({ entity: adGroup, detail }: EntityDetailProps<AdGroup>): ReactElement {
  const formatters = useFormatters();
  const ads = useLoadable(createAdListQuery(useRuntime(), useSelectedAccount(), adGroup.id));
  const pendingChanges = usePendingChanges();
  const adMetrics = useAdMetrics(adGroup.id);
  const bidHolder = [adGroup, ...detail.value.ancestors].find((holder) => holder.bidMicro !== null) ?? adGroup;
  return (
    <BudgetHolderDetail
      holder={adGroup}
      detail={detail}
      facts={[describeBid(bidHolder, formatters) ?? 'Automatic bid']}
      childList={mapLoadable(ads, (list) => ({
        ...list,
        items: list.items.map((ad) => applyPendingChanges(ad, pendingChanges)),
      }))}
      childMetrics={adMetrics}
    />
  );
}

export function AdGroupScreen(): ReactElement {
  return <EntityLoader type="adGroup" DetailComponent={AdGroupDetail} />;
}

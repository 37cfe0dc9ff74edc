import type { ReactElement } from 'react';

import { ChangeHistoryRow } from '@/components/ChangeHistoryRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import type { Campaign } from '@/core/entities';
import type { Loadable } from '@/core/loadable';
import type { AccountMetrics } from '@/core/metrics';
import { useFormatters } from '@/hooks/useFormatters';

import { getUnlistedMetrics } from '../core/campaignList';

interface CampaignListFooterProps {
  /** Every campaign of the account, whatever the filter. */
  campaigns: readonly Campaign[];
  metrics: Loadable<AccountMetrics>;
}

export function CampaignListFooter({ campaigns, metrics }: CampaignListFooterProps): ReactElement {
  const { formatMoney } = useFormatters();
  const unlistedMetrics = metrics.status === 'ready' ? getUnlistedMetrics(campaigns, metrics.value) : null;
  return (
    <>
      {unlistedMetrics && unlistedMetrics.spendMicro > 0 ? (
        <Text variant="secondary" color="textSecondary" align="center">
          Archived or unlisted campaigns spent another {formatMoney(unlistedMetrics.spendMicro)}.
        </Text>
      ) : null}
      <RowGroup>
        <ChangeHistoryRow />
      </RowGroup>
    </>
  );
}

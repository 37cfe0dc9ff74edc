import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { getRangeWindow } from '@/core/dates';
import { useIsSample, usePreference } from '@/hooks/useSession';
import { useStructure } from '@/hooks/useStructure';

import type { CampaignReport } from '../core/campaignReport';
import { createCampaignReport } from '../core/campaignReport';
import { useRangeMetrics } from './useRangeMetrics';

/** Returns the report for the list's range, filter and sort order, or null until its data has loaded. */
export function useCampaignReport(searchText: string): CampaignReport | null {
  const account = useSelectedAccount();
  const { locale } = useServices().settings;
  const isSample = useIsSample();
  const [range] = usePreference('lastRange');
  const [filter] = usePreference('lastFilter');
  const [sortOrder] = usePreference('lastSort');
  const structure = useStructure();
  const metrics = useRangeMetrics();
  if (structure.status !== 'ready' || metrics.status !== 'ready') return null;

  return createCampaignReport({
    account,
    isSample,
    window: getRangeWindow(range, metrics.accountDate),
    campaigns: structure.value.campaigns,
    metrics: metrics.value,
    filter,
    searchText,
    sortOrder,
    locale,
    nowMs: structure.fetchedAtMs,
  });
}

import { getHolderMetrics } from '@/core/budget';
import type { DateWindow } from '@/core/dates';
import { getDisplayStatus } from '@/core/displayStatus';
import type { AdAccount, Campaign } from '@/core/entities';
import type { AccountMetrics, Metrics } from '@/core/metrics';
import { sumMetrics } from '@/core/metrics';
import { searchByName } from '@/core/search';

import type { CampaignFilter, SortOrder } from './campaignList';
import { getUnlistedMetrics, matchesFilter, sortEntities } from './campaignList';
import { STATUS_CHIPS } from './entityText';

export interface CampaignReportRow {
  /** Null for the row of archived and unlisted campaigns. */
  id: string | null;
  name: string;
  status: string | null;
  metrics: Metrics;
}

export interface CampaignReport {
  account: AdAccount;
  isSample: boolean;
  window: DateWindow;
  /** Describes the filter and search. When it is null, `total` is the account's, as on Home. */
  scope: string | null;
  rows: CampaignReportRow[];
  total: Metrics;
}

export interface CampaignReportSource extends Pick<CampaignReport, 'account' | 'isSample' | 'window'> {
  campaigns: readonly Campaign[];
  metrics: AccountMetrics;
  filter: CampaignFilter;
  searchText: string;
  sortOrder: SortOrder;
  locale: string;
  nowMs: number;
}

const FILTER_CONDITIONS: Record<CampaignFilter, string> = { ON: ' that are on', OFF: ' that are off', ALL: '' };

function describeScope(filter: CampaignFilter, searchText: string): string | null {
  const conditions = FILTER_CONDITIONS[filter] + (searchText === '' ? '' : ` with “${searchText}” in the name`);
  return conditions === '' ? null : `Only campaigns${conditions}`;
}

export function createCampaignReport(source: CampaignReportSource): CampaignReport {
  const { account, isSample, window, campaigns, metrics, filter, searchText } = source;
  const scope = describeScope(filter, searchText.trim());
  const matches = searchByName(campaigns, searchText).filter((campaign) => matchesFilter(campaign, filter));
  const rows = sortEntities(matches, metrics.byCampaignId, source.sortOrder, source.locale).map(
    (campaign): CampaignReportRow => ({
      id: campaign.id,
      name: campaign.name,
      status: STATUS_CHIPS[getDisplayStatus(campaign, [], source.nowMs)].label,
      metrics: getHolderMetrics(campaign, metrics),
    }),
  );
  const unlistedMetrics = scope === null ? getUnlistedMetrics(campaigns, metrics) : null;
  if (unlistedMetrics) {
    rows.push({ id: null, name: 'Archived or unlisted campaigns', status: null, metrics: unlistedMetrics });
  }
  return { account, isSample, window, scope, rows, total: sumMetrics(rows.map((row) => row.metrics)) };
}

export function getReportTitle({ account, isSample }: CampaignReport): string {
  return isSample ? `${account.name} (Sample)` : account.name;
}

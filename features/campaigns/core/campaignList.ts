import { getHolderMetrics } from '@/core/budget';
import type { Campaign } from '@/core/entities';
import type { AccountMetrics, Metrics } from '@/core/metrics';
import { getCostPerConversionMicro, getCtrPct, sumMetrics, ZERO_METRICS } from '@/core/metrics';
import type { Preferences } from '@/core/preferences';

import { getNameComparator } from './nameComparator';

export type CampaignFilter = Preferences['lastFilter'];
export type SortOrder = Preferences['lastSort'];

interface SortDefinition {
  label: string;
  isAscending: boolean;
  /** A null value sorts last in either direction. Equal values sort by name. */
  getValue(metrics: Metrics): number | null;
}

export const SORT_DEFINITIONS: Record<SortOrder, SortDefinition> = {
  SPEND: { label: 'Spend', isAscending: false, getValue: (metrics) => metrics.spendMicro },
  CLICKS: { label: 'Clicks', isAscending: false, getValue: (metrics) => metrics.clicks },
  CTR: { label: 'CTR', isAscending: false, getValue: getCtrPct },
  COST_PER_CONVERSION: {
    label: 'Cost / conv.',
    isAscending: true,
    getValue: getCostPerConversionMicro,
  },
  NAME: { label: 'Name', isAscending: true, getValue: () => null },
};

export function matchesFilter({ configuredStatus }: Campaign, filter: CampaignFilter): boolean {
  return filter === 'ALL' || configuredStatus === (filter === 'ON' ? 'ACTIVE' : 'PAUSED');
}

export function countByFilter(campaigns: readonly Campaign[]): Record<CampaignFilter, number> {
  const onCount = campaigns.filter((campaign) => matchesFilter(campaign, 'ON')).length;
  return { ON: onCount, OFF: campaigns.length - onCount, ALL: campaigns.length };
}

function compareValues(first: number | null, second: number | null, isAscending: boolean): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return isAscending ? first - second : second - first;
}

export function sortEntities<Item extends { id: string; name: string }>(
  entities: readonly Item[],
  metricsById: Record<string, Metrics>,
  order: SortOrder,
  locale: string,
): Item[] {
  const { getValue, isAscending } = SORT_DEFINITIONS[order];
  const compareNames = getNameComparator(locale);
  return entities
    .map((entity) => ({ entity, value: getValue(metricsById[entity.id] ?? ZERO_METRICS) }))
    .sort(
      (first, second) =>
        compareValues(first.value, second.value, isAscending) || compareNames(first.entity, second.entity),
    )
    .map(({ entity }) => entity);
}

/** Returns the metrics that count in the account's total and belong to none of `campaigns`, or null when there are none. */
export function getUnlistedMetrics(campaigns: readonly Campaign[], metrics: AccountMetrics): Metrics | null {
  const listed = sumMetrics(campaigns.map((campaign) => getHolderMetrics(campaign, metrics)));
  const { total } = metrics;
  const unlisted: Metrics = {
    // Fractional micro-units leave a floating-point remainder.
    spendMicro: Math.round(total.spendMicro - listed.spendMicro),
    impressions: total.impressions - listed.impressions,
    clicks: total.clicks - listed.clicks,
    conversions: total.conversions - listed.conversions,
  };
  return Object.values(unlisted).some((value) => value >= 1) ? unlisted : null;
}

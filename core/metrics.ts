export interface Metrics {
  spendMicro: number;
  impressions: number;
  clicks: number;
  conversions: number;
}

export const ZERO_METRICS: Metrics = { spendMicro: 0, impressions: 0, clicks: 0, conversions: 0 };

function addMetrics(first: Metrics, second: Metrics): Metrics {
  return {
    spendMicro: first.spendMicro + second.spendMicro,
    impressions: first.impressions + second.impressions,
    clicks: first.clicks + second.clicks,
    conversions: first.conversions + second.conversions,
  };
}

export function sumMetrics(rows: readonly Metrics[]): Metrics {
  return rows.reduce(addMetrics, ZERO_METRICS);
}

/** Sums `rows` per key. A row whose key is undefined is skipped. */
export function sumMetricsByKey<Row extends Metrics>(
  rows: readonly Row[],
  getKey: (row: Row) => string | undefined,
): Record<string, Metrics> {
  const totals = new Map<string, Metrics>();
  for (const row of rows) {
    const key = getKey(row);
    if (key !== undefined) totals.set(key, addMetrics(totals.get(key) ?? ZERO_METRICS, row));
  }
  return Object.fromEntries(totals);
}

/** One account's totals for a range. A missing id has no activity. */
export interface AccountMetrics {
  /** Includes archived and unlisted entities. */
  total: Metrics;
  byCampaignId: Record<string, Metrics>;
  byAdGroupId: Record<string, Metrics>;
}

export function sumAccountMetrics(
  rows: readonly (Metrics & { campaignId?: string; adGroupId?: string })[],
): AccountMetrics {
  return {
    total: sumMetrics(rows),
    byCampaignId: sumMetricsByKey(rows, (row) => row.campaignId),
    byAdGroupId: sumMetricsByKey(rows, (row) => row.adGroupId),
  };
}

export function getCtrPct({ clicks, impressions }: Metrics): number | null {
  return impressions === 0 ? null : (clicks / impressions) * 100;
}

export function getCpcMicro({ spendMicro, clicks, impressions }: Metrics): number | null {
  return impressions === 0 || clicks === 0 ? null : spendMicro / clicks;
}

export function getCostPerConversionMicro({ spendMicro, conversions, impressions }: Metrics): number | null {
  return impressions === 0 || conversions === 0 ? null : spendMicro / conversions;
}

/** Returns the change from `previous` to `current` in percent, or null when `previous` is zero. */
export function getChangePct(current: number, previous: number): number | null {
  return previous === 0 ? null : ((current - previous) / previous) * 100;
}

import type { Formatters } from '@/core/formatters';
import type { Loadable } from '@/core/loadable';
import type { Metrics } from '@/core/metrics';
import { getCostPerConversionMicro, getCpcMicro, getCtrPct, ZERO_METRICS } from '@/core/metrics';

export interface MetricDefinition {
  label: string;
  formatValue(metrics: Metrics, formatters: Formatters): string;
}

export const METRICS = {
  spend: { label: 'Spend', formatValue: (metrics, { formatMoney }) => formatMoney(metrics.spendMicro) },
  clicks: { label: 'Clicks', formatValue: (metrics, { formatShortCount }) => formatShortCount(metrics.clicks) },
  ctr: { label: 'CTR', formatValue: (metrics, { formatCtr }) => formatCtr(getCtrPct(metrics)) },
  cpc: { label: 'CPC', formatValue: (metrics, { formatMoney }) => formatMoney(getCpcMicro(metrics)) },
  impressions: {
    label: 'Impressions',
    formatValue: (metrics, { formatShortCount }) => formatShortCount(metrics.impressions),
  },
  conversions: {
    label: 'Conversions',
    formatValue: (metrics, { formatShortCount }) => formatShortCount(metrics.conversions),
  },
  costPerConversion: {
    label: 'Cost / conv.',
    formatValue: (metrics, { formatMoney }) => formatMoney(getCostPerConversionMicro(metrics)),
  },
} satisfies Record<string, MetricDefinition>;

/** A row's figures. A row takes this and not a `Loadable`, whose identity changes with every render. */
export type RowMetrics = Metrics | 'loading' | 'unavailable';

export function getRowMetrics(metricsById: Loadable<Record<string, Metrics>>, id: string): RowMetrics {
  if (metricsById.status === 'ready') return metricsById.value[id] ?? ZERO_METRICS;
  return metricsById.status === 'loading' ? 'loading' : 'unavailable';
}

export function describeSpendAndClicks({ spendMicro, clicks }: Metrics, formatters: Formatters): string {
  return `${formatters.formatMoney(spendMicro)} · ${formatters.formatCountedNoun(clicks, 'click')}`;
}

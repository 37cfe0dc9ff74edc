import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DenseBarChart } from '@/components/chart/DenseBarChart';
import { Divider } from '@/components/Divider';
import { LargeAmount } from '@/components/LargeAmount';
import { hasLoadFailed } from '@/components/LoadFailure';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { CARD_PADDING, SPACING } from '@/constants/spacing';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import type { Loadable } from '@/core/loadable';
import type { Metrics } from '@/core/metrics';
import type { Trend } from '@/core/trend';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/useSession';

import { joinDetails } from '../core/entityText';
import { METRICS } from '../core/metricText';
import { listTrendBars } from '../core/trendBars';
import { ChartPlaceholder } from './ChartPlaceholder';
import { CardLoadFailure } from './queryFailures';
import { MetricGrid } from './MetricGrid';

const GRID_METRICS = [
  METRICS.clicks,
  METRICS.ctr,
  METRICS.cpc,
  METRICS.impressions,
  METRICS.conversions,
  METRICS.costPerConversion,
];

interface SpendCardProps {
  metrics: Loadable<Metrics>;
  /** Null hides the chart. */
  trend: Loadable<Trend> | null;
}

/** The range's spend, chart and metrics. While a bar is selected, every figure is that bar's. */
export function SpendCard({ metrics, trend }: SpendCardProps): ReactElement {
  const { timeZone } = useSelectedAccount();
  const formatters = useFormatters();
  const [range] = usePreference('lastRange');
  const [selection, setSelection] = useState<{ range: string; index: number } | null>(null);
  if (selection && selection.range !== range) setSelection(null);

  if (hasLoadFailed(metrics)) {
    return <CardLoadFailure loadable={metrics} subject="the figures" />;
  }

  const bars = trend?.status === 'ready' ? listTrendBars(trend, timeZone, formatters) : [];
  const lastSelectableIndex = bars.filter((bar) => !bar.isFuture).length - 1;
  const selectedBar = selection && bars[selection.index];
  const shownMetrics = selectedBar?.metrics ?? (metrics.status === 'ready' ? metrics.value : null);
  const isChartDated =
    trend?.status === 'ready' && (trend.isOutdated || (metrics.status === 'ready' && metrics.isOutdated));

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="secondary" color="textSecondary" style={selectedBar && styles.labelBesideLink}>
          {joinDetails(['Spend', selectedBar?.label ?? null])}
        </Text>
        {shownMetrics ? (
          <LargeAmount text={formatters.formatMoney(shownMetrics.spendMicro)} />
        ) : (
          <Skeleton width={150} height={28} style={styles.amountSkeleton} />
        )}
      </View>
      {selectedBar && (
        <TextLink label="Show total" variant="chip" onPress={() => setSelection(null)} style={styles.totalLink} />
      )}
      {trend?.status === 'ready' ? (
        <DenseBarChart
          label={`Spend by ${trend.value.interval}`}
          bars={bars.map(({ label, metrics: { spendMicro } }) => ({
            value: spendMicro,
            spokenLabel: `${label}, ${formatters.formatMoney(spendMicro)}`,
          }))}
          selectedIndex={selection?.index ?? null}
          lastSelectableIndex={lastSelectableIndex}
          onSelect={(index) => setSelection(index === null ? null : { range, index })}
          startLabel={(isChartDated ? bars[0]?.label : bars[0]?.shortLabel) ?? ''}
          endLabel={bars.at(-1)?.shortLabel ?? ''}
        />
      ) : (
        trend && <ChartPlaceholder status={trend.status} />
      )}
      <Divider />
      <MetricGrid definitions={GRID_METRICS} metrics={shownMetrics ?? 'loading'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  labelBesideLink: { marginRight: '30%' },
  totalLink: { position: 'absolute', top: 3, right: CARD_PADDING, maxWidth: '30%' },
  amountSkeleton: { marginVertical: SPACING.xs },
});

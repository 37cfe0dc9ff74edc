import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import { MISSING_VALUE } from '@/core/numberFormat';
import { useFormatters } from '@/hooks/useFormatters';

import type { MetricDefinition, RowMetrics } from '../core/metricText';

interface MetricGridProps {
  definitions: readonly MetricDefinition[];
  metrics: RowMetrics;
}

export function MetricGrid({ definitions, metrics }: MetricGridProps): ReactElement {
  const formatters = useFormatters();
  return (
    <View style={styles.grid}>
      {definitions.map(({ label, formatValue }) => (
        <View key={label} accessible style={styles.cell}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          {metrics === 'loading' ? (
            <Skeleton width={56} height={14} style={styles.skeleton} />
          ) : (
            <Text variant="metric">{metrics === 'unavailable' ? MISSING_VALUE : formatValue(metrics, formatters)}</Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginRight: -SPACING.sm },
  // A figure is never cut: a wide one pushes the next cell to a new line.
  cell: { minWidth: '33.3%', paddingRight: SPACING.sm, gap: 2 },
  skeleton: { marginVertical: SPACING.xs },
});

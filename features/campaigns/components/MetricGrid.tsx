import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import { MISSING_VALUE } from '@/core/numberFormat';
import { useFormatters } from '@/hooks/useFormatters';
import { useWindowClass } from '@/hooks/useWindowClass';

import type { MetricDefinition, RowMetrics } from '../core/metricText';

interface MetricGridProps {
  definitions: readonly MetricDefinition[];
  metrics: RowMetrics;
}

export function MetricGrid({ definitions, metrics }: MetricGridProps): ReactElement {
  const formatters = useFormatters();
  const { isNarrow } = useWindowClass();

  // A figure is never cut: a wide one takes space from the third column, and then wraps the row.
  function getCellStyle(index: number): ViewStyle {
    if (isNarrow) return styles.rowCell;
    return index % 3 === 2 ? styles.lastCell : styles.thirdCell;
  }

  return (
    <View style={styles.grid}>
      {definitions.map(({ label, formatValue }, index) => (
        <View key={label} accessible style={getCellStyle(index)}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          {metrics === 'loading' ? (
            <Skeleton width={56} height={14} style={styles.skeleton} />
          ) : (
            <Text variant="metric" style={isNarrow && styles.rowValue}>
              {metrics === 'unavailable' ? MISSING_VALUE : formatValue(metrics, formatters)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  rowCell: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  rowValue: { marginLeft: 'auto' },
  thirdCell: { minWidth: '30%', gap: 2 },
  lastCell: { minWidth: '22%', gap: 2 },
  skeleton: { marginVertical: SPACING.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroupItem } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { CARD_PADDING, RADIUS, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import type { CommunityMetrics } from '@/lib/queries/reportQueries';

import { METRICS } from '../core/metricText';

interface CommunityRowProps {
  metrics: CommunityMetrics;
  /** The spend at which the bar is full. */
  highestSpendMicro: number;
  isFirst: boolean;
  isLast: boolean;
}

export function CommunityRow({ metrics, highestSpendMicro, isFirst, isLast }: CommunityRowProps): ReactElement {
  const colors = useColors();
  const formatters = useFormatters();
  const barWidthPct = (metrics.spendMicro * 100) / highestSpendMicro;
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <View accessible style={styles.row}>
        <View style={styles.heading}>
          <Text variant="rowTitle">r/{metrics.community.replace(/^\/?r\//, '')}</Text>
          <Text variant="metric">{formatters.formatMoney(metrics.spendMicro)}</Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {formatters.formatCountedNoun(metrics.clicks, 'click')} · CPC {METRICS.cpc.formatValue(metrics, formatters)}
        </Text>
        <View style={[styles.bar, { width: `${barWidthPct}%`, backgroundColor: colors.control }]} />
      </View>
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  bar: { minWidth: SPACING.xs, height: SPACING.xs, marginTop: SPACING.sm, borderRadius: RADIUS.pill },
});

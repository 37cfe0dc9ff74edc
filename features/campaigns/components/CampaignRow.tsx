import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Pressable } from '@/components/Pressable';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { CARD_GAP, CARD_PADDING, RADIUS, SIZE, SPACING } from '@/constants/spacing';
import type { DisplayStatus } from '@/core/displayStatus';
import type { Campaign } from '@/core/entities';
import { getEntityHref } from '@/core/routes';
import { StatusSwitch } from '@/features/editing';
import { useWindowClass } from '@/hooks/useWindowClass';

import { STATUS_CHIPS } from '../core/entityText';
import type { RowMetrics } from '../core/metricText';
import { METRICS } from '../core/metricText';
import { MetricGrid } from './MetricGrid';

const ROW_METRICS = [METRICS.spend, METRICS.clicks, METRICS.ctr];
const SWITCH_COLUMN_WIDTH = 62;

interface CampaignRowProps {
  campaign: Campaign;
  displayStatus: DisplayStatus;
  metrics: RowMetrics;
  /** Adds the figure to the row, for a list that is sorted by it. */
  hasCostPerConversion: boolean;
}

export const CampaignRow = memo(function CampaignRow({
  campaign,
  displayStatus,
  metrics,
  hasCostPerConversion,
}: CampaignRowProps): ReactElement {
  const { isNarrow } = useWindowClass();

  return (
    <Card isPadded={false}>
      <Pressable onPress={() => router.navigate(getEntityHref(campaign))} style={styles.content}>
        <View style={isNarrow ? styles.narrowHeading : styles.heading}>
          <Text variant="rowTitle" numberOfLines={isNarrow ? 4 : 2}>
            {campaign.name}
          </Text>
          <View style={isNarrow && styles.narrowStatus}>
            <StatusChip {...STATUS_CHIPS[displayStatus]} />
          </View>
        </View>
        <MetricGrid
          definitions={hasCostPerConversion ? [...ROW_METRICS, METRICS.costPerConversion] : ROW_METRICS}
          metrics={metrics}
        />
      </Pressable>
      <View style={styles.switch}>
        {/* The key stops a recycled row from animating the previous campaign's switch. */}
        <StatusSwitch key={campaign.id} entity={campaign} />
      </View>
    </Card>
  );
});

export function CampaignListSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading campaigns" style={styles.skeletonList}>
      {(['60%', '75%', '50%', '65%'] as const).map((nameWidth) => (
        <Card key={nameWidth} isPadded={false} style={styles.content}>
          <View style={styles.heading}>
            <Skeleton width={nameWidth} height={14} style={styles.skeletonName} />
            <Skeleton width={76} height={22} radius={RADIUS.pill} />
          </View>
          <MetricGrid definitions={ROW_METRICS} metrics="loading" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md, gap: SPACING.sm },
  heading: { paddingRight: SWITCH_COLUMN_WIDTH, gap: SPACING.xs },
  // The status takes the line beside the switch, which leaves the name the full width.
  narrowHeading: { flexDirection: 'column-reverse' },
  narrowStatus: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingRight: SWITCH_COLUMN_WIDTH },
  switch: { position: 'absolute', top: SPACING.md, right: CARD_PADDING },
  skeletonList: { gap: CARD_GAP },
  skeletonName: { marginVertical: 3 },
});

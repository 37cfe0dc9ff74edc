import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { RowGroupItem } from '@/components/RowGroup';
import { Skeleton } from '@/components/Skeleton';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import type { DisplayStatus } from '@/core/displayStatus';
import type { Ad, AdGroup } from '@/core/entities';
import { MISSING_VALUE } from '@/core/numberFormat';
import { getEntityHref } from '@/core/routes';
import { StatusSwitch } from '@/features/editing';
import { useFormatters } from '@/hooks/useFormatters';

import { STATUS_CHIPS } from '../core/entityText';
import type { RowMetrics } from '../core/metricText';
import { describeSpendAndClicks } from '../core/metricText';
import { AdThumbnail } from './AdThumbnail';

const THUMBNAIL_SIZE = 44;

interface ChildRowProps {
  entity: AdGroup | Ad;
  displayStatus: DisplayStatus;
  metrics: RowMetrics;
  isFirst: boolean;
  isLast: boolean;
}

function RowFigures({ metrics }: { metrics: RowMetrics }): ReactElement {
  const formatters = useFormatters();
  if (metrics === 'loading') return <Skeleton width={120} height={12} style={styles.skeleton} />;
  return (
    <Text variant="secondary" color="textSecondary">
      {metrics === 'unavailable' ? MISSING_VALUE : describeSpendAndClicks(metrics, formatters)}
    </Text>
  );
}

export const ChildRow = memo(function ChildRow({
  entity,
  displayStatus,
  metrics,
  isFirst,
  isLast,
}: ChildRowProps): ReactElement {
  const hasChip = displayStatus !== 'RUNNING' && displayStatus !== 'PARENT_PAUSED';
  const hasFigures = !hasChip || (typeof metrics === 'object' && metrics.spendMicro > 0);
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={entity.name}
        leading={entity.type === 'ad' && <AdThumbnail ad={entity} size={THUMBNAIL_SIZE} />}
        subtitle={
          <View style={styles.subtitle}>
            {hasChip && <StatusChip {...STATUS_CHIPS[displayStatus]} />}
            {hasFigures && <RowFigures metrics={metrics} />}
          </View>
        }
        control={<StatusSwitch key={entity.id} entity={entity} />}
        onPress={() => router.navigate(getEntityHref(entity))}
      />
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({
  // The height of a chip, so that toggling the switch does not move the rows below.
  subtitle: { minHeight: 22, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  skeleton: { marginVertical: 3 },
});

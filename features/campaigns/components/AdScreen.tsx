import type { ReactElement } from 'react';

import { DetailHeader } from '@/components/screen/headers';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import type { Ad } from '@/core/entities';
import { mapLoadable } from '@/core/loadable';
import { ZERO_METRICS } from '@/core/metrics';
import { useDataStatus } from '@/hooks/useDataStatus';

import { AD_FORMAT_LABELS, REVIEW_STATUS_LABELS, STATUS_CHIPS } from '../core/entityText';
import { useCreative } from '../hooks/useCreative';
import { usePreviousScreen } from '../hooks/usePreviousScreen';
import { useAdMetrics } from '../hooks/useRangeMetrics';
import { useTrend } from '../hooks/useTrend';
import { CreativeCard } from './CreativeCard';
import { EntityHeading } from './EntityHeading';
import { EntityLoader, type EntityDetailProps } from './EntityLoader';
import { RangeControl } from './RangeControl';
import { RelatedLinks } from './RelatedLinks';
import { SpendCard } from './SpendCard';

function AdDetail({ entity: ad, detail }: EntityDetailProps<Ad>): ReactElement {
  const { backLabel } = usePreviousScreen(detail.value.ancestors.at(-1));
  const creative = useCreative(ad);
  const metrics = mapLoadable(useAdMetrics(ad.adGroupId), (metricsById) => metricsById[ad.id] ?? ZERO_METRICS);
  const trend = useTrend(ad, metrics);
  const dataStatus = useDataStatus([detail, metrics, trend]);

  const formatLabel = creative.status === 'ready' && creative.value ? AD_FORMAT_LABELS[creative.value.format] : null;
  const reviewLabel = REVIEW_STATUS_LABELS[ad.reviewStatus];
  const isReviewStatusInChip = reviewLabel === STATUS_CHIPS[detail.value.displayStatus].label;

  return (
    <ScrollScreen {...dataStatus} header={<DetailHeader backLabel={backLabel} />}>
      <EntityHeading detail={detail.value} facts={[isReviewStatusInChip ? null : reviewLabel, formatLabel]} />
      <CreativeCard ad={ad} />
      <RangeControl figures={metrics} />
      <SpendCard metrics={metrics} trend={trend} />
      <RelatedLinks detail={detail.value} />
    </ScrollScreen>
  );
}

export function AdScreen(): ReactElement {
  return <EntityLoader type="ad" DetailComponent={AdDetail} />;
}

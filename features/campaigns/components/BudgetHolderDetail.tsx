import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { RowGroupSkeleton } from '@/components/RowGroupSkeleton';
import { DetailHeader } from '@/components/screen/headers';
import { ListScreen } from '@/components/screen/ListScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { getHolderMetrics } from '@/core/budget';
import type { EntityList } from '@/core/adsApi';
import { getRangeWindow } from '@/core/dates';
import { getDisplayStatus } from '@/core/displayStatus';
import type { Ad, AdGroup, BudgetHolder } from '@/core/entities';
import type { Loadable, Loaded } from '@/core/loadable';
import { mapLoadable } from '@/core/loadable';
import type { Metrics } from '@/core/metrics';
import { EditButton } from '@/features/editing';
import { useDataStatus } from '@/hooks/useDataStatus';
import type { EntityDetail } from '@/hooks/useEntity';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/useSession';

import { sortEntities } from '../core/campaignList';
import { joinDetails } from '../core/entityText';
import { getRowMetrics } from '../core/metricText';
import { formatWindow } from '../core/rangeText';
import { useBudgetUsage } from '../hooks/useBudgetUsage';
import { useLastLoadedValue } from '../hooks/useLastLoadedValue';
import { usePreviousScreen } from '../hooks/usePreviousScreen';
import { useRangeMetrics } from '../hooks/useRangeMetrics';
import { useTrend } from '../hooks/useTrend';
import { ChildRow } from './ChildRow';
import { DailyBudgetCard } from './DailyBudgetCard';
import { EntityHeading } from './EntityHeading';
import { IncompleteListNotice } from './IncompleteListNotice';
import { LifetimeLimitCard, NoSpendCapCard } from './LifetimeLimitCard';
import { CardLoadFailure } from './queryFailures';
import { RangeControl } from './RangeControl';
import { RelatedLinks } from './RelatedLinks';
import { SpendCard } from './SpendCard';

/** Below a longer list the links would be out of reach, so they move above it. */
const MAX_ROW_COUNT_ABOVE_LINKS = 8;

interface BudgetHolderDetailProps {
  holder: BudgetHolder;
  detail: Loaded<EntityDetail>;
  facts: readonly (string | null)[];
  childList: Loadable<EntityList<AdGroup | Ad>>;
  childMetrics: Loadable<Record<string, Metrics>>;
}

/** The layout that a campaign and an ad group share. */
export function BudgetHolderDetail({
  holder,
  detail,
  facts,
  childList,
  childMetrics,
}: BudgetHolderDetailProps): ReactElement {
  const { ancestors, displayStatus } = detail.value;
  const { locale } = useServices().settings;
  const formatters = useFormatters();
  const [range] = usePreference('lastRange');
  const { backLabel } = usePreviousScreen(ancestors.at(-1));
  const metrics = mapLoadable(useRangeMetrics(), (value) => getHolderMetrics(holder, value));
  const trend = useTrend(holder, metrics);
  const { daily, lifetime } = useBudgetUsage(holder, ancestors);
  const dataStatus = useDataStatus([
    detail,
    metrics,
    trend,
    daily && daily.spend,
    lifetime && lifetime.spend,
    childList,
    childMetrics,
  ]);

  const childLabel = holder.type === 'campaign' ? 'Ad groups' : 'Ads';
  const childNoun = childLabel.toLowerCase();
  const list = childList.status === 'ready' ? childList.value : null;
  const rows = sortEntities(list?.items ?? [], useLastLoadedValue(childMetrics) ?? {}, 'SPEND', locale);
  // An ad group's figures and its ads' come from two reports, which the cache can hold for different dates.
  const hasOutdatedFigures = [metrics, childMetrics].some(
    (figures) => figures.status === 'ready' && figures.isOutdated,
  );
  const childDates =
    hasOutdatedFigures && childMetrics.status === 'ready'
      ? formatWindow(getRangeWindow(range, childMetrics.accountDate), formatters)
      : null;
  const isLongList = rows.length > MAX_ROW_COUNT_ABOVE_LINKS;

  return (
    <ListScreen
      {...dataStatus}
      header={<DetailHeader backLabel={backLabel} actions={<EditButton entity={holder} />} />}
      listHeader={
        <>
          <EntityHeading detail={detail.value} facts={facts} />
          {daily && <DailyBudgetCard {...daily} isRunning={displayStatus === 'RUNNING'} />}
          <RangeControl figures={metrics} />
          <SpendCard metrics={metrics} trend={trend} />
          {lifetime ? <LifetimeLimitCard {...lifetime} /> : holder.type === 'campaign' && <NoSpendCapCard />}
          {isLongList && <RelatedLinks detail={detail.value} />}
          <SectionLabel>{joinDetails([childLabel, childDates])}</SectionLabel>
          <IncompleteListNotice unreadableCount={list?.unreadableCount ?? 0} />
          {metrics.status === 'ready' && rows.length > 0 && (
            <CardLoadFailure loadable={childMetrics} subject={`the figures of the ${childNoun}`} />
          )}
        </>
      }
      data={rows}
      keyExtractor={(entity) => entity.id}
      renderItem={({ item: entity, index }) => (
        <ChildRow
          entity={entity}
          displayStatus={getDisplayStatus(entity, [...ancestors, holder], detail.fetchedAtMs)}
          metrics={getRowMetrics(childMetrics, entity.id)}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      placeholder={
        <>
          {childList.status === 'loading' && (
            <RowGroupSkeleton label={`Loading ${childNoun}`} rowCount={2} hasTiles={holder.type === 'adGroup'} />
          )}
          <CardLoadFailure loadable={childList} subject={`the ${childNoun}`} />
          {list?.unreadableCount === 0 && (
            <Card>
              <Text color="textSecondary">No {childNoun} yet. Add one on Reddit Ads.</Text>
            </Card>
          )}
        </>
      }
      listFooter={!isLongList && <RelatedLinks detail={detail.value} />}
    />
  );
}

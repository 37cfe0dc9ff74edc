import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PageTitle } from '@/components/PageTitle';
import { RowGroupSkeleton } from '@/components/RowGroupSkeleton';
import { DetailHeader } from '@/components/screen/headers';
import { ListScreen } from '@/components/screen/ListScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import type { Entity } from '@/core/entities';
import { parseEntityParams } from '@/core/routes';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useFormatters } from '@/hooks/useFormatters';
import { useLoadable } from '@/hooks/useLoadable';
import { createHistoryQuery, HISTORY_DAY_COUNT } from '@/lib/queries/entityQueries';

import { listHistoryItems } from '../core/historyItems';
import { usePreviousScreen } from '../hooks/usePreviousScreen';
import { EntityLoader } from './EntityLoader';
import { HistoryRow } from './HistoryRow';
import { IncompleteListNotice } from './IncompleteListNotice';
import { ScreenLoadFailure } from './queryFailures';

/** Without an `entity`, the history is the account's. */
function HistoryList({ entity }: { entity?: Entity }): ReactElement {
  const account = useSelectedAccount();
  const formatters = useFormatters();
  const subject = entity ? { type: entity.type, id: entity.id } : null;
  const history = useLoadable(createHistoryQuery(useRuntime(), account, subject));
  const dataStatus = useDataStatus([history]);
  const { backLabel, isParent } = usePreviousScreen(entity);
  const list = history.status === 'ready' ? history.value : null;
  const period = `Last ${HISTORY_DAY_COUNT} days`;

  return (
    <ListScreen
      {...dataStatus}
      header={<DetailHeader backLabel={backLabel} />}
      listHeader={
        <>
          <PageTitle title="Change history" subtitle={isParent ? period : `${(entity ?? account).name} · ${period}`} />
          <IncompleteListNotice unreadableCount={list?.unreadableCount ?? 0} />
        </>
      }
      data={listHistoryItems(list?.items ?? [], formatters)}
      keyExtractor={(_, index) => String(index)}
      getItemType={(item) => (item.heading === null ? 'entry' : 'entryWithHeading')}
      renderItem={({ item, index }) => <HistoryRow item={item} isFirst={index === 0} subject={subject} />}
      placeholder={
        <>
          {history.status === 'loading' && (
            <RowGroupSkeleton label="Loading change history" rowCount={5} hasSectionLabel />
          )}
          <ScreenLoadFailure loadable={history} subject="the history" />
          {list?.unreadableCount === 0 && (
            <EmptyState
              icon="clock"
              title="No recent changes"
              message="When someone changes a status, budget or bid, it shows up here."
            />
          )}
        </>
      }
    />
  );
}

export function HistoryScreen(): ReactElement {
  const params = useLocalSearchParams();
  if (params.type === undefined && params.id === undefined) return <HistoryList />;
  const subject = parseEntityParams(params);
  return subject ? <EntityLoader type={subject.type} DetailComponent={HistoryList} /> : <NotFoundScreen />;
}

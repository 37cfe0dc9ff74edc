import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PageTitle } from '@/components/PageTitle';
import { RowGroupSkeleton } from '@/components/RowGroupSkeleton';
import { DetailHeader } from '@/components/screen/headers';
import { ListScreen } from '@/components/screen/ListScreen';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Text } from '@/components/Text';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import type { BudgetHolder } from '@/core/entities';
import { parseEntityParams } from '@/core/routes';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useLoadable } from '@/hooks/useLoadable';
import { usePreference } from '@/hooks/useSession';
import { createCommunitiesQuery } from '@/lib/queries/reportQueries';

import { usePreviousScreen } from '../hooks/usePreviousScreen';
import { CommunityRow } from './CommunityRow';
import { EntityLoader } from './EntityLoader';
import { ScreenLoadFailure } from './queryFailures';
import { RangeControl } from './RangeControl';

function CommunityList({ entity }: { entity: BudgetHolder }): ReactElement {
  const [range] = usePreference('lastRange');
  const communities = useLoadable(
    createCommunitiesQuery(useRuntime(), useSelectedAccount(), { type: entity.type, id: entity.id }, range),
  );
  const dataStatus = useDataStatus([communities]);
  const { backLabel, isParent } = usePreviousScreen(entity);
  const rows = communities.status === 'ready' ? communities.value : [];

  return (
    <ListScreen
      {...dataStatus}
      header={<DetailHeader backLabel={backLabel} />}
      listHeader={
        <>
          <PageTitle title="Top communities" subtitle={isParent ? 'Targeted communities, by spend' : entity.name} />
          <RangeControl figures={communities} />
        </>
      }
      data={rows}
      keyExtractor={(row) => row.community}
      renderItem={({ item, index }) => (
        <CommunityRow
          metrics={item}
          highestSpendMicro={(rows[0] ?? item).spendMicro}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      placeholder={
        <>
          {communities.status === 'loading' && (
            <RowGroupSkeleton label="Loading communities" rowCount={5} hasTiles={false} />
          )}
          <ScreenLoadFailure loadable={communities} subject="communities" />
          {communities.status === 'ready' && (
            <EmptyState
              icon="users"
              title="No community spend"
              message="Nothing was spent on a targeted community in this range. Try a longer one."
            />
          )}
        </>
      }
      listFooter={
        rows.length > 0 && (
          <Text variant="secondary" color="textSecondary" align="center">
            Reddit reports only the communities you target, so these may not add up to the total spend.
          </Text>
        )
      }
    />
  );
}

export function CommunitiesScreen(): ReactElement {
  const subject = parseEntityParams(useLocalSearchParams());
  if (!subject || subject.type === 'ad') return <NotFoundScreen />;
  return <EntityLoader type={subject.type} DetailComponent={CommunityList} />;
}

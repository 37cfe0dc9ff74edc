import type { ReactElement } from 'react';

import { ChangeHistoryRow } from '@/components/ChangeHistoryRow';
import { IconButton } from '@/components/IconButton';
import { hasLoadFailed, LoadFailure, LoadFailureNotice } from '@/components/LoadFailure';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import { AccountHeader } from '@/features/home/components/AccountHeader';
import { ActivityTiles } from '@/features/home/components/ActivityTiles';
import { NeedsYouCard, NeedsYouCardSkeleton } from '@/features/home/components/NeedsYouCard';
import { PacingCard, PacingCardSkeleton } from '@/features/home/components/PacingCard';
import { SpendCard, SpendCardSkeleton } from '@/features/home/components/SpendCard';
import { useShareSummary } from '@/features/home/hooks/useShareSummary';
import { useAccountSummary } from '@/hooks/useAccountSummary';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useLoadable } from '@/hooks/useLoadable';
import { createDailyTotalsQuery, createHourlyTotalsQuery } from '@/lib/queries/reportQueries';

export function HomeScreen(): ReactElement {
  const runtime = useRuntime();
  const account = useSelectedAccount();
  const dailyTotals = useLoadable(createDailyTotalsQuery(runtime, account));
  const hourlyTotals = useLoadable(createHourlyTotalsQuery(runtime, account));
  const summary = useAccountSummary();
  const shareSummary = useShareSummary(dailyTotals);
  const dataStatus = useDataStatus([dailyTotals, hourlyTotals, summary]);

  const shareButton = (
    <IconButton
      icon="share"
      label="Share summary"
      size={20}
      isDisabled={dailyTotals.status !== 'ready'}
      onPress={shareSummary}
    />
  );

  return (
    <ScrollScreen header={<AccountHeader actions={shareButton} />} {...dataStatus}>
      {hasLoadFailed(dailyTotals) && hasLoadFailed(summary) ? (
        <LoadFailure title="Couldn’t load this account" failure={dailyTotals} onRetry={dataStatus.onRefresh} />
      ) : (
        <>
          {dailyTotals.status === 'loading' && <SpendCardSkeleton />}
          {dailyTotals.status === 'ready' && (
            <SpendCard key={account.id} dailyTotals={dailyTotals} hourlyTotals={hourlyTotals} />
          )}
          {hasLoadFailed(dailyTotals) && (
            <LoadFailureNotice title="Couldn’t load spend" failure={dailyTotals} onRetry={dataStatus.onRefresh} />
          )}

          <ActivityTiles dailyTotals={dailyTotals} />

          {summary.status === 'loading' && <NeedsYouCardSkeleton />}
          {summary.status === 'ready' && <NeedsYouCard summary={summary} />}
          {hasLoadFailed(summary) && (
            <LoadFailureNotice title="Couldn’t check for problems" failure={summary} onRetry={dataStatus.onRefresh} />
          )}

          {dailyTotals.status === 'loading' && <PacingCardSkeleton />}
          {dailyTotals.status === 'ready' && <PacingCard dailyTotals={dailyTotals} />}
          <RowGroup>
            <ChangeHistoryRow />
          </RowGroup>
        </>
      )}
    </ScrollScreen>
  );
}

import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RadioMark } from '@/components/RadioMark';
import { TitleHeader } from '@/components/screen/headers';
import { Text } from '@/components/Text';
import { useRuntime } from '@/contexts/ServicesContext';
import type { AccountDirectory } from '@/core/adsApi';
import type { AdAccount } from '@/core/entities';
import { AccountList } from '@/features/accounts/components/AccountList';
import { getInitials } from '@/features/accounts/core/accountEntries';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useLoadable } from '@/hooks/useLoadable';
import { useRedditAdsAction } from '@/hooks/useRedditAdsAction';
import { useIsPro } from '@/hooks/useSession';
import { createDirectoryQuery } from '@/lib/queries/loginQueries';
import { reportFailure } from '@/lib/runtime/runtime';
import { disconnectLogin } from '@/lib/session/endSession';
import { selectAccount } from '@/lib/session/selectAccount';

const MIN_ACCOUNT_COUNT_FOR_SEARCH = 7;

/** An unreadable record can be a second account, and a free user's selection is final. */
function getOnlyAccount({ accounts, unreadableCount }: AccountDirectory): AdAccount | undefined {
  return accounts.length === 1 && unreadableCount === 0 ? accounts[0] : undefined;
}

export function ChooseAccountScreen(): ReactElement {
  const runtime = useRuntime();
  const isPro = useIsPro();
  const directory = useLoadable(createDirectoryQuery(runtime));
  const dataStatus = useDataStatus([directory]);
  const [chosenAccountId, setChosenAccountId] = useState<string | null>(null);
  const redditAdsAction = useRedditAdsAction();

  const accounts = directory.status === 'ready' ? directory.value.accounts : [];
  const chosenAccount = accounts.find(({ id }) => id === chosenAccountId);
  const onlyAccount = directory.status === 'ready' ? getOnlyAccount(directory.value) : undefined;
  const hasChoice = accounts.length > 0 && !onlyAccount;

  useEffect(() => {
    if (onlyAccount) void reportFailure(runtime, selectAccount(runtime, onlyAccount));
  }, [runtime, onlyAccount]);

  return (
    <AccountList
      directory={onlyAccount ? { status: 'loading' } : directory}
      dataStatus={dataStatus}
      header={<TitleHeader title={hasChoice ? 'Choose an account' : 'Your ad accounts'} />}
      hasSearch={accounts.length >= MIN_ACCOUNT_COUNT_FOR_SEARCH}
      introduction={
        hasChoice && (
          <Text color="textSecondary">
            {isPro
              ? 'Pick one to start with. You can switch at any time from Home.'
              : 'The free plan follows one account, and your choice is fixed until you disconnect. Pro includes them all.'}
          </Text>
        )
      }
      renderAccount={(account) => (
        <ListRow
          role="radio"
          aria-checked={account === chosenAccount}
          aria-label={`${account.name}, ${account.currency}`}
          title={account.name}
          subtitle={account.currency}
          leading={<IconTile initials={getInitials(account.name)} />}
          accessoryIcon={null}
          trailing={<RadioMark isSelected={account === chosenAccount} />}
          onPress={() => setChosenAccountId(account.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="briefcase"
          title="No ad accounts yet"
          message="This Reddit login has no ad account. Create one on Reddit Ads, or disconnect and use another login."
        >
          <Button {...redditAdsAction} size="small" />
          <Button label="Check again" variant="secondary" size="small" onPress={dataStatus.onRefresh} />
        </EmptyState>
      }
      footer={
        <>
          {hasChoice && (
            <Button
              label="Continue"
              isDisabled={!chosenAccount}
              onPress={() => chosenAccount && reportFailure(runtime, selectAccount(runtime, chosenAccount))}
            />
          )}
          <Button
            label="Disconnect"
            variant="plain"
            size="small"
            onPress={() => reportFailure(runtime, disconnectLogin(runtime))}
          />
        </>
      }
    />
  );
}

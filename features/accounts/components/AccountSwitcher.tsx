import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { goBack } from '@/components/screen/goBack';
import { ModalHeader } from '@/components/screen/headers';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import { MINUTE_MS } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import { AccountCheckRow } from '@/features/accounts/components/AccountCheckRow';
import { AccountList } from '@/features/accounts/components/AccountList';
import { TotalsCard, TotalsCardSkeleton } from '@/features/accounts/components/TotalsCard';
import { sortAccountsAsListed } from '@/features/accounts/core/accountEntries';
import { useAccountChecks } from '@/hooks/useAccountChecks';
import { useHaptics } from '@/hooks/useHaptics';
import { useLoadable } from '@/hooks/useLoadable';
import { createDirectoryQuery } from '@/lib/queries/loginQueries';
import { reportFailure } from '@/lib/runtime/runtime';
import { selectAccount } from '@/lib/session/selectAccount';

const DIRECTORY_MAX_AGE_MS = 5 * MINUTE_MS;

export function AccountSwitcher(): ReactElement {
  const runtime = useRuntime();
  const haptics = useHaptics();
  const selectedAccount = useSelectedAccount();
  const directory = useLoadable(createDirectoryQuery(runtime, { maxAgeMs: DIRECTORY_MAX_AGE_MS }));
  const loadedDirectory = directory.status === 'ready' ? directory.value : undefined;
  const sortedDirectory = useMemo(() => loadedDirectory && sortAccountsAsListed(loadedDirectory), [loadedDirectory]);
  const { checks, progress, dataStatus } = useAccountChecks(sortedDirectory);
  const checksByAccountId = new Map(checks.map((check) => [check.account.id, check]));

  // It closes once the selection has changed, so that no tab shows the previous account. Awaiting `selectAccount`
  // would also wait for its database write, which queues behind the cache writes of the accounts being checked.
  const [chosenAccountId, setChosenAccountId] = useState<string | null>(null);
  const hasSwitched = chosenAccountId === selectedAccount.id;
  useEffect(() => {
    if (hasSwitched) goBack();
  }, [hasSwitched]);

  function switchAccount(account: AdAccount): void {
    haptics.playSelection();
    setChosenAccountId(account.id);
    void reportFailure(runtime, selectAccount(runtime, account));
  }

  return (
    <AccountList
      directory={directory}
      dataStatus={dataStatus}
      header={<ModalHeader title="Accounts" />}
      hasSearch
      introduction={
        loadedDirectory ? (
          <TotalsCard checks={checks} progress={progress} dataStatus={dataStatus} />
        ) : (
          <TotalsCardSkeleton />
        )
      }
      renderAccount={(account) => (
        <AccountCheckRow
          check={checksByAccountId.get(account.id) ?? { account, status: 'pending' }}
          isSelected={account.id === selectedAccount.id}
          onPress={() => switchAccount(account)}
        />
      )}
    />
  );
}

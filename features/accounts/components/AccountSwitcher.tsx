import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ModalHeader } from '@/components/screen/headers';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import { MINUTE_MS } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import { AccountCheckRow } from '@/features/accounts/components/AccountCheckRow';
import { AccountList } from '@/features/accounts/components/AccountList';
import { TotalsCard } from '@/features/accounts/components/TotalsCard';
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
  const { checks, progress, dataStatus } = useAccountChecks(directory.status === 'ready' ? directory.value : undefined);
  const checksByAccountId = new Map(checks.map((check) => [check.account.id, check]));

  // The switcher closes after the selection, so that the screen below never shows the previous account.
  async function switchAccount(account: AdAccount): Promise<void> {
    haptics.playSelection();
    await reportFailure(runtime, selectAccount(runtime, account));
    router.dismissTo('/');
  }

  return (
    <AccountList
      directory={directory}
      dataStatus={dataStatus}
      header={<ModalHeader title="Accounts" />}
      hasSearch
      introduction={<TotalsCard checks={checks} progress={progress} dataStatus={dataStatus} />}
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

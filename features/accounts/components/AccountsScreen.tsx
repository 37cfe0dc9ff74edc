import type { ReactElement } from 'react';

import { AccountSwitcher } from '@/features/accounts/components/AccountSwitcher';
import { LockedAccountView } from '@/features/accounts/components/LockedAccountView';
import { useIsPro } from '@/hooks/useSession';

export function AccountsScreen(): ReactElement {
  return useIsPro() ? <AccountSwitcher /> : <LockedAccountView />;
}

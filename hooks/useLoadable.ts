import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAccountToday } from '@/contexts/SelectedAccountContext';
import { useAppState } from '@/contexts/ServicesContext';
import type { Loadable } from '@/core/loadable';
import type { DatedQuery } from '@/lib/queries/createQuery';
import { getQueryAccountId } from '@/lib/queries/queryKeys';
import { toLoadable } from '@/lib/queries/toLoadable';

import { useIsOffline } from './useSession';

/** Observes `query`. It fetches only while its screen has the focus, so a hidden screen spends no quota. */
export function useLoadable<Value>(query: DatedQuery<Value>, { isEnabled = true } = {}): Loadable<Value> {
  const accountId = getQueryAccountId(query.queryKey);
  const isInScope = useAppState(
    ({ session, selectedAccount }) => session !== null && (accountId === null || accountId === selectedAccount?.id),
  );
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const today = useAccountToday();
  const { data, error } = useQuery({
    ...query,
    enabled: isEnabled && isInScope && isFocused && !isOffline,
  });
  return toLoadable({ data, error }, accountId === null ? null : today, isOffline);
}

import type { ReactElement, ReactNode } from 'react';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

import { getAccountDate, MINUTE_MS } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import { refreshOutdatedQueries } from '@/lib/queries/refreshQueries';

import { useAppState, useRuntime } from './ServicesContext';

const AccountContext = createContext<AdAccount | null>(null);
const TodayContext = createContext<string | null>(null);

/** Midnight falls on a whole minute in every time zone. */
function useCurrentDate(timeZone: string | undefined): string | null {
  const { clock, appLifecycle } = useRuntime().services;

  function subscribeToMinutes(listener: () => void): () => void {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(handleTick, MINUTE_MS - (clock.getCurrentTime().getTime() % MINUTE_MS));
    }
    function handleTick(): void {
      listener();
      scheduleTick();
    }
    scheduleTick();
    const unsubscribe = appLifecycle.onChange(listener);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return useSyncExternalStore(subscribeToMinutes, () =>
    timeZone ? getAccountDate(clock.getCurrentTime(), timeZone) : null,
  );
}

export function SelectedAccountProvider({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const selectedAccount = useAppState((state) => state.selectedAccount);
  // The protected screens render once more while the navigator removes them, so the last account remains available.
  const [account, setAccount] = useState(selectedAccount);
  if (selectedAccount && selectedAccount !== account) setAccount(selectedAccount);

  const today = useCurrentDate(account?.timeZone);
  useEffect(() => {
    if (today) void refreshOutdatedQueries(runtime, today);
  }, [runtime, today]);

  return (
    <AccountContext value={account}>
      <TodayContext value={today}>{children}</TodayContext>
    </AccountContext>
  );
}

export function useSelectedAccount(): AdAccount {
  const account = use(AccountContext);
  if (!account) throw new Error('useSelectedAccount must be called in a route that requires an account');
  return account;
}

/** Returns the selected account's current date, which changes at its midnight, or null without an account. */
export function useAccountToday(): string | null {
  return use(TodayContext);
}

import type { NeedsYouItem } from '@/core/needsYou';
import { useAccountSummary } from '@/hooks/useAccountSummary';

/** Returns the hold on the whole selected account. Under one, Reddit still reports the campaigns as active. */
export function useAccountHold(): NeedsYouItem | undefined {
  const summary = useAccountSummary();
  return summary.status === 'ready'
    ? summary.value.needsYouItems.find(({ kind }) => kind === 'ACCOUNT_HOLD')
    : undefined;
}

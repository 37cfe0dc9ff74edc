import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { goBack } from '@/components/screen/goBack';
import { useRuntime } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { BillingError, type PurchaseOutcome, type RestoreOutcome } from '@/core/services/billing';
import { useHaptics } from '@/hooks/useHaptics';
import { ensureBackendUser } from '@/lib/session/syncEntitlement';

type Outcome = PurchaseOutcome | RestoreOutcome;

export interface Checkout {
  purchase: UseMutationResult<Outcome, Error, string>;
  restoration: UseMutationResult<Outcome, Error, void>;
  isBusy: boolean;
  /** True when the store has taken an order that is not Pro yet. Buying again could charge the user twice. */
  hasOpenOrder: boolean;
  startPurchase(productId: string): void;
  startRestoration(): void;
}

const SUCCESS_MESSAGES: Partial<Record<Outcome, string>> = {
  purchased: 'Pacelight Pro is on',
  restored: 'Pacelight Pro is restored',
};

function useStoreMutation<Input>(
  callStore: (input: Input) => Promise<Outcome>,
): UseMutationResult<Outcome, Error, Input> {
  const runtime = useRuntime();
  const haptics = useHaptics();
  const { showToast } = useToast();

  return useMutation({
    async mutationFn(input: Input) {
      await ensureBackendUser(runtime).catch((cause: unknown) => {
        throw new BillingError('notConnected', 'The Firebase user could not be restored', { cause });
      });
      return callStore(input);
    },
    onSuccess(outcome) {
      const message = SUCCESS_MESSAGES[outcome];
      if (message) {
        haptics.playSuccess();
        showToast(message, 'success');
      }
    },
    onError: () => haptics.playError(),
  });
}

/** Passed to `mutate`, whose callbacks do not run after the user has closed the screen. */
function closeAfterSuccess(outcome: Outcome): void {
  if (outcome in SUCCESS_MESSAGES) goBack();
}

export function useCheckout(): Checkout {
  const { billing } = useRuntime().services;
  const purchase = useStoreMutation((productId: string) => billing.purchaseProduct(productId));
  const restoration = useStoreMutation<void>(() => billing.restorePurchases());
  const isUnverified = purchase.error instanceof BillingError && purchase.error.reason === 'unverified';

  return {
    purchase,
    restoration,
    isBusy: purchase.isPending || restoration.isPending,
    hasOpenOrder: purchase.data === 'pending' || isUnverified,
    startPurchase(productId) {
      restoration.reset();
      purchase.mutate(productId, { onSuccess: closeAfterSuccess });
    },
    startRestoration: () => restoration.mutate(undefined, { onSuccess: closeAfterSuccess }),
  };
}

import { BillingError, type BillingErrorReason } from '@/core/services/billing';
import type { Store, StoreProduct, StorePurchaseResult } from '@/lib/billing/store';

import { DEV_PLANS } from './catalog';
import { createStoreControl } from './createStoreControl';
import type { SimulatedPurchase, SubscriptionState } from './simulatedPurchase';

type FakePurchaseOutcome = 'grant' | 'deny' | 'cancel' | 'fail' | 'pending' | 'timeout';

export interface FakeStore extends Store {
  /** Applies to one purchase; the default is `grant`. */
  setNextOutcome(outcome: FakePurchaseOutcome): void;
  setAvailable(isAvailable: boolean): void;
  approvePendingPurchase(): Promise<void>;
  /** Changes the newest purchase, and reports it as unfinished so that the app verifies it at once. */
  setSubscriptionState(state: SubscriptionState): Promise<void>;
}

interface FakeStoreOptions {
  simulatorUrl: string;
  /** The Apple Account or Google account on the device. The simulator holds its purchases. */
  storeAccountId: string;
  name?: Store['name'];
}

const ERROR_REASONS: Partial<Record<FakePurchaseOutcome, BillingErrorReason>> = {
  deny: 'declined',
  fail: 'purchaseFailed',
  timeout: 'timeout',
};

function isCurrent({ state }: SimulatedPurchase): boolean {
  return ['active', 'cancelled', 'gracePeriod'].includes(state);
}

export function createFakeStore({ simulatorUrl, storeAccountId, name = 'appStore' }: FakeStoreOptions): FakeStore {
  const control = createStoreControl(simulatorUrl);
  const listeners = new Set<() => void>();
  let nextOutcome: FakePurchaseOutcome = 'grant';
  let isAvailable = true;
  // Remembered from the last listing, so that loading the plans makes no request.
  let isEligibleForTrial = true;

  function assertAvailable(): void {
    if (!isAvailable) {
      throw new BillingError('storeUnavailable', 'The fake store is set to unavailable');
    }
  }

  async function listPurchases(): Promise<SimulatedPurchase[]> {
    assertAvailable();
    const purchases = await control.listPurchases(storeAccountId);
    isEligibleForTrial = purchases.length === 0;
    return purchases;
  }

  async function getProducts(productIds: string[]): Promise<StoreProduct[]> {
    assertAvailable();
    return DEV_PLANS.filter(({ id }) => productIds.includes(id)).map(({ id, displayPrice, trialDayCount }) => ({
      id,
      displayPrice,
      trialDayCount: isEligibleForTrial ? trialDayCount : null,
    }));
  }

  async function purchaseProduct(productId: string, userId: string): Promise<StorePurchaseResult> {
    const outcome = nextOutcome;
    nextOutcome = 'grant';
    const errorReason = ERROR_REASONS[outcome];
    if (errorReason) {
      throw new BillingError(errorReason, `The fake store's outcome was set to ${outcome}`);
    }
    if (outcome === 'cancel') {
      return { status: 'cancelled' };
    }
    if ((await listPurchases()).some((purchase) => purchase.productId === productId && isCurrent(purchase))) {
      return { status: 'alreadyOwned' };
    }
    const [product] = await getProducts([productId]);
    if (!product) {
      throw new BillingError('storeUnavailable', `The fake store does not offer productId ${productId}`);
    }
    const state = outcome === 'pending' ? 'pending' : 'active';
    const inTrial = product.trialDayCount !== null;
    const { token } = await control.addPurchase({ store: name, storeAccountId, productId, userId, state, inTrial });
    isEligibleForTrial = false;
    return state === 'pending' ? { status: 'pending' } : { status: 'purchased', token };
  }

  async function setSubscriptionState(state: SubscriptionState): Promise<void> {
    const purchase = (await listPurchases()).at(-1);
    if (!purchase) {
      throw new Error(`storeAccountId ${storeAccountId} has no purchase`);
    }
    await control.changePurchase(purchase.token, { state, isFinished: false });
    listeners.forEach((listener) => listener());
  }

  return {
    name,
    managementUrl: `${simulatorUrl}/control/accounts/${encodeURIComponent(storeAccountId)}/purchases`,
    getProducts,
    purchaseProduct,
    restorePurchases: async () => (await listPurchases()).filter(isCurrent).map(({ token }) => token),
    getUnfinishedTokens: async () =>
      (await listPurchases())
        .filter(({ state, isFinished }) => state !== 'pending' && !isFinished)
        .map(({ token }) => token),
    async finishPurchase(token) {
      await control.changePurchase(token, { isFinished: true });
    },
    onPurchaseUpdate(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setNextOutcome(outcome) {
      nextOutcome = outcome;
    },
    setAvailable(value) {
      isAvailable = value;
    },
    approvePendingPurchase: () => setSubscriptionState('active'),
    setSubscriptionState,
  };
}

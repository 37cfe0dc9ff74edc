import {
  BillingError,
  type Billing,
  type Entitlement,
  type Product,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '@/core/services/billing';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';

import { createEntitlementVerifier, type VerifierDependencies, type VerifyToken } from './createEntitlementVerifier';

const STORE_TIMEOUT_MS = 15_000;
const PERIODS = ['yearly', 'monthly'] as const;

interface BillingDependencies extends VerifierDependencies {
  productIds: Record<Product['period'], string>;
}

/** Only for calls that show no store dialog, in which a user may take any time. */
function limitStoreCall<Result>(call: Promise<Result>): Promise<Result> {
  const timeoutError = new BillingError('timeout', `The store did not respond within ${STORE_TIMEOUT_MS} ms`);
  return rejectAfterTimeout(call, STORE_TIMEOUT_MS, timeoutError);
}

function throwFirstRejection(results: PromiseSettledResult<unknown>[]): void {
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) {
    throw rejection.reason;
  }
}

export function createBilling({ productIds, ...dependencies }: BillingDependencies): Billing {
  const { store, backend } = dependencies;
  const verifier = createEntitlementVerifier(dependencies);

  async function requireUserId(): Promise<string> {
    const userId = await backend.getUserId();
    if (userId === null) {
      throw new BillingError('notConnected', 'Billing needs a connected Firebase user');
    }
    return userId;
  }

  /** The store keeps a purchase unfinished until the server has confirmed it, which is what makes a sync retry it. */
  async function deliverPurchase(token: string, verifyToken: VerifyToken): Promise<Entitlement> {
    const entitlement = await verifyToken(token);
    // The user has Pro even when finishing fails, and the next sync finishes the purchase.
    await Promise.allSettled([limitStoreCall(store.finishPurchase(token))]);
    return entitlement;
  }

  async function getProducts(): Promise<Product[]> {
    const storeProducts = await limitStoreCall(store.getProducts(Object.values(productIds)));
    const products = PERIODS.flatMap((period) =>
      storeProducts.filter(({ id }) => id === productIds[period]).map((product) => ({ ...product, period })),
    );
    if (products.length === 0) {
      throw new BillingError('storeUnavailable', `The store offers none of ${Object.values(productIds).join(', ')}`);
    }
    return products;
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    const verifyToken = verifier.createVerifyToken();
    await requireUserId();
    const tokens = await store.restorePurchases();
    // Without a token, the server may still know a subscription that this login bought in the other store.
    const results = await Promise.allSettled(
      tokens.length > 0 ? tokens.map((token) => deliverPurchase(token, verifyToken)) : [verifyToken(null)],
    );
    if (results.some((result) => result.status === 'fulfilled' && result.value.isPro)) {
      return 'restored';
    }
    throwFirstRejection(results);
    return 'nothingToRestore';
  }

  async function purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    const verifyToken = verifier.createVerifyToken();
    const result = await store.purchaseProduct(productId, await requireUserId());
    if (result.status === 'cancelled' || result.status === 'pending') {
      return result.status;
    }
    const isPro =
      result.status === 'purchased'
        ? (await deliverPurchase(result.token, verifyToken)).isPro
        : (await restorePurchases()) === 'restored';
    if (!isPro) {
      throw new BillingError('purchaseFailed', `The subscription to productId ${productId} is not active`);
    }
    return 'purchased';
  }

  async function deliverUnfinishedPurchases(verifyToken: VerifyToken): Promise<void> {
    const tokens = await limitStoreCall(store.getUnfinishedTokens());
    throwFirstRejection(await Promise.allSettled(tokens.map((token) => deliverPurchase(token, verifyToken))));
  }

  async function syncEntitlement(): Promise<void> {
    const verifyToken = verifier.createVerifyToken();
    try {
      if ((await backend.getUserId()) === null) {
        return;
      }
      // An unavailable store, or another login's purchase, must not prevent the daily verification.
      const deliveryResults = await Promise.allSettled([deliverUnfinishedPurchases(verifyToken)]);
      if (await verifier.isDue()) {
        await verifyToken(null);
      }
      throwFirstRejection(deliveryResults);
    } finally {
      await verifier.notifyListeners();
    }
  }

  // No caller awaits this sync. When it fails, the purchase stays unfinished for the next one.
  store.onPurchaseUpdate(() => void Promise.allSettled([syncEntitlement()]));

  return {
    getProducts,
    purchaseProduct,
    restorePurchases,
    syncEntitlement,
    getEntitlement: verifier.getEntitlement,
    clearEntitlement: verifier.clearEntitlement,
    onChange: verifier.onChange,
    managementUrl: store.managementUrl,
  };
}

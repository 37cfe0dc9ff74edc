import { BillingError, type BillingErrorReason } from '@/core/services/billing';
import { StoreBilling } from '@/modules/store-billing';

import type { Store } from './store';

const ERROR_REASONS: Record<string, BillingErrorReason> = {
  ERR_STORE_UNAVAILABLE: 'storeUnavailable',
  ERR_DECLINED: 'declined',
};

const DAY_COUNTS_BY_DESIGNATOR: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

function throwBillingError(cause: Error & { code?: string }): never {
  throw new BillingError(ERROR_REASONS[cause.code ?? ''] ?? 'purchaseFailed', cause.message, { cause });
}

/** Converts an ISO 8601 duration such as `P1W` or `P1W3D`. */
function countDays(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, count, designator = '']) => dayCount + Number(count) * (DAY_COUNTS_BY_DESIGNATOR[designator] ?? 0),
    0,
  );
}

export const nativeStore: Store = {
  name: StoreBilling.storeName,
  managementUrl: StoreBilling.managementUrl,
  async getProducts(productIds) {
    const products = await StoreBilling.getProducts(productIds).catch(throwBillingError);
    return products.map(({ id, displayPrice, trialPeriod }) => ({
      id,
      displayPrice,
      trialDayCount: trialPeriod ? countDays(trialPeriod) : null,
    }));
  },
  purchaseProduct: (productId, userId) => StoreBilling.purchaseProduct(productId, userId).catch(throwBillingError),
  restorePurchases: () => StoreBilling.restorePurchases().catch(throwBillingError),
  getUnfinishedTokens: () => StoreBilling.getUnfinishedTokens().catch(throwBillingError),
  finishPurchase: (token) => StoreBilling.finishPurchase(token).catch(throwBillingError),
  onPurchaseUpdate(listener) {
    const subscription = StoreBilling.addListener('onPurchaseUpdate', listener);
    return () => subscription.remove();
  },
};

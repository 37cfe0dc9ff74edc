import type { Product, PurchaseReference } from '@/core/services/billing';
import type { Unsubscribe } from '@/core/services/platform';

export type StoreProduct = Omit<Product, 'period'>;

export type StorePurchaseResult =
  { status: 'purchased'; token: string } | { status: 'cancelled' | 'pending' | 'alreadyOwned' };

/** The App Store or Google Play on the device. It decides nothing about Pro, and rejects with a `BillingError`. */
export interface Store {
  name: PurchaseReference['store'];
  managementUrl: string;
  /** Leaves out the ids that the store does not offer. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Attaches `userId` to the purchase, so that the backend can tell whose it is. */
  purchaseProduct(productId: string, userId: string): Promise<StorePurchaseResult>;
  /** Returns the tokens of the store account's current subscriptions. The store may ask the user to sign in. */
  restorePurchases(): Promise<string[]>;
  /** Returns the tokens of paid purchases for which `finishPurchase` has not succeeded. */
  getUnfinishedTokens(): Promise<string[]>;
  /** Finishes or acknowledges the purchase. Does nothing when that is already done. */
  finishPurchase(token: string): Promise<void>;
  /** Reports a change outside `purchaseProduct`, such as a renewal or the approval of a pending purchase. */
  onPurchaseUpdate(listener: () => void): Unsubscribe;
}

import type { Unsubscribe } from './platform';

export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  /** Milliseconds since the epoch. */
  expiresAt: number | null;
  inTrial: boolean;
}

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, productId: null, expiresAt: null, inTrial: false };

export interface Product {
  id: string;
  period: 'monthly' | 'yearly';
  /** The store's localized price. */
  displayPrice: string;
  /** Null when the product has no trial, or the user is not eligible. */
  trialDayCount: number | null;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';
export type RestoreOutcome = 'restored' | 'nothingToRestore';

export interface PurchaseReference {
  store: 'appStore' | 'playStore';
  /** Apple's original transaction id, or Google's purchase token. */
  token: string;
}

export type BillingErrorReason =
  /** The store cannot be reached, or does not offer the plans. */
  | 'storeUnavailable'
  /** The store did not answer in time. The purchase may still complete. */
  | 'timeout'
  /** The store declined the payment, or the device does not allow purchases. */
  | 'declined'
  | 'purchaseFailed'
  /** The backend could not be asked, or could not ask the store. The next sync retries a paid purchase. */
  | 'unverified'
  | 'otherLogin'
  | 'unknownPurchase'
  /** There is no connected Firebase user, or the user disconnected during the operation. */
  | 'notConnected';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** A method that uses the store or the backend rejects with a `BillingError`, and leaves the entitlement as it was. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
  /** Returns the server's document from the cache, with its offline validity applied. Needs no network. */
  getEntitlement(): Promise<Entitlement>;
  /** Verifies unfinished purchases, and verifies the entitlement again when that is due. A failure keeps the cache. */
  syncEntitlement(): Promise<void>;
  /** Removes the cached entitlement. An operation that is still in flight then writes nothing. */
  clearEntitlement(): Promise<void>;
  /** The store's page for managing subscriptions. */
  managementUrl: string;
  onChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}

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

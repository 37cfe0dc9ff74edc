import type { StoreName } from '../../functions/contract';

export type SubscriptionState = 'pending' | 'active' | 'cancelled' | 'gracePeriod' | 'onHold' | 'expired' | 'refunded';

export interface SimulatedPurchase {
  token: string;
  store: StoreName;
  /** The Apple Account or Google account that paid. */
  storeAccountId: string;
  productId: string;
  /** The uid that the app attached. Null for a purchase made outside the app. */
  userId: string | null;
  state: SubscriptionState;
  /** The end of access in milliseconds since the epoch, including any grace period. */
  expiresAt: number;
  inTrial: boolean;
  isFinished: boolean;
  /** Only Apple has a separate sandbox. */
  isSandbox: boolean;
}

export type PurchaseInput = Pick<SimulatedPurchase, 'store' | 'productId'> & Partial<SimulatedPurchase>;

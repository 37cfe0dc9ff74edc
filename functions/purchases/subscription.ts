import type { EntitlementDocument } from '../contract';

/** A subscription's state as a store reports it. */
export interface Subscription {
  productId: string;
  /** True when the store grants access until `expiresAt`: active, cancelled but paid for, or in a grace period. */
  grantsAccess: boolean;
  /** Milliseconds since the epoch. */
  expiresAt: number;
  inTrial: boolean;
  /** The uid that the app attached to the purchase, in lower case. Null for a purchase made outside the app. */
  accountId: string | null;
}

/** Of the subscriptions that grant access at `now`, the one with the latest expiry counts. */
export function computeEntitlement(subscriptions: Subscription[], now: Date): EntitlementDocument {
  const [latest] = subscriptions
    .filter(({ grantsAccess, expiresAt }) => grantsAccess && expiresAt > now.getTime())
    .sort((first, second) => second.expiresAt - first.expiresAt);
  return latest
    ? { isPro: true, productId: latest.productId, expiresAt: latest.expiresAt, inTrial: latest.inTrial }
    : { isPro: false, productId: null, expiresAt: null, inTrial: false };
}

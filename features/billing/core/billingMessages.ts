import { BillingError, type BillingErrorReason } from '@/core/services/billing';

const MESSAGES: Record<BillingErrorReason, string> = {
  storeUnavailable: 'Couldn’t reach the store. Check your connection and try again.',
  timeout: 'The store took too long to answer. If you were charged, tap Restore.',
  declined: 'The store declined the purchase. Check your payment method and purchase restrictions.',
  purchaseFailed: 'The store couldn’t finish. Try again, or tap Restore if you were charged.',
  unverified: 'Couldn’t check your subscription. Check your connection and try again.',
  otherLogin: 'This subscription belongs to another Reddit login.',
  unknownPurchase: 'The store didn’t recognize this purchase. Check your subscriptions in the store.',
  notConnected: 'Couldn’t confirm your Reddit login. Check your connection and try again.',
};

export function describeBillingError(error: unknown): string {
  return error instanceof BillingError ? MESSAGES[error.reason] : 'Something went wrong. Try again.';
}

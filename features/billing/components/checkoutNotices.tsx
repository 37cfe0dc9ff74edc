import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { SCREEN_MARGIN, SPACING } from '@/constants/spacing';

import { describeBillingError } from '../core/billingMessages';
import type { Checkout } from '../hooks/useCheckout';

export function PurchaseNotice({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { purchase, hasOpenOrder } = checkout;
  if (purchase.data === 'pending') {
    const message = 'Pro turns on as soon as the store confirms the payment. You can close this screen.';
    return <Notice isAlert tone="accent" icon="clock" title="Waiting for approval" message={message} />;
  }
  if (hasOpenOrder) {
    const message = 'Don’t buy again. Tap Restore, or Pacelight will check again the next time you open it.';
    return <Notice isAlert tone="warning" icon="clock" title="Purchased, but not confirmed yet" message={message} />;
  }
  if (purchase.isError) {
    const message = describeBillingError(purchase.error);
    return <Notice isAlert tone="danger" icon="alert-circle" title="Couldn’t subscribe" message={message} />;
  }
  return null;
}

/** Sits under the header's Restore button, where it is visible at any scroll position. */
export function RestorationNotice({ checkout: { restoration } }: { checkout: Checkout }): ReactElement | null {
  if (!restoration.isError && restoration.data !== 'nothingToRestore') return null;
  return (
    <View style={styles.restorationNotice}>
      {restoration.isError ? (
        <Notice
          isAlert
          tone="danger"
          icon="alert-circle"
          title="Couldn’t restore"
          message={describeBillingError(restoration.error)}
        />
      ) : (
        <Notice
          isAlert
          tone="accent"
          icon="info"
          title="Nothing to restore"
          message="This store account has no active subscription."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  restorationNotice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});

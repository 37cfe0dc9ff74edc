import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { goBack } from '@/components/screen/goBack';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { SPACING } from '@/constants/spacing';
import { useRuntime, useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { Product } from '@/core/services/billing';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useIsOffline, useIsPro } from '@/hooks/useSession';
import { reportFailure } from '@/lib/runtime/runtime';
import { exitSampleMode } from '@/lib/session/endSession';

import { describePlan } from '../core/planText';
import type { Checkout } from '../hooks/useCheckout';
import { PurchaseNotice } from './checkoutNotices';

export function PurchaseActions({ product, checkout }: { product?: Product; checkout: Checkout }): ReactElement {
  const isOffline = useIsOffline();
  const planText = product && describePlan(product);
  return (
    <View style={styles.actions}>
      <OfflineNotice message="Go online to subscribe." />
      {(!isOffline || checkout.hasOpenOrder) && <PurchaseNotice checkout={checkout} />}
      <Button
        label={planText?.actionLabel ?? 'Subscribe'}
        isLoading={checkout.purchase.isPending}
        isDisabled={!product || isOffline || checkout.hasOpenOrder || checkout.restoration.isPending}
        onPress={() => product && checkout.startPurchase(product.id)}
      />
      {planText && (
        <Text variant="caption" color="textSecondary" align="center">
          {planText.renewalTerms}
        </Text>
      )}
    </View>
  );
}

export function SubscriberActions(): ReactElement {
  return (
    <View style={styles.actions}>
      <Notice
        tone="success"
        icon="check-circle"
        title="You have Pacelight Pro"
        message="Manage your plan in Settings."
      />
      <Button label="Done" onPress={goBack} />
    </View>
  );
}

export function SampleActions(): ReactElement {
  const runtime = useRuntime();
  const isPro = useIsPro();
  const { showToast } = useToast();

  function enableSamplePro(): void {
    runtime.store.setState({ isSampleProEnabled: true });
    showToast('Pro is on for the sample data', 'success');
    goBack();
  }

  return (
    <View style={styles.actions}>
      {!isPro && <Button label="Try Pro with sample data" onPress={enableSamplePro} />}
      <Button
        label="Connect account to subscribe"
        variant={isPro ? 'primary' : 'secondary'}
        onPress={() => void reportFailure(runtime, exitSampleMode(runtime, { shouldSignIn: true }))}
      />
    </View>
  );
}

export function LegalLinks(): ReactElement {
  const { settings } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.links}>
      <TextLink
        role="link"
        variant="chip"
        label="Terms"

        onPress={() => openUrl(settings.termsUrl)}
      />
      <Text aria-hidden variant="chip" color="textSecondary">
        ·
      </Text>
      <TextLink
        role="link"
        variant="chip"
        label="Privacy"

        onPress={() => openUrl(settings.privacyUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md },
  links: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
  },
});

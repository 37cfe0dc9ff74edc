import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAppState, useRuntime } from '@/contexts/ServicesContext';
import { useAlertSettings } from '@/hooks/useAlertSettings';
import { useProducts } from '@/hooks/useProducts';
import { useIsPro } from '@/hooks/useSession';
import { useOpenUrl } from '@/hooks/useOpenUrl';

import { describePlan } from '../core/describePlan';

function ManageSubscriptionRow(): ReactElement {
  const { billing, settings } = useRuntime().services;
  const openUrl = useOpenUrl();
  const entitlement = useAppState((state) => state.entitlement);
  const products = useProducts().data ?? [];
  return (
    <ListRow
      role="link"
      icon="star"
      title="Manage subscription"
      subtitle={describePlan(entitlement, products, settings.locale)}
      accessoryIcon="external-link"
      onPress={() => openUrl(billing.managementUrl)}
    />
  );
}

export function ProSection(): ReactElement {
  const { store } = useRuntime();
  const isPro = useIsPro();
  const isSampleProEnabled = useAppState((state) => state.isSampleProEnabled);
  // A subscription that is on hold is not Pro, and is fixed on the store's page.
  const hasSubscription = useAppState(({ entitlement }) => entitlement.isPro || entitlement.productId !== null);
  const { enabledCount, kindCount } = useAlertSettings();
  const accessoryIcon = isPro ? 'chevron-right' : 'lock';

  return (
    <RowGroup>
      <ListRow
        icon="bell"
        title="Alerts"
        subtitle={isPro ? `${enabledCount} of ${kindCount} on` : 'Included in Pro'}
        accessoryIcon={accessoryIcon}
        onPress={() => router.navigate(isPro ? '/alerts' : '/paywall')}
      />
      <ListRow
        icon="grid"
        title="Widgets"
        subtitle={isPro ? 'Spend and problems at a glance' : 'Included in Pro'}
        accessoryIcon={accessoryIcon}
        onPress={() => router.navigate(isPro ? '/widgets' : '/paywall')}
      />
      {!isPro && (
        <ListRow
          icon="zap"
          title="Get Pacelight Pro"
          subtitle="Pause, edit budgets and more"
          onPress={() => router.navigate('/paywall')}
        />
      )}
      {hasSubscription && <ManageSubscriptionRow />}
      {isSampleProEnabled && (
        <ListRow
          icon="star"
          title="Stop trying Pro"
          subtitle="See the free plan with sample data"
          accessoryIcon={null}
          onPress={() => store.setState({ isSampleProEnabled: false })}
        />
      )}
    </RowGroup>
  );
}

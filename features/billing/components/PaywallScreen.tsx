import { useState, type ReactElement } from 'react';

import { ModalHeader } from '@/components/screen/headers';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { TextLink } from '@/components/TextLink';
import { useProducts } from '@/hooks/useProducts';
import { useIsOffline, useIsPro, useIsSample } from '@/hooks/useSession';

import { useCheckout } from '../hooks/useCheckout';
import { RestorationNotice } from './checkoutNotices';
import { LegalLinks, PurchaseActions, SampleActions, SubscriberActions } from './paywallActions';
import { PlanPicker } from './PlanPicker';
import { ProBenefits } from './ProBenefits';

export function PaywallScreen(): ReactElement {
  const products = useProducts();
  const checkout = useCheckout();
  const isSample = useIsSample();
  const isOffline = useIsOffline();
  const isSubscriber = useIsPro() && !isSample && !checkout.isBusy;
  const canPurchase = !isSample && !isSubscriber;
  const [chosenId, setChosenId] = useState<string>();
  const product = products.data?.find(({ id }) => id === chosenId) ?? products.data?.[0];

  const restoreButton = (
    <TextLink
      label={checkout.restoration.isPending ? 'Restoring…' : 'Restore'}
      isDisabled={checkout.isBusy || isOffline}
      onPress={checkout.startRestoration}
    />
  );

  return (
    <ScrollScreen
      hasBanner={false}
      header={
        <>
          <ModalHeader actions={canPurchase && restoreButton} />
          {canPurchase && <RestorationNotice checkout={checkout} />}
        </>
      }
      footer={
        <>
          {canPurchase && <PurchaseActions product={product} checkout={checkout} />}
          {isSample && <SampleActions />}
          {isSubscriber && <SubscriberActions />}
          <LegalLinks />
        </>
      }
    >
      <ProBenefits />
      {!isSubscriber && (
        <PlanPicker
          products={products}
          selectedId={product?.id}
          isDisabled={checkout.isBusy || checkout.hasOpenOrder}
          onSelect={setChosenId}
        />
      )}
    </ScrollScreen>
  );
}

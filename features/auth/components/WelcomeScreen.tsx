import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { HeaderBar } from '@/components/screen/headers';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { Text } from '@/components/Text';
import { ValuePoint } from '@/components/ValuePoint';
import { SPACING } from '@/constants/spacing';
import { useAppState, useRuntime } from '@/contexts/ServicesContext';
import { useProducts } from '@/hooks/useProducts';
import { useWindowClass } from '@/hooks/useWindowClass';
import { reportFailure } from '@/lib/runtime/runtime';
import { startSampleSession } from '@/lib/session/startSession';

import type { SignInStatus } from '../api/createSignInFlow';
import { useSignIn } from '../hooks/useSignIn';
import { SampleSpendCard } from './SampleSpendCard';

const CONNECT_LABELS: Record<SignInStatus, string> = {
  idle: 'Connect account',
  authorizing: 'Waiting for Reddit…',
  completing: 'Finishing sign-in…',
  failed: 'Try again',
};

function BrandHeader(): ReactElement {
  return (
    <HeaderBar>
      <BrandMark size={34} />
      <Text variant="sheetTitle" style={styles.brandName}>
        Pacelight
      </Text>
    </HeaderBar>
  );
}

export function WelcomeScreen(): ReactElement {
  const runtime = useRuntime();
  const { status, startSignIn } = useSignIn();
  const needsReconnect = useAppState((state) => state.preferences.needsReconnect);
  const isBusy = status === 'authorizing' || status === 'completing';
  const { isShort } = useWindowClass();
  // Stores the plans for the Paywall of sample mode, which makes no request.
  useProducts();

  const footer = (
    <>
      <Button label={CONNECT_LABELS[status]} isLoading={isBusy} onPress={startSignIn} />
      <Button
        label="Try with sample data"
        variant="plain"
        isDisabled={isBusy}
        onPress={() => reportFailure(runtime, startSampleSession(runtime))}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Independent app. Not affiliated with Reddit.
      </Text>
    </>
  );

  return (
    <ScrollScreen header={<BrandHeader />} footer={footer} hasBanner={false}>
      {status === 'failed' ? (
        <Notice
          isAlert
          tone="danger"
          icon="alert-circle"
          title="Couldn’t finish sign-in"
          message="Nothing was connected. Check your connection and try again."
        />
      ) : needsReconnect ? (
        <Notice
          isAlert
          tone="warning"
          icon="refresh-cw"
          title="Please reconnect."
          message="Your Reddit sign-in has ended. Connect again to see your ads."
        />
      ) : (
        !isShort && <SampleSpendCard />
      )}
      <Text role="heading" variant="headline" style={styles.headline}>
        {'Your Reddit ads,\nin your pocket.'}
      </Text>
      <View style={styles.valuePoints}>
        <ValuePoint icon="bar-chart-2" title="See spend at a glance" detail="Today, this week and every campaign" />
        <ValuePoint icon="bell" title="Catch problems early" detail="Rejected ads, holds and spent budgets" />
        <ValuePoint icon="shield" title="Private by design" detail="Ad data goes straight to your phone" />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brandName: { marginLeft: SPACING.md },
  headline: { marginTop: SPACING.sm },
  valuePoints: { marginTop: SPACING.xs, gap: SPACING.lg },
});

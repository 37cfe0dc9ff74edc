import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PageTitle } from '@/components/PageTitle';
import { DetailHeader } from '@/components/screen/headers';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { CARD_GAP, RADIUS, SPACING } from '@/constants/spacing';
import { useAccountToday, useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { getDayStartMs } from '@/core/dates';
import { getUnexpiredFigures, type WidgetSnapshot } from '@/core/widgetSnapshot';
import { useAccountSummary } from '@/hooks/useAccountSummary';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useIsPro } from '@/hooks/useSession';

import { useWidgetSnapshot } from '../hooks/useWidgetSnapshot';
import { HOME_WIDGET_HEIGHT, HomeWidgetPreview } from './HomeWidgetPreview';
import { LockWidgetPreview } from './LockWidgetPreview';

const MIN_INSTRUCTIONS_WIDTH = 170;
const IS_ANDROID = Platform.OS === 'android';
const HOME_INSTRUCTIONS = IS_ANDROID
  ? 'Touch and hold your home screen, tap Widgets, find Pacelight, and drag a size into place.'
  : 'Touch and hold your home screen, tap Edit or +, and add Pacelight. Needs iOS\u00a017 or later.';
const LOCK_INSTRUCTIONS = 'Touch and hold your lock screen, tap Customize, tap the widget area, and choose Pacelight.';

function Instructions({ text, style }: { text: string; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Card style={[styles.instructions, style]}>
      <Text variant="rowTitle">How to add one</Text>
      <Text variant="secondary" color="textSecondary">
        {text}
      </Text>
    </Card>
  );
}

function WidgetPreviews({ snapshot }: { snapshot: WidgetSnapshot }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { timeZone } = useSelectedAccount();
  // Figures expire at the account's midnight, which is also when its date changes and renders this again.
  const today = useAccountToday();
  const figures = today ? getUnexpiredFigures(snapshot, getDayStartMs(today, timeZone)) : null;
  const content = { figures, message: snapshot.message };

  return (
    <>
      <SectionLabel>Home screen</SectionLabel>
      <HomeWidgetPreview {...content} size="medium" />
      <View style={styles.wrappingRow}>
        <HomeWidgetPreview {...content} size="small" />
        <Instructions
          text={HOME_INSTRUCTIONS}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_INSTRUCTIONS_WIDTH * fontScale }}
        />
      </View>
      {!IS_ANDROID && (
        <>
          <SectionLabel>Lock screen</SectionLabel>
          <LockWidgetPreview {...content} />
          <Instructions text={LOCK_INSTRUCTIONS} />
        </>
      )}
    </>
  );
}

export function WidgetsScreen(): ReactElement {
  const isPro = useIsPro();
  const snapshot = useWidgetSnapshot();
  // The snapshot is written from this summary, so loading it keeps the previews current.
  const dataStatus = useDataStatus([useAccountSummary()]);

  return (
    <ScrollScreen header={<DetailHeader backLabel="Settings" />} {...dataStatus}>
      <PageTitle
        title="Widgets"
        subtitle="They show the account you have open, and update when you open Pacelight and after each background check."
      />
      {!isPro && <Button label="Get widgets with Pro" icon="lock" onPress={() => router.navigate('/paywall')} />}
      {snapshot ? (
        <WidgetPreviews snapshot={snapshot} />
      ) : (
        <SkeletonGroup label="Loading widgets" style={{ gap: CARD_GAP }}>
          <Skeleton width={96} height={18} />
          <Skeleton height={HOME_WIDGET_HEIGHT} radius={RADIUS.spendCard} />
          <Skeleton width={HOME_WIDGET_HEIGHT} height={HOME_WIDGET_HEIGHT} radius={RADIUS.spendCard} />
        </SkeletonGroup>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  instructions: { gap: SPACING.xs },
});

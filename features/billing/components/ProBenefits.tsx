import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import type { IconName } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { ValuePoint } from '@/components/ValuePoint';
import { SIZE, SPACING } from '@/constants/spacing';
import { useWindowClass } from '@/hooks/useWindowClass';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  { icon: 'toggle-right', title: 'Pause or turn on in one tap', detail: 'Campaigns, ad groups and ads' },
  { icon: 'sliders', title: 'Edit budgets and bids', detail: 'Daily, lifetime and spend caps' },
  { icon: 'bell', title: 'Alerts and widgets', detail: 'Spend jumps, rejections and budgets' },
  { icon: 'briefcase', title: 'Every ad account', detail: 'Across all your businesses' },
];

export function ProBenefits(): ReactElement {
  const { isShort } = useWindowClass();

  return (
    <View style={isShort ? styles.shortContainer : styles.container}>
      <View style={styles.row}>
        <BrandMark size={SIZE.touchTarget} />
        <StatusChip label="Pacelight Pro" tone="accent" hasDot={false} />
      </View>
      {!isShort && (
        <Text role="heading" variant="headline">
          {'Fix it from\nwherever you are.'}
        </Text>
      )}
      {BENEFITS.map((benefit) => (
        <ValuePoint key={benefit.title} {...benefit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, marginBottom: SPACING.md },
  shortContainer: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

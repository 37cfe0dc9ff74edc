import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SIZE, SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  { icon: 'toggle-right', title: 'Pause or turn on in one tap', detail: 'Campaigns, ad groups and ads' },
  { icon: 'sliders', title: 'Edit budgets and bids', detail: 'Daily, lifetime and spend caps' },
  { icon: 'bell', title: 'Alerts and widgets', detail: 'Spend jumps, rejections and budgets' },
  { icon: 'briefcase', title: 'Every ad account', detail: 'Across all your businesses' },
];

export function ProBenefits(): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <BrandMark size={SIZE.touchTarget} />
        <StatusChip label="Pacelight Pro" tone="accent" hasDot={false} />
      </View>
      <Text role="heading" variant="headline" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {'Fix it from\nwherever you are.'}
      </Text>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <IconTile icon={icon} />
          <View style={styles.labels}>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, marginBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});

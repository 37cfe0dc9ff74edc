import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import type { WidgetSize } from '@/core/services/widgetStore';
import type { WidgetFigures, WidgetItem } from '@/core/widgetSnapshot';
import { useColors } from '@/hooks/useColors';

import { WIDGET_ICONS } from './widgetIcons';

export const HOME_WIDGET_HEIGHT = 152;
const LONGEST_FULL_SIZE_AMOUNT = '$1,284.60';

/** A preview has a widget's fixed size, so its text does not scale; the preview has a spoken label instead. */
export function PreviewText(textProps: ComponentProps<typeof Text>): ReactElement {
  return <Text color="textOnInverseSecondary" numberOfLines={1} allowFontScaling={false} {...textProps} />;
}

function SpendColumn({ figures }: { figures: WidgetFigures }): ReactElement {
  const amountScale = Math.min(1, LONGEST_FULL_SIZE_AMOUNT.length / figures.spendText.length);
  return (
    <View style={styles.column}>
      <PreviewText variant="sectionLabel">{figures.spendLabel}</PreviewText>
      <PreviewText variant="screenTitle" color="textOnInverse" style={{ fontSize: 22 * amountScale }}>
        {figures.spendText}
      </PreviewText>
      <PreviewText variant="caption">{figures.accountName}</PreviewText>
      <PreviewText variant="chip" color="accentOnInverse" style={styles.bottomAligned}>
        {figures.needsYouText}
      </PreviewText>
      <PreviewText variant="caption">{figures.updatedText}</PreviewText>
    </View>
  );
}

function ItemColumn({ figures }: { figures: WidgetFigures }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.itemColumn, { borderColor: colors.skeletonOnInverse }]}>
      {figures.items.length === 0 && (
        <PreviewText variant="caption" numberOfLines={4}>
          {figures.emptyText}
        </PreviewText>
      )}
      {figures.items.map((item, index) => (
        <View key={index} style={styles.item}>
          <View style={styles.itemIcon}>
            <Icon {...WIDGET_ICONS[item.icon]} size={14} />
          </View>
          <View style={styles.column}>
            <PreviewText variant="secondaryStrong" color="textOnInverse">
              {item.title}
            </PreviewText>
            <PreviewText variant="caption" numberOfLines={2}>
              {item.detail}
            </PreviewText>
          </View>
        </View>
      ))}
    </View>
  );
}

function MessageColumn({ message }: { message: WidgetItem }): ReactElement {
  return (
    <View style={styles.column}>
      <Icon {...WIDGET_ICONS[message.icon]} size={20} />
      <PreviewText variant="bodyStrong" color="textOnInverse" numberOfLines={2} style={styles.bottomAligned}>
        {message.title}
      </PreviewText>
      <PreviewText variant="secondary" numberOfLines={2}>
        {message.detail}
      </PreviewText>
    </View>
  );
}

interface HomeWidgetPreviewProps {
  figures: WidgetFigures | null;
  message: WidgetItem;
  size: WidgetSize;
}

export function HomeWidgetPreview({ figures, message, size }: HomeWidgetPreviewProps): ReactElement {
  const items = size === 'medium' && figures ? figures.items : [];
  const spokenParts = figures
    ? [figures.spendLabel, figures.spendText, figures.accountName, figures.needsYouText, figures.updatedText]
    : [message.title, message.detail];
  const spokenText = [...spokenParts, ...items.flatMap(({ title, detail }) => [title, detail])].join(', ');

  return (
    <Card
      variant="inverse"
      accessible
      role="img"
      aria-label={`${size === 'small' ? 'Small' : 'Medium'} widget: ${spokenText}`}
      style={[styles.card, size === 'small' && styles.smallCard]}
    >
      {figures ? <SpendColumn figures={figures} /> : <MessageColumn message={message} />}
      {figures && size === 'medium' && <ItemColumn figures={figures} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: HOME_WIDGET_HEIGHT, flexDirection: 'row', gap: SPACING.sm },
  smallCard: { width: HOME_WIDGET_HEIGHT },
  column: { flex: 1 },
  bottomAligned: { marginTop: 'auto' },
  itemColumn: { flex: 1, justifyContent: 'center', gap: SPACING.md, paddingLeft: SPACING.md, borderLeftWidth: 1 },
  item: { flexDirection: 'row', gap: SPACING.sm },
  itemIcon: { paddingTop: 2 },
});

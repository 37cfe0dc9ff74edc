import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { WidgetFigures, WidgetItem } from '@/core/widgetSnapshot';
import { useColors } from '@/hooks/useColors';

import { PreviewText } from './HomeWidgetPreview';
import { WIDGET_ICONS } from './widgetIcons';

const ACCESSORY_HEIGHT = 72;

interface LockWidgetPreviewProps {
  figures: WidgetFigures | null;
  message: WidgetItem;
}

export function LockWidgetPreview({ figures, message }: LockWidgetPreviewProps): ReactElement {
  const surface = { backgroundColor: useColors().skeletonOnInverse };
  const inlineText = figures?.inlineText ?? message.title;

  return (
    <Card variant="inverse" accessible role="img" aria-label={`Lock screen widgets: ${inlineText}`} style={styles.card}>
      <PreviewText variant="bodyStrong" color="textOnInverse">
        {inlineText}
      </PreviewText>
      <View style={styles.row}>
        <View style={[styles.rectangle, surface]}>
          {figures && <PreviewText variant="caption">{figures.spendLabel}</PreviewText>}
          <PreviewText variant="cardTitle" color="textOnInverse">
            {figures?.spendText ?? message.title}
          </PreviewText>
          <PreviewText variant="caption">{figures?.needsYouText ?? message.detail}</PreviewText>
        </View>
        <View style={[styles.circle, surface]}>
          {figures?.badgeText ? (
            <PreviewText variant="smallLabel">{figures.badgeText}</PreviewText>
          ) : (
            <Icon name={figures ? 'bell' : WIDGET_ICONS[message.icon].name} size={16} color="textOnInverse" />
          )}
          {figures && (
            <PreviewText variant="statistic" color="textOnInverse">
              {figures.needsYouCountText}
            </PreviewText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md },
  row: { maxWidth: '100%', flexDirection: 'row', gap: SPACING.sm },
  rectangle: {
    flexShrink: 1,
    height: ACCESSORY_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  circle: {
    width: ACCESSORY_HEIGHT,
    height: ACCESSORY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { ColorName, Tone } from '@/constants/colors';
import { DISABLED_OPACITY } from '@/constants/motion';
import { CARD_PADDING, SIZE, SPACING } from '@/constants/spacing';
import { useWindowClass } from '@/hooks/useWindowClass';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Takes the icon tile's position. Like the tile, it gives way to large text. */
  leading?: ReactNode;
  /** Read-only content at the end of the row, such as an amount or a chip. */
  trailing?: ReactNode;
  /** An interactive element, rendered as the row's sibling so that it has its own touch target and focus. */
  control?: ReactNode;
  /** Defaults to a chevron on a pressable row without a `control`. */
  accessoryIcon?: IconName | null;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  control,
  onPress,
  accessoryIcon,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isNarrow } = useWindowClass();
  const defaultAccessory = onPress && !control ? 'chevron-right' : null;
  const accessory = accessoryIcon === undefined ? defaultAccessory : accessoryIcon;
  const content = (
    <>
      {!isNarrow && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <View style={styles.labels}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={isNarrow ? 4 : 2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
      {accessory && <Icon name={accessory} color="textTertiary" />}
    </>
  );
  const contentStyle = [
    styles.content,
    control ? styles.contentBesideControl : null,
    isDisabled && { opacity: DISABLED_OPACITY },
  ];

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable {...accessibilityProps} disabled={isDisabled} onPress={() => onPress()} style={contentStyle}>
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  contentBesideControl: { paddingRight: SPACING.sm },
  labels: { flex: 1 },
  control: { paddingRight: CARD_PADDING },
});

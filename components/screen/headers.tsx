import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Pressable } from '@/components/Pressable';
import { goBack } from '@/components/screen/goBack';
import { Text } from '@/components/Text';
import { SCREEN_MARGIN, SIZE, SPACING } from '@/constants/spacing';

interface HeaderProps {
  /** Icon buttons beside a title, and a text link otherwise. */
  actions?: ReactNode;
}

export function HeaderBar({ actions, children }: HeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>{children}</View>
      {actions}
    </View>
  );
}

export function TitleHeader({ title, actions }: HeaderProps & { title: string }): ReactElement {
  return (
    <HeaderBar actions={actions}>
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
    </HeaderBar>
  );
}

export function DetailHeader({ backLabel, actions }: HeaderProps & { backLabel: string }): ReactElement {
  return (
    <HeaderBar actions={<View style={styles.textAction}>{actions}</View>}>
      <Pressable aria-label={`Back to ${backLabel}`} onPress={goBack} style={styles.backButton}>
        <Icon name="chevron-left" size={26} />
        <Text variant="input" color="textSecondary" numberOfLines={1}>
          {backLabel}
        </Text>
      </Pressable>
    </HeaderBar>
  );
}

/** With a `title`, the close button is on the right; without one it is on the left, opposite `actions`. */
export function ModalHeader({ title, actions }: HeaderProps & { title?: string }): ReactElement {
  if (title !== undefined) {
    return <TitleHeader title={title} actions={<IconButton icon="x" label="Close" onPress={goBack} />} />;
  }
  return (
    <HeaderBar actions={<View style={styles.textAction}>{actions}</View>}>
      <IconButton icon="x" label="Close" onPress={goBack} style={styles.leadingCloseButton} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  // An icon button's touch target is wider than its glyph; the smaller right padding aligns the glyph with the margin.
  bar: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.md,
  },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center', marginRight: SPACING.sm },
  backButton: {
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    marginLeft: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  textAction: { maxWidth: '55%', paddingHorizontal: SPACING.sm },
  leadingCloseButton: { marginLeft: -SPACING.md },
});

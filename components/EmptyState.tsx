import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.outerCircle, { backgroundColor: colors[background] }]}>
        <View style={[styles.innerCircle, { backgroundColor: colors[foreground] }]} />
        <Icon name={icon} size={28} color={foreground} />
      </View>
      <Text role="heading" variant="sheetTitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xxxl,
  },
  outerCircle: {
    width: 96,
    height: 96,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  innerCircle: { position: 'absolute', width: 64, height: 64, borderRadius: RADIUS.pill, opacity: 0.12 },
  message: { maxWidth: 280 },
  actions: { minWidth: 160, marginTop: SPACING.lg, gap: SPACING.sm },
});

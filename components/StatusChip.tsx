import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

interface StatusChipProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export function StatusChip({ label, tone, hasDot = true }: StatusChipProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
        <Text variant="chip" color={foreground}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip at its content's width in a column, without overriding a row's vertical alignment.
  container: { flexDirection: 'row', flexShrink: 1 },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

interface ProgressBarProps {
  label: string;
  /** Can exceed 100; the bar is then full. */
  valuePct: number;
  /** The spoken value, such as "$92.00 of $100.00, 92%". */
  valueText: string;
  isDanger?: boolean;
}

export function ProgressBar({ label, valuePct, valueText, isDanger = false }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const filledPct = Math.min(100, Math.floor(valuePct));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filledPct}
      aria-valuetext={valueText}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        testID="progress-fill"
        style={[styles.bar, { width: `${filledPct}%`, backgroundColor: isDanger ? colors.danger : colors.control }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SIZE.progressBar, borderRadius: RADIUS.pill },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import type { Loadable } from '@/core/loadable';

interface StatisticProps {
  label: string;
  figure: Loadable<{ text: string; unit?: string }>;
  color?: ColorName;
  align?: 'right';
}

export function Statistic({ label, figure, color, align }: StatisticProps): ReactElement {
  return (
    <View style={styles.statistic}>
      <Text variant="secondary" color="textSecondary" align={align}>
        {label}
      </Text>
      {figure.status === 'loading' ? (
        <Skeleton width={72} height={20} style={styles.skeleton} />
      ) : (
        <Text variant="statistic" color={color} align={align}>
          {figure.status === 'ready' ? figure.value.text : '—'}
          {figure.status === 'ready' && figure.value.unit ? (
            <Text variant="secondary" color="textSecondary" style={styles.unit}>{` ${figure.value.unit}`}</Text>
          ) : null}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexShrink: 1, gap: 2 },
  skeleton: { marginVertical: 3 },
  unit: { letterSpacing: 0, fontVariant: [] },
});

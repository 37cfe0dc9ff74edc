import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';

import { useRetryFailedQueries } from '../hooks/useRetryFailedQueries';

/** The height of `DenseBarChart` with its axis, so that the card does not move when the chart arrives. */
const CHART_HEIGHT = 74;

export function ChartPlaceholder({ status }: { status: 'loading' | 'offline' | 'error' }): ReactElement {
  const retryFailedQueries = useRetryFailedQueries();
  if (status === 'loading') return <Skeleton height={CHART_HEIGHT} />;
  return (
    <View style={styles.failure}>
      <Text variant="secondary" color="textSecondary" align="center">
        {status === 'offline' ? 'The chart will load when you’re back online.' : 'Couldn’t load the chart.'}
      </Text>
      {status === 'error' && <TextLink label="Try again" variant="secondaryStrong" onPress={retryFailedQueries} />}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { hasLoadFailed } from '@/components/LoadFailure';
import { ProgressBar } from '@/components/ProgressBar';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { SIZE, SPACING } from '@/constants/spacing';
import { isBudgetNearlySpent, NEARLY_SPENT_THRESHOLD_PCT } from '@/core/budget';
import { useFormatters } from '@/hooks/useFormatters';

import { getUsagePct } from '../core/budgetText';
import type { LifetimeLimitUsage } from '../hooks/useBudgetUsage';
import { CardLoadFailure } from './queryFailures';

export function LifetimeLimitCard({ label, limitMicro, spend }: LifetimeLimitUsage): ReactElement {
  const { formatMoney, formatBudgetPercent } = useFormatters();
  const limitText = formatMoney(limitMicro);
  if (hasLoadFailed(spend)) {
    return <CardLoadFailure loadable={spend} subject={`the spend of the ${limitText} ${label.toLowerCase()}`} />;
  }

  const usage = spend.status === 'ready' ? spend.value : null;
  const spendText = usage && `${usage.isLowerBound ? 'At least ' : ''}${formatMoney(usage.spendMicro)}`;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.heading}>
        <Text color="textSecondary">{label}</Text>
        <Text color="textSecondary">
          {usage && <Text variant="bodyStrong">{spendText}</Text>}
          {usage ? ` of ${limitText}` : limitText}
        </Text>
      </View>
      {usage ? (
        <ProgressBar
          label={label}
          valuePct={getUsagePct(usage.spendMicro, limitMicro)}
          valueText={`${spendText} of ${limitText}, ${formatBudgetPercent(usage.spendMicro, limitMicro)}`}
          isDanger={isBudgetNearlySpent(usage.spendMicro, limitMicro, NEARLY_SPENT_THRESHOLD_PCT)}
        />
      ) : (
        <Skeleton height={SIZE.progressBar} />
      )}
    </Card>
  );
}

export function NoSpendCapCard(): ReactElement {
  return (
    <Card accessible style={styles.heading}>
      <Text color="textSecondary">Spend cap</Text>
      <Text variant="bodyStrong">None</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});

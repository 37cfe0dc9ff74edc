import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { SIZE, SPACING } from '@/constants/spacing';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { isBudgetNearlySpent, NEARLY_SPENT_THRESHOLD_PCT } from '@/core/budget';
import { getDayPhrase } from '@/core/dayPhrase';
import { useFormatters } from '@/hooks/useFormatters';

import { describeExhaustion, getUsagePct } from '../core/budgetText';
import { useBudgetExhaustionMs } from '../hooks/useBudgetExhaustionMs';
import type { DailyBudgetUsage } from '../hooks/useBudgetUsage';
import { CardLoadFailure } from './queryFailures';

interface DailyBudgetCardProps extends DailyBudgetUsage {
  isRunning: boolean;
}

function BudgetNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={14} color="textSecondary" />
      <Text variant="secondary" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

export function DailyBudgetCard({
  holder,
  budgetMicro,
  spend,
  isRunning,
  isShared,
}: DailyBudgetCardProps): ReactElement {
  const { timeZone } = useSelectedAccount();
  const formatters = useFormatters();
  const isSpending = isRunning && spend.status === 'ready' && spend.value > 0 && spend.value < budgetMicro;
  const exhaustionMs = useBudgetExhaustionMs(holder, budgetMicro, isSpending);
  const budgetText = formatters.formatMoney(budgetMicro);

  if (spend.status === 'loading') {
    return (
      <Card style={styles.card}>
        <Skeleton width="60%" height={18} style={styles.amountSkeleton} />
        <Skeleton height={SIZE.progressBar} />
      </Card>
    );
  }
  if (spend.status !== 'ready') {
    return <CardLoadFailure loadable={spend} subject={`the spend of the ${budgetText} daily budget`} />;
  }

  const spendText = formatters.formatMoney(spend.value);
  const limitText = `of ${budgetText} ${getDayPhrase(spend, formatters)}`;
  const percentText = formatters.formatBudgetPercent(spend.value, budgetMicro);
  const isNearlySpent = isBudgetNearlySpent(spend.value, budgetMicro, NEARLY_SPENT_THRESHOLD_PCT);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="secondary" color="textSecondary">
          <Text variant="statistic">{spendText}</Text> {limitText}
        </Text>
        <Text variant="bodyStrong" color={isNearlySpent ? 'danger' : 'textSecondary'} style={styles.percent}>
          {percentText}
        </Text>
      </View>
      <ProgressBar
        label="Daily budget"
        valuePct={getUsagePct(spend.value, budgetMicro)}
        valueText={`${spendText} ${limitText}, ${percentText}`}
        isDanger={isNearlySpent}
      />
      {exhaustionMs !== null && (
        <BudgetNote icon="clock" text={describeExhaustion(exhaustionMs, timeZone, formatters)} />
      )}
      {spend.value > budgetMicro && <BudgetNote icon="info" text="Reddit can spend up to 20% over a daily budget" />}
      {isShared && <BudgetNote icon="layers" text="Campaign budget, shared by its ad groups" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.sm },
  percent: { flexShrink: 0 },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  amountSkeleton: { marginVertical: SPACING.xs },
});

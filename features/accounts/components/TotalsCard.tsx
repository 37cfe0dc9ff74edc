import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/contexts/ServicesContext';
import type { AccountCheck, CheckProgress } from '@/core/accountCheck';
import { formatMoney } from '@/core/money';
import { sumSpendByCurrency } from '@/features/accounts/core/accountTotals';
import type { DataStatus } from '@/hooks/useDataStatus';
import { useFormatters } from '@/hooks/useFormatters';

interface TotalsCardProps {
  checks: readonly AccountCheck[];
  progress: CheckProgress;
  dataStatus: DataStatus;
}

export function TotalsCard({ checks, progress, dataStatus }: TotalsCardProps): ReactElement {
  const { locale } = useServices().settings;
  const formatters = useFormatters();
  const { accountCount, checkedSummaries, pendingCount, failedCount, hasAllItems } = progress;
  const totals = sumSpendByCurrency(checks);
  const isPartial = checkedSummaries.length < accountCount;
  const itemCounts = checkedSummaries.map(({ value }) => value.needsYouItems.length).filter((count) => count > 0);
  const itemCount = itemCounts.reduce((sum, count) => sum + count, 0);

  function describeCoverage(): string {
    if (!isPartial && dataStatus.updatedAtMs !== null) {
      return `Updated ${formatters.formatLastUpdated(dataStatus.updatedAtMs)}${hasAllItems && itemCount === 0 ? '. Nothing needs you.' : ''}`;
    }
    const coverage = `${formatters.formatCount(checkedSummaries.length)} of ${formatters.formatCountedNoun(accountCount, 'account')}`;
    return `Partial total: ${coverage} checked${pendingCount > 0 ? ' so far' : ''}`;
  }

  const linkProps = { variant: 'secondaryStrong', color: 'accentOnInverse', style: styles.link } as const;
  return (
    <Card variant="inverse" style={styles.card}>
      <Text role="heading" variant="sectionLabel" color="textOnInverseSecondary">
        Spent today, all accounts
      </Text>
      <View style={styles.amounts}>
        {totals.map(({ currency, spendMicro }) => (
          <View key={currency} style={styles.amount}>
            {spendMicro === null ? (
              <Skeleton isOnInverse width={96} height={20} />
            ) : (
              <Text
                variant={totals.length > 2 ? 'metric' : 'statistic'}
                color="textOnInverse"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatMoney(spendMicro, currency, locale)}
              </Text>
            )}
          </View>
        ))}
      </View>
      <Text variant="secondary" color="textOnInverseSecondary">
        {describeCoverage()}
      </Text>
      <View style={styles.links}>
        {itemCount > 0 && (
          <TextLink
            {...linkProps}
            icon="chevron-right"
            label={`${formatters.formatCountedNoun(itemCount, 'item')} ${itemCount === 1 ? 'needs' : 'need'} you in ${formatters.formatCountedNoun(itemCounts.length, 'account')}`}
            onPress={() => router.dismissTo({ pathname: '/needs-you', params: { scope: 'all' } })}
          />
        )}
        {itemCount === 0 && pendingCount > 0 && (
          <Skeleton isOnInverse width={180} height={14} style={styles.linkSkeleton} />
        )}
        {failedCount > 0 && pendingCount === 0 && (
          <TextLink {...linkProps} icon="refresh-cw" label="Try again" onPress={dataStatus.onRefresh} />
        )}
      </View>
    </Card>
  );
}

export function TotalsCardSkeleton(): ReactElement {
  return (
    <Card variant="inverse" style={styles.card}>
      <Skeleton isOnInverse width={170} height={14} />
      <View style={styles.amount}>
        <Skeleton isOnInverse width={96} height={20} />
      </View>
      <Skeleton isOnInverse width={120} height={18} />
      <Skeleton isOnInverse width={180} height={14} style={styles.linkSkeleton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  // Two columns, so that the card keeps its height, and the rows their position, while the totals fill in.
  amount: { minWidth: '45%', maxWidth: '100%', minHeight: 28, justifyContent: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.lg },
  linkSkeleton: { marginVertical: 7 },
  link: { flexShrink: 1, marginTop: -SPACING.sm, marginBottom: -SPACING.sm },
});

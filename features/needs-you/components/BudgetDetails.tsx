import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { CARD_PADDING, SPACING } from '@/constants/spacing';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import type { NeedsYouItem } from '@/core/needsYou';
import { BudgetActions } from '@/features/editing';
import { useFormatters } from '@/hooks/useFormatters';

export function BudgetDetails({
  item,
}: {
  item: Extract<NeedsYouItem, { kind: 'BUDGET_NEARLY_SPENT' }>;
}): ReactElement {
  const { account, entity, spendMicro, budgetMicro } = item;
  const selectedAccount = useSelectedAccount();
  const percentText = useFormatters(account).formatBudgetPercent(spendMicro, budgetMicro);

  return (
    <View style={styles.details}>
      <View style={styles.progressRow}>
        <View style={styles.progressBar}>
          <ProgressBar
            isDanger
            label={`Daily budget of ${entity.name}`}
            valuePct={(spendMicro * 100) / budgetMicro}
            valueText={`${percentText} spent`}
          />
        </View>
        <Text aria-hidden variant="secondaryStrong" color="danger">
          {percentText}
        </Text>
      </View>
      {/* The edit sheet works in the selected account. Opening the row selects the item's account. */}
      {account.id === selectedAccount.id && <BudgetActions entity={entity} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, marginTop: -SPACING.xs, paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progressBar: { flex: 1 },
});

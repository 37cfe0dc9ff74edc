import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import type { AmountField } from '@/core/entities';
import type { Formatters } from '@/core/formatters';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';

import type { FieldState } from '../core/amountDraft';
import { getFieldMessage } from '../core/fieldMessages';
import type { HolderSpend } from '../hooks/useHolderSpend';
import { AmountInput } from './AmountInput';
import { PercentShortcuts } from './PercentShortcuts';

const COMPACT_INPUT_WIDTH = 144;
const MESSAGE_COLORS = { hint: 'textSecondary', warning: 'warning', error: 'danger' } as const;

function describeSpend(field: AmountField, { todayMicro, lifetimeSpend }: HolderSpend, formatters: Formatters): string {
  if (field === 'dailyBudgetMicro') {
    return todayMicro === null ? '' : `${formatters.formatMoney(todayMicro)} spent today`;
  }
  if (field === 'bidMicro' || lifetimeSpend === null) return '';
  const period = lifetimeSpend.isLowerBound ? 'in two years' : 'so far';
  return `${formatters.formatMoney(lifetimeSpend.spendMicro)} spent ${period}`;
}

interface AmountFieldRowProps {
  fieldState: FieldState;
  isPrimary: boolean;
  spend: HolderSpend;
  onChangeText: (text: string) => void;
}

export function AmountFieldRow({ fieldState, isPrimary, spend, onChangeText }: AmountFieldRowProps): ReactElement {
  const { currency } = useSelectedAccount();
  const formatters = useFormatters();
  const { fontScale } = useWindowDimensions();
  const lifetimeSpendMicro = spend.lifetimeSpend?.spendMicro ?? null;
  const message = getFieldMessage(fieldState, { currency, formatters, lifetimeSpendMicro });
  useAnnouncement(message && message.tone !== 'hint' ? message.text : null);

  const label = <Text variant="bodyStrong">{fieldState.label}</Text>;
  const messageLine = message && (
    <Text
      role={message.tone === 'error' ? 'alert' : undefined}
      variant="secondary"
      color={MESSAGE_COLORS[message.tone]}
    >
      {message.text}
    </Text>
  );

  if (!isPrimary) {
    return (
      <View style={styles.field}>
        <View style={styles.heading}>
          {label}
          <AmountInput
            fieldState={fieldState}
            isPrimary={false}
            onChangeText={onChangeText}
            style={{ width: COMPACT_INPUT_WIDTH * fontScale, maxWidth: '100%' }}
          />
        </View>
        {messageLine}
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        {label}
        <Text variant="secondary" color="textSecondary">
          {describeSpend(fieldState.field, spend, formatters)}
        </Text>
      </View>
      <AmountInput fieldState={fieldState} isPrimary onChangeText={onChangeText} />
      {/* The line is always present, so that the field does not move at the first keystroke. */}
      {messageLine ?? (
        <Text variant="secondary" color="textSecondary">
          {`Currently ${formatters.formatMoney(fieldState.currentMicro)}`}
        </Text>
      )}
      <PercentShortcuts fieldState={fieldState} onChangeText={onChangeText} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import { SPACING } from '@/constants/spacing';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { formatMoneyInput } from '@/core/moneyFormat';
import { useFormatters } from '@/hooks/useFormatters';

import { adjustByPercent } from '../core/amountChanges';
import type { FieldState } from '../core/amountDraft';

const SHORTCUT_PCTS = [-10, 10, 25, 50];

interface PercentShortcutsProps {
  fieldState: FieldState;
  onChangeText: (text: string) => void;
}

/** Each shortcut applies to the saved amount, so repeated taps do not compound. */
export function PercentShortcuts({ fieldState, onChangeText }: PercentShortcutsProps): ReactElement | null {
  const { label, currentMicro, validation } = fieldState;
  const { currency } = useSelectedAccount();
  const { locale } = useServices().settings;
  const formatters = useFormatters();
  if (currentMicro === null) return null;

  return (
    <View role="radiogroup" aria-label={`${label} shortcuts`} style={styles.row}>
      {SHORTCUT_PCTS.map((changePct) => {
        const amountMicro = adjustByPercent(currentMicro, changePct, currency);
        return (
          <FilterChip
            key={changePct}
            label={(changePct < 0 ? '−' : '+') + formatters.formatPercent(Math.abs(changePct))}
            isSelected={validation.status === 'changed' && validation.amountMicro === amountMicro}
            onPress={() => onChangeText(formatMoneyInput(amountMicro, currency, locale))}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  chip: { flexGrow: 1 },
});

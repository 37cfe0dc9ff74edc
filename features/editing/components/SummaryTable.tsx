import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { CARD_PADDING, SPACING } from '@/constants/spacing';

import type { SummaryRow } from '../core/turnOnSummary';

export function SummaryTable({ rows }: { rows: SummaryRow[] }): ReactElement {
  return (
    <RowGroup>
      {rows.map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Text variant="bodyStrong">{value}</Text>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
});

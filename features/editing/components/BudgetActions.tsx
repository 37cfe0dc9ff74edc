import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SPACING } from '@/constants/spacing';
import type { BudgetHolder } from '@/core/entities';

import { useEntityActions } from '../hooks/useEntityActions';

export function BudgetActions({ entity }: { entity: BudgetHolder }): ReactElement {
  const { isLocked, isDisabled, pauseEntity, openEditSheet } = useEntityActions();
  const lockSuffix = isLocked ? ', needs Pacelight Pro' : '';
  return (
    <View style={styles.row}>
      <Button
        label="Pause"
        aria-label={`Pause ${entity.name}${lockSuffix}`}
        icon={isLocked ? 'lock' : 'pause'}
        variant="secondary"
        size="small"
        isDisabled={isDisabled}
        onPress={() => pauseEntity(entity)}
        style={styles.button}
      />
      <Button
        label="Edit budget"
        aria-label={`Edit budget of ${entity.name}${lockSuffix}`}
        icon={isLocked ? 'lock' : undefined}
        size="small"
        isDisabled={isDisabled}
        onPress={() => openEditSheet(entity)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});

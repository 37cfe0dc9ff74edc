import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

import type { PanelSection } from './panelActions';

interface ControlPanelProps {
  sections: PanelSection[];
  children?: ReactNode;
}

export function ControlPanel({ sections, children }: ControlPanelProps): ReactElement {
  const colors = useColors();
  const [statusText, setStatusText] = useState('After a change, refresh the screen to see it.');

  async function runAction(description: string, action: () => unknown): Promise<void> {
    setStatusText(`${description}…`);
    const [result] = await Promise.allSettled([Promise.resolve().then(action)]);
    if (result.status === 'rejected') setStatusText(`${description}: ${String(result.reason)}`);
    else setStatusText(`${description}: ${typeof result.value === 'string' ? result.value : 'done'}`);
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.page }]}>
      <Text variant="cardTitle" role="heading">
        Control panel
      </Text>
      <Text variant="secondary" color="textSecondary" role="status">
        {statusText}
      </Text>
      <ScrollView contentContainerStyle={styles.sections}>
        {sections.map(({ title, actionsByLabel }, index) => (
          <View key={index} style={styles.section}>
            <Text variant="secondaryStrong">{title}</Text>
            <View style={styles.actions}>
              {Object.entries(actionsByLabel).map(([label, action]) => (
                <Button
                  key={label}
                  label={label}
                  variant="secondary"
                  size="small"
                  onPress={() => runAction(label, action)}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: SPACING.lg, gap: SPACING.sm },
  sections: { gap: SPACING.lg },
  section: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

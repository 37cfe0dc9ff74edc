import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';

interface SectionLabelProps {
  children: string;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, style }: SectionLabelProps): ReactElement {
  return (
    <Text role="heading" variant="sectionLabel" color="textTertiary" numberOfLines={2} style={[styles.label, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Offsets the screen's card gap, so that the label sits closer to the card below than to the one above.
  label: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
});

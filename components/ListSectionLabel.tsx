import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/constants/spacing';

/** A section label as a row of a virtualized list, which has no gap between its rows. */
export function ListSectionLabel({ label, isFirst }: { label: string; isFirst: boolean }): ReactElement {
  return <SectionLabel style={[styles.label, !isFirst && styles.belowSection]}>{label}</SectionLabel>;
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.sm },
  belowSection: { marginTop: SPACING.xl },
});

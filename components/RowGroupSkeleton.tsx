import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { Skeleton, SkeletonGroup, SkeletonRow } from '@/components/Skeleton';
import { SPACING } from '@/constants/spacing';

interface RowGroupSkeletonProps {
  label: string;
  rowCount: number;
  hasTiles?: boolean;
  hasSectionLabel?: boolean;
}

export function RowGroupSkeleton({ label, rowCount, hasTiles, hasSectionLabel }: RowGroupSkeletonProps): ReactElement {
  return (
    <SkeletonGroup label={label}>
      {hasSectionLabel && <Skeleton width={110} height={14} style={styles.sectionLabel} />}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} hasTile={hasTiles} />
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginVertical: SPACING.sm },
});

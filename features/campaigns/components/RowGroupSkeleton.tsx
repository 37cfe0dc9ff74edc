import type { ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { SkeletonGroup, SkeletonRow } from '@/components/Skeleton';

export function RowGroupSkeleton({ label, rowCount }: { label: string; rowCount: number }): ReactElement {
  return (
    <SkeletonGroup label={label}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

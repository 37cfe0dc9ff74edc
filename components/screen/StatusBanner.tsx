import type { ReactElement } from 'react';

import { Banner } from '@/components/screen/Banner';

export interface DataStatusProps {
  /** When the oldest data on the screen was fetched. */
  updatedAtMs?: number | null;
  /** True when the screen shows cached data because the last refresh failed. */
  hasRefreshFailed?: boolean;
  /** Enables pull to refresh and the banner's retry. */
  onRefresh?: () => Promise<unknown>;
}

export function StatusBanner({ hasRefreshFailed, onRefresh }: DataStatusProps): ReactElement | null {
  if (!hasRefreshFailed) return null;
  return (
    <Banner
      icon="alert-circle"
      message="Couldn’t refresh"
      action={onRefresh && { label: 'Retry', onPress: onRefresh }}
    />
  );
}

import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useIsOffline } from '@/hooks/useSession';

/** Explains a disabled button, because the sheet can cover the offline banner. */
export function OfflineNotice(): ReactElement | null {
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <Notice tone="warning" icon="wifi-off" title="You’re offline" message="Reconnect to make this change." isAlert />
  );
}

import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useIsOffline } from '@/hooks/useSession';

/** Explains a disabled button, on a sheet or modal where the offline banner is out of view. */
export function OfflineNotice({ message }: { message: string }): ReactElement | null {
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return <Notice tone="neutral" icon="wifi-off" title="You’re offline" message={message} isAlert />;
}

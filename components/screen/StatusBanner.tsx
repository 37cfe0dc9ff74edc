import type { ReactElement } from 'react';

import { Banner } from '@/components/screen/Banner';
import { useAppState, useRuntime } from '@/contexts/ServicesContext';
import { formatLastUpdated } from '@/core/dateFormat';
import type { DataStatus } from '@/hooks/useDataStatus';
import { useIsOffline, useIsSample } from '@/hooks/useSession';
import { reportFailure } from '@/lib/runtime/runtime';
import { exitSampleMode } from '@/lib/session/endSession';

export type DataStatusProps = Partial<DataStatus>;

export function StatusBanner({ updatedAtMs, hasRefreshFailed, onRefresh }: DataStatusProps): ReactElement | null {
  const runtime = useRuntime();
  const isSample = useIsSample();
  const isOffline = useIsOffline();
  const isThrottled = useAppState((state) => state.isThrottled);

  function appendLastUpdated(status: string): string {
    if (!updatedAtMs) return status;
    const { clock, settings } = runtime.services;
    return `${status} · Last updated ${formatLastUpdated(updatedAtMs, clock.getCurrentTime().getTime(), settings.locale)}`;
  }

  function connectAccount(): void {
    void reportFailure(runtime, exitSampleMode(runtime, { shouldSignIn: true }));
  }

  if (isSample) {
    return (
      <Banner
        isAccent
        icon="eye"
        message="Sample data"
        action={{ label: 'Connect account', onPress: connectAccount }}
      />
    );
  }
  if (isOffline) return <Banner icon="wifi-off" message={appendLastUpdated('Offline')} />;
  if (isThrottled) return <Banner icon="clock" message="Slow to respond · Waiting for Reddit" />;
  if (!hasRefreshFailed) return null;
  return (
    <Banner
      icon="alert-circle"
      message={appendLastUpdated('Couldn’t refresh')}
      action={onRefresh && { label: 'Try again', onPress: onRefresh }}
    />
  );
}

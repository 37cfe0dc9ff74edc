import type { ReactElement } from 'react';

import { hasLoadFailed, LoadFailure, LoadFailureNotice } from '@/components/LoadFailure';
import type { Loadable } from '@/core/loadable';

import { useRetryFailedQueries } from '../hooks/useRetryFailedQueries';

interface QueryFailureProps {
  /** Nothing is rendered while it is loading or ready. */
  loadable: Loadable<unknown>;
  /** Completes "Couldn’t load". */
  subject: string;
}

export function CardLoadFailure({ loadable, subject }: QueryFailureProps): ReactElement | null {
  const retryFailedQueries = useRetryFailedQueries();
  if (!hasLoadFailed(loadable)) return null;
  return <LoadFailureNotice title={`Couldn’t load ${subject}`} failure={loadable} onRetry={retryFailedQueries} />;
}

export function ScreenLoadFailure({ loadable, subject }: QueryFailureProps): ReactElement | null {
  const retryFailedQueries = useRetryFailedQueries();
  if (!hasLoadFailed(loadable)) return null;
  return <LoadFailure title={`Couldn’t load ${subject}`} failure={loadable} onRetry={retryFailedQueries} />;
}

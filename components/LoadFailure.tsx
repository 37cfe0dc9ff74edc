import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Notice } from '@/components/Notice';
import type { Loadable } from '@/core/loadable';
import { describeRequestError } from '@/core/requestError';

const OFFLINE_MESSAGE = 'This isn’t saved on your phone yet. It will load when you’re back online.';

type Failure = Extract<Loadable<unknown>, { status: 'error' | 'offline' }>;

export function hasLoadFailed(loadable: Loadable<unknown>): loadable is Failure {
  return loadable.status === 'error' || loadable.status === 'offline';
}

interface LoadFailureProps {
  title: string;
  failure: Failure;
  onRetry: () => void;
}

/** Fills a screen whose data never loaded. */
export function LoadFailure({
  title,
  failure,
  onRetry,
  children,
}: LoadFailureProps & { children?: ReactNode }): ReactElement {
  return failure.status === 'offline' ? (
    <EmptyState icon="wifi-off" tone="neutral" title="You’re offline" message={OFFLINE_MESSAGE}>
      {children}
    </EmptyState>
  ) : (
    <ErrorState title={title} error={failure.error} onRetry={onRetry}>
      {children}
    </ErrorState>
  );
}

/** Replaces one card whose data never loaded. */
export function LoadFailureNotice({ title, failure, onRetry }: LoadFailureProps): ReactElement {
  return failure.status === 'offline' ? (
    <Notice tone="neutral" icon="wifi-off" title={title} message={OFFLINE_MESSAGE} />
  ) : (
    <Notice
      isAlert
      tone="warning"
      icon="alert-triangle"
      title={title}
      message={describeRequestError(failure.error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

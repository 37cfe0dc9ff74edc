import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { describeRequestError, hasErrorCode } from '@/core/requestError';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  /** Further buttons, below "Try again". */
  children?: ReactNode;
}

export function ErrorState({ title, error, onRetry, children }: ErrorStateProps): ReactElement {
  const message = describeRequestError(error);
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon={hasErrorCode(error, 'network') ? 'wifi-off' : 'alert-triangle'}
      tone="warning"
      title={title}
      message={message}
    >
      <Button label="Try again" size="small" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

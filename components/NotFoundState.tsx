import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';

export function NotFoundState({ children }: { children?: ReactNode }): ReactElement {
  return (
    <EmptyState
      icon="compass"
      title="We couldn’t find that"
      message="It may have been archived or deleted, or it belongs to another ad account."
    >
      {children}
    </EmptyState>
  );
}

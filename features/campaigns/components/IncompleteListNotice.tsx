import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useRedditAdsAction } from '@/hooks/useRedditAdsAction';

export function IncompleteListNotice({ unreadableCount }: { unreadableCount: number }): ReactElement | null {
  const { formatCountedNoun } = useFormatters();
  const action = useRedditAdsAction();
  if (unreadableCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-triangle"
      title="This list may be incomplete"
      message={`Pacelight couldn’t read ${formatCountedNoun(unreadableCount, 'item')} that Reddit sent.`}
      action={action}
    />
  );
}

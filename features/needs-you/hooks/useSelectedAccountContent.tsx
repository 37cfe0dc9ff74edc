import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { hasLoadFailed, LoadFailure } from '@/components/LoadFailure';
import { Notice } from '@/components/Notice';
import { getDayPhrase } from '@/core/dayPhrase';
import { describeAllClear, INCOMPLETE_CHECK_TEXT } from '@/core/needsYouStatusText';
import { NeedsYouSkeleton, type NeedsYouContent } from '@/features/needs-you/components/NeedsYouList';
import { useAccountSummary } from '@/hooks/useAccountSummary';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useFormatters } from '@/hooks/useFormatters';

export function useSelectedAccountContent(): NeedsYouContent {
  const summary = useAccountSummary();
  const formatters = useFormatters();
  const dataStatus = useDataStatus([summary]);
  const isReady = summary.status === 'ready';
  const items = isReady ? summary.value.needsYouItems : [];
  const isPartial = isReady && summary.value.isPartial;

  function renderPlaceholder(): ReactElement {
    if (summary.status === 'loading') return <NeedsYouSkeleton />;
    if (hasLoadFailed(summary)) {
      return <LoadFailure title="Couldn’t check for problems" failure={summary} onRetry={dataStatus.onRefresh} />;
    }
    if (isPartial) return <EmptyState icon="alert-triangle" tone="warning" {...INCOMPLETE_CHECK_TEXT} />;
    return <EmptyState icon="check" tone="success" {...describeAllClear(summary, formatters)} />;
  }

  return {
    items,
    dayPhrase: isReady ? getDayPhrase(summary, formatters) : 'today',
    notice: isPartial && items.length > 0 && <Notice icon="alert-triangle" tone="warning" {...INCOMPLETE_CHECK_TEXT} />,
    placeholder: renderPlaceholder(),
    dataStatus,
  };
}

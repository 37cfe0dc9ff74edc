import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { AccountDirectory } from '@/core/adsApi';
import { describeAllClear, INCOMPLETE_CHECK_TEXT } from '@/core/needsYouStatusText';
import { NeedsYouSkeleton, type NeedsYouContent } from '@/features/needs-you/components/NeedsYouList';
import { useAccountChecks } from '@/hooks/useAccountChecks';
import { useFormatters } from '@/hooks/useFormatters';

/** Makes no request while `directory` is undefined. */
export function useAllAccountsContent(directory: AccountDirectory | undefined): NeedsYouContent {
  const formatters = useFormatters();
  const { progress, dataStatus } = useAccountChecks(directory);
  const { accountCount, checkedSummaries, pendingCount, failedCount, hasAllItems } = progress;
  const [oldestSummary] = [...checkedSummaries].sort((first, second) => first.fetchedAtMs - second.fetchedAtMs);

  function renderNotice(): ReactElement | null {
    if (hasAllItems) return null;
    if (pendingCount > 0) {
      return (
        <Text variant="secondary" color="textSecondary">
          {`Checked ${formatters.formatCount(checkedSummaries.length)} of ${formatters.formatCountedNoun(accountCount, 'account')}…`}
        </Text>
      );
    }
    return (
      <Notice
        icon="alert-triangle"
        tone="warning"
        title={
          failedCount > 0
            ? `Couldn’t check ${formatters.formatCountedNoun(failedCount, 'account')}`
            : INCOMPLETE_CHECK_TEXT.title
        }
        message="Problems may be missing from this list."
        action={{ label: 'Try again', onPress: dataStatus.onRefresh }}
      />
    );
  }

  function renderPlaceholder(): ReactElement | null {
    if (pendingCount > 0) return <NeedsYouSkeleton />;
    if (!hasAllItems || !oldestSummary) return null;
    return <EmptyState icon="check" tone="success" {...describeAllClear(oldestSummary, formatters)} />;
  }

  return {
    items: checkedSummaries.flatMap((summary) => summary.value.needsYouItems),
    dayPhrase: 'today',
    notice: renderNotice(),
    placeholder: renderPlaceholder(),
    dataStatus,
  };
}

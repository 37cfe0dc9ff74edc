import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountTitleHeader } from '@/components/screen/AccountTitleHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SCREEN_MARGIN, SPACING } from '@/constants/spacing';
import { useRuntime } from '@/contexts/ServicesContext';
import { NeedsYouList } from '@/features/needs-you/components/NeedsYouList';
import { useAllAccountsContent } from '@/features/needs-you/hooks/useAllAccountsContent';
import { useSelectedAccountContent } from '@/features/needs-you/hooks/useSelectedAccountContent';
import { useLoadable } from '@/hooks/useLoadable';
import { useIsPro } from '@/hooks/useSession';
import { createDirectoryQuery } from '@/lib/queries/loginQueries';

const SCOPE_OPTIONS = [
  { value: 'account', label: 'This account' },
  { value: 'all', label: 'All accounts' },
] as const;

export function NeedsYouScreen(): ReactElement {
  const { scope } = useLocalSearchParams();
  const isPro = useIsPro();
  const directory = useLoadable(createDirectoryQuery(useRuntime()));
  const canShowAll = isPro && directory.status === 'ready' && directory.value.accounts.length > 1;
  const isShowingAll = canShowAll && scope === 'all';

  const selectedAccountContent = useSelectedAccountContent();
  const allAccountsContent = useAllAccountsContent(isShowingAll ? directory.value : undefined);

  const header = (
    <>
      <AccountTitleHeader title="Needs You" />
      {canShowAll && (
        <View style={styles.scope}>
          <SegmentedControl
            label="Accounts to show"
            options={SCOPE_OPTIONS}
            value={isShowingAll ? 'all' : 'account'}
            onChange={(newScope) => router.setParams({ scope: newScope })}
          />
        </View>
      )}
    </>
  );

  return (
    <NeedsYouList
      header={header}
      content={isShowingAll ? allAccountsContent : selectedAccountContent}
      hasAccountNames={isShowingAll}
    />
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});

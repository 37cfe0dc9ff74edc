import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListSectionLabel } from '@/components/ListSectionLabel';
import { hasLoadFailed, LoadFailure } from '@/components/LoadFailure';
import { Notice } from '@/components/Notice';
import { RowGroupItem } from '@/components/RowGroup';
import { RowGroupSkeleton } from '@/components/RowGroupSkeleton';
import { ListScreen } from '@/components/screen/ListScreen';
import { SearchField } from '@/components/SearchField';
import { SCREEN_MARGIN, SPACING } from '@/constants/spacing';
import type { AccountDirectory } from '@/core/adsApi';
import type { AdAccount } from '@/core/entities';
import type { Loadable } from '@/core/loadable';
import { buildAccountEntries } from '@/features/accounts/core/accountEntries';
import type { DataStatus } from '@/hooks/useDataStatus';

interface AccountListProps {
  directory: Loadable<AccountDirectory>;
  dataStatus: DataStatus;
  header: ReactNode;
  hasSearch: boolean;
  /** Shown above the accounts, except during a search. */
  introduction: ReactNode;
  renderAccount: (account: AdAccount) => ReactElement | null;
  /** Shown when the login has no account. */
  emptyState?: ReactNode;
  footer?: ReactNode;
}

/** A screen that lists the login's accounts by business. */
export function AccountList({
  directory,
  dataStatus,
  header,
  hasSearch,
  introduction,
  renderAccount,
  emptyState,
  footer,
}: AccountListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const isReady = directory.status === 'ready';
  const hasAccounts = isReady && directory.value.accounts.length > 0;
  // While the accounts load, the parts above them already take their space.
  const isListed = hasAccounts || directory.status === 'loading';
  const isIncomplete = isReady && directory.value.unreadableCount > 0;

  function renderPlaceholder(): ReactNode {
    if (hasLoadFailed(directory)) {
      return <LoadFailure title="Couldn’t load your accounts" failure={directory} onRetry={dataStatus.onRefresh} />;
    }
    if (hasAccounts) {
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title="No matching accounts"
          message="Try part of an account’s or a business’s name."
        />
      );
    }
    if (isReady) return emptyState;
    return <RowGroupSkeleton label="Loading accounts" rowCount={3} hasSectionLabel />;
  }

  return (
    <ListScreen
      {...dataStatus}
      header={
        <>
          {header}
          {isListed && hasSearch && (
            <View style={styles.search}>
              <SearchField label="Search accounts" value={searchText} onChangeText={setSearchText} />
            </View>
          )}
        </>
      }
      listHeader={isListed && searchText === '' && introduction}
      listFooter={
        isIncomplete && (
          <Notice
            tone="warning"
            icon="alert-triangle"
            title="Some accounts may be missing"
            message="Pacelight couldn’t read all of Reddit’s answer. Pull down to try again."
          />
        )
      }
      footer={footer}
      placeholder={renderPlaceholder()}
      data={isReady ? buildAccountEntries(directory.value, searchText) : []}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry, index }) =>
        entry.type === 'business' ? (
          <ListSectionLabel label={entry.name} isFirst={index === 0} />
        ) : (
          <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderAccount(entry.account)}
          </RowGroupItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});

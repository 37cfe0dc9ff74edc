import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { AccountTitleHeader } from '@/components/screen/AccountTitleHeader';
import { HeaderBar } from '@/components/screen/headers';
import { SearchField } from '@/components/SearchField';
import { TextLink } from '@/components/TextLink';
import { SPACING } from '@/constants/spacing';

interface CampaignsHeaderProps {
  /** Null while the search field is closed. */
  searchText: string | null;
  onChangeSearchText: (searchText: string | null) => void;
  canShare: boolean;
}

export function CampaignsHeader({ searchText, onChangeSearchText, canShare }: CampaignsHeaderProps): ReactElement {
  const shareButton = (
    <IconButton
      icon="share"
      label="Share"
      size={20}
      isDisabled={!canShare}
      onPress={() =>
        router.navigate({ pathname: '/share-campaigns', params: searchText ? { search: searchText } : {} })
      }
    />
  );

  if (searchText === null) {
    const searchButton = <IconButton icon="search" label="Search" onPress={() => onChangeSearchText('')} />;
    return (
      <AccountTitleHeader
        title="Campaigns"
        actions={
          <>
            {shareButton}
            {searchButton}
          </>
        }
      />
    );
  }
  return (
    <HeaderBar
      actions={
        <>
          {shareButton}
          <TextLink label="Cancel" onPress={() => onChangeSearchText(null)} style={styles.cancel} />
        </>
      }
    >
      <View style={styles.searchField}>
        <SearchField autoFocus label="Search campaigns" value={searchText} onChangeText={onChangeSearchText} />
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  searchField: { flex: 1, marginRight: -SPACING.xs },
  cancel: { marginRight: 0 },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ModalHeader } from '@/components/screen/headers';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { Text } from '@/components/Text';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { AccountTile } from '@/features/accounts/components/AccountTile';
import { useIsSample } from '@/hooks/useSession';

export function LockedAccountView(): ReactElement {
  const account = useSelectedAccount();
  const isSample = useIsSample();

  return (
    <ScrollScreen
      header={<ModalHeader title="Accounts" />}
      footer={<Button label="See Pacelight Pro" onPress={() => router.navigate('/paywall')} />}
    >
      <RowGroup>
        <ListRow
          title={account.name}
          subtitle={`Your free account · ${account.currency}`}
          leading={<AccountTile name={account.name} isSelected />}
          trailing={
            <View accessible role="img" aria-label="Locked to this account">
              <Icon name="lock" color="textTertiary" />
            </View>
          }
        />
      </RowGroup>
      {!isSample && (
        <Text variant="secondary" color="textSecondary">
          The free plan follows one account. To choose another, disconnect in Settings and connect again.
        </Text>
      )}
      <EmptyState
        icon="briefcase"
        title="Every ad account with Pro"
        message="Switch between accounts, and see today’s spend and problems across all your businesses."
      />
    </ScrollScreen>
  );
}

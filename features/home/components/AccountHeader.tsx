import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { HeaderBar } from '@/components/screen/headers';
import { Text } from '@/components/Text';
import { SIZE, SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import { useLoadable } from '@/hooks/useLoadable';
import { useIsPro } from '@/hooks/useSession';
import { createDirectoryQuery } from '@/lib/queries/loginQueries';

export function AccountHeader({ actions }: { actions: ReactNode }): ReactElement {
  const account = useSelectedAccount();
  const isPro = useIsPro();
  const directory = useLoadable(createDirectoryQuery(useRuntime()));
  const businesses = directory.status === 'ready' ? directory.value.businesses : [];
  const business = businesses.find(({ id }) => id === account.businessId);
  const businessName = business && business.name !== account.name ? business.name : 'Reddit Ads';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

  return (
    <HeaderBar actions={actions}>
      <Pressable
        aria-label={`${account.name}, ${businessName}, ${isPro ? 'switch account' : 'view account'}`}
        onPress={() => router.navigate('/accounts')}
        style={styles.button}
      >
        <View style={styles.nameRow}>
          <Text variant="screenTitle" {...textProps}>
            {account.name}
          </Text>
          {isPro ? <Icon name="chevron-down" size={20} /> : <Icon name="lock" size={15} color="textTertiary" />}
        </View>
        <Text variant="caption" color="textSecondary" {...textProps}>
          {businessName}
        </Text>
      </Pressable>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the account's name is read before the business's above it.
  button: {
    flexShrink: 1,
    flexDirection: 'column-reverse',
    minHeight: SIZE.touchTarget,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

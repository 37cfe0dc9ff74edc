import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { HeaderBar, TitleHeader } from '@/components/screen/headers';
import { Text } from '@/components/Text';
import { SIZE, SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useIsPro } from '@/hooks/useSession';

/** A tab's title. A user who can switch accounts also sees which one the tab shows, and can switch from it. */
export function AccountTitleHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  const { name } = useSelectedAccount();
  const isPro = useIsPro();
  if (!isPro) return <TitleHeader title={title} actions={actions} />;

  return (
    <HeaderBar actions={actions}>
      <View style={styles.titles}>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <Pressable
          aria-label={`${name}, switch account`}
          onPress={() => router.navigate('/accounts')}
          style={styles.button}
        >
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {name}
          </Text>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </Pressable>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the title is read first and lies beneath the button.
  titles: {
    flex: 1,
    flexDirection: 'column-reverse',
    alignItems: 'flex-start',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  // The touch target extends over the title.
  button: {
    maxWidth: '100%',
    minWidth: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingBottom: SPACING.xxxl,
    marginBottom: -SPACING.xxxl,
  },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/colors';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { AccountHold, NeedsYouItem } from '@/core/needsYou';
import { describeNeedsYouItem } from '@/core/needsYouText';
import { getEntityHref } from '@/core/routes';
import { useRedditAdsAction } from '@/hooks/useRedditAdsAction';
import { reportFailure } from '@/lib/runtime/runtime';
import { selectAccount } from '@/lib/session/selectAccount';

type Cause = AccountHold | Exclude<NeedsYouItem['kind'], 'ACCOUNT_HOLD'>;

const TILES: Record<Cause, { icon: IconName; tone: Tone }> = {
  SUSPENDED: { icon: 'alert-octagon', tone: 'danger' },
  HELD_BILLING: { icon: 'credit-card', tone: 'danger' },
  HELD_VERIFICATION: { icon: 'user-check', tone: 'warning' },
  AD_REJECTED: { icon: 'slash', tone: 'danger' },
  BUDGET_NEARLY_SPENT: { icon: 'pie-chart', tone: 'warning' },
};

interface NeedsYouRowProps {
  item: NeedsYouItem;
  detail: 'summary' | 'reason';
  /** Names the day of a budget's spend: "today" or "on Jan 10". */
  dayPhrase: string;
  hasAccountName?: boolean;
}

/** Opens the item's detail screen, in its own account, or Reddit Ads for a hold on the whole account. */
export function NeedsYouRow({ item, detail, dayPhrase, hasAccountName = false }: NeedsYouRowProps): ReactElement {
  const runtime = useRuntime();
  const selectedAccount = useSelectedAccount();
  const { showToast } = useToast();
  const redditAdsAction = useRedditAdsAction();
  const text = describeNeedsYouItem(item, runtime.services.settings.locale, dayPhrase);
  const isAccountHold = item.kind === 'ACCOUNT_HOLD';

  async function openItem(): Promise<void> {
    if (item.kind === 'ACCOUNT_HOLD') return redditAdsAction.onPress();
    if (item.account.id !== selectedAccount.id) {
      if (!(await selectAccount(runtime, item.account))) return;
      showToast(`Switched to ${item.account.name}`, 'info');
    }
    router.navigate(getEntityHref(item.entity));
  }

  return (
    <ListRow
      {...TILES[isAccountHold ? item.hold : item.kind]}
      title={text.title}
      subtitle={
        <>
          {hasAccountName && !isAccountHold && (
            <Text variant="secondaryStrong" color="textSecondary" numberOfLines={1}>
              {item.account.name}
            </Text>
          )}
          <Text variant="secondary" color="textSecondary">
            {text[detail]}
          </Text>
          {isAccountHold && detail === 'reason' && (
            <Text variant="secondaryStrong" color="accentText">
              {redditAdsAction.label}
            </Text>
          )}
        </>
      }
      role={isAccountHold ? 'link' : 'button'}
      accessoryIcon={isAccountHold ? 'external-link' : 'chevron-right'}
      onPress={() => void reportFailure(runtime, openItem())}
    />
  );
}

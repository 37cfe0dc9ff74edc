import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CountBadge } from '@/components/CountBadge';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { AccountCheck } from '@/core/accountCheck';
import { AccountTile } from '@/features/accounts/components/AccountTile';
import { useFormatters } from '@/hooks/useFormatters';
import { useWindowClass } from '@/hooks/useWindowClass';

/** Below this width, at the default text size, an amount beside the name would leave the name no room. */
const MIN_WIDTH_FOR_TRAILING_AMOUNT = 360;

interface AccountCheckRowProps {
  check: AccountCheck;
  isSelected: boolean;
  onPress: () => void;
}

export function AccountCheckRow({ check, isSelected, onPress }: AccountCheckRowProps): ReactElement {
  const { name } = check.account;
  const formatters = useFormatters(check.account);
  const { width, fontScale } = useWindowDimensions();
  const { isNarrow } = useWindowClass();
  const hasTrailingAmount = width / fontScale >= MIN_WIDTH_FOR_TRAILING_AMOUNT;
  const rowProps = {
    title: name,
    leading: <AccountTile name={name} isSelected={isSelected} />,
    // A narrow row has no tile to show the selection.
    accessoryIcon: isNarrow && isSelected ? 'check' : null,
    role: 'radio',
    'aria-checked': isSelected,
    onPress,
  } as const;

  if (check.status !== 'checked') {
    const isPending = check.status === 'pending';
    const status = isPending ? 'Checking…' : 'Couldn’t check';
    return (
      <ListRow
        {...rowProps}
        aria-label={`${name}, ${status}`}
        subtitle={
          <Text variant="secondary" color={isPending ? 'textSecondary' : 'warning'}>
            {status}
          </Text>
        }
        trailing={isPending && hasTrailingAmount && <Skeleton width={64} height={16} />}
      />
    );
  }

  const { spendTodayMicro, runningCount, needsYouItems, isPartial } = check.summary.value;
  const spend = formatters.formatMoney(spendTodayMicro);
  const isOnHold = needsYouItems.some(({ kind }) => kind === 'ACCOUNT_HOLD');
  const running =
    runningCount === 0
      ? 'Nothing running'
      : `${formatters.formatCount(runningCount)} ${isOnHold ? 'on hold' : 'running'}`;
  const status = isPartial ? `${running}, partly checked` : running;
  const problems = needsYouItems.length > 0 ? `, ${formatters.formatCountedNoun(needsYouItems.length, 'problem')}` : '';

  return (
    <ListRow
      {...rowProps}
      aria-label={`${name}, ${spend} today, ${status}${problems}`}
      subtitle={hasTrailingAmount ? status : [spend, status].join(isNarrow ? '\n' : ' · ')}
      trailing={
        <>
          {needsYouItems.length > 0 && <CountBadge count={needsYouItems.length} />}
          {hasTrailingAmount && <Text variant="bodyStrong">{spend}</Text>}
        </>
      }
    />
  );
}

import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { StatusChip } from '@/components/StatusChip';
import { useRuntime } from '@/contexts/ServicesContext';
import { useLoadable } from '@/hooks/useLoadable';
import { useIsPro, useIsSample } from '@/hooks/useSession';
import { createUsernameQuery } from '@/lib/queries/loginQueries';

export function LoginCard(): ReactElement {
  const isPro = useIsPro();
  const isSample = useIsSample();
  const username = useLoadable(createUsernameQuery(useRuntime()));
  const loginName = username.status === 'ready' && username.value ? `u/${username.value}` : 'Your Reddit login';

  return (
    <RowGroup>
      <ListRow
        icon={isSample ? 'eye' : 'user'}
        title={isSample ? 'Sample mode' : loginName}
        subtitle={isSample ? 'No Reddit account connected' : 'Connected to Reddit'}
        trailing={<StatusChip label={isPro ? 'Pro' : 'Free'} tone={isPro ? 'accent' : 'neutral'} hasDot={false} />}
      />
    </RowGroup>
  );
}

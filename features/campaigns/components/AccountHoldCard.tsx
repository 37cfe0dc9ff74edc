import type { ReactElement } from 'react';

import { NeedsYouRow } from '@/components/NeedsYouRow';
import { RowGroup } from '@/components/RowGroup';
import { useAccountHold } from '@/hooks/useAccountHold';

export function AccountHoldCard(): ReactElement | null {
  const hold = useAccountHold();
  if (!hold) return null;

  return (
    <RowGroup>
      <NeedsYouRow item={hold} detail="reason" dayPhrase="today" />
    </RowGroup>
  );
}

import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { getInitials } from '@/features/accounts/core/accountEntries';

export function AccountTile({ name, isSelected }: { name: string; isSelected: boolean }): ReactElement {
  return isSelected ? <IconTile icon="check" /> : <IconTile initials={getInitials(name)} />;
}

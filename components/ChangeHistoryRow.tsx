import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import type { EntityRef } from '@/core/entities';

/** Without a `subject`, it opens the account's history. */
export function ChangeHistoryRow({ subject }: { subject?: EntityRef }): ReactElement {
  const params = subject ? { type: subject.type, id: subject.id } : {};
  return (
    <ListRow icon="clock" title="Change history" onPress={() => router.navigate({ pathname: '/history', params })} />
  );
}

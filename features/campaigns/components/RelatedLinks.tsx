import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ChangeHistoryRow } from '@/components/ChangeHistoryRow';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { getEntityHref } from '@/core/routes';
import type { EntityDetail } from '@/hooks/useEntity';

import { ENTITY_TYPE_LABELS } from '../core/entityText';
import { usePreviousScreen } from '../hooks/usePreviousScreen';

/** Links to the entity's communities and history, and to its parent when the back button leads elsewhere. */
export function RelatedLinks({ detail: { entity, ancestors } }: { detail: EntityDetail }): ReactElement {
  const parent = ancestors.at(-1);
  const previousScreen = usePreviousScreen(parent);
  const params = { type: entity.type, id: entity.id };
  return (
    <RowGroup>
      {parent && !previousScreen.isParent && (
        <ListRow
          icon="corner-left-up"
          title={parent.name}
          subtitle={ENTITY_TYPE_LABELS[parent.type]}
          onPress={() => router.navigate(getEntityHref(parent))}
        />
      )}
      {entity.type !== 'ad' && (
        <ListRow
          icon="users"
          title="Top communities"
          onPress={() => router.navigate({ pathname: '/communities', params })}
        />
      )}
      <ChangeHistoryRow subject={entity} />
    </RowGroup>
  );
}

import type { ReactElement } from 'react';

import { TextLink } from '@/components/TextLink';
import type { Entity } from '@/core/entities';
import { useEntity } from '@/hooks/useEntity';

import { findEditableHolder } from '../core/amountFields';
import { useEntityActions } from '../hooks/useEntityActions';

export function EditButton({ entity }: { entity: Entity }): ReactElement | null {
  const { isLocked, isDisabled, openEditSheet } = useEntityActions();
  const detail = useEntity(entity);
  const holder = findEditableHolder(entity, detail.status === 'ready' ? (detail.value?.ancestors ?? []) : []);
  if (!holder) return null;

  const label = holder === entity ? 'Edit' : 'Edit campaign';
  return (
    <TextLink
      label={label}
      aria-label={isLocked ? `${label}, needs Pacelight Pro` : label}
      icon={isLocked ? 'lock' : undefined}
      isDisabled={isDisabled}
      onPress={() => openEditSheet(holder)}
    />
  );
}

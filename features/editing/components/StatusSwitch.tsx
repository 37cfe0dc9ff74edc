import type { ReactElement } from 'react';

import { Switch } from '@/components/Switch';
import type { Entity } from '@/core/entities';

import { useEntityActions } from '../hooks/useEntityActions';

export function StatusSwitch({ entity }: { entity: Entity }): ReactElement {
  const { isLocked, isDisabled, pauseEntity, openTurnOnSheet } = useEntityActions();
  return (
    <Switch
      label={entity.name}
      value={entity.configuredStatus === 'ACTIVE'}
      isLocked={isLocked}
      isDisabled={isDisabled}
      onValueChange={(isOn) => (isOn ? openTurnOnSheet(entity) : pauseEntity(entity))}
    />
  );
}

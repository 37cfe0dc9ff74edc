import { router } from 'expo-router';

import type { Entity } from '@/core/entities';
import { useIsOffline, useIsPro } from '@/hooks/useSession';

import { useEntityWrite } from './useEntityWrite';

interface EntityActions {
  /** True for a free user, for whom every action opens the Paywall instead. */
  isLocked: boolean;
  isDisabled: boolean;
  pauseEntity(entity: Entity): void;
  openTurnOnSheet(entity: Entity): void;
  openEditSheet(entity: Entity): void;
}

/** Subscribes to no entity data, so a write to one row does not render the others. */
export function useEntityActions(): EntityActions {
  const isPro = useIsPro();
  const isOffline = useIsOffline();
  const writeEntity = useEntityWrite();

  // Unlike `push`, `navigate` opens one screen for a double tap.
  function requirePro(action: (entity: Entity) => void): (entity: Entity) => void {
    return isPro ? action : () => router.navigate('/paywall');
  }

  return {
    isLocked: !isPro,
    isDisabled: isOffline,
    pauseEntity: requirePro((entity) => void writeEntity({ entity, changes: { configuredStatus: 'PAUSED' } })),
    openTurnOnSheet: requirePro(({ type, id }) => router.navigate({ pathname: '/turn-on', params: { type, id } })),
    openEditSheet: requirePro(({ type, id }) => router.navigate({ pathname: '/edit', params: { type, id } })),
  };
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { hasLoadFailed, LoadFailure } from '@/components/LoadFailure';
import { NotFoundState } from '@/components/NotFoundState';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { CARD_GAP, RADIUS, SIZE } from '@/constants/spacing';
import type { EntityRef } from '@/core/entities';
import { parseEntityParams } from '@/core/routes';
import { getEntityKey } from '@/core/structure';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useEntity, type EntityDetail } from '@/hooks/useEntity';
import { useIsPro } from '@/hooks/useSession';

export interface SheetControls {
  isOpen: boolean;
  onClose: () => void;
}

export interface LoadedSheetProps extends SheetControls {
  detail: EntityDetail;
}

interface EntitySheetProps {
  /** The title until the entity has loaded. */
  title: string;
  LoadedSheet: ComponentType<LoadedSheetProps>;
}

function EntityLoader(props: EntitySheetProps & SheetControls & { entityRef: EntityRef }): ReactElement {
  const { title, LoadedSheet, entityRef, isOpen, onClose } = props;
  const detail = useEntity(entityRef);
  const { onRefresh } = useDataStatus([detail]);
  if (detail.status === 'ready' && detail.value) {
    return <LoadedSheet detail={detail.value} isOpen={isOpen} onClose={onClose} />;
  }

  return (
    <BottomSheet title={title} isOpen={isOpen} onRequestClose={onClose}>
      {detail.status === 'loading' && (
        <SkeletonGroup label="Loading" style={styles.skeleton}>
          <Skeleton width="40%" height={16} />
          <Skeleton height={2 * SIZE.touchTarget} radius={RADIUS.card} />
          <Skeleton height={SIZE.largeButton} radius={RADIUS.control} />
        </SkeletonGroup>
      )}
      {hasLoadFailed(detail) && <LoadFailure title="Couldn’t load this" failure={detail} onRetry={onRefresh} />}
      {detail.status === 'ready' && <NotFoundState />}
    </BottomSheet>
  );
}

/** Resolves the route's `type` and `id`, which a deep link can set to anything, for a sheet that needs Pro. */
export function EntitySheet(props: EntitySheetProps): ReactElement {
  const entityRef = parseEntityParams(useLocalSearchParams());
  const isPro = useIsPro();
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = (): void => setIsOpen(false);

  if (!isPro) return <Redirect href="/paywall" />;
  if (!entityRef) {
    return (
      <BottomSheet title={props.title} isOpen={isOpen} onRequestClose={closeSheet}>
        <NotFoundState />
      </BottomSheet>
    );
  }
  // A second link changes the parameters of the open route. The key keeps one entity's draft from reaching another.
  return (
    <EntityLoader key={getEntityKey(entityRef)} {...props} entityRef={entityRef} isOpen={isOpen} onClose={closeSheet} />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: CARD_GAP },
});

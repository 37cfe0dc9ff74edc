import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailHeader } from '@/components/screen/headers';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { CARD_GAP, RADIUS, SIZE, SPACING } from '@/constants/spacing';
import type { Entity, EntityType } from '@/core/entities';
import type { Loaded } from '@/core/loadable';
import { useDataStatus } from '@/hooks/useDataStatus';
import type { EntityDetail } from '@/hooks/useEntity';
import { useEntity } from '@/hooks/useEntity';

import { ENTITY_TYPE_LABELS } from '../core/entityText';
import { usePreviousScreen } from '../hooks/usePreviousScreen';
import { ScreenLoadFailure } from './queryFailures';
import { SpendCard } from './SpendCard';

export interface EntityDetailProps<Item extends Entity> {
  entity: Item;
  detail: Loaded<EntityDetail>;
}

interface EntityLoaderProps<Type extends EntityType> {
  type: Type;
  DetailComponent: ComponentType<EntityDetailProps<Extract<Entity, { type: Type }>>>;
}

function hasType<Type extends EntityType>(entity: Entity, type: Type): entity is Extract<Entity, { type: Type }> {
  return entity.type === type;
}

/** Resolves the route's `id`, and shows the loading, failure and not-found states of a detail screen. */
export function EntityLoader<Type extends EntityType>({
  type,
  DetailComponent,
}: EntityLoaderProps<Type>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useEntity({ type, id });
  const { backLabel } = usePreviousScreen();
  const dataStatus = useDataStatus([detail]);
  const noun = ENTITY_TYPE_LABELS[type].toLowerCase();

  if (detail.status === 'ready') {
    const { value } = detail;
    if (!value || !hasType(value.entity, type)) return <NotFoundScreen />;
    return <DetailComponent entity={value.entity} detail={{ ...detail, value }} />;
  }
  return (
    <ScrollScreen {...dataStatus} header={<DetailHeader backLabel={backLabel} />}>
      {detail.status === 'loading' && (
        <SkeletonGroup label={`Loading the ${noun}`} style={styles.skeleton}>
          <View style={styles.heading}>
            <Skeleton width="70%" height={26} />
            <Skeleton width={76} height={22} radius={RADIUS.pill} />
          </View>
          <Skeleton height={SIZE.segmentedControl} radius={RADIUS.pill} />
          <SpendCard metrics={detail} trend={detail} />
        </SkeletonGroup>
      )}
      <ScreenLoadFailure loadable={detail} subject={`this ${noun}`} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: CARD_GAP },
  heading: { gap: SPACING.sm },
});

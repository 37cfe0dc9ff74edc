import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ListSectionLabel } from '@/components/ListSectionLabel';
import { RowGroupItem } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/colors';
import type { EntityRef } from '@/core/entities';
import { getEntityHref } from '@/core/routes';
import { getEntityKey } from '@/core/structure';
import { useFormatters } from '@/hooks/useFormatters';

import { ENTITY_TYPE_LABELS, joinDetails } from '../core/entityText';
import type { HistoryItem } from '../core/historyItems';
import type { ChangeDescription } from '../core/historyText';
import { describeChange } from '../core/historyText';

const CHANGE_TILES: Record<ChangeDescription['kind'], { icon: IconName; tone: Tone }> = {
  paused: { icon: 'pause', tone: 'neutral' },
  turnedOn: { icon: 'play', tone: 'success' },
  amount: { icon: 'sliders', tone: 'accent' },
  other: { icon: 'edit-2', tone: 'neutral' },
};

interface HistoryRowProps {
  item: HistoryItem;
  isFirst: boolean;
  /** The entity whose history is on display. Its own entries do not link back to it. */
  subject: EntityRef | null;
}

export function HistoryRow({
  item: { entry, heading, isLastOfDate },
  isFirst,
  subject,
}: HistoryRowProps): ReactElement {
  const formatters = useFormatters();
  const { entity } = entry;
  const { kind, title, values } = describeChange(entry, formatters);
  const typeLabel = entity && ENTITY_TYPE_LABELS[entity.type];
  const linkedEntity = entity && subject && getEntityKey(entity) === getEntityKey(subject) ? null : entity;

  return (
    <>
      {heading !== null && <ListSectionLabel label={heading} isFirst={isFirst} />}
      <RowGroupItem isFirst={heading !== null} isLast={isLastOfDate}>
        <ListRow
          {...CHANGE_TILES[kind]}
          title={entry.entityName ?? typeLabel ?? 'Account'}
          subtitle={
            <>
              <Text numberOfLines={4} style={styles.change}>
                {values ? `${title} from ${values.from} to ` : `${title} changed`}
                {values && <Text variant="bodyStrong">{values.to}</Text>}
              </Text>
              <Text variant="caption" color="textSecondary">
                {joinDetails([formatters.formatTimeOfDay(entry.changedAtMs), typeLabel, entry.actorName])}
              </Text>
            </>
          }
          onPress={linkedEntity ? () => router.navigate(getEntityHref(linkedEntity)) : undefined}
        />
      </RowGroupItem>
    </>
  );
}

const styles = StyleSheet.create({
  change: { marginBottom: 2 },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { CARD_GAP, SPACING } from '@/constants/spacing';
import { getDayPhrase } from '@/core/dayPhrase';
import { countRunningCampaigns } from '@/core/displayStatus';
import { mapLoadable, type Loadable } from '@/core/loadable';
import { sumMetrics } from '@/core/metrics';
import type { DailyPoint } from '@/core/trend';
import { Statistic } from '@/features/home/components/Statistic';
import { useAccountHold } from '@/hooks/useAccountHold';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/useSession';
import { useStructure } from '@/hooks/useStructure';

const MIN_TILE_WIDTH = 120;

export function ActivityTiles({ dailyTotals }: { dailyTotals: Loadable<DailyPoint[]> }): ReactElement {
  const formatters = useFormatters();
  const structure = useStructure();
  const runningLabel = useAccountHold() ? 'On hold' : 'Running';
  const [filter, setFilter] = usePreference('lastFilter');
  const { fontScale } = useWindowDimensions();
  const tileStyle = { flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale };

  const dayPhrase = dailyTotals.status === 'ready' ? getDayPhrase(dailyTotals, formatters) : 'today';
  const clicks = mapLoadable(dailyTotals, (days) => ({
    text: formatters.formatShortCount(sumMetrics(days.slice(-1)).clicks),
  }));
  const isPartial = structure.status === 'ready' && structure.value.unreadableCount > 0;
  const running = mapLoadable(structure, ({ campaigns }, { fetchedAtMs }) => {
    const runningCount = countRunningCampaigns(campaigns, fetchedAtMs);
    return { text: formatters.formatCount(runningCount), unit: runningCount === 1 ? 'campaign' : 'campaigns' };
  });

  function openCampaigns(): void {
    // The Off filter would hide the campaigns that the tile counts.
    if (filter === 'OFF') setFilter('ON');
    router.navigate('/campaigns');
  }

  return (
    <View style={styles.tiles}>
      <View style={tileStyle}>
        <Card style={styles.tile}>
          <Statistic label={`Clicks ${dayPhrase}`} figure={clicks} />
        </Card>
      </View>
      <Pressable onPress={openCampaigns} style={tileStyle}>
        <Card style={styles.tile}>
          <Statistic label={isPartial ? `${runningLabel}, at least` : runningLabel} figure={running} />
          <View style={styles.chevron}>
            <Icon name="chevron-right" color="textTertiary" />
          </View>
        </Card>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
  },
  chevron: { marginRight: -SPACING.xs },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import { TextLink } from '@/components/TextLink';
import { SPACING } from '@/constants/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/useSession';

import type { CampaignFilter } from '../core/campaignList';
import { SORT_DEFINITIONS } from '../core/campaignList';

const FILTER_OPTIONS: { value: CampaignFilter; label: string }[] = [
  { value: 'ON', label: 'On' },
  { value: 'OFF', label: 'Off' },
  { value: 'ALL', label: 'All' },
];

/** `counts` is null until the campaigns have loaded. */
export function CampaignListControls({ counts }: { counts: Record<CampaignFilter, number> | null }): ReactElement {
  const [filter, setFilter] = usePreference('lastFilter');
  const [sortOrder] = usePreference('lastSort');
  const { formatCount } = useFormatters();
  const sort = SORT_DEFINITIONS[sortOrder];

  return (
    <View style={styles.controls}>
      <View role="radiogroup" aria-label="Status filter" style={styles.filters}>
        {FILTER_OPTIONS.map(({ value, label }) => (
          <FilterChip
            key={value}
            label={counts ? `${label} ${formatCount(counts[value])}` : label}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </View>
      <TextLink
        label={sort.label}
        aria-label={`Sort by ${sort.label}`}
        icon={sort.isAscending ? 'arrow-up' : 'arrow-down'}
        variant="secondaryStrong"
        onPress={() => router.navigate('/sort-campaigns')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    // The chips' touch targets are taller than their drawing.
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  filters: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

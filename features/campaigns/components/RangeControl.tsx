import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { DateRange } from '@/core/dates';
import { getRangeWindow } from '@/core/dates';
import type { Loadable } from '@/core/loadable';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/useSession';

import { formatWindow } from '../core/rangeText';

/** `figures` is the data on display. When it is from an earlier date, dates replace "Today" and "Yesterday". */
export function RangeControl({ figures }: { figures: Loadable<unknown> }): ReactElement {
  const [range, setRange] = usePreference('lastRange');
  const formatters = useFormatters();
  const outdatedDate = figures.status === 'ready' && figures.isOutdated ? figures.accountDate : null;
  const formatOutdatedRange = (option: DateRange): string | null =>
    outdatedDate && formatWindow(getRangeWindow(option, outdatedDate), formatters);

  return (
    <View>
      <SegmentedControl<DateRange>
        label="Date range"
        value={range}
        onChange={setRange}
        options={[
          { value: 'TODAY', label: formatOutdatedRange('TODAY') ?? 'Today' },
          { value: 'YESTERDAY', label: formatOutdatedRange('YESTERDAY') ?? 'Yesterday' },
          { value: 'D7', label: '7d', spokenLabel: '7 days' },
          { value: 'D30', label: '30d', spokenLabel: '30 days' },
        ]}
      />
      {outdatedDate !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          Saved figures for {formatOutdatedRange(range)}
        </Text>
      )}
    </View>
  );
}

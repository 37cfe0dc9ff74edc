import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { RadioMark } from '@/components/RadioMark';
import { RowGroup } from '@/components/RowGroup';
import { useHaptics } from '@/hooks/useHaptics';
import { usePreference } from '@/hooks/useSession';

import type { SortOrder } from '../core/campaignList';

const SORT_OPTIONS: { value: SortOrder; title: string; subtitle: string }[] = [
  { value: 'SPEND', title: 'Spend', subtitle: 'Highest first' },
  { value: 'CLICKS', title: 'Clicks', subtitle: 'Most first' },
  { value: 'CTR', title: 'CTR', subtitle: 'Highest first' },
  { value: 'COST_PER_CONVERSION', title: 'Cost per conversion', subtitle: 'Lowest first' },
  { value: 'NAME', title: 'Name', subtitle: 'A to Z' },
];

export function SortSheet(): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  const [sortOrder, setSortOrder] = usePreference('lastSort');
  const haptics = useHaptics();

  function selectSortOrder(order: SortOrder): void {
    haptics.playSelection();
    setSortOrder(order);
    setIsOpen(false);
  }

  return (
    <BottomSheet title="Sort campaigns" isOpen={isOpen} onRequestClose={() => setIsOpen(false)}>
      <View role="radiogroup" aria-label="Sort order">
        <RowGroup>
          {SORT_OPTIONS.map(({ value, title, subtitle }) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === sortOrder}
              title={title}
              subtitle={subtitle}
              trailing={<RadioMark isSelected={value === sortOrder} />}
              accessoryIcon={null}
              onPress={() => selectSortOrder(value)}
            />
          ))}
        </RowGroup>
      </View>
    </BottomSheet>
  );
}

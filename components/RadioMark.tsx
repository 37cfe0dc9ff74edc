import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon name={isSelected ? 'check-circle' : 'circle'} size={20} color={isSelected ? 'accentText' : 'fieldBorder'} />
  );
}

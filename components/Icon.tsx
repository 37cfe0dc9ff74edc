import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 18, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}

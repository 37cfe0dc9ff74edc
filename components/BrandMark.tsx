import { Image } from 'expo-image';
import type { ReactElement } from 'react';

const CORNER_RADIUS_RATIO = 0.26;

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require('@/assets/images/icon.png')}
      alt="Pacelight logo"
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}

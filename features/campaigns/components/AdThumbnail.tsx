import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RADIUS } from '@/constants/spacing';
import type { Ad } from '@/core/entities';
import { useColors } from '@/hooks/useColors';

import { useCreative } from '../hooks/useCreative';

/** The icon beneath the image remains visible for an ad without one, and when the image fails to load. */
export function AdThumbnail({ ad, size }: { ad: Ad; size: number }): ReactElement {
  const colors = useColors();
  const loadable = useCreative(ad);
  const creative = loadable.status === 'ready' ? loadable.value : null;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: colors.selected }]}>
      <Icon name={creative?.format === 'TEXT' ? 'type' : 'image'} size={size * 0.4} color="textTertiary" />
      {creative?.thumbnail ? (
        // A disk cache would keep the creatives on the phone after Disconnect.
        <Image
          cachePolicy="memory"
          source={creative.thumbnail}
          recyclingKey={ad.id}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

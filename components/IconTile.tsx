import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

type IconTileProps = { tone?: Tone } & ({ icon: IconName } | { initials: string });

export function IconTile(props: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[props.tone ?? 'accent'];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      {'icon' in props ? (
        <Icon name={props.icon} color={foreground} />
      ) : (
        <Text variant="secondaryStrong" color={foreground} maxFontSizeMultiplier={1}>
          {props.initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

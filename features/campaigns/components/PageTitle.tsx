import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';

export function PageTitle({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View>
      <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {subtitle}
      </Text>
    </View>
  );
}

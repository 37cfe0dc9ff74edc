import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export function PageTitle({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View>
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {subtitle}
      </Text>
    </View>
  );
}

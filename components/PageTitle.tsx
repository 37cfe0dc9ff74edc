import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

/** The title of a screen whose header holds the back button. It scrolls with the content. */
export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <View>
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

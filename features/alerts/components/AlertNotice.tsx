import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/colors';

interface AlertNoticeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  actionLabel: string;
  onPress: () => void;
}

/** States why alerts cannot arrive. The whole card is the button that resolves it. */
export function AlertNotice({ icon, tone, title, actionLabel, onPress }: AlertNoticeProps): ReactElement {
  return (
    <Card isPadded={false}>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={
          <Text variant="secondaryStrong" color="accentText">
            {actionLabel}
          </Text>
        }
        aria-label={`${title}. ${actionLabel}`}
        onPress={onPress}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { TONES, type Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

const BORDER_ALPHA_HEX = '55';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
  /** Announces the notice when it appears. For the result of an action, not for a standing state. */
  isAlert?: boolean;
}

export function Notice({ tone, icon, title, message, action, isAlert = false }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <Card
      role={isAlert ? 'alert' : undefined}
      style={[styles.card, { backgroundColor: colors[background], borderColor: colors[foreground] + BORDER_ALPHA_HEX }]}
    >
      <View style={styles.heading}>
        <Icon name={icon} color={foreground} />
        <Text variant="rowTitle" color={foreground}>
          {title}
        </Text>
      </View>
      {message ? <Text>{message}</Text> : null}
      {action && <TextLink {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});

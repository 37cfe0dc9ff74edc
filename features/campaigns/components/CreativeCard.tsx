import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { hasLoadFailed } from '@/components/LoadFailure';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/spacing';
import type { Ad } from '@/core/entities';
import { useWindowClass } from '@/hooks/useWindowClass';

import { useCreative } from '../hooks/useCreative';
import { AdThumbnail } from './AdThumbnail';
import { CardLoadFailure } from './queryFailures';

const THUMBNAIL_SIZE = 76;
/** A longer headline takes the full width, below the image. */
const LONG_HEADLINE_LENGTH = 80;

export function CreativeCard({ ad }: { ad: Ad }): ReactElement | null {
  const creative = useCreative(ad);
  const { isNarrow } = useWindowClass();
  if (ad.postId === null) return null;
  if (hasLoadFailed(creative)) {
    return <CardLoadFailure loadable={creative} subject="the headline and image" />;
  }
  const hasThumbnail = creative.status === 'loading' || Boolean(creative.value?.thumbnail);
  const headline =
    creative.status === 'ready' ? (creative.value?.headline ?? 'Reddit has no headline for this ad.') : '';
  const isStacked = isNarrow || headline.length > LONG_HEADLINE_LENGTH;
  return (
    <Card style={isStacked ? styles.stackedCard : styles.card}>
      <View accessible style={styles.texts}>
        <Text variant="secondary" color="textSecondary">
          Headline
        </Text>
        {creative.status === 'loading' ? (
          <Skeleton width="85%" height={36} />
        ) : (
          <Text variant="rowTitle">{headline}</Text>
        )}
      </View>
      {hasThumbnail && <AdThumbnail ad={ad} size={THUMBNAIL_SIZE} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  stackedCard: { flexDirection: 'column-reverse', gap: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});

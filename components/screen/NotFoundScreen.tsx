import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import { DetailHeader } from './headers';
import { ScrollScreen } from './ScrollScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <ScrollScreen header={<DetailHeader backLabel="Pacelight" />}>
      <EmptyState
        icon="compass"
        title="We couldn’t find that"
        message="It may have been archived or deleted, or it belongs to another ad account."
      >
        <Button label="Go to Home" size="small" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}

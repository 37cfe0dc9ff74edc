import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { NotFoundState } from '@/components/NotFoundState';

import { DetailHeader } from './headers';
import { ScrollScreen } from './ScrollScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <ScrollScreen header={<DetailHeader backLabel="Pacelight" />}>
      <NotFoundState>
        <Button label="Go to Home" size="small" onPress={() => router.dismissTo('/')} />
      </NotFoundState>
    </ScrollScreen>
  );
}

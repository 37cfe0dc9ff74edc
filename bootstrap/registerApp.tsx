import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/core/services';
import { registerWidgetHandler } from '@/features/widgets/api/registerWidgetHandler';

import { startBackgroundWork } from './startBackgroundWork';

/** Registers the root component, the background task and the widget handler. An entry calls it at module scope. */
export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('../app')} />
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  startBackgroundWork(services);
  registerWidgetHandler(services);
  registerRootComponent(Root);
}

import type { ReactElement, ReactNode } from 'react';
import { AppRegistry } from 'react-native';

import { phonePersistence } from '@/lib/firebase/phonePersistence';
import { createPhoneServices } from '@/lib/platform/createPhoneServices';

import { PhonePanel } from './panel/PhonePanel';
import { startDevApp } from './startDevApp';

export function startPhoneApp(): void {
  const app = startDevApp({
    deviceServices: createPhoneServices(),
    persistence: phonePersistence,
    storeAccountId: 'phone',
  });

  function AppWithPanel({ children }: { children?: ReactNode }): ReactElement {
    return (
      <>
        {children}
        <PhonePanel app={app} />
      </>
    );
  }
  AppRegistry.setWrapperComponentProvider(() => AppWithPanel);
}

import type { Services } from '@/core/services';
import { createExpoAlerts } from '@/lib/alerts/createExpoAlerts';
import { APP_GROUP, OAUTH_RETURN_URL } from '@/lib/config/appIdentity';
import { createWidgetStore } from '@/lib/widgets/createWidgetStore';

import { appLifecycle } from './appLifecycle';
import { createBrowserSession } from './browserSession';
import { systemClock } from './clock';
import { createConnectivity } from './connectivity';
import { openAppDatabase } from './database';
import { secureKeychain } from './keychain';
import { systemShareSheet } from './shareSheet';

/** The services that depend on the device and on no server address. */
export type DeviceServices = Omit<Services, 'settings' | 'backend' | 'billing' | 'crashReporter'>;

export function createPhoneServices(): DeviceServices {
  const database = openAppDatabase();
  return {
    alerts: createExpoAlerts(systemClock),
    appLifecycle,
    browserSession: createBrowserSession(OAUTH_RETURN_URL),
    clock: systemClock,
    connectivity: createConnectivity(),
    database,
    keychain: secureKeychain,
    shareSheet: systemShareSheet,
    widgetStore: createWidgetStore(database, APP_GROUP),
  };
}

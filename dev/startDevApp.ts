import type { Persistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { registerApp } from '@/bootstrap/registerApp';
import type { Services } from '@/core/services';
import { createBilling } from '@/lib/billing/createBilling';
import { APP_VERSION } from '@/lib/config/appIdentity';
import { createCrashReporter } from '@/lib/crash/createCrashReporter';
import { installGlobalErrorHandlers } from '@/lib/crash/installGlobalErrorHandlers';
import { createBackend } from '@/lib/firebase/createBackend';
import type { DeviceServices } from '@/lib/platform/createPhoneServices';
import { getDeviceLocale } from '@/lib/platform/locale';

import { DEV_PORTS, getOAuthRedirectUrl, getOrigin, LOOPBACK_HOST, type BackendAddresses } from './backend/addresses';
import { createEmulatorClients } from './backend/createEmulatorClients';
import { createDevSettings } from './createDevSettings';
import { createFakeConnectivity, type FakeConnectivity } from './fakes/deviceState';
import { DEV_PRODUCT_IDS } from './stores/catalog';
import { createFakeStore, type FakeStore } from './stores/createFakeStore';

interface DevAppOptions {
  deviceServices: DeviceServices;
  persistence: Persistence;
  storeAccountId: string;
  addresses?: BackendAddresses;
}

/** What the control panel and the browser tests operate. */
export interface DevApp {
  services: Services;
  redditOrigin: string;
  store: FakeStore;
  connectivity: FakeConnectivity;
}

const DEFAULT_ADDRESSES = { host: process.env.EXPO_PUBLIC_BACKEND_HOST ?? LOOPBACK_HOST, ports: DEV_PORTS };

export function startDevApp({
  deviceServices,
  persistence,
  storeAccountId,
  addresses = DEFAULT_ADDRESSES,
}: DevAppOptions): DevApp {
  const { clock, database } = deviceServices;
  const redditOrigin = getOrigin(addresses, 'reddit');
  const backend = createBackend(() => createEmulatorClients(addresses, persistence));
  const store = createFakeStore({
    simulatorUrl: getOrigin(addresses, 'stores'),
    storeAccountId,
    name: Platform.OS === 'android' ? 'playStore' : 'appStore',
  });

  const connectivity = createFakeConnectivity();
  deviceServices.connectivity.onChange(connectivity.setOnline);

  const crashReporter = createCrashReporter({
    reportUrl: 'console',
    appVersion: APP_VERSION,
    platform: Platform.OS,
    sendReport: async (_reportUrl, report) => console.warn('Crash report', JSON.stringify(report)),
  });

  const services: Services = {
    ...deviceServices,
    backend,
    billing: createBilling({ store, backend, database, clock, productIds: DEV_PRODUCT_IDS }),
    connectivity,
    crashReporter,
    settings: createDevSettings({
      redditOrigin,
      oauthRedirectUrl: getOAuthRedirectUrl(addresses),
      locale: getDeviceLocale(),
    }),
  };

  installGlobalErrorHandlers(crashReporter);
  registerApp(services);
  return { services, redditOrigin, store, connectivity };
}

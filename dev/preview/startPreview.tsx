import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { Appearance } from 'react-native';

import { appLifecycle } from '@/lib/platform/appLifecycle';
import { createBrowserSession } from '@/lib/platform/browserSession';
import { systemClock } from '@/lib/platform/clock';
import { createConnectivity } from '@/lib/platform/connectivity';
import { openAppDatabase } from '@/lib/platform/database';
import { getRuntime, type Runtime } from '@/lib/runtime/runtime';

import { getPreviewReturnUrl, type BackendAddresses } from '../backend/addresses';
import { createFakeAlerts, type FakeAlerts } from '../fakes/alerts';
import { createFakeKeychain } from '../fakes/keychain';
import { createFakeShareSheet, type FakeShareSheet } from '../fakes/shareSheet';
import { createFakeWidgetStore } from '../fakes/widgetStore';
import { startDevApp, type DevApp } from '../startDevApp';
import { PreviewPanel } from './PreviewPanel';

interface PreviewFakes {
  alerts: FakeAlerts;
  shareSheet: FakeShareSheet;
  /** The preview records a link instead of opening it. */
  openedUrls: string[];
}

declare global {
  interface Window {
    /** A test sets this before the page loads, to use its own servers. */
    pacelightAddresses?: BackendAddresses;
    /** For browser tests and the browser's console. */
    pacelight: DevApp & PreviewFakes & { runtime: Runtime; router: typeof router; appearance: typeof Appearance };
  }
}

export function startPreview(): void {
  const fakes: PreviewFakes = {
    alerts: createFakeAlerts(systemClock),
    shareSheet: createFakeShareSheet(),
    openedUrls: [],
  };
  localStorage.storeAccountId ??= randomUUID();

  const app = startDevApp({
    addresses: window.pacelightAddresses,
    persistence: browserLocalPersistence,
    storeAccountId: localStorage.storeAccountId,
    deviceServices: {
      alerts: fakes.alerts,
      appLifecycle,
      browserSession: {
        ...createBrowserSession(getPreviewReturnUrl(location.origin)),
        async openUrl(url) {
          fakes.openedUrls.push(url);
        },
      },
      clock: systemClock,
      connectivity: createConnectivity(),
      database: openAppDatabase(),
      keychain: createFakeKeychain(localStorage),
      shareSheet: fakes.shareSheet,
      widgetStore: createFakeWidgetStore(),
    },
  });

  window.pacelight = { ...app, ...fakes, runtime: getRuntime(app.services), router, appearance: Appearance };
  // A browser has no `ErrorUtils`, through which a phone reports uncaught errors.
  window.addEventListener('error', ({ error }) => void app.services.crashReporter.reportError(error, 'global'));

  const panelElement = document.body.appendChild(document.createElement('aside'));
  createRoot(panelElement).render(<PreviewPanel />);
}

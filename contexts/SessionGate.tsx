import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { FONT_SOURCES } from '@/constants/typography';
import { startDeviceSync } from '@/lib/session/startDeviceSync';
import { loadSession } from '@/lib/session/startSession';

import { useAppState, useRuntime } from './ServicesContext';

/** Keeps the splash screen until the fonts and the stored session have loaded. It waits for no request. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionLoaded = useAppState((state) => state.isLoaded);
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadSession(runtime).catch(showBoundary);
  }, [runtime, showBoundary]);

  useEffect(() => {
    if (!isReady) return undefined;
    hideSplashScreen();
    return startDeviceSync(runtime);
  }, [runtime, isReady]);

  return isReady ? children : null;
}

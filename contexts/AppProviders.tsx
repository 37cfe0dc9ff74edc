import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from '@/components/screen/CrashScreen';

import { SelectedAccountProvider } from './SelectedAccountContext';
import { useRuntime } from './ServicesContext';
import { SessionGate } from './SessionGate';
import { ToastProvider } from './ToastContext';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { queryClient, services } = useRuntime();
  return (
    <SafeAreaProvider>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => void services.crashReporter.reportError(error, 'render')}
        // A cached value can be the cause of the error, so the retry fetches everything again.
        onReset={() => queryClient.clear()}
      >
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <SessionGate>
                <SelectedAccountProvider>
                  <ToastProvider>{children}</ToastProvider>
                </SelectedAccountProvider>
              </SessionGate>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

import type { CrashReporter } from '@/core/services/crashReporter';

type GlobalErrorHandler = (error: unknown, isFatal?: boolean) => void;

/** The globals through which React Native and Hermes expose uncaught errors. Other JavaScript engines lack them. */
interface ErrorHooks {
  ErrorUtils?: {
    getGlobalHandler(): GlobalErrorHandler;
    setGlobalHandler(handler: GlobalErrorHandler): void;
  };
  HermesInternal?: {
    enablePromiseRejectionTracker?(options: {
      allRejections: boolean;
      onUnhandled(rejectionId: number, reason: unknown): void;
    }): void;
  } | null;
}

export function installGlobalErrorHandlers(crashReporter: CrashReporter, hooks = globalThis as ErrorHooks): void {
  const previousHandler = hooks.ErrorUtils?.getGlobalHandler();

  hooks.ErrorUtils?.setGlobalHandler((error, isFatal) => {
    // The previous handler terminates the app on a fatal error, which would cancel the request.
    void crashReporter.reportError(error, 'global').then(() => previousHandler?.(error, isFatal));
  });

  hooks.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled(_rejectionId, reason) {
      void crashReporter.reportError(reason, 'unhandledRejection');
      // Hermes keeps one tracker, so this replaces the one that shows rejections in a development build.
      previousHandler?.(reason, false);
    },
  });
}

import type { AppLifecycle } from './services/platform';

/** Calls `callback` once: synchronously when the app is in the foreground, and otherwise when it returns there. */
export function runInForeground(appLifecycle: AppLifecycle, callback: () => void): void {
  if (appLifecycle.isInForeground()) return callback();
  const unsubscribe = appLifecycle.onChange((isInForeground) => {
    if (!isInForeground) return;
    unsubscribe();
    callback();
  });
}

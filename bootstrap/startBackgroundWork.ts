import type { Services } from '@/core/services';
import type { Unsubscribe } from '@/core/services/platform';
import { runBackgroundCheck } from '@/features/alerts/api/runBackgroundCheck';
import { startWidgetSync } from '@/features/widgets/api/startWidgetSync';

/** Starts what must also run when the operating system launches the app without a screen. */
export function startBackgroundWork(services: Services): Unsubscribe {
  services.alerts.registerBackgroundCheck(() => runBackgroundCheck(services));
  return startWidgetSync(services);
}

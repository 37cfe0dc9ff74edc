import type { Services } from '@/core/services';
import { NOT_CONNECTED_SNAPSHOT } from '@/core/widgetSnapshot';

import { AndroidWidget } from '../components/AndroidWidget';

/** Android draws widgets from a headless task, so the entry calls this before anything renders. */
export function registerWidgetHandler({ widgetStore, clock }: Services): void {
  widgetStore.registerRenderer((snapshot, size) => (
    <AndroidWidget snapshot={snapshot ?? NOT_CONNECTED_SNAPSHOT} size={size} nowMs={clock.getCurrentTime().getTime()} />
  ));
}

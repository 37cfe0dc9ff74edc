import { ExtensionStorage } from '@bacons/apple-targets';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';

import type { Database } from '@/core/services/platform';
import type { WidgetRenderer, WidgetStore } from '@/core/services/widgetStore';
import { type WidgetSnapshot, widgetSnapshotSchema } from '@/core/widgetSnapshot';
import { deleteStoredValue, readStoredValue, type StoredValue, writeStoredValue } from '@/lib/database/storedValues';

const SNAPSHOT: StoredValue<WidgetSnapshot> = { key: 'widgetSnapshot', scope: 'login', schema: widgetSnapshotSchema };

/** The names of the Android receivers in app.config.ts. */
const ANDROID_WIDGET_NAMES = { small: 'SpendSmall', medium: 'SpendMedium' };

/**
 * Android's widget task reads the snapshot from SQLite, and the iOS extension reads a copy in `appGroup`.
 * Each widget library does nothing on the other platform.
 */
export function createWidgetStore(database: Database, appGroup: string): WidgetStore {
  const extensionStorage = new ExtensionStorage(appGroup);
  const listeners = new Set<() => void>();
  let renderer: WidgetRenderer | null = null;

  async function renderAndroidWidget({ widgetName }: WidgetInfo): Promise<React.JSX.Element> {
    if (!renderer) throw new Error(`registerRenderer must be called before ${widgetName} is drawn`);
    const size = widgetName === ANDROID_WIDGET_NAMES.medium ? 'medium' : 'small';
    return renderer(await readStoredValue(database, SNAPSHOT), size);
  }

  async function redrawAndroidWidgets(widgetName: string): Promise<void> {
    // requestWidgetUpdate does not await renderWidget, and a background task must not end before the widgets are drawn.
    const renders: Promise<React.JSX.Element>[] = [];
    await requestWidgetUpdate({
      widgetName,
      renderWidget(widgetInfo) {
        const render = renderAndroidWidget(widgetInfo);
        renders.push(render);
        return render;
      },
    });
    await Promise.all(renders);
  }

  async function storeSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
    extensionStorage.set(SNAPSHOT.key, snapshot ? JSON.stringify(snapshot) : undefined);
    ExtensionStorage.reloadWidget();
    await (snapshot ? writeStoredValue(database, SNAPSHOT, snapshot) : deleteStoredValue(database, SNAPSHOT));
    listeners.forEach((listener) => listener());
    await Promise.all(Object.values(ANDROID_WIDGET_NAMES).map(redrawAndroidWidgets));
  }

  return {
    readSnapshot: () => readStoredValue(database, SNAPSHOT),
    writeSnapshot: storeSnapshot,
    clearSnapshot: () => storeSnapshot(null),
    registerRenderer(newRenderer) {
      renderer = newRenderer;
      registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
        renderWidget(await renderAndroidWidget(widgetInfo));
      });
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import type { WidgetRenderer, WidgetStore } from '@/core/services/widgetStore';
import type { WidgetSnapshot } from '@/core/widgetSnapshot';

export interface FakeWidgetStore extends WidgetStore {
  snapshot: WidgetSnapshot | null;
  renderer: WidgetRenderer | null;
}

export function createFakeWidgetStore(): FakeWidgetStore {
  const listeners = new Set<() => void>();

  async function storeSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
    store.snapshot = snapshot;
    listeners.forEach((listener) => listener());
  }

  const store: FakeWidgetStore = {
    snapshot: null,
    renderer: null,
    readSnapshot: async () => store.snapshot,
    writeSnapshot: storeSnapshot,
    clearSnapshot: () => storeSnapshot(null),
    registerRenderer(renderer) {
      store.renderer = renderer;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return store;
}

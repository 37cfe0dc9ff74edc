import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/ServicesContext';
import { NOT_CONNECTED_SNAPSHOT, type WidgetSnapshot } from '@/core/widgetSnapshot';
import { reportFailure } from '@/lib/runtime/runtime';
import { waitForWidgetUpdates } from '@/lib/widgets/widgetQueue';

/** Returns the snapshot that the widgets draw, or null until it has been read. */
export function useWidgetSnapshot(): WidgetSnapshot | null {
  const runtime = useRuntime();
  const [snapshot, setSnapshot] = useState<WidgetSnapshot | null>(null);

  useEffect(() => {
    const { widgetStore } = runtime.services;
    async function readSnapshot(): Promise<void> {
      await waitForWidgetUpdates(runtime);
      setSnapshot((await widgetStore.readSnapshot()) ?? NOT_CONNECTED_SNAPSHOT);
    }
    void reportFailure(runtime, readSnapshot());
    return widgetStore.onChange(() => void reportFailure(runtime, readSnapshot()));
  }, [runtime]);

  return snapshot;
}

import { useState } from 'react';

import type { Loadable } from '@/core/loadable';

/** Returns the newest value that `loadable` has had. A list sorts by it, so that rows hold still while a range loads. */
export function useLastLoadedValue<Value>(loadable: Loadable<Value>): Value | null {
  const [lastValue, setLastValue] = useState<Value | null>(null);
  if (loadable.status !== 'ready') return lastValue;
  if (loadable.value !== lastValue) setLastValue(loadable.value);
  return loadable.value;
}

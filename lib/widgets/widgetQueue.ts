import pLimit, { type Limit } from 'p-limit';

import type { Runtime } from '@/lib/runtime/runtime';

const queues = new WeakMap<Runtime, Limit>();

/** Runs `update` after every earlier update of `runtime`. */
export function enqueueWidgetUpdate(runtime: Runtime, update: () => Promise<void>): Promise<void> {
  const queue = queues.get(runtime) ?? pLimit(1);
  queues.set(runtime, queue);
  return queue(update);
}

/** The operating system can suspend the process as soon as a background task returns, so the task awaits this. */
export function waitForWidgetUpdates(runtime: Runtime): Promise<void> {
  return enqueueWidgetUpdate(runtime, () => Promise.resolve());
}

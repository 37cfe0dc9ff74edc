const teardowns: (() => unknown)[] = [];

export function addTeardown(teardown: () => unknown): void {
  teardowns.push(teardown);
}

/** Runs the registered teardowns, newest first. */
export async function runTeardown(): Promise<void> {
  for (const teardown of teardowns.splice(0).reverse()) await teardown();
}

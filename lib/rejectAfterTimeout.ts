/** Settles like `operation`, unless `timeoutMs` passes first. The operation itself continues. */
export function rejectAfterTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  error: Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(error), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

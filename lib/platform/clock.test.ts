import { systemClock } from './clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('waitFor resolves after delayMs and not before', async () => {
  const onResolve = jest.fn();
  void systemClock.waitFor(1000).then(onResolve);

  await jest.advanceTimersByTimeAsync(999);
  expect(onResolve).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResolve).toHaveBeenCalled();
});

test('waitFor resolves and clears its timer when the signal aborts', async () => {
  const controller = new AbortController();
  const wait = systemClock.waitFor(1000, controller.signal);

  controller.abort();
  await wait;

  expect(jest.getTimerCount()).toBe(0);
});

test('waitFor resolves at once with a signal that has already aborted', async () => {
  await systemClock.waitFor(1000, AbortSignal.abort());

  expect(jest.getTimerCount()).toBe(0);
});

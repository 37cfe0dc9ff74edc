import { createTestClock } from '@/test/helpers/testClock';

import { createQuotaQueue } from './quotaQueue';

function createBlockedQueue(delayMs: number) {
  const clock = createTestClock();
  const queue = createQuotaQueue({ policyName: 'reports', requestLimit: 60 }, clock);
  queue.blockFor(delayMs);
  return { clock, queue };
}

test('a visible request gets its permit before an earlier background one', async () => {
  const { queue } = createBlockedQueue(5000);
  const grantOrder: string[] = [];

  await Promise.all(
    (['background', 'visible'] as const).map((priority) =>
      queue.waitForPermit(priority, undefined).then(() => grantOrder.push(priority)),
    ),
  );

  expect(grantOrder).toEqual(['visible', 'background']);
});

test('the delay of one 429 applies to every request of the quota', () => {
  const { clock, queue } = createBlockedQueue(5000);

  clock.advanceTime(4999);
  expect(queue.tryAcquirePermit('visible')).toBe(false);
  clock.advanceTime(1);
  expect(queue.tryAcquirePermit('visible')).toBe(true);
});

test('a wait ends after two minutes when the device clock was set back by a day', async () => {
  const { clock, queue } = createBlockedQueue(5000);
  clock.advanceTime(-86_400_000);

  expect(await queue.waitForPermit('visible', undefined)).toBe(true);
  expect(clock.requestedDelaysMs).toEqual([120_000]);
});

test('responses without a RateLimit header count against the documented limit', () => {
  const { queue } = createBlockedQueue(0);
  let permitCount = 0;

  while (queue.tryAcquirePermit('background')) {
    permitCount += 1;
    queue.recordResponse(new Headers());
    queue.releasePermit();
  }

  expect(permitCount).toBe(50);
});

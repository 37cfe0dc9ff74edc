import { getRetryDelayMs } from './rateLimit';

test.each([
  [{ RateLimit: '"ads-reporting";r=0;t=42' }, 42_000],
  [{ RateLimit: '"a";r=0;t=5, "b";r=0;t=30,"c";r=1;t=59' }, 30_000],
  [{ RateLimit: '"a"; t=9; r=0' }, 9000],
  [{ RateLimit: '"a";r=0;t=0', 'Retry-After': '7' }, 0],
  [{ RateLimit: '"a";r=4;t=20', 'Retry-After': '7' }, 7000],
  [{ RateLimit: '"a";r=0', 'Retry-After': '7' }, 7000],
  [{ 'Retry-After': '1.5' }, 1500],
  [{ RateLimit: '"a";r=10;t=20' }, null],
  [{ RateLimit: '"a";r=0;t=-5' }, null],
  [{ RateLimit: 'malformed' }, null],
  [{ 'Retry-After': 'Wed, 21 Oct 2026 07:28:00 GMT' }, null],
  [{ 'Retry-After': '' }, null],
  [{}, null],
])('the delay of %j is %s', (headers, delayMs) => {
  expect(getRetryDelayMs(new Headers(headers))).toBe(delayMs);
});

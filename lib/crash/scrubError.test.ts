import fc from 'fast-check';
import { RequestError } from '@/core/requestError';
import { scrubError } from './scrubError';

const HERMES_FRAMES = [
  '    at loadCampaigns (address at /data/app/index.android.bundle:1:482113)',
  '    at apply (native)',
  '    at a2_secret (https://ads.example/campaign/123?token=secret:20:7)',
].join('\n');
const EXPECTED_FRAMES = [
  { line: 1, column: 482113 },
  { line: 20, column: 7 },
];

function createError(message) {
  return Object.assign(new TypeError(message), { stack: `TypeError${message && `: ${message}`}\n${HERMES_FRAMES}` });
}

test('keeps the error name and the positions of the frames', () => {
  expect(scrubError(createError('Bearer secret for Fernway Coffee'))).toEqual({
    errorName: 'TypeError',
    errorCode: null,
    frames: EXPECTED_FRAMES,
  });
});

test('ignores message lines that imitate frames', () => {
  expect(scrubError(createError('Failed\n    at Fernway (account:1234567:7654321)')).frames).toEqual(EXPECTED_FRAMES);
});

test('keeps no frame when the message was replaced after the stack was captured', () => {
  const error = Object.assign(createError('Failed\n    at Fernway (account:1234567:7654321)'), { message: 'Other' });
  expect(scrubError(error).frames).toEqual([]);
});

test('gives the same result for every message', () => {
  const messages = fc.array(fc.oneof(fc.string(), fc.constantFrom('\n', '    at f (a:12:34)')));
  fc.assert(
    fc.property(messages, (parts) => {
      expect(scrubError(createError(parts.join('')))).toEqual({
        errorName: 'TypeError',
        errorCode: null,
        frames: EXPECTED_FRAMES,
      });
    }),
    { seed: 20270111 },
  );
});

test('replaces an error name that is not on the allowlist', () => {
  expect(scrubError(Object.assign(new Error('Failed'), { name: 'FernwayCoffee' })).errorName).toBe('Error');
});

test('keeps the code of a RequestError and drops the server’s message', () => {
  const scrubbedError = scrubError(new RequestError('refused', 'PATCH /ads/1 failed', { serverMessage: 'Fernway' }));
  expect(scrubbedError).toEqual({ errorName: 'RequestError', errorCode: 'refused', frames: expect.any(Array) });
});

test('reads the frames of an error that the engine created', () => {
  expect(scrubError(new RangeError('first line\nsecond line')).frames.length).toBeGreaterThan(0);
});

test.each(['secret', { name: 'Fernway', stack: HERMES_FRAMES }, null])(
  'keeps nothing of the thrown value %p',
  (value) => {
    expect(scrubError(value)).toEqual({ errorName: 'NonError', errorCode: null, frames: [] });
  },
);

import { RequestError } from '@/core/requestError';

import { describeAppliedWrite, describeFailedWrite } from './writeMessages';

const PAUSE_REQUEST = { entity: { name: 'Spring Sale' }, changes: { configuredStatus: 'PAUSED' } };

test('truncates a long name without splitting a surrogate pair', () => {
  expect(describeAppliedWrite({ ...PAUSE_REQUEST, entity: { name: '🎉'.repeat(60) } })).toBe(
    `${'🎉'.repeat(48)}… paused`,
  );
});

test('explains a refusal that has no message from Reddit', () => {
  const error = new RequestError('refused', 'status is 400');
  expect(describeFailedWrite(PAUSE_REQUEST, { kind: 'failed', error })).toBe(
    'Couldn’t pause Spring Sale. Reddit didn’t accept the request. Try again.',
  );
});

test('explains a write that was blocked offline', () => {
  expect(describeFailedWrite(PAUSE_REQUEST, { kind: 'blocked', reason: 'offline' })).toBe(
    'Couldn’t pause Spring Sale. You’re offline. Try again once you’re connected.',
  );
});

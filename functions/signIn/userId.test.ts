import { deriveUserId } from './userId';

test('derives the uid from the pinned namespace', () => {
  expect(deriveUserId('t2_123456')).toBe('7428bc23-1fb4-578a-8153-bf9dc7429d0b');
});

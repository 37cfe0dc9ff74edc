import { findDevelopmentSources } from './findDevelopmentSources';

const APP_ROOT_SOURCE = '/bootstrap/registerApp.tsx';

test.each(['/dev/fakes/keychain.ts', '/test/helpers/testClock.ts', '/core/money.test.ts'])('reports %s', (source) => {
  expect(findDevelopmentSources([APP_ROOT_SOURCE, source])).toEqual([source]);
});

test('accepts a dev directory inside a package', () => {
  expect(findDevelopmentSources([APP_ROOT_SOURCE, '/node_modules/library/dev/index.js'])).toEqual([]);
});

test('throws when the paths are not relative to the project root', () => {
  expect(() => findDevelopmentSources(['/project/dev/index.ts'])).toThrow('sources must include');
});

const iosPreset = require('jest-expo/ios/jest-preset');
const nodePreset = require('jest-expo/node/jest-preset');

const TEARDOWN_SETUP_FILE = '<rootDir>/test/setup/registerTeardown.ts';
const ES_MODULE_PACKAGES = ['p-map', 'jose', 'uuid', 'get-port', 'd3-.*', 'internmap'];
const NATIVE_SOURCE_PACKAGES = [
  '@?react-native.*',
  '@?expo.*',
  '@bacons',
  '@shopify',
  'standard-navigation',
  'victory-native',
  '@?firebase',
];

function createIgnorePatterns(transformedPackages) {
  return [
    `/node_modules/(?!(${transformedPackages.join('|')})/)`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ];
}

/** The presets transform `.js` and `.ts`, and some packages ship only `.mjs`. */
function createTransform({ transform }) {
  return { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] };
}

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(.firebase|dist|dev/dist|functions/build)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  setupFilesAfterEnv: [TEARDOWN_SETUP_FILE],
  transform: createTransform(nodePreset),
  transformIgnorePatterns: createIgnorePatterns(ES_MODULE_PACKAGES),
};

module.exports = {
  // With a cold cache, the first test that renders the app also compiles it.
  testTimeout: 300_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(browser|contract)/', '\\.emulator\\.test\\.ts$'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      testEnvironment: '<rootDir>/test/setup/appEnvironment.js',
      testEnvironmentOptions: iosPreset.testEnvironmentOptions,
      resolver: 'react-native-reanimated/jest/resolver',
      haste: iosPreset.haste,
      moduleFileExtensions: iosPreset.moduleFileExtensions,
      moduleNameMapper: { ...iosPreset.moduleNameMapper, ...sharedOptions.moduleNameMapper },
      transform: createTransform(iosPreset),
      transformIgnorePatterns: createIgnorePatterns([...ES_MODULE_PACKAGES, ...NATIVE_SOURCE_PACKAGES]),
      setupFiles: [
        ...iosPreset.setupFiles,
        'react-native-gesture-handler/jestSetup.js',
        'react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
      ],
      setupFilesAfterEnv: [...iosPreset.setupFilesAfterEnv, TEARDOWN_SETUP_FILE, '<rootDir>/test/setup/appSetup.ts'],
    },
    { ...nodeOptions, displayName: 'emulator', testMatch: ['<rootDir>/**/*.emulator.test.ts'] },
    { ...nodeOptions, displayName: 'browser', testMatch: ['<rootDir>/test/browser/**/*.test.ts'] },
    { ...nodeOptions, displayName: 'contract', testMatch: ['<rootDir>/test/contract/**/*.test.ts'] },
  ],
};

import { readFileSync } from 'node:fs';

import { readBuildConfig } from './buildConfig';

const VALID_ENVIRONMENT = {
  EXPO_PUBLIC_REDDIT_CLIENT_ID: 'client-id',
  EXPO_PUBLIC_REDDIT_USERNAME: 'pacelight',
  EXPO_PUBLIC_OAUTH_REDIRECT_URL: 'https://functions.example/handleOAuthRedirect',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_MONTHLY_PRODUCT_ID: 'monthly',
  EXPO_PUBLIC_YEARLY_PRODUCT_ID: 'yearly',
  EXPO_PUBLIC_TERMS_URL: 'https://pacelight.example/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://pacelight.example/privacy',
  EXPO_PUBLIC_CRASH_REPORT_URL: '',
};
const REQUIRED_NAMES = Object.keys(VALID_ENVIRONMENT).filter((name) => name !== 'EXPO_PUBLIC_CRASH_REPORT_URL');

function setEnvironment(changes = {}) {
  Object.assign(process.env, VALID_ENVIRONMENT, { EAS_BUILD_PROFILE: '' }, changes);
}

function loadAppConfig() {
  jest.isolateModules(() => jest.requireActual('@/app.config'));
}

// Jest already compiles TypeScript.
jest.mock('tsx/cjs', () => ({}));

test('reads an empty crash report address as null', () => {
  setEnvironment();
  expect(readBuildConfig().crashReportUrl).toBeNull();
});

test('trims a pasted value', () => {
  setEnvironment({ EXPO_PUBLIC_REDDIT_CLIENT_ID: ' client-id\n' });
  expect(readBuildConfig().redditClientId).toBe('client-id');
});

test.each(REQUIRED_NAMES)('names %s when it is empty', (name) => {
  setEnvironment({ [name]: '' });
  expect(readBuildConfig).toThrow(`${name} is missing`);
});

test('refuses an address without TLS', () => {
  setEnvironment({ EXPO_PUBLIC_CRASH_REPORT_URL: 'http://crash.example' });
  expect(readBuildConfig).toThrow('EXPO_PUBLIC_CRASH_REPORT_URL must be an https address');
});

test('.env.example lists every setting', () => {
  expect(readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm)).toEqual(Object.keys(VALID_ENVIRONMENT));
});

test.each(['preview', 'production'])('the %s profile fails on a missing setting', (profile) => {
  setEnvironment({ EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_TERMS_URL: '' });
  expect(loadAppConfig).toThrow('EXPO_PUBLIC_TERMS_URL is missing');
});

test('the development profile needs no setting', () => {
  setEnvironment({ EAS_BUILD_PROFILE: 'development', EXPO_PUBLIC_TERMS_URL: '' });
  expect(loadAppConfig).not.toThrow();
});

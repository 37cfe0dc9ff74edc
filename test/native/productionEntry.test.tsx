import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

// These modules need native code, or an export that only Metro resolves.
jest.mock('@/modules/store-billing', () => ({ StoreBilling: { addListener: jest.fn() } }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.requireActual('@/test/helpers/sqlConnection').openSqlConnection,
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => null,
}));
jest.mock('@/lib/firebase/phonePersistence', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

Object.assign(process.env, {
  EXPO_PUBLIC_REDDIT_CLIENT_ID: 'client',
  EXPO_PUBLIC_REDDIT_USERNAME: 'owner',
  EXPO_PUBLIC_OAUTH_REDIRECT_URL: 'https://pacelight.invalid/redirect',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-pacelight',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_MONTHLY_PRODUCT_ID: 'monthly',
  EXPO_PUBLIC_YEARLY_PRODUCT_ID: 'yearly',
  EXPO_PUBLIC_TERMS_URL: 'https://pacelight.invalid/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://pacelight.invalid/privacy',
});
jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('the entry must make no request'));
jest.requireActual('@/index');

test('importing the production entry defines the background task', () => {
  expect(isTaskDefined('background-check')).toBe(true);
});

test('importing the production entry registers the Android widget handler', () => {
  expect(registerHeadlessTask.mock.calls.map(([taskName]) => taskName)).toContain('RNWidgetBackgroundTask');
});

test('importing the production entry makes no request', () => {
  expect(fetch).not.toHaveBeenCalled();
});

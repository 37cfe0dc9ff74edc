import * as Notifications from 'expo-notifications';

import { createTestClock } from '@/test/helpers/testClock';

import { createExpoAlerts } from './createExpoAlerts';

jest.mock('expo-background-task', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { accountId: 'shop', entity: { type: 'adGroup', id: 'g1' }, canPause: true };

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  expect(await createExpoAlerts(createTestClock('2026-06-17T14:30:00Z')).getPermissionStatus()).toBe(expectedStatus);
});

test('creates the Android channel before it asks for permission', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await createExpoAlerts(createTestClock('2026-06-17T14:30:00Z')).requestPermission()).toBe('granted');
});

test('delivers a launch response once, with the time of the launch', async () => {
  const clock = createTestClock('2026-06-17T14:30:00Z');
  await createExpoAlerts(clock).postNotification('key', 'Title', 'Body', TARGET);
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
  Notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'pause', notification: { request } });

  clock.setCurrentTime('2026-06-17T15:00:00Z');
  const alerts = createExpoAlerts(clock);
  clock.setCurrentTime('2026-06-17T16:00:00Z');
  const responses = [];
  alerts.onResponse((response) => responses.push(response))();
  alerts.onResponse((response) => responses.push(response));

  expect(responses).toEqual([
    {
      key: 'key',
      action: 'pause',
      target: TARGET,
      postedAtMs: Date.parse('2026-06-17T14:30:00Z'),
      receivedAtMs: Date.parse('2026-06-17T15:00:00Z'),
    },
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('offers Pause only on a pausable notification', async () => {
  const alerts = createExpoAlerts(createTestClock('2026-06-17T14:30:00Z'));
  await alerts.postNotification('budget', 'Title', 'Body', TARGET);
  await alerts.postNotification('rejection', 'Title', 'Body', { ...TARGET, canPause: false });
  const categories = Notifications.scheduleNotificationAsync.mock.calls.map(
    ([{ content }]) => content.categoryIdentifier,
  );
  expect(categories).toEqual(['pausable', undefined]);
});

import type { Alerts, NotificationResponse, NotificationTarget, PermissionStatus } from '@/core/services/alerts';
import type { Clock } from '@/core/services/platform';
import { createResponseChannel } from '@/lib/alerts/createResponseChannel';

export interface RecordedNotification {
  key: string;
  title: string;
  body: string;
  target: NotificationTarget | undefined;
  postedAtMs: number;
}

export interface FakeAlerts extends Alerts {
  /** Every notification posted since the last `dismissNotifications`, oldest first, repeated keys included. */
  notifications: RecordedNotification[];
  permissionStatus: PermissionStatus;
  /** The answer that the user gives to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  isBackgroundCheckEnabled: boolean;
  systemSettingsOpenCount: number;
  /** Runs the registered handler, as the operating system would. */
  runBackgroundCheck(): Promise<void>;
  /** Taps `notification` or its Pause action. Before the app has rendered, this is a cold start. */
  respondToNotification(notification: RecordedNotification, action?: NotificationResponse['action']): void;
}

export function createFakeAlerts(clock: Clock): FakeAlerts {
  const { publishResponse, onResponse } = createResponseChannel();
  let checkHandler: (() => Promise<void>) | null = null;

  const alerts: FakeAlerts = {
    notifications: [],
    permissionStatus: 'granted',
    promptAnswer: 'granted',
    isBackgroundCheckEnabled: false,
    systemSettingsOpenCount: 0,
    getPermissionStatus: async () => alerts.permissionStatus,
    async requestPermission() {
      if (alerts.permissionStatus === 'undetermined') alerts.permissionStatus = alerts.promptAnswer;
      return alerts.permissionStatus;
    },
    async openSystemSettings() {
      alerts.systemSettingsOpenCount += 1;
    },
    registerBackgroundCheck(handler) {
      checkHandler = handler;
    },
    async setBackgroundCheckEnabled(isEnabled) {
      alerts.isBackgroundCheckEnabled = isEnabled;
    },
    async postNotification(key, title, body, target) {
      if (alerts.permissionStatus !== 'granted') return;
      const postedAtMs = clock.getCurrentTime().getTime();
      alerts.notifications = [...alerts.notifications, { key, title, body, target, postedAtMs }];
    },
    async dismissNotifications() {
      alerts.notifications = [];
    },
    onResponse,
    async runBackgroundCheck() {
      if (!checkHandler) throw new Error('registerBackgroundCheck must be called before runBackgroundCheck');
      await checkHandler();
    },
    respondToNotification({ key, target, postedAtMs }, action = 'open') {
      if (action === 'pause' && !target?.canPause) throw new Error(`notification ${key} has no Pause action`);
      if (target) publishResponse({ key, action, target, postedAtMs, receivedAtMs: clock.getCurrentTime().getTime() });
    },
  };
  return alerts;
}

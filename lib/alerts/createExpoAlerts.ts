import * as BackgroundTask from 'expo-background-task';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { z } from 'zod/v3';

import { parseJson } from '@/core/parseJson';
import type { Alerts, PermissionStatus } from '@/core/services/alerts';
import type { Clock } from '@/core/services/platform';

import { createResponseChannel } from './createResponseChannel';

const TASK_NAME = 'background-check';
const MINIMUM_INTERVAL_MINUTES = 15;
const CHANNEL_ID = 'alerts';
const PAUSABLE_CATEGORY_ID = 'pausable';
const PAUSE_ACTION_ID = 'pause';

const payloadSchema = z.object({
  postedAtMs: z.number(),
  target: z.object({
    accountId: z.string(),
    entity: z.object({ type: z.enum(['campaign', 'adGroup', 'ad']), id: z.string() }).nullable(),
    canPause: z.boolean(),
  }),
});

/** Android reports `denied` before the first request, so `canAskAgain` decides. */
function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alerts',
    description: 'Budgets, rejected ads, stopped campaigns and spend jumps',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function createPausableCategory(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(PAUSABLE_CATEGORY_ID, [
    {
      identifier: PAUSE_ACTION_ID,
      buttonTitle: 'Pause',
      // An action reaches a terminated app only when it opens the app.
      options: { opensAppToForeground: true, isAuthenticationRequired: true },
    },
  ]);
}

export function createExpoAlerts(clock: Clock): Alerts {
  const { publishResponse, onResponse } = createResponseChannel();

  function handleResponse({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = notification.request;
    const payload = parseJson(String(content.data?.payload), payloadSchema);
    if (!payload) return;
    const action = actionIdentifier === PAUSE_ACTION_ID ? 'pause' : 'open';
    // Android keeps a notification on screen after one of its actions.
    if (action === 'pause') void Notifications.dismissNotificationAsync(identifier);
    publishResponse({ ...payload, key: identifier, action, receivedAtMs: clock.getCurrentTime().getTime() });
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return {
    getPermissionStatus: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows no permission prompt until a channel exists.
      await Promise.all([createChannel(), createPausableCategory()]);
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    openSystemSettings: () => Linking.openSettings(),
    registerBackgroundCheck(handler) {
      TaskManager.defineTask(TASK_NAME, async () => {
        await handler();
        return BackgroundTask.BackgroundTaskResult.Success;
      });
    },
    async setBackgroundCheckEnabled(isEnabled) {
      if (!isEnabled) return BackgroundTask.unregisterTaskAsync(TASK_NAME);
      await Promise.all([
        createChannel(),
        createPausableCategory(),
        BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
      ]);
    },
    async postNotification(key, title, body, target) {
      await Notifications.scheduleNotificationAsync({
        identifier: key,
        content: {
          title,
          body,
          sound: true,
          // A string survives both platforms' storage unchanged, nulls included.
          data: { payload: JSON.stringify({ target, postedAtMs: clock.getCurrentTime().getTime() }) },
          ...(target?.canPause && { categoryIdentifier: PAUSABLE_CATEGORY_ID }),
        },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
    onResponse,
  };
}

import type { EntityRef } from '../entities';
import type { Unsubscribe } from './platform';

export interface AlertSettings {
  budgetEnabled: boolean;
  rejectedEnabled: boolean;
  stoppedEnabled: boolean;
  jumpEnabled: boolean;
  /** An integer from 50 to 100. */
  budgetThresholdPct: number;
  /** An integer from 10 to 500. */
  jumpThresholdPct: number;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** What a tap on a notification opens. */
export interface NotificationTarget {
  accountId: string;
  /** Null opens the account's Needs You screen. */
  entity: EntityRef | null;
  /** Adds the Pause action, which applies to `entity`. */
  canPause: boolean;
}

export interface NotificationResponse {
  key: string;
  action: 'open' | 'pause';
  target: NotificationTarget;
  postedAtMs: number;
  /** When the process learned of the response, which can be long before a listener subscribes. */
  receivedAtMs: number;
}

export interface Alerts {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** Defines the task. The entry calls it synchronously, at module scope. */
  registerBackgroundCheck(handler: () => Promise<void>): void;
  /** Starts or stops the operating system's scheduling of the task. */
  setBackgroundCheckEnabled(isEnabled: boolean): Promise<void>;
  /** Replaces a notification with the same `key`. Without `target`, a tap only opens the app. */
  postNotification(key: string, title: string, body: string, target?: NotificationTarget): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** A response that arrived without a listener, as on a cold start, is delivered once on subscription. */
  onResponse(listener: (response: NotificationResponse) => void): Unsubscribe;
}

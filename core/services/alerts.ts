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

export interface Alerts {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Defines the task. The entry calls it synchronously, at module scope. */
  registerBackgroundCheck(handler: () => Promise<void>): void;
  /** Starts or stops the operating system's scheduling of the task. */
  setBackgroundCheckEnabled(isEnabled: boolean): Promise<void>;
  postNotification(key: string, title: string, body: string): Promise<void>;
  dismissNotifications(): Promise<void>;
}

import type { Schemas } from '../api/types';

export type NotificationTarget = Pick<Schemas['Notification'], 'targetType' | 'targetId'>;

export type Alert = NotificationTarget & { title: string; body: string };

/** A `blocked` permission changes only in the system's settings. */
export type AlertPermission = 'granted' | 'askable' | 'blocked';

/** The phone's notification center. */
export type Notifier = {
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<void>;
  /** Resolves to null when the build has no push credentials. */
  getDeviceToken(): Promise<Schemas['DeviceToken'] | null>;
  /** Replaces any earlier alert for the same target. */
  showAlert(alert: Alert): Promise<void>;
  /** Removes the alert for one target, or all alerts. */
  dismissAlerts(targetId?: string): Promise<void>;
  /** On Android, a count of 0 also removes every alert. */
  setBadgeCount(count: number): Promise<void>;
  /** Reports taps, including the one that started the app, until the returned function is called. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
  setBackgroundCheck(isEnabled: boolean): Promise<void>;
};

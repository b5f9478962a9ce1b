import type { Alert } from '@/api/alerts/api';

/** `undetermined` means that the system can still ask; `denied` can be changed only in its settings. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

/** What a notification carries in order to open the right car and screen. */
export type AlertTarget = Pick<Alert, 'carId' | 'chargeId'>;

export interface LocalAlert extends AlertTarget, Pick<Alert, 'id' | 'category' | 'title' | 'body'> {
  /** Null shows the alert now. */
  showAt: Date | null;
}

/** The device's notifications. Each `on` method returns the unsubscribe function. */
export interface Push {
  getPermission(): Promise<PushPermission>;
  /** Declares the alert categories to the system, and asks for permission if it is undetermined. */
  register(): Promise<PushPermission>;
  /** Replaces a notification with the same id. Resolves to false if the system's settings block the alert. */
  schedule(alert: LocalAlert): Promise<boolean>;
  /** Cancels a scheduled alert. */
  cancel(alertId: string): Promise<void>;
  /** Cancels the scheduled alerts and removes the shown ones. */
  cancelAll(): Promise<void>;
  /** Reports each alert that is shown while the app is in the foreground. */
  onReceive(listener: (target: AlertTarget) => void): () => void;
  /** Reports each tap once, including the one that launched the app. */
  onOpen(listener: (target: AlertTarget) => void): () => void;
}

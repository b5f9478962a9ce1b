import type { CarWidgetProps, ChargeActivityProps } from './props';

export interface Widgets {
  show(props: CarWidgetProps, now: Date): Promise<void>;
  /** Renders the last props again, so that outdated values turn stale. */
  redraw(): void;
}

/** Live Activities on iOS, ongoing notifications on Android. There is one for each `sessionId`. */
export interface ChargeActivities {
  /** Returns false when the user has not permitted them. */
  requestPermission(): Promise<boolean>;
  /** Asks the system, so the result includes activities started before the app was restarted. */
  listRunning(): Promise<ChargeActivityProps[]>;
  start(props: ChargeActivityProps): Promise<void>;
  update(props: ChargeActivityProps): Promise<void>;
  /** Shows `props` for FINAL_STATE_DURATION_MS, then removes the activity. */
  finish(props: ChargeActivityProps, now: Date): Promise<void>;
  remove(sessionId: string): Promise<void>;
  removeAll(): Promise<void>;
}

/** The App Group copy of app-intents/SiriCache.swift. */
export interface SiriCache {
  write(checksUrl: string, selectedCarId: string | null, checksJson: string): void;
  clear(): void;
}

/** Everything that shows or stores the account's data outside the app. */
export interface ExternalSurfaces {
  widgets: Widgets;
  chargeActivities: ChargeActivities;
  /** Absent on Android, where a voice request opens the answer sheet. */
  siriCache?: SiriCache;
}

export const FINAL_STATE_DURATION_MS = 30 * 60_000;

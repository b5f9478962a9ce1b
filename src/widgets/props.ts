// A layout is compiled to a string and runs outside the app, so its props carry every text and color.
// iOS stores them as a property list, which cannot hold null: an absent value is '' or 0.

import type { Car } from '@/api/cars/api';

export interface WidgetPalette {
  background: string;
  text: string;
  secondaryText: string;
  staleText: string;
  track: string;
  bar: Record<WidgetTone, string>;
}

export type WidgetTone = 'default' | 'charging' | 'asleep';

export interface WidgetStatus {
  label: string;
  symbol: 'bolt.fill' | 'car.fill' | 'parkingsign' | 'moon.fill' | 'clock.fill' | 'exclamationmark.triangle.fill';
  tone: WidgetTone;
}

export interface ChargeLevel {
  value: string;
  unit: string;
  fraction: number;
  limitFraction: number;
}

export interface UpdateTime {
  /** Epoch milliseconds. */
  timestamp: number;
  staleTimestamp: number;
  /** From this instant `time` is ambiguous, and a layout shows `date`. */
  nextDayTimestamp: number;
  time: string;
  date: string;
  label: string;
  labelWithDate: string;
}

export interface WidgetCar {
  id: string;
  name: string;
  url: string;
  model: Car['model'];
  /** Set by the iOS adapter, which copies the illustration of `model` to the App Group. */
  imageUri: string;
  /** Replaces the values when it is not empty. */
  message: string;
  status: WidgetStatus;
  staleStatus: WidgetStatus;
  level: ChargeLevel;
  range: string;
  /** Holds the lock state, so it never appears on the Lock Screen. */
  detail: string;
  updateTime: UpdateTime;
}

export interface CarWidgetProps {
  /** The car selected in the app comes first. */
  cars: WidgetCar[];
  /** Shown in place of a car that `cars` lacks. */
  fallback: { name: string; message: string; url: string };
  ageSuffix: string;
  palettes: Record<'light' | 'dark', WidgetPalette>;
  heroPalette: WidgetPalette;
  heroGradients: Record<WidgetTone, string[]>;
}

export interface CarWidgetConfiguration {
  /** A car id, or 'selected' for the car selected in the app. */
  car?: string;
}

export interface ChargeActivityProps {
  sessionId: string;
  url: string;
  /** Set by the iOS adapter, which copies the logo to the App Group. */
  logoUri: string;
  isActive: boolean;
  /** Only Android reads it; iOS derives the stale state from `updateTime.staleTimestamp`. */
  isStale: boolean;
  title: string;
  level: ChargeLevel;
  finishLabel: string;
  finishTime: string;
  power: string;
  energy: string;
  cost: string;
  updateTime: UpdateTime;
  staleLabel: string;
  palettes: Record<'light' | 'dark', WidgetPalette>;
}

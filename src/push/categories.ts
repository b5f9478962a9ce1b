import type { AlertCategory, AlertType } from '@/api/alerts/api';

export const TYPES_BY_CATEGORY = {
  charge: ['charge_finished', 'charge_interrupted', 'charge_no_power', 'not_plugged_in'],
  security: ['left_unlocked', 'window_open'],
  tires: ['low_tire_pressure'],
  battery: ['low_battery'],
  software: ['software_update'],
} as const satisfies Record<AlertCategory, AlertType[]>;

export const ALERT_CATEGORIES = Object.keys(TYPES_BY_CATEGORY) as AlertCategory[];

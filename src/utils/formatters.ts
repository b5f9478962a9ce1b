import { getCalendars, getLocales } from 'expo-localization';

import { i18n } from '@/i18n';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createQuantityFormatters, type QuantityFormatters } from './quantityFormatters';
import { getDefaultUnits, type Units } from './units';

export { MISSING_QUANTITY, type Quantity } from './quantityFormatters';

export interface Formatters extends QuantityFormatters, DateFormatters {
  units: Units;
  timeZone: string;
  uses24HourClock: boolean;
}

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PR', 'PH'];

/** Number and date conventions follow the device, as do `units` and `timeZone` where they are undefined. */
export function createFormatters(preferences: { units?: Units; timeZone?: string }): Formatters {
  const [{ languageTag, regionCode }] = getLocales();
  const [calendar] = getCalendars();
  const units = preferences.units ?? getDefaultUnits(regionCode);
  const timeZone = preferences.timeZone ?? calendar.timeZone ?? 'UTC';
  const uses24HourClock = calendar.uses24hourClock ?? true;
  const isMonthFirst = MONTH_FIRST_REGIONS.includes(regionCode ?? '');
  return {
    units,
    timeZone,
    uses24HourClock,
    ...createQuantityFormatters(units, languageTag, i18n.t),
    ...createDateFormatters({ timeZone, isMonthFirst, uses24HourClock }, i18n.t),
  };
}

/** Storage and the API are metric. This module is the only place that converts. */

export interface Units {
  distance: 'km' | 'mi';
  temp: 'C' | 'F';
  pressure: 'bar' | 'psi';
}

export const METRIC_UNITS: Units = { distance: 'km', temp: 'C', pressure: 'bar' };

const KM_PER_DISTANCE_UNIT = { km: 1, mi: 1.609344 };
const BAR_PER_PRESSURE_UNIT = { bar: 1, psi: 0.0689475729 };

/** Also converts a speed from km/h. */
export function convertFromKm(distanceKm: number, unit: Units['distance']): number {
  return distanceKm / KM_PER_DISTANCE_UNIT[unit];
}

export function convertToKm(distance: number, unit: Units['distance']): number {
  return distance * KM_PER_DISTANCE_UNIT[unit];
}

export function convertFromWhPerKm(whPerKm: number, unit: Units['distance']): number {
  return whPerKm * KM_PER_DISTANCE_UNIT[unit];
}

export function convertFromCelsius(temperatureC: number, unit: Units['temp']): number {
  return unit === 'C' ? temperatureC : temperatureC * 1.8 + 32;
}

export function convertFromBar(pressureBar: number, unit: Units['pressure']): number {
  return pressureBar / BAR_PER_PRESSURE_UNIT[unit];
}

export function convertToBar(pressure: number, unit: Units['pressure']): number {
  return pressure * BAR_PER_PRESSURE_UNIT[unit];
}

const US_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP'];
const MILE_REGIONS = [...US_REGIONS, 'GB', 'IM', 'JE', 'GG'];
const PSI_REGIONS = [...MILE_REGIONS, 'CA', 'MX', 'AU', 'NZ', 'IE', 'IN', 'TW'];

/** `regionCode` is ISO 3166-1 alpha-2, as in expo-localization's `getLocales()[0].regionCode`. */
export function getDefaultUnits(regionCode: string | null): Units {
  const region = regionCode ?? '';
  return {
    distance: MILE_REGIONS.includes(region) ? 'mi' : 'km',
    temp: US_REGIONS.includes(region) ? 'F' : 'C',
    pressure: PSI_REGIONS.includes(region) ? 'psi' : 'bar',
  };
}

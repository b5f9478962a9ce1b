import type { TFunction } from 'i18next';

import { convertFromBar, convertFromCelsius, convertFromKm, convertFromWhPerKm, type Units } from './units';

/** A formatted measurement. `<Value>` styles `value` and `unit` separately; sentences use `text`. */
export interface Quantity {
  value: string;
  unit: string;
  /** The minutes of "3 h 12 min". */
  remainder?: { value: string; unit: string };
  text: string;
  isMissing: boolean;
}

export const MISSING_QUANTITY: Quantity = { value: '—', unit: '', text: '—', isMissing: true };

type Measurement = number | null | undefined;
/** The API serializes decimals as strings. */
type Amount = Measurement | string;
type FormatMeasurement = (metricValue: Measurement, fractionDigits?: number) => Quantity;

/** Every argument is metric. Null and undefined give `MISSING_QUANTITY`. */
export interface QuantityFormatters {
  unitLabels: Record<'distance' | 'speed' | 'efficiency' | 'temperature' | 'pressure' | 'energy' | 'power', string>;
  formatNumber(value: number, fractionDigits?: number): string;
  formatDistance: FormatMeasurement;
  formatSpeed: FormatMeasurement;
  formatEfficiency: FormatMeasurement;
  formatTemperature: FormatMeasurement;
  formatPressure: FormatMeasurement;
  formatEnergy: FormatMeasurement;
  formatPower: FormatMeasurement;
  formatPercent: FormatMeasurement;
  formatDuration(seconds: Measurement): Quantity;
  formatMoney(amount: Amount, currency: string | null | undefined): Quantity;
  /** A price per kWh keeps up to four decimals: €0.2875. */
  formatPrice(amount: Amount, currency: string | null | undefined): Quantity;
}

const MAX_PRICE_FRACTION_DIGITS = 4;

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = locale + JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, format);
  return format;
}

/** Intl would print a small negative value as "-0.0". */
function formatWithoutNegativeZero(format: Intl.NumberFormat, value: number): string {
  const isRoundedToZero = format.format(Math.abs(value)) === format.format(0);
  return format.format(isRoundedToZero ? 0 : value);
}

function createQuantity(value: string, unit: string, separator = ' '): Quantity {
  return { value, unit, text: unit ? `${value}${separator}${unit}` : value, isMissing: false };
}

/** 24.6, but 1,684. */
function getDefaultFractionDigits(value: number): number {
  return Math.abs(value) < 999.95 ? 1 : 0;
}

export function createQuantityFormatters(units: Units, locale: string, t: TFunction): QuantityFormatters {
  const unitLabels = {
    distance: t(`units.${units.distance}`),
    speed: t(units.distance === 'km' ? 'units.kmh' : 'units.mph'),
    efficiency: t(units.distance === 'km' ? 'units.whPerKm' : 'units.whPerMi'),
    temperature: t(`units.${units.temp}`),
    pressure: t(`units.${units.pressure}`),
    energy: t('units.kwh'),
    power: t('units.kw'),
  };

  function formatNumber(value: number, fractionDigits = 0): string {
    const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
    return formatWithoutNegativeZero(getNumberFormat(locale, options), value);
  }

  function createFormatter(
    unit: string,
    options: { convert?: (metricValue: number) => number; digits?: number; separator?: string } = {},
  ): FormatMeasurement {
    return (metricValue, fractionDigits = options.digits) => {
      if (metricValue == null) return MISSING_QUANTITY;
      const value = options.convert?.(metricValue) ?? metricValue;
      const text = formatNumber(value, fractionDigits ?? getDefaultFractionDigits(value));
      return createQuantity(text, unit, options.separator);
    };
  }

  function formatDuration(seconds: Measurement): Quantity {
    if (seconds == null) return MISSING_QUANTITY;
    if (Math.round(seconds) < 60) return createQuantity(formatNumber(seconds), t('units.second'));
    const minutes = Math.round(seconds / 60);
    if (minutes < 60) return createQuantity(String(minutes), t('units.minute'));
    const hours = createQuantity(formatNumber(Math.floor(minutes / 60)), t('units.hour'));
    const remainder = createQuantity(String(minutes % 60).padStart(2, '0'), t('units.minute'));
    return minutes % 60 === 0 ? hours : { ...hours, remainder, text: `${hours.text} ${remainder.text}` };
  }

  function formatCurrency(amount: Amount, currency: string | null | undefined, maxDigits?: number): Quantity {
    if (amount == null || !currency) return MISSING_QUANTITY;
    const format = getNumberFormat(locale, { style: 'currency', currency, maximumFractionDigits: maxDigits });
    return createQuantity(formatWithoutNegativeZero(format, Number(amount)), '');
  }

  const convertDistance = (distanceKm: number): number => convertFromKm(distanceKm, units.distance);

  return {
    unitLabels,
    formatNumber,
    formatDistance: createFormatter(unitLabels.distance, { convert: convertDistance }),
    formatSpeed: createFormatter(unitLabels.speed, { convert: convertDistance, digits: 0 }),
    formatEfficiency: createFormatter(unitLabels.efficiency, {
      convert: (whPerKm) => convertFromWhPerKm(whPerKm, units.distance),
      digits: 0,
    }),
    formatTemperature: createFormatter(unitLabels.temperature, {
      convert: (temperatureC) => convertFromCelsius(temperatureC, units.temp),
      digits: 0,
    }),
    formatPressure: createFormatter(unitLabels.pressure, {
      convert: (pressureBar) => convertFromBar(pressureBar, units.pressure),
      digits: units.pressure === 'bar' ? 1 : 0,
    }),
    formatEnergy: createFormatter(unitLabels.energy),
    formatPower: createFormatter(unitLabels.power),
    formatPercent: createFormatter(t('units.percent'), { digits: 0, separator: '' }),
    formatDuration,
    formatMoney: (amount, currency) => formatCurrency(amount, currency),
    formatPrice: (amount, currency) => formatCurrency(amount, currency, MAX_PRICE_FRACTION_DIGITS),
  };
}

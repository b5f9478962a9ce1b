import fc from 'fast-check';

import { i18n } from '@/i18n';

import { createQuantityFormatters } from './quantityFormatters';
import { METRIC_UNITS } from './units';

const metric = createQuantityFormatters(METRIC_UNITS, 'en-GB', i18n.t);
const imperial = createQuantityFormatters({ distance: 'mi', temp: 'F', pressure: 'psi' }, 'en-US', i18n.t);

test.each([
  ['formatDistance', 24.6, '24.6 km', '15.3 mi'],
  ['formatDistance', 1684.2, '1,684 km', '1,047 mi'],
  ['formatSpeed', 112, '112 km/h', '70 mph'],
  ['formatEfficiency', 171, '171 Wh/km', '275 Wh/mi'],
  ['formatTemperature', 14, '14 °C', '57 °F'],
  ['formatPressure', 2.9, '2.9 bar', '42 psi'],
  ['formatEnergy', -0.42, '-0.4 kWh', '-0.4 kWh'],
  ['formatPower', 11, '11.0 kW', '11.0 kW'],
  ['formatPercent', 49.6, '50%', '50%'],
] as const)('%s(%d) is %s or %s', (name, value, expectedMetric, expectedImperial) => {
  expect(metric[name](value).text).toBe(expectedMetric);
  expect(imperial[name](value).text).toBe(expectedImperial);
});

test('an unknown value is missing, and zero is not', () => {
  expect(metric.formatDistance(null)).toMatchObject({ text: '—', isMissing: true });
  expect(metric.formatMoney(null, 'EUR').isMissing).toBe(true);
  expect(metric.formatDistance(0)).toMatchObject({ text: '0.0 km', isMissing: false });
});

test('a value that rounds to zero has no minus sign', () => {
  expect(metric.formatTemperature(-0.2).text).toBe('0 °C');
  expect(metric.formatMoney(-0.001, 'EUR').text).toBe('€0.00');
});

test('money has the decimals of its currency, and a price keeps up to four', () => {
  expect(metric.formatMoney('3', 'EUR').text).toBe('€3.00');
  expect(imperial.formatMoney(1250, 'JPY').text).toBe('¥1,250');
  expect(metric.formatPrice(0.2, 'EUR').text).toBe('€0.20');
  expect(metric.formatPrice('0.2875', 'EUR').text).toBe('€0.2875');
});

test('numbers follow the locale', () => {
  expect(createQuantityFormatters(METRIC_UNITS, 'de-DE', i18n.t).formatDistance(24.6).text).toBe('24,6 km');
});

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [3480, '58 min'],
  [3590, '1 h'],
  [3960, '1 h 06 min'],
])('%d seconds is %s', (seconds, expectedText) => {
  expect(metric.formatDuration(seconds).text).toBe(expectedText);
});

test('a duration is within half a minute of its input', () => {
  fc.assert(
    fc.property(fc.integer({ min: 60, max: 3_000_000 }), (seconds) => {
      const { text } = metric.formatDuration(seconds);

      const hours = Number(/(\d+) h/.exec(text)?.[1] ?? 0);
      const minutes = Number(/(\d+) min/.exec(text)?.[1] ?? 0);
      expect(minutes).toBeLessThan(60);
      expect(Math.abs(hours * 3600 + minutes * 60 - seconds)).toBeLessThanOrEqual(30);
    }),
    { seed: 1 },
  );
});

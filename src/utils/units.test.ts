import fc from 'fast-check';

import {
  convertFromBar,
  convertFromCelsius,
  convertFromKm,
  convertFromWhPerKm,
  convertToBar,
  convertToKm,
  getDefaultUnits,
} from './units';

const SEEDED = { seed: 1 };
const measurements = fc.double({ min: 0.01, max: 1e6, noNaN: true });
const distanceUnits = fc.constantFrom('km' as const, 'mi' as const);

test('converts known reference values', () => {
  expect(convertFromKm(1.609344, 'mi')).toBe(1);
  expect(convertFromBar(2.9, 'psi')).toBeCloseTo(42.06, 2);
  expect(convertFromCelsius(100, 'F')).toBe(212);
  expect(convertFromCelsius(-40, 'F')).toBe(-40);
});

test('a distance survives a round trip', () => {
  fc.assert(
    fc.property(measurements, distanceUnits, (distanceKm, unit) => {
      expect(convertToKm(convertFromKm(distanceKm, unit), unit)).toBeCloseTo(distanceKm, 6);
    }),
    SEEDED,
  );
});

test('a pressure survives a round trip', () => {
  fc.assert(
    fc.property(measurements, (pressureBar) => {
      expect(convertToBar(convertFromBar(pressureBar, 'psi'), 'psi')).toBeCloseTo(pressureBar, 6);
    }),
    SEEDED,
  );
});

test('efficiency times distance is the same energy in either unit', () => {
  fc.assert(
    fc.property(measurements, measurements, distanceUnits, (whPerKm, distanceKm, unit) => {
      const energyWh = convertFromWhPerKm(whPerKm, unit) * convertFromKm(distanceKm, unit);

      expect(energyWh / (whPerKm * distanceKm)).toBeCloseTo(1, 9);
    }),
    SEEDED,
  );
});

test.each([
  ['US', { distance: 'mi', temp: 'F', pressure: 'psi' }],
  ['GB', { distance: 'mi', temp: 'C', pressure: 'psi' }],
  ['CA', { distance: 'km', temp: 'C', pressure: 'psi' }],
  ['DE', { distance: 'km', temp: 'C', pressure: 'bar' }],
  [null, { distance: 'km', temp: 'C', pressure: 'bar' }],
])('region %s gets its customary units', (regionCode, expectedUnits) => {
  expect(getDefaultUnits(regionCode)).toEqual(expectedUnits);
});

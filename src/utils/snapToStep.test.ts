import fc from 'fast-check';

import { snapToStep } from './snapToStep';

test('rounds to the step without floating-point noise', () => {
  expect(snapToStep(2.58, { min: 1.8, max: 3.2, step: 0.1 })).toBe(2.6);
});

test('never leaves the range', () => {
  fc.assert(
    fc.property(fc.double({ min: -1e4, max: 1e4, noNaN: true }), fc.constantFrom(undefined, 0.1, 7), (value, step) => {
      const snappedValue = snapToStep(value, { min: 5, max: 50, step });

      expect(snappedValue).toBeGreaterThanOrEqual(5);
      expect(snappedValue).toBeLessThanOrEqual(50);
    }),
    { seed: 1 },
  );
});

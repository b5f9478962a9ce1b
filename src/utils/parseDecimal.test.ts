import fc from 'fast-check';

import { parseDecimal } from './parseDecimal';

test.each([
  ['0,20', 0.2],
  [' 0.20 ', 0.2],
  [',5', 0.5],
  ['12,', 12],
  ['−0,05', -0.05],
  ['1 200', 1200],
])('parses %j', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', ' ', '-', '.', 'abc', '1e3', '0x10', '1,234.5', '1.2.3', 'Infinity'])('rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('reads any price with either decimal separator', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e8, max: 1e8 }), fc.constantFrom('.', ','), (scaledPrice, separator) => {
      const price = scaledPrice / 10_000;

      expect(parseDecimal(price.toFixed(4).replace('.', separator))).toBe(price);
    }),
    { seed: 1 },
  );
});

import fc from 'fast-check';

import { computeTicks, layoutLabels } from './axes';

describe('computeTicks', () => {
  test.each([
    [[0, 112], 2, [0, 60, 120]],
    [[0, 10.7], 2, [0, 6, 12]],
    [[0, 0], 2, [0, 1, 2]],
    [[0, -0.4, 10.7], 3, [-6, 0, 6, 12]],
    [[68.2, 76.4], 3, [68, 72, 76, 80]],
  ])('rounds %j to %i intervals', (values, intervalCount, expectedTicks) => {
    expect(computeTicks(values, intervalCount)).toEqual(expectedTicks);
  });

  test('covers every value with the requested number of intervals', () => {
    const value = fc.integer({ min: -1e7, max: 1e7 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(fc.array(value, { minLength: 1 }), fc.integer({ min: 2, max: 4 }), (values, intervalCount) => {
        const ticks = computeTicks(values, intervalCount);

        expect(ticks).toHaveLength(intervalCount + 1);
        expect(Math.min(...ticks)).toBeLessThanOrEqual(Math.min(...values));
        expect(Math.max(...ticks)).toBeGreaterThanOrEqual(Math.max(...values));
      }),
      { seed: 1 },
    );
  });
});

describe('layoutLabels', () => {
  test('drops a label that would touch the last one', () => {
    const labels = [
      { text: '14:12', x: 0 },
      { text: '14:30', x: 100 },
      { text: '15:00', x: 260 },
      { text: '15:10', x: 300 },
    ];

    expect(layoutLabels(labels, 0, 300).map((label) => label.text)).toEqual(['14:12', '14:30', '15:10']);
  });
});

import { findCursorTarget } from './cursor';
import { getGapEndpoints, splitAtGaps } from './gaps';

const xValues = [0, 10, 100, 110];
const points = xValues.map((x) => ({ x }));
const gaps = [{ start: 10, end: 100 }];

test('a gap splits the points into two segments', () => {
  expect(splitAtGaps(points, gaps)).toEqual([points.slice(0, 2), points.slice(2)]);
});

test('a gap connects the points on both of its sides', () => {
  expect(getGapEndpoints(splitAtGaps(points, gaps))).toEqual([[{ x: 10 }, { x: 100 }]]);
});

test.each([
  [null, null],
  [-5, 0],
  [6, 1],
  [50, 'gap'],
  [100, 2],
  [500, 3],
])('the cursor at %s targets %s', (x, expectedTarget) => {
  expect(findCursorTarget(x, xValues, gaps)).toBe(expectedTarget);
});

import fc from 'fast-check';

import { computeBounds, createUniformPadding, fitProjection, projectPoint, unprojectPoint } from './mercator';

const geoPoint = fc.record({
  lat: fc.double({ min: -70, max: 70, noNaN: true }),
  lon: fc.double({ min: -179, max: 179, noNaN: true }),
});

test('a fitted projection keeps every point inside the padding', () => {
  fc.assert(
    fc.property(fc.array(geoPoint, { minLength: 1 }), (points) => {
      const projection = fitProjection(computeBounds(points, 50), 300, 200, createUniformPadding(20));

      for (const { x, y } of points.map((point) => projectPoint(point, projection))) {
        expect(Math.abs(x - 150)).toBeLessThanOrEqual(130);
        expect(Math.abs(y - 100)).toBeLessThanOrEqual(80);
      }
    }),
    { seed: 1 },
  );
});

test('unprojectPoint inverts projectPoint', () => {
  fc.assert(
    fc.property(geoPoint, (point) => {
      const projection = fitProjection(computeBounds([point], 150), 300, 200, createUniformPadding(0));

      const result = unprojectPoint(projectPoint(point, projection), projection);

      expect(result).toEqual({ lat: expect.closeTo(point.lat, 6), lon: expect.closeTo(point.lon, 6) });
    }),
    { seed: 1 },
  );
});

import { computeReplayPose } from './replayPose';

const points = [
  { time: 1000, lat: 48, lon: 11 },
  { time: 2000, lat: 48.5, lon: 11 },
  { time: 4000, lat: 48.5, lon: 12 },
];

test('interpolates between two points and heads toward the later one', () => {
  expect(computeReplayPose(points, 3000)).toEqual({ lat: 48.5, lon: 11.5, heading: 90, hasStarted: true });
});

test('stays at the ends of the route outside its time range', () => {
  expect(computeReplayPose(points, 0)).toMatchObject({ lat: 48, lon: 11 });
  expect(computeReplayPose(points, 9000)).toMatchObject({ lat: 48.5, lon: 12 });
});

test('stays at the only point of a route', () => {
  expect(computeReplayPose(points.slice(0, 1), 1500)).toMatchObject({ lat: 48, lon: 11 });
});

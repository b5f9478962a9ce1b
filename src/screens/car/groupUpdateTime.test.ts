import { getTimeBeforeNow } from '@dev/api/fixtures/snapshots';
import { TEST_NOW } from '@dev/api/fixtures/time';

import { getGroupUpdateTime } from './groupUpdateTime';

test.each([
  ['the oldest fresh time', [2, 9, 180], 9],
  ['the newest time when all are stale', [120, 180], 120],
])('a group shows %s', (_, agesInMinutes, expectedAge) => {
  const groupTime = getGroupUpdateTime([...agesInMinutes.map(getTimeBeforeNow), null], TEST_NOW);

  expect(groupTime?.toISOString()).toBe(getTimeBeforeNow(expectedAge));
});

test('a group with no reading has no time', () => {
  expect(getGroupUpdateTime([null, undefined], TEST_NOW)).toBeNull();
});

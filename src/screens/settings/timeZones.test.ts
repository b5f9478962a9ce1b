import { isTimeZoneSupported, listTimeZones, searchTimeZones } from './timeZones';

test.each([
  [' SAO paulo ', 'America/Sao_Paulo'],
  ['Zürich', 'Europe/Zurich'],
  ['norway', 'Europe/Oslo'],
  ['America/New_York', 'America/New_York'],
])('the search "%s" finds %s', (query, expectedName) => {
  expect(searchTimeZones(listTimeZones([]), query).map(({ name }) => name)).toContain(expectedName);
});

test('pinned zones come first and once, even when the list lacks them', () => {
  const names = listTimeZones(['UTC', 'Europe/Berlin', 'UTC']).map(({ name }) => name);

  expect(names.slice(0, 2)).toEqual(['UTC', 'Europe/Berlin']);
  expect(new Set(names).size).toBe(names.length);
});

test('only a zone that the device can format is supported', () => {
  expect(['Europe/Berlin', 'Europe/Atlantis'].map(isTimeZoneSupported)).toEqual([true, false]);
});

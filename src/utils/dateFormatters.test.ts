import { subSeconds } from 'date-fns';
import fc from 'fast-check';

import { i18n } from '@/i18n';

import { createDateFormatters } from './dateFormatters';
import { isStale } from './freshness';
import { getLocalDateTime } from './timeZone';

const NOW = new Date('2026-10-02T16:14:00Z');
const berlin = createDateFormatters({ timeZone: 'Europe/Berlin', isMonthFirst: false, uses24HourClock: true }, i18n.t);
const denver = createDateFormatters({ timeZone: 'America/Denver', isMonthFirst: true, uses24HourClock: false }, i18n.t);

test('an instant is shown in the time zone and conventions of the user', () => {
  expect(berlin.formatDateTime('2026-09-30T22:30:00Z')).toBe('Thu 1 Oct · 00:30');
  expect(denver.formatDateTime('2026-09-30T22:30:00Z')).toBe('Wed, Sep 30 · 4:30\u00a0PM');
});

test('an instant belongs to the month of its local date', () => {
  expect(berlin.getLocalMonth('2026-09-30T22:30:00Z')).toBe('2026-10');
  expect(denver.getLocalMonth('2026-09-30T22:30:00Z')).toBe('2026-09');
});

test('a time range follows a daylight-saving transition', () => {
  expect(berlin.formatTimeRange('2026-03-29T00:30:00Z', '2026-03-29T01:30:00Z')).toBe('01:30–03:30');
});

test('calendar dates, months and times of day are not shifted by the time zone', () => {
  expect(denver.formatCalendarDate('2026-10-01')).toBe('Oct 1, 2026');
  expect(denver.formatMonth('2026-10')).toBe('October 2026');
  expect(berlin.formatTimeOfDay('07:00:00')).toBe('07:00');
});

test.each([
  ['2026-10-01T22:10:00Z', 'today at 00:10'],
  ['2026-10-01T21:50:00Z', 'yesterday at 23:50'],
  ['2026-10-03T04:00:00Z', 'tomorrow at 06:00'],
  ['2026-09-28T10:00:00Z', '28 Sep at 12:00'],
])('%s is %s', (instant, expectedText) => {
  expect(berlin.formatRelativeTime(instant, NOW)).toBe(expectedText);
});

test.each([
  [-90, 'just now'],
  [59, 'just now'],
  [60, '1 min ago'],
  [3599, '59 min ago'],
  [7200, '2 h ago'],
  [47 * 3600, '47 h ago'],
  [48 * 3600, '2 days ago'],
])('an age of %d seconds is %s', (seconds, expectedText) => {
  expect(berlin.formatAge(subSeconds(NOW, seconds), NOW)).toBe(expectedText);
});

test('a value is stale from 15 minutes', () => {
  expect(isStale(subSeconds(NOW, 899), NOW)).toBe(false);
  expect(isStale(subSeconds(NOW, 900), NOW)).toBe(true);
});

test('the local time in a fixed-offset zone is the instant plus that offset', () => {
  const instants = fc.integer({ min: Date.UTC(2012, 0), max: Date.UTC(2050, 0) });
  fc.assert(
    fc.property(instants, (epochMs) => {
      const { date, time } = getLocalDateTime(epochMs, 'Asia/Kolkata');

      expect(`${date}T${time}`).toBe(new Date(epochMs + 5.5 * 3_600_000).toISOString().slice(0, 16));
    }),
    { seed: 1 },
  );
});

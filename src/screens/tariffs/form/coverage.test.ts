import fc from 'fast-check';

import { findSeasonConflicts, findWindowConflicts, toMonthDay, toTime, WHOLE_YEAR } from './coverage';
import { addSeason, addWindow, removeSeason } from './edits';
import type { SeasonValues, WindowValues } from './formValues';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

function buildWindow(start: string, end: string, days: WindowValues['days'] = 'all'): WindowValues {
  return { start, end, days, label: 'offpeak', price: '0.20' };
}

function buildSeason(from: string, to: string): SeasonValues {
  return { name: '', from, to, windows: [buildWindow('00:00', '00:00')] };
}

/** Consecutive [start, end) pairs that cover a circle of `slotCount` slots exactly once. */
function generatePartitions(slotCount: number) {
  return fc
    .uniqueArray(fc.nat(slotCount - 1), { minLength: 1, maxLength: 6 })
    .map((starts) => starts.sort((first, second) => first - second))
    .map((starts) => starts.map((start, index) => [start, starts[(index + 1) % starts.length]!] as const));
}

const windowPartitions = generatePartitions(1440).map((ranges) =>
  ranges.map(([start, end]) => buildWindow(toTime(start), toTime(end))),
);

describe('windows', () => {
  test('any partition of the day has no conflict, also after a window is added', () => {
    fc.assert(
      fc.property(windowPartitions, (windows) => {
        expect(findWindowConflicts(windows)).toEqual([]);
        expect(findWindowConflicts(addWindow(windows))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('removing a window from a partition leaves exactly its time uncovered', () => {
    fc.assert(
      fc.property(windowPartitions, (windows) => {
        fc.pre(windows.length > 1);
        const { start, end } = windows.at(-1)!;

        expect(findWindowConflicts(windows.slice(0, -1))).toEqual([{ start, end, days: 'all', indexes: [] }]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an overlap across midnight is reported once', () => {
    const conflicts = findWindowConflicts([buildWindow('00:00', '00:00'), buildWindow('23:00', '01:00')]);

    expect(conflicts).toEqual([{ start: '23:00', end: '01:00', days: 'all', indexes: [0, 1] }]);
  });

  test('a new window takes the weekends that weekday windows leave uncovered', () => {
    const windows = addWindow([buildWindow('07:00', '23:00', 'weekdays'), buildWindow('23:00', '07:00', 'weekdays')]);

    expect(windows[2]).toMatchObject({ start: '00:00', end: '00:00', days: 'weekends' });
  });
});

describe('seasons', () => {
  test('any partition of the year has no conflict, also after a season is added', () => {
    fc.assert(
      fc.property(generatePartitions(366), (ranges) => {
        const seasons = ranges.map(([start, end]) => buildSeason(toMonthDay(start), toMonthDay(end + 365)));

        expect(findSeasonConflicts(seasons)).toEqual([]);
        expect(findSeasonConflicts(addSeason(seasons, ['Summer', 'Winter']))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a season that ends on 28 February covers the leap day', () => {
    expect(findSeasonConflicts([buildSeason('11-01', '02-28'), buildSeason('03-01', '10-31')])).toEqual([]);
  });

  test('uncovered days across New Year are reported once', () => {
    expect(findSeasonConflicts([buildSeason('04-01', '09-30')])).toEqual([{ from: '10-01', to: '03-31', indexes: [] }]);
  });

  test('the last remaining season takes the whole year', () => {
    expect(removeSeason([buildSeason('04-01', '09-30'), buildSeason('10-01', '03-31')], 0)).toMatchObject([WHOLE_YEAR]);
  });
});

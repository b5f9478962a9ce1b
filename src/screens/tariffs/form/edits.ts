import { minutesInDay, minutesInHour } from 'date-fns/constants';

import {
  countSlots,
  DAYS_IN_LEAP_YEAR,
  findSeasonConflicts,
  findWindowConflicts,
  toDayIndex,
  toMinute,
  toMonthDay,
  toTime,
  WHOLE_YEAR,
} from './coverage';
import type { SeasonValues, WindowValues } from './formValues';

const APRIL_TO_SEPTEMBER = { from: '04-01', to: '09-30' };
const OCTOBER_TO_MARCH = { from: '10-01', to: '03-31' };

function countMinutes({ start, end }: WindowValues): number {
  return countSlots(toMinute(start), toMinute(end), minutesInDay);
}

function countDays({ from, to }: SeasonValues): number {
  return countSlots(toDayIndex(from), toDayIndex(to) + 1, DAYS_IN_LEAP_YEAR);
}

function findLongest<Item>(items: Item[], getLength: (item: Item) => number): Item {
  return items.reduce((longest, item) => (getLength(item) > getLength(longest) ? item : longest));
}

/** The new window comes last. It takes the first uncovered time, or else the second half of the longest window. */
export function addWindow(windows: WindowValues[]): WindowValues[] {
  const gap = findWindowConflicts(windows).find(({ indexes }) => indexes.length === 0);
  if (gap) return [...windows, { label: 'offpeak', days: gap.days, start: gap.start, end: gap.end, price: '' }];

  const longest = findLongest(windows, countMinutes);
  const halfMinutes = Math.floor(countMinutes(longest) / 2);
  const offsetMinutes = halfMinutes - (halfMinutes % minutesInHour) || halfMinutes;
  const boundary = toTime(toMinute(longest.start) + offsetMinutes);
  return [
    ...windows.map((window) => (window === longest ? { ...window, end: boundary } : window)),
    { ...longest, start: boundary },
  ];
}

/**
 * The new season comes last, with the windows of an existing one. It takes the first uncovered days, or else the
 * second half of the longest season. A whole year splits into `halfYearNames`: April to September, and the rest.
 */
export function addSeason(seasons: SeasonValues[], halfYearNames: [string, string]): SeasonValues[] {
  const longest = findLongest(seasons, countDays);
  const gap = findSeasonConflicts(seasons).find(({ indexes }) => indexes.length === 0);
  if (gap) return [...seasons, { ...longest, name: '', from: gap.from, to: gap.to }];
  if (seasons.length === 1) {
    return [
      { ...longest, name: halfYearNames[0], ...APRIL_TO_SEPTEMBER },
      { ...longest, name: halfYearNames[1], ...OCTOBER_TO_MARCH },
    ];
  }
  const boundary = toDayIndex(longest.from) + Math.ceil(countDays(longest) / 2);
  return [
    ...seasons.map((season) => (season === longest ? { ...season, to: toMonthDay(boundary - 1) } : season)),
    { ...longest, name: '', from: toMonthDay(boundary) },
  ];
}

/** The last remaining season takes the whole year. */
export function removeSeason(seasons: SeasonValues[], removedIndex: number): SeasonValues[] {
  const remaining = seasons.filter((_, index) => index !== removedIndex);
  return remaining.length === 1 ? remaining.map((season) => ({ ...season, name: '', ...WHOLE_YEAR })) : remaining;
}

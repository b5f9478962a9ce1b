import { addDays, format, getDayOfYear, parseISO } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { WindowDays } from '@/api/tariffs/api';

export interface DayRange {
  /** MM-DD, inclusive. */
  from: string;
  to: string;
}

export interface TimeRange {
  /** HH:mm. Equal times cover the whole day. */
  start: string;
  end: string;
  days: WindowDays;
}

/** The slots from `start` up to the exclusive `end`, and the indexes of the ranges that cover them. */
export interface Run {
  start: number;
  end: number;
  indexes: number[];
}

/** Several ranges cover it, or none when `indexes` is empty. */
export type Conflict<Range> = Range & { indexes: number[] };

export type DayType = Exclude<WindowDays, 'all'>;

export const WHOLE_YEAR: DayRange = { from: '01-01', to: '12-31' };
export const DAYS_IN_LEAP_YEAR = 366;

const LEAP_YEAR = 2028;

/** YYYY-MM-DD in a leap year, so that every MM-DD exists. */
export function toLeapYearDate(monthDay: string): string {
  return `${LEAP_YEAR}-${monthDay}`;
}

export function toDayIndex(monthDay: string): number {
  return getDayOfYear(parseISO(toLeapYearDate(monthDay))) - 1;
}

export function toMonthDay(dayIndex: number): string {
  return format(addDays(new Date(LEAP_YEAR, 0, 1), dayIndex % DAYS_IN_LEAP_YEAR), 'MM-dd');
}

export function toMinute(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3, 5));
}

export function toTime(minute: number): string {
  const parts = [Math.floor((minute % minutesInDay) / minutesInHour), minute % minutesInHour];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** The length of a range that can wrap. Equal ends span all of `slotCount`. */
export function countSlots(start: number, end: number, slotCount: number): number {
  return (end - start + slotCount) % slotCount || slotCount;
}

/** For each slot, the indexes of the ranges that cover it. A null range covers nothing. */
function buildCoverage(ranges: ([start: number, end: number] | null)[], slotCount: number): number[][] {
  const coverage = Array.from({ length: slotCount }, (): number[] => []);
  for (const [index, range] of ranges.entries()) {
    if (!range) continue;
    const [start, end] = range;
    const length = countSlots(start, end, slotCount);
    for (let offset = 0; offset < length; offset++) coverage[(start + offset) % slotCount]?.push(index);
  }
  return coverage;
}

export function buildMinuteCoverage(windows: TimeRange[], dayType: DayType): number[][] {
  return buildCoverage(
    windows.map(({ start, end, days }) =>
      days === 'all' || days === dayType ? [toMinute(start), toMinute(end)] : null,
    ),
    minutesInDay,
  );
}

function hasSameIndexes(first: number[], second: number[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

export function groupRuns(coverage: number[][]): Run[] {
  const runs: Run[] = [];
  coverage.forEach((indexes, slot) => {
    const lastRun = runs.at(-1);
    if (lastRun && hasSameIndexes(lastRun.indexes, indexes)) lastRun.end = slot + 1;
    else runs.push({ start: slot, end: slot + 1, indexes });
  });
  return runs;
}

/** `coverage` is circular, so a run across midnight or New Year is reported once. */
function findConflictingRuns(coverage: number[][]): Run[] {
  const runs = groupRuns(coverage);
  const [firstRun, ...laterRuns] = runs;
  const lastRun = laterRuns.at(-1);
  const isWrapping = firstRun && lastRun && hasSameIndexes(firstRun.indexes, lastRun.indexes);
  const circularRuns = isWrapping ? [...laterRuns.slice(0, -1), { ...lastRun, end: firstRun.end }] : runs;
  return circularRuns.filter((run) => run.indexes.length !== 1);
}

export function findWindowConflicts(windows: TimeRange[]): Conflict<TimeRange>[] {
  const weekdayRuns = findConflictingRuns(buildMinuteCoverage(windows, 'weekdays'));
  const weekendRuns = findConflictingRuns(buildMinuteCoverage(windows, 'weekends'));
  const includesRun = (runs: Run[], { start, end, indexes }: Run): boolean =>
    runs.some((run) => run.start === start && run.end === end && hasSameIndexes(run.indexes, indexes));
  const buildConflict = ({ start, end, indexes }: Run, days: WindowDays): Conflict<TimeRange> => ({
    start: toTime(start),
    end: toTime(end),
    days,
    indexes,
  });
  return [
    ...weekdayRuns.map((run) => buildConflict(run, includesRun(weekendRuns, run) ? 'all' : 'weekdays')),
    ...weekendRuns.filter((run) => !includesRun(weekdayRuns, run)).map((run) => buildConflict(run, 'weekends')),
  ];
}

/** "Until 28 February" means the end of February, unless another season starts on the leap day. */
export function extendToLeapDay<Season extends DayRange>(seasons: Season[]): Season[] {
  if (seasons.some((season) => season.from === '02-29')) return seasons;
  return seasons.map((season) => (season.to === '02-28' ? { ...season, to: '02-29' } : season));
}

export function findSeasonConflicts(seasons: DayRange[]): Conflict<DayRange>[] {
  const coverage = buildCoverage(
    extendToLeapDay(seasons).map(({ from, to }) => [toDayIndex(from), toDayIndex(to) + 1]),
    DAYS_IN_LEAP_YEAR,
  );
  return findConflictingRuns(coverage).map(({ start, end, indexes }) => ({
    from: toMonthDay(start),
    to: toMonthDay(end - 1),
    indexes,
  }));
}

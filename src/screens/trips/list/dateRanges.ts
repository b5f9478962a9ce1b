import { endOfMonth, endOfYear, format, parseISO, startOfMonth, startOfYear, subMonths } from 'date-fns';
import type { TFunction } from 'i18next';

import type { TripFilter } from '@/api/trips/api';
import type { Formatters } from '@/utils/formatters';

export type DateRange = Pick<TripFilter, 'from' | 'to'>;

export const DATE_PRESETS = ['all', 'thisMonth', 'lastMonth', 'thisYear'] as const;

function toDateRange(start: Date, end: Date): DateRange {
  return { from: format(start, 'yyyy-MM-dd'), to: format(end, 'yyyy-MM-dd') };
}

/** `today` is YYYY-MM-DD. */
export function getPresetRanges(today: string): Record<(typeof DATE_PRESETS)[number], DateRange> {
  const date = parseISO(today);
  const previousMonth = subMonths(date, 1);
  return {
    all: { from: undefined, to: undefined },
    thisMonth: toDateRange(startOfMonth(date), endOfMonth(date)),
    lastMonth: toDateRange(startOfMonth(previousMonth), endOfMonth(previousMonth)),
    thisYear: toDateRange(startOfYear(date), endOfYear(date)),
  };
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

/** The shortest name of `range`, or null when both ends are open. */
export function formatDateRange(range: DateRange, formatters: Formatters, t: TFunction<'trips'>): string | null {
  const { from, to } = range;
  const { formatCalendarDate, formatMonth } = formatters;
  if (!from) return to ? t('filter.until', { date: formatCalendarDate(to) }) : null;
  if (!to) return t('filter.since', { date: formatCalendarDate(from) });
  if (from === to) return formatCalendarDate(from);

  const year = from.slice(0, 4);
  const { thisMonth, thisYear } = getPresetRanges(from);
  if (isSameRange(range, thisMonth)) return formatMonth(from.slice(0, 7));
  if (isSameRange(range, thisYear)) return year;
  return `${formatCalendarDate(from, to.startsWith(year) ? 'short' : 'full')} – ${formatCalendarDate(to)}`;
}

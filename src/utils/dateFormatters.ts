import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { getAgeMs } from './freshness';
import { getLocalDateTime, type Instant } from './timeZone';

export interface DateFormatOptions {
  timeZone: string;
  isMonthFirst: boolean;
  uses24HourClock: boolean;
}

const DATE_PATTERNS = {
  /** 2 Oct */
  short: { dayFirst: 'd MMM', monthFirst: 'MMM d' },
  /** Fri 2 Oct */
  weekday: { dayFirst: 'EEE d MMM', monthFirst: 'EEE, MMM d' },
  /** 2 Oct 2026 */
  full: { dayFirst: 'd MMM yyyy', monthFirst: 'MMM d, yyyy' },
};

const MONTH_PATTERNS = { full: 'MMMM yyyy', long: 'MMMM', short: 'MMM', narrow: 'MMMMM' };

export type DateStyle = keyof typeof DATE_PATTERNS;
export type MonthStyle = keyof typeof MONTH_PATTERNS;

export interface DateFormatters {
  /** YYYY-MM-DD in the user's time zone. */
  getLocalDate(instant: Instant): string;
  /** YYYY-MM in the user's time zone. */
  getLocalMonth(instant: Instant): string;
  formatDate(instant: Instant, style?: DateStyle): string;
  /** `date` is YYYY-MM-DD; no time zone applies. */
  formatCalendarDate(date: string, style?: DateStyle): string;
  /** `month` is YYYY-MM. */
  formatMonth(month: string, style?: MonthStyle): string;
  formatTime(instant: Instant): string;
  /** `time` is HH:mm or HH:mm:ss; no time zone applies. */
  formatTimeOfDay(time: string): string;
  /** 14:12–15:10 */
  formatTimeRange(start: Instant, end: Instant): string;
  /** Fri 2 Oct · 17:38 */
  formatDateTime(instant: Instant): string;
  /** today at 17:52 */
  formatRelativeTime(instant: Instant, now: Date): string;
  /** 2 min ago */
  formatAge(instant: Instant, now: Date): string;
}

export function createDateFormatters(options: DateFormatOptions, t: TFunction): DateFormatters {
  const { timeZone, isMonthFirst, uses24HourClock } = options;

  const getLocalDate = (instant: Instant): string => getLocalDateTime(instant, timeZone).date;

  const formatCalendarDate = (date: string, style: DateStyle = 'full'): string =>
    format(parseISO(date), DATE_PATTERNS[style][isMonthFirst ? 'monthFirst' : 'dayFirst']);

  const formatDate = (instant: Instant, style: DateStyle = 'weekday'): string =>
    formatCalendarDate(getLocalDate(instant), style);

  const formatTimeOfDay = (time: string): string =>
    format(parseTimeOfDay(time), uses24HourClock ? 'HH:mm' : 'h:mm\u00a0a');

  const formatTime = (instant: Instant): string => formatTimeOfDay(getLocalDateTime(instant, timeZone).time);

  function formatRelativeTime(instant: Instant, now: Date): string {
    const dayCount = differenceInCalendarDays(parseISO(getLocalDate(now)), parseISO(getLocalDate(instant)));
    const time = formatTime(instant);
    if (dayCount === 0) return t('relativeTime.today', { time });
    if (dayCount === 1) return t('relativeTime.yesterday', { time });
    if (dayCount === -1) return t('relativeTime.tomorrow', { time });
    return t('relativeTime.other', { date: formatDate(instant, 'short'), time });
  }

  function formatAge(instant: Instant, now: Date): string {
    const ageMs = getAgeMs(instant, now);
    if (ageMs < millisecondsInMinute) return t('age.now');
    if (ageMs < millisecondsInHour) return t('age.minutes', { count: Math.floor(ageMs / millisecondsInMinute) });
    if (ageMs < 2 * millisecondsInDay) return t('age.hours', { count: Math.floor(ageMs / millisecondsInHour) });
    return t('age.days', { count: Math.floor(ageMs / millisecondsInDay) });
  }

  return {
    getLocalDate,
    getLocalMonth: (instant) => getLocalDate(instant).slice(0, 7),
    formatDate,
    formatCalendarDate,
    formatMonth: (month, style = 'full') => format(parseISO(month), MONTH_PATTERNS[style]),
    formatTime,
    formatTimeOfDay,
    formatTimeRange: (start, end) => `${formatTime(start)}–${formatTime(end)}`,
    formatDateTime: (instant) => `${formatDate(instant)} · ${formatTime(instant)}`,
    formatRelativeTime,
    formatAge,
  };
}

/** Places HH:mm on a day without a daylight-saving transition, so that the time exists in the device's zone. */
export function parseTimeOfDay(time: string): Date {
  return parseISO(`2001-01-10T${time}`);
}

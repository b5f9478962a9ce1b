import { addMonths, differenceInCalendarMonths, format, parseISO } from 'date-fns';

/** `month` and the result are YYYY-MM. */
export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function countMonthsBetween(earlierMonth: string, laterMonth: string): number {
  return differenceInCalendarMonths(parseISO(laterMonth), parseISO(earlierMonth));
}

export function getMonthYear(month: string): string {
  return month.slice(0, 4);
}

import { countMonthsBetween, shiftMonth } from '@/utils/months';

export const REPORT_MONTH_COUNT = 12;

/** Months are paged in windows of `size`, counted back from `currentMonth`. Returns the last month of `month`'s window. */
export function getWindowEnd(month: string, currentMonth: string, size: number): string {
  const windowIndex = Math.floor(countMonthsBetween(month, currentMonth) / size);
  return shiftMonth(currentMonth, -windowIndex * size);
}

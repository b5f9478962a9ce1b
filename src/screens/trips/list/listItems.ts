import type { TripMonth, TripPage, TripSummary } from '@/api/trips/api';

export type TripListItem =
  | { type: 'newestMonth' | 'month'; key: string; totals: TripMonth }
  | { type: 'trip'; key: string; trip: TripSummary; isFirst: boolean; isLast: boolean };

/** Flatten `pages` into one header per month followed by that month's trips. */
export function buildListItems(pages: TripPage[], getLocalMonth: (instant: string) => string): TripListItem[] {
  const items: TripListItem[] = [];
  let currentMonth: string | undefined;
  for (const page of pages) {
    for (const trip of page.items) {
      const month = getLocalMonth(trip.startAt);
      const totals = month === currentMonth ? undefined : page.months.find((entry) => entry.month === month);
      if (totals) {
        items.push({ type: items.length === 0 ? 'newestMonth' : 'month', key: month, totals });
        currentMonth = month;
      }
      const previousItem = items.at(-1);
      if (previousItem?.type === 'trip') previousItem.isLast = false;
      items.push({ type: 'trip', key: trip.id, trip, isFirst: previousItem?.type !== 'trip', isLast: true });
    }
  }
  return items;
}

/** A time zone lookup is slow on Hermes; without a cache, each new page would repeat it for all earlier ones. */
export function cacheMonthLookup(getLocalMonth: (instant: string) => string): (instant: string) => string {
  const monthsByInstant = new Map<string, string>();
  return (instant) => {
    const month = monthsByInstant.get(instant) ?? getLocalMonth(instant);
    monthsByInstant.set(instant, month);
    return month;
  };
}

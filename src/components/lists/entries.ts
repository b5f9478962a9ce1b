export interface DatedItem {
  id: string;
  startAt: string;
}

export interface MonthPage<Item extends DatedItem, Totals extends { month: string }> {
  /** Newest first. */
  items: Item[];
  months: Totals[];
}

export type ListEntry<Item, Totals> =
  | { type: 'newestMonth' | 'month'; key: string; pageIndex: number; totals: Totals }
  | { type: 'row'; key: string; pageIndex: number; item: Item; isFirst: boolean; isLast: boolean };

/** Flatten `pages` into one header per month followed by that month's items. */
export function buildListEntries<Item extends DatedItem, Totals extends { month: string }>(
  pages: MonthPage<Item, Totals>[],
  getLocalMonth: (instant: string) => string,
): ListEntry<Item, Totals>[] {
  const entries: ListEntry<Item, Totals>[] = [];
  let currentMonth: string | undefined;
  for (const [pageIndex, page] of pages.entries()) {
    for (const item of page.items) {
      const month = getLocalMonth(item.startAt);
      const totals = month === currentMonth ? undefined : page.months.find((entry) => entry.month === month);
      if (totals) {
        entries.push({ type: entries.length === 0 ? 'newestMonth' : 'month', key: month, pageIndex, totals });
        currentMonth = month;
      }
      const previousEntry = entries.at(-1);
      if (previousEntry?.type === 'row') previousEntry.isLast = false;
      const isFirst = previousEntry?.type !== 'row';
      entries.push({ type: 'row', key: item.id, pageIndex, item, isFirst, isLast: true });
    }
  }
  return entries;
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

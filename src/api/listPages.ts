export interface ListPage {
  /** Newest first. */
  items: { id: string; startAt: string }[];
  months: { month: string }[];
  nextCursor: string | null;
  /** The list's revision when the page was requested. The page is stale unless the first page has the same. */
  revision?: number;
}

/** Null for the first page. */
export function getPageCursor(pages: ListPage[], index: number): string | null {
  return pages[index - 1]?.nextCursor ?? null;
}

/** Returns -1 when the page at `cursor` is not loaded. */
export function findPageIndex(pages: ListPage[], cursor: string | null): number {
  return pages.findIndex((_, index) => getPageCursor(pages, index) === cursor);
}

export function isPageStale(pages: ListPage[], index: number): boolean {
  return index < pages.length && pages[index]?.revision !== pages[0]?.revision;
}

/** An added or deleted item moves the end of `page`. The page after it then starts there, and is stale. */
export function replacePage<Page extends ListPage>(pages: Page[], index: number, page: Page): Page[] {
  const hasSameEnd = page.nextCursor === pages[index]?.nextCursor;
  const olderPages = hasSameEnd ? pages.slice(index + 1) : alignPagesAfter(page, pages.slice(index));
  return [...pages.slice(0, index), page, ...olderPages];
}

/** Returns the part of `loadedPages` that is older than `page`. */
function alignPagesAfter<Page extends ListPage>(page: Page, loadedPages: Page[]): Page[] {
  const lastItem = page.items.at(-1);
  if (!lastItem || page.nextCursor === null) return [];
  const isOlder = (item: ListPage['items'][number]): boolean =>
    Date.parse(item.startAt) <= Date.parse(lastItem.startAt) && !page.items.some(({ id }) => id === item.id);
  const startIndex = loadedPages.findIndex(({ items }) => items.some(isOlder));
  if (startIndex === -1) return [];

  // The rest of the replaced page joins its successor, since a refetch drops any pages beyond the previous count.
  const endIndex = Math.max(startIndex + 1, 2);
  const joinedPage = loadedPages.slice(startIndex, endIndex).reduce(joinPages);
  return [
    { ...joinedPage, items: joinedPage.items.filter(isOlder), revision: undefined },
    ...loadedPages.slice(endIndex),
  ];
}

function joinPages<Page extends ListPage>(newerPage: Page, olderPage: Page): Page {
  return {
    ...olderPage,
    items: [...newerPage.items, ...olderPage.items],
    months: [...newerPage.months, ...olderPage.months],
  };
}

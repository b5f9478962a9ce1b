import fc from 'fast-check';

import { getPageCursor, isPageStale, replacePage, type ListPage } from './listPages';

const PAGE_SIZE = 3;

/** The server's page of the items that start at `times`. An item's id and cursor are its time. */
function buildPage(times: number[], cursor: string | null, revision: number): ListPage {
  const olderTimes = times.filter((time) => time < Number(cursor ?? Infinity)).sort((first, second) => second - first);
  const items = olderTimes.slice(0, PAGE_SIZE).map((time) => ({ id: `${time}`, startAt: new Date(time).toJSON() }));
  const nextCursor = olderTimes.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null;
  return { items, months: [], nextCursor, revision };
}

function appendRemainingPages(loadedPages: ListPage[], times: number[], revision: number): ListPage[] {
  const pages = [...loadedPages];
  while (pages.at(-1)?.nextCursor !== null) pages.push(buildPage(times, getPageCursor(pages, pages.length), revision));
  return pages;
}

function reloadPage(pages: ListPage[], index: number, times: number[]): ListPage[] {
  return replacePage(pages, index, buildPage(times, getPageCursor(pages, index), 2));
}

const getTimes = (pages: ListPage[]) => pages.flatMap((page) => page.items.map(({ id }) => Number(id)));

const timesArbitrary = fc.uniqueArray(fc.nat(40), { maxLength: 30, size: 'max' });

/** The loaded items, the server's items since, and the pages that are reloaded after the first. */
function checkAfterReloads(check: (pages: ListPage[], serverTimes: number[]) => void): void {
  const property = fc.property(timesArbitrary, timesArbitrary, fc.array(fc.nat(9)), (oldTimes, newTimes, indexes) => {
    const pages = [0, ...indexes].reduce(
      (loadedPages, index) => (index < loadedPages.length ? reloadPage(loadedPages, index, newTimes) : loadedPages),
      appendRemainingPages([], oldTimes, 1),
    );
    check(pages, newTimes);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
}

test('reloading pages in any order keeps the items unique and newest first', () => {
  checkAfterReloads((pages) => {
    const times = getTimes(pages);

    expect(times).toEqual([...new Set(times)].sort((first, second) => second - first));
  });
});

test('reloading the stale pages gives the server’s list, whatever was added or deleted', () => {
  checkAfterReloads((loadedPages, serverTimes) => {
    let pages = loadedPages;
    for (let index = 0; index < pages.length; index++) {
      if (isPageStale(pages, index)) pages = reloadPage(pages, index, serverTimes);
    }

    const expectedTimes = [...serverTimes].sort((first, second) => second - first);
    expect(getTimes(appendRemainingPages(pages, serverTimes, 2))).toEqual(expectedTimes);
  });
});

test('an added item moves the last item of its page to the next page', () => {
  const pages = appendRemainingPages([], [9, 8, 7, 6, 5, 4, 3], 1);

  const reloadedPages = reloadPage(pages, 0, [10, 9, 8, 7, 6, 5, 4, 3]);

  expect(reloadedPages.map((page) => getTimes([page]))).toEqual([[10, 9, 8], [7, 6, 5, 4], [3]]);
});

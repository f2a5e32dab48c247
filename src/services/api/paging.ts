import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { Page } from './types';

/** The `infiniteQueryOptions` of a list whose page parameter is the API's `page` number. */
export const pageNumberOptions = {
  initialPageParam: 1,
  getNextPageParam: (
    lastPage: Page<unknown>,
    _allPages: unknown,
    lastPageNumber: number,
  ): number | undefined =>
    lastPage.next === null ? undefined : lastPageNumber + 1,
};

/** Joins the pages. An item that moved to the next page between two requests appears once. */
export function flattenPages<Item extends { id: string }>({
  pages,
}: InfiniteData<Page<Item>, number>): Item[] {
  const items = pages.flatMap(page => page.results);
  return [...new Map(items.map(item => [item.id, item])).values()];
}

import type { InfiniteData } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { flattenPages } from './paging';
import type { Page } from './types';

/** The items of an infinite query's current argument. Null until its first page has arrived. */
export function usePagedItems<Item extends { id: string }>({
  currentData,
}: {
  currentData?: InfiniteData<Page<Item>, number>;
}): Item[] | null {
  return useMemo(
    () => (currentData ? flattenPages(currentData) : null),
    [currentData],
  );
}

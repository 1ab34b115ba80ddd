import type { InfiniteData } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { type Cursor, type CursorPage, getPageItems, useLoadMore } from '@/api';

import type { QueryResult } from '../feedback/QueryState';

type Pages<Item> = InfiniteData<CursorPage<Item>, Cursor>;

interface PagedQuery<Item> extends QueryResult<Pages<Item>> {
  currentData?: Pages<Item>;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** The props of a QueryList. */
export interface PagedList<Item> {
  query: QueryResult;
  data: Item[];
  isLoadingMore: boolean;
  onEndReached: () => void;
  keyExtractor: (item: Item) => string;
}

export function usePagedList<Item extends { id: string }>(
  query: PagedQuery<Item>,
): PagedList<Item> {
  // While a new filter loads, the previous rows stay on screen, but not a previous empty state.
  const keepsPreviousRows = !query.error && query.data?.pages[0].items.length !== 0;
  const pages = keepsPreviousRows ? query.data : query.currentData;
  return {
    query: { ...query, data: pages },
    data: useMemo(() => (pages ? getPageItems(pages) : []), [pages]),
    isLoadingMore: query.isFetchingNextPage,
    onEndReached: useLoadMore(query),
    keyExtractor: (item) => item.id,
  };
}

import type { FetchArgs, InfiniteData } from '@reduxjs/toolkit/query';

/** The page parameter of a cursor query; null requests the first page. */
export type Cursor = string | null;

export interface CursorPage<Item> {
  items: Item[];
  nextCursor?: Cursor;
}

interface CursorQueryOptions {
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam(lastPage: CursorPage<unknown>): Cursor | undefined;
  };
  query(input: { queryArg: object | void; pageParam: Cursor }): FetchArgs;
}

/** Returns `build.infiniteQuery` options for `url`. The query argument is the query string. */
export function createCursorQueryOptions(url: string): CursorQueryOptions {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { ...queryArg, cursor: pageParam ?? undefined },
    }),
  };
}

export function getPageItems<Item>(data: InfiniteData<CursorPage<Item>, Cursor>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** An `updateQueryData` recipe. An infinite query refetches each of its cached pages in turn. */
export function dropLaterPages({ pages, pageParams }: InfiniteData<unknown, Cursor>): void {
  pages.splice(1);
  pageParams.splice(1);
}

import { useEffect, useRef } from 'react';

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

/**
 * Returns a list's `onEndReached` handler. A list reports its end only once, and RTK Query ignores
 * `fetchNextPage` during a refetch, so a request made then is repeated afterwards.
 */
export function useLoadMore(query: PagedQuery): () => void {
  const isDeferred = useRef(false);

  function loadMore(): void {
    isDeferred.current = query.isFetching && !query.isFetchingNextPage;
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  useEffect(() => {
    if (isDeferred.current && !query.isFetching) loadMore();
  });
  return loadMore;
}

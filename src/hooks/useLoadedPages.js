import { useMemo } from 'react';

/**
 * The rows of a paged query as one list, and a way to ask for the next page.
 * @template Row
 * @param {{ data?: { pages: Row[][] }, hasNextPage: boolean, isFetching: boolean, fetchNextPage: () => unknown }} query
 */
export function useLoadedPages(query) {
  const pages = query.data?.pages;
  const rows = useMemo(() => pages?.flat(), [pages]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };
  return { rows, loadMore };
}

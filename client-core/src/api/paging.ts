/** The `infiniteQueryOptions` of a route that takes `cursor` and returns `nextCursor`. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

/**
 * For a list's `onEndReached`. Does nothing after a failure, because the footer's
 * resize raises the event again, which would repeat the request without end.
 */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
}

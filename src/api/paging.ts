/** Spread into `infiniteQueryOptions` for any `{items, nextCursor}` route. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: {nextCursor: string | null}) => page.nextCursor ?? undefined,
};

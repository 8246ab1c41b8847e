import { api, type ShiftPage } from '@crewlight/client-core/api/generated-api';

/** The generated endpoint reads one page; this one accumulates them. */
export const { useListShiftPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listShiftPages: build.infiniteQuery<ShiftPage, undefined, string | null>({
      query: ({ pageParam }) => ({
        url: '/shifts',
        params: { cursor: pageParam ?? undefined },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      providesTags: ['Shifts'],
    }),
  }),
});

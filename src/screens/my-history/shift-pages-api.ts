import { api, type ShiftPage } from '@crewlight/client-core/api/generated-api';
import { CURSOR_PAGING_OPTIONS } from '@crewlight/client-core/api/paging';

/** The generated endpoint reads one page; this one accumulates them. */
export const { useListShiftPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listShiftPages: build.infiniteQuery<ShiftPage, undefined, string | null>({
      query: ({ pageParam }) => ({
        url: '/shifts',
        params: { cursor: pageParam ?? undefined },
      }),
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      providesTags: ['Shifts'],
    }),
  }),
});

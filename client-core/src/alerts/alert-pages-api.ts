import {
  api,
  type AlertPage,
  type ListAlertsApiArg,
} from '../api/generated-api';
import { CURSOR_PAGING_OPTIONS } from '../api/paging';

export type AlertFilter = NonNullable<ListAlertsApiArg['filter']>;

export const ALERT_FILTERS: AlertFilter[] = ['all', 'unread'];

/** The generated endpoint reads one page; this accumulates them. */
export const { useListAlertPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listAlertPages: build.infiniteQuery<AlertPage, AlertFilter, string | null>({
      query: ({ queryArg: filter, pageParam }) => ({
        url: '/alerts',
        params: { filter, cursor: pageParam ?? undefined },
      }),
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      providesTags: ['Alerts'],
    }),
  }),
});

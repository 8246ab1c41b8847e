import {
  api,
  type AuditEventPage,
  type ListAuditEventsApiArg,
} from '../api/generated-api';
import { CURSOR_PAGING_OPTIONS } from '../api/paging';

export type AuditCategory =
  NonNullable<ListAuditEventsApiArg['category']> | 'all';

export const AUDIT_CATEGORIES: AuditCategory[] = [
  'all',
  'locationView',
  'administration',
];

/** The generated endpoints read one page; these accumulate them. */
export const {
  useListAuditPagesInfiniteQuery,
  useListAccessPagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listAuditPages: build.infiniteQuery<
      AuditEventPage,
      AuditCategory,
      string | null
    >({
      query: ({ queryArg: category, pageParam }) => ({
        url: '/audit-events',
        params: {
          category: category === 'all' ? undefined : category,
          cursor: pageParam ?? undefined,
        },
      }),
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      providesTags: ['Audit'],
    }),
    listAccessPages: build.infiniteQuery<
      AuditEventPage,
      undefined,
      string | null
    >({
      query: ({ pageParam }) => ({
        url: '/privacy/access-events',
        params: { cursor: pageParam ?? undefined },
      }),
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      providesTags: ['Audit'],
    }),
  }),
});

import { api, type ListTasksApiArg, type TaskPage } from '../api/generated-api';
import { CURSOR_PAGING_OPTIONS } from '../api/paging';

export type TaskListOptions = Omit<ListTasksApiArg, 'cursor'>;

/** Narrower than the `Tasks` tag, which also refetches every single task. */
export const TASK_LIST_TAG = { type: 'Tasks', id: 'list' } as const;

/** The generator has no infinite queries, so this one wraps `GET /tasks`. */
export const taskPagesApi = api.injectEndpoints({
  endpoints: build => ({
    listTaskPages: build.infiniteQuery<
      TaskPage,
      TaskListOptions,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      query: ({ queryArg, pageParam }) => ({
        url: '/tasks',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: [TASK_LIST_TAG],
    }),
  }),
});

export const { useListTaskPagesInfiniteQuery } = taskPagesApi;

import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ServerConnection } from '../store/server-connection';
import { toApiFailure, type ApiFailure } from './api-failure';
import type { HttpRequest } from './http-client';

const sendQuery: BaseQueryFn<HttpRequest, unknown, ApiFailure> = async (
  request,
  { extra, signal },
) => {
  const { httpClient } = extra as ServerConnection;
  try {
    return { data: await httpClient.sendRequest({ ...request, signal }) };
  } catch (error) {
    return { error: toApiFailure(error) };
  }
};

/** generated-api.ts injects one endpoint per route. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  endpoints: () => ({}),
});

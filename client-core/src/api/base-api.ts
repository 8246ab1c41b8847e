import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ServerConnection } from '../store/server-connection';
import { toApiFailure, type ApiFailure } from './api-failure';
import type { HttpRequest } from './http-client';

/** A response outlives its screen, so that the screen can open again offline. */
const UNUSED_RESPONSE_LIFETIME_S = 60 * 60;
/** A screen that opens with an older response shows it and refetches. */
const FRESH_RESPONSE_LIFETIME_S = 30;

export type BaseQuery = BaseQueryFn<HttpRequest, unknown, ApiFailure>;

const sendQuery: BaseQuery = async (request, { extra, signal }) => {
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
  keepUnusedDataFor: UNUSED_RESPONSE_LIFETIME_S,
  refetchOnMountOrArgChange: FRESH_RESPONSE_LIFETIME_S,
  endpoints: () => ({}),
});

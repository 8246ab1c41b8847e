import type { SkipToken, TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import type { BaseQuery } from '../api/base-api';
import { useIsScreenVisible } from '../hooks/screen-visibility';

interface QueryEndpoint<Argument, Data> {
  Types: { QueryArg: Argument; ResultType: Data };
  useQuery: NoInfer<TypedUseQuery<Data, Argument, BaseQuery>>;
}

/**
 * For a request that the server logs as a view of an employee. Sends it each time
 * the screen becomes visible, and never while the screen is hidden.
 */
export function useLoggedQuery<Argument, Data>(
  endpoint: QueryEndpoint<Argument, Data>,
  argument: NoInfer<Argument> | SkipToken,
  pollingIntervalMs = 0,
) {
  const query = endpoint.useQuery(argument, {
    skip: !useIsScreenVisible(),
    refetchOnMountOrArgChange: true,
    pollingInterval: pollingIntervalMs,
  });

  // A skipped query has no currentData, which would reset the screen's scroll and playback positions.
  const key = JSON.stringify(argument);
  const [lastResponse, setLastResponse] = useState<{
    key: string;
    data: Data;
  }>();
  if (
    query.currentData !== undefined &&
    query.currentData !== lastResponse?.data
  ) {
    setLastResponse({ key, data: query.currentData });
  }
  const retainedData =
    lastResponse?.key === key ? lastResponse?.data : undefined;
  return { ...query, currentData: query.currentData ?? retainedData };
}

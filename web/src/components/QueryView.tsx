import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { FailureNotice } from './FailureNotice';
import { ListSkeleton } from './ListSkeleton';

interface QueryViewProps<Data> {
  /** The result of a generated query hook. */
  query: {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  /** Shows a failure as one line, for a small part of a page. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states. Cached data stays on screen when a refetch fails. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  isCompact = false,
  children,
}: QueryViewProps<Data>) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    const FailureView = isCompact ? FailureNotice : ErrorState;
    return <FailureView error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}

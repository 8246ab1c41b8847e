import { spacing } from '@crewlight/client-core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollContent } from '../layout/ScrollContent';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';
import { StaleDataNotice, type QueryStatus } from './StaleDataNotice';

interface QueryContentProps<Data> {
  query: QueryStatus & { data?: Data; isFetching: boolean };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error, cached or current state. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataNotice query={query} style={styles.notice} />
        {children(query.data)}
      </>
    );
  }
  if (query.error) {
    return (
      <ScrollContent>
        <ErrorState
          error={query.error}
          onRetry={query.refetch}
          isRetrying={query.isFetching}
        />
      </ScrollContent>
    );
  }
  return skeleton;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

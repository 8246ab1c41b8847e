import type {
  AuditEvent,
  AuditEventPage,
} from '@crewlight/client-core/api/generated-api';
import {
  loadNextPage,
  type PagedQuery,
} from '@crewlight/client-core/api/paging';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { getActorName } from '@crewlight/client-core/privacy/audit-text';
import { spacing } from '@crewlight/client-core/theme/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { Avatar } from '../../components/display/Avatar';
import { Text } from '../../components/display/Text';
import { PullToRefresh } from '../../components/feedback/PullToRefresh';
import { Spinner } from '../../components/feedback/Spinner';
import { useBottomInset } from '../../components/layout/use-bottom-inset';

interface AuditEventListProps {
  pages: AuditEventPage[];
  query: PagedQuery & { isFetchingNextPage: boolean; refetch: () => unknown };
  header?: ReactElement | null;
  emptyState: ReactElement;
  renderDescription: (event: AuditEvent) => ReactNode;
}

/** Lists events under a heading for each day, and loads older ones at the end. */
export function AuditEventList({
  pages,
  query,
  header,
  emptyState,
  renderDescription,
}: AuditEventListProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const bottomInset = useBottomInset();
  const events = pages.flatMap(page => page.events);

  function renderEvent({ item: event, index }: ListRenderItemInfo<AuditEvent>) {
    const day = formatDay(event.occurredAt);
    const previousEvent = events[index - 1];
    const isFirstOfDay =
      !previousEvent || formatDay(previousEvent.occurredAt) !== day;
    return (
      <>
        {isFirstOfDay && (
          <Text
            role="heading"
            variant="label"
            color="textSecondary"
            isStrong
            style={styles.day}
          >
            {day}
          </Text>
        )}
        <View accessible style={styles.event}>
          <Avatar name={getActorName(t, event)} size={40} />
          <View style={styles.description}>{renderDescription(event)}</View>
          <Text variant="caption" color="textSecondary">
            {formatTime(event.occurredAt)}
          </Text>
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={events}
      renderItem={renderEvent}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
      onEndReached={() => loadNextPage(query)}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  description: { flex: 1 },
});

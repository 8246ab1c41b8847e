import type { AlertFilter } from '@crewlight/client-core/alerts/alert-pages-api';
import type { AlertInbox } from '@crewlight/client-core/alerts/use-alert-inbox';
import { loadNextPage } from '@crewlight/client-core/api/paging';
import { spacing } from '@crewlight/client-core/theme/tokens';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PullToRefresh } from '../../components/feedback/PullToRefresh';
import { Spinner } from '../../components/feedback/Spinner';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import { AlertRow } from './AlertRow';

interface AlertListProps {
  inbox: AlertInbox;
  filter: AlertFilter;
}

export function AlertList({
  inbox: { query, sections, markRead },
  filter,
}: AlertListProps) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();

  return (
    <SectionList
      sections={sections}
      renderItem={({ item }) => (
        <AlertRow alert={item} onOpen={() => markRead(item)} />
      )}
      renderSectionHeader={({ section }) => (
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          isStrong
          style={styles.day}
        >
          {section.title}
        </Text>
      )}
      stickySectionHeadersEnabled={false}
      ListEmptyComponent={
        <EmptyState
          icon={filter === 'all' ? Bell : CheckCheck}
          title={t(`alerts.emptyTitle.${filter}`)}
          description={t(`alerts.empty.${filter}`)}
        />
      }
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
  content: { flexGrow: 1 },
  day: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});

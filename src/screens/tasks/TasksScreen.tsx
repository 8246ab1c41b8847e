import type { TaskFilter } from '@crewlight/client-core/api/generated-api';
import { loadNextPage } from '@crewlight/client-core/api/paging';
import { useTaskList } from '@crewlight/client-core/tasks/use-task-list';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/buttons/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingRegion } from '../../components/feedback/LoadingRegion';
import { PullToRefresh } from '../../components/feedback/PullToRefresh';
import { QueryContent } from '../../components/feedback/QueryContent';
import { TextCardSkeleton } from '../../components/feedback/TextCardSkeleton';
import { Spinner } from '../../components/feedback/Spinner';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import { TaskListCard } from './TaskListCard';

const FILTERS: TaskFilter[] = ['open', 'overdue', 'closed'];

const EMPTY_STATE_ICONS: Record<TaskFilter, LucideIcon> = {
  open: ClipboardList,
  overdue: Clock,
  closed: ClipboardCheck,
};

function NoTasks({ filter }: { filter: TaskFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('tasks.assignTask'),
    icon: Plus,
    onPress: () => navigation.navigate('TaskEditor'),
  };
  return (
    <EmptyState
      icon={EMPTY_STATE_ICONS[filter]}
      title={t(`tasks.emptyTitle.${filter}`)}
      description={t(`tasks.empty.${filter}`)}
      action={filter === 'open' ? action : undefined}
    />
  );
}

function TaskListSkeleton() {
  return (
    <LoadingRegion style={styles.skeleton}>
      <TextCardSkeleton height={148} />
      <TextCardSkeleton height={148} />
      <TextCardSkeleton height={148} />
    </LoadingRegion>
  );
}

export function TasksScreen() {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [filter, setFilter] = useState<TaskFilter>('open');
  const { tasks, openCount, overdueCount, query } = useTaskList({
    filter,
  });
  const counts = { open: openCount, overdue: overdueCount, closed: undefined };

  function getFilterLabel(name: TaskFilter): string {
    const label = t(`tasks.filter.${name}`);
    const total = counts[name];
    return total ? t('tasks.filterWithTotal', { label, total }) : label;
  }

  function renderTasks() {
    if (tasks.length === 0) {
      return (
        <ScrollContent onRefresh={query.refetch}>
          <NoTasks filter={filter} />
        </ScrollContent>
      );
    }
    return (
      <FlashList
        key={filter}
        data={tasks}
        keyExtractor={task => task.id}
        renderItem={({ item }) => <TaskListCard task={item} />}
        onEndReached={() => loadNextPage(query)}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('tasks.title')} />
      <View style={styles.filters}>
        {FILTERS.map(name => (
          <Chip
            key={name}
            label={getFilterLabel(name)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </View>
      <QueryContent query={query} skeleton={<TaskListSkeleton />}>
        {renderTasks}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg },
});

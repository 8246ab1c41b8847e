import type { TaskFilter } from '@crewlight/client-core/api/generated-api';
import { loadNextPage } from '@crewlight/client-core/api/paging';
import { useTaskList } from '@crewlight/client-core/tasks/use-task-list';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingRegion } from '../../components/feedback/LoadingRegion';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Spinner } from '../../components/feedback/Spinner';
import { TextCardSkeleton } from '../../components/feedback/TextCardSkeleton';
import { FilterChips } from '../../components/inputs/FilterChips';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { TabHeader } from '../../components/layout/TabHeader';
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
  const [filter, setFilter] = useState<TaskFilter>('open');
  const { tasks, openCount, overdueCount, query } = useTaskList({ filter });
  const counts = { open: openCount, overdue: overdueCount, closed: undefined };

  function getFilterLabel(name: TaskFilter): string {
    const label = t(`tasks.filter.${name}`);
    const total = counts[name];
    return total ? t('tasks.filterWithTotal', { label, total }) : label;
  }

  return (
    <Screen>
      <TabHeader title={t('tasks.title')} />
      <FilterChips
        values={FILTERS}
        selectedValue={filter}
        getLabel={getFilterLabel}
        onSelect={setFilter}
      />
      <QueryContent query={query} skeleton={<TaskListSkeleton />}>
        {() => (
          <ScreenList
            key={filter}
            data={tasks}
            keyExtractor={task => task.id}
            renderItem={({ item }) => <TaskListCard task={item} />}
            onEndReached={() => loadNextPage(query)}
            ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
            emptyState={<NoTasks filter={filter} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: 6, paddingHorizontal: spacing.lg },
});

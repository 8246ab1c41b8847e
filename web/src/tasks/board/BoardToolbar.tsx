import type { TaskListViewModel } from '@crewlight/client-core/tasks/use-task-list';
import { Group, SegmentedControl, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { UnitFilterSelect } from '../../units/UnitFilterSelect';
import { LoadMoreTasksButton } from '../LoadMoreTasksButton';
import { BOARD_FILTERS, useBoardFilter } from './use-board-filter';

export function BoardToolbar({ list }: { list: TaskListViewModel }) {
  const { t } = useTranslation();
  const { filter, unitId, setFilter, setUnitId } = useBoardFilter();
  const totals = { open: list.openCount ?? 0, overdue: list.overdueCount ?? 0 };

  const filterOptions = BOARD_FILTERS.map(value => {
    const label = t(`tasks.filter.${value}`);
    const total = totals[value];
    return {
      value,
      label: total > 0 ? t('tasks.filterWithTotal', { label, total }) : label,
    };
  });

  return (
    <Group gap="md">
      <SegmentedControl
        aria-label={t('tasks.board.filter')}
        data={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      <UnitFilterSelect value={unitId ?? null} onChange={setUnitId} />
      {list.query.hasNextPage && (
        <Text size="xs" c="dimmed" ml="auto">
          {t('tasks.board.partialList', {
            shown: list.tasks.length,
            total: totals[filter],
          })}
        </Text>
      )}
      <LoadMoreTasksButton list={list} />
    </Group>
  );
}

import type { TaskListViewModel } from '@crewlight/client-core/tasks/use-task-list';
import { EMPTY_UNIT_FILTER } from '@crewlight/client-core/units/unit-filter';
import {
  useFilteredUnitsReader,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { Group, SegmentedControl, Select, Text } from '@mantine/core';
import { UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { LoadMoreTasksButton } from '../LoadMoreTasksButton';
import { BOARD_FILTERS, useBoardFilter } from './use-board-filter';

const MAX_OPTION_COUNT = 50;

export function BoardToolbar({ list }: { list: TaskListViewModel }) {
  const { t } = useTranslation();
  const { filter, unitId, setFilter, setUnitId } = useBoardFilter();
  const readUnits = useFilteredUnitsReader();
  useUnitCountQuery();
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
      <Select
        w={280}
        aria-label={t('tasks.board.unitFilter')}
        placeholder={t('tasks.board.allUnits')}
        leftSection={<UsersRound size={18} />}
        data={readUnits(EMPTY_UNIT_FILTER).map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        limit={MAX_OPTION_COUNT}
        searchable
        clearable
        checkIconPosition="right"
        clearButtonProps={{ 'aria-label': t('common.clear') }}
        nothingFoundMessage={t('units.noMatches.title')}
        value={unitId ?? null}
        onChange={setUnitId}
      />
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

import { EMPTY_UNIT_FILTER } from '@crewlight/client-core/units/unit-filter';
import { useFilteredUnitsReader } from '@crewlight/client-core/units/use-units';
import { Select, type BoxProps } from '@mantine/core';
import { UserRoundSearch } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useSelectedUnit } from './use-selected-unit';

const MAX_OPTION_COUNT = 50;

interface UnitFilterSelectProps extends Pick<BoxProps, 'flex'> {
  /** A unit id, or null for every unit. */
  value: string | null;
  onChange: (unitId: string | null) => void;
}

export function UnitFilterSelect(props: UnitFilterSelectProps) {
  const { t } = useTranslation();
  const readUnits = useFilteredUnitsReader();
  const selectedUnit = useSelectedUnit(props.value);
  const removedUnits = selectedUnit?.archivedAt ? [selectedUnit] : [];
  const units = [...removedUnits, ...readUnits(EMPTY_UNIT_FILTER)];
  return (
    <Select
      w={280}
      aria-label={t('tasks.board.unitFilter')}
      placeholder={t('tasks.board.allUnits')}
      leftSection={<UserRoundSearch size={18} />}
      data={units.map(({ id, name }) => ({ value: id, label: name }))}
      limit={MAX_OPTION_COUNT}
      searchable
      clearable
      clearButtonProps={{ 'aria-label': t('common.clear') }}
      nothingFoundMessage={t('units.noMatches.title')}
      {...props}
    />
  );
}

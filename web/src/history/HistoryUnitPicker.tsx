import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import { Skeleton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { UnitPicker } from '../units/UnitPicker';
import { useSelectedUnit } from '../units/use-selected-unit';

interface HistoryUnitPickerProps {
  unitId: string | null;
  onChange: (unitId: string) => void;
}

export function HistoryUnitPicker({
  unitId,
  onChange,
}: HistoryUnitPickerProps) {
  const { t } = useTranslation();
  const unit = useSelectedUnit(unitId);
  const listQuery = useUnitCountQuery();
  // UnitPicker repeats a failed request when it mounts, so it stays mounted after an error.
  if (listQuery.data === undefined && !listQuery.error) {
    return <Skeleton height={56} />;
  }
  return (
    <UnitPicker
      label={t('webConsole.history.unit')}
      isLabelHidden
      value={unit}
      onChange={onChange}
    />
  );
}

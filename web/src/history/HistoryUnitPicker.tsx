import { useGetUnitQuery } from '@crewlight/client-core/api/generated-api';
import {
  useUnit,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { UnitPicker } from '../units/UnitPicker';

interface HistoryUnitPickerProps {
  unitId: string | null;
  onChange: (unitId: string) => void;
}

export function HistoryUnitPicker({
  unitId,
  onChange,
}: HistoryUnitPickerProps) {
  const { t } = useTranslation();
  const isListLoaded = useUnitCountQuery().data !== undefined;
  const listedUnit = useUnit(unitId);
  // A removed unit keeps its history but is not in the list.
  const { currentData: removedUnit } = useGetUnitQuery(
    unitId && isListLoaded && !listedUnit ? unitId : skipToken,
  );
  return (
    <UnitPicker
      label={t('webConsole.history.unit')}
      isLabelHidden
      value={listedUnit ?? removedUnit}
      onChange={onChange}
    />
  );
}

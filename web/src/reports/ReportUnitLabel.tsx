import type { ReportUnit } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useTranslation } from 'react-i18next';
import { NameCell } from '../components/table/NameCell';
import { KIND_ICONS } from '../units/unit-icons';

interface ReportUnitLabelProps {
  unit: ReportUnit;
  /** Replaces the team or kind under the name. */
  detail?: string;
}

export function ReportUnitLabel({ unit, detail }: ReportUnitLabelProps) {
  const { t } = useTranslation();
  return (
    <NameCell
      name={unit.name}
      icon={KIND_ICONS[unit.kind]}
      detail={joinDetails(
        unit.isArchived ? t('units.removed') : null,
        detail ?? unit.teamName ?? t(`units.kind.${unit.kind}`),
      )}
    />
  );
}

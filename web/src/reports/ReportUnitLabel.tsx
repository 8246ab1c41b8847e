import type { ReportUnit } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { Van } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NameCell } from '../components/table/NameCell';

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
      icon={unit.kind === 'vehicle' ? Van : undefined}
      detail={joinDetails(
        unit.isArchived ? t('units.removed') : null,
        detail ?? unit.teamName ?? t(`units.kind.${unit.kind}`),
      )}
    />
  );
}

import { MAX_RANGE_DAY_COUNT } from '@crewlight/client-core/history/history-range';
import { Button, Group } from '@mantine/core';
import { ClipboardList, Clock, MapPinned, RouteOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import type { ReportParams } from './use-report-params';

const ICONS = {
  mileage: RouteOff,
  timesheet: Clock,
  visits: MapPinned,
  tasks: ClipboardList,
};

export function EmptyReport({ params }: { params: ReportParams }) {
  const { t } = useTranslation();
  const { reportName, rangeControls, unitId, teamId } = params;
  return (
    <EmptyState
      icon={ICONS[reportName]}
      title={t(`reports.${reportName}.empty`)}
      description={t('reports.emptyDescription')}
      action={
        <Group gap="sm" justify="center">
          {rangeControls.preset !== 'month' && (
            <Button
              variant="default"
              onClick={() =>
                params.setRange(rangeControls.getPresetRange('month'))
              }
            >
              {t('reports.showMonth', { limit: MAX_RANGE_DAY_COUNT })}
            </Button>
          )}
          {(unitId ?? teamId) && (
            <Button variant="default" onClick={() => params.setUnitId(null)}>
              {t('reports.clearFilters')}
            </Button>
          )}
        </Group>
      }
    />
  );
}

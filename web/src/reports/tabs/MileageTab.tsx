import {
  api,
  type MileageRow,
  type MileageTotals,
} from '@crewlight/client-core/api/generated-api';
import { useLoggedQuery } from '@crewlight/client-core/privacy/use-logged-query';
import {
  MILEAGE_METRICS,
  TRACK_METRICS,
} from '@crewlight/client-core/reports/report-metrics';
import { useTranslation } from 'react-i18next';
import { ReportContent } from '../ReportContent';
import { useReportColumns } from '../use-report-columns';
import type { ReportParams } from '../use-report-params';

export function MileageTab({ params }: { params: ReportParams }) {
  const { t } = useTranslation();
  const query = useLoggedQuery(
    api.endpoints.getMileageReport,
    params.queryArguments,
  );
  const { unitColumn, dayColumn, createMetricColumn, createHistoryColumn } =
    useReportColumns();
  return (
    <ReportContent<MileageRow, MileageTotals>
      params={params}
      query={query}
      metrics={MILEAGE_METRICS}
      chart={{
        type: 'distance',
        series: [
          {
            label: t('reports.metric.distance'),
            colorName: 'accent',
            getValue: totals => totals.distanceM,
          },
        ],
      }}
      rowColumns={[
        unitColumn,
        dayColumn,
        ...TRACK_METRICS.map(createMetricColumn),
        createHistoryColumn(),
      ]}
    />
  );
}

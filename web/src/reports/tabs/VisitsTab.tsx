import {
  api,
  type VisitReportRow,
  type VisitTotals,
} from '@crewlight/client-core/api/generated-api';
import { useLoggedQuery } from '@crewlight/client-core/privacy/use-logged-query';
import { VISIT_METRICS } from '@crewlight/client-core/reports/report-metrics';
import { useTranslation } from 'react-i18next';
import { ReportContent } from '../ReportContent';
import classes from '../ReportCells.module.css';
import { TimeCell } from '../TimeCell';
import { TIME_COLUMN_ID, useReportColumns } from '../use-report-columns';
import type { ReportParams } from '../use-report-params';

export function VisitsTab({ params }: { params: ReportParams }) {
  const { t } = useTranslation();
  const query = useLoggedQuery(
    api.endpoints.getVisitReport,
    params.queryArguments,
  );
  const { unitColumn, createMetricColumn, createHistoryColumn } =
    useReportColumns();
  return (
    <ReportContent<VisitReportRow, VisitTotals>
      params={params}
      query={query}
      metrics={VISIT_METRICS}
      chart={{
        type: 'count',
        series: [
          {
            label: t('reports.metric.visitCount'),
            colorName: 'accent',
            getValue: totals => totals.visitCount,
          },
        ],
      }}
      rowColumns={[
        unitColumn,
        {
          id: 'site',
          header: t('reports.column.site'),
          renderCell: row => row.geofenceName,
          getSortValue: row => row.geofenceName,
        },
        {
          id: TIME_COLUMN_ID,
          header: t('reports.column.arrived'),
          renderCell: row => <TimeCell time={row.arrivedAt} />,
          getSortValue: row => Date.parse(row.arrivedAt),
        },
        {
          id: 'departure',
          header: t('reports.column.left'),
          renderCell: ({ departedAt }) =>
            departedAt ? (
              <TimeCell time={departedAt} />
            ) : (
              <span className={classes.figure} data-empty>
                {t('reports.visits.open')}
              </span>
            ),
          getSortValue: row => row.departedAt,
        },
        createMetricColumn({
          id: 'timeOnSite',
          type: 'duration',
          getValue: row => row.durationS,
        }),
        createHistoryColumn(row => row.arrivedAt),
      ]}
    />
  );
}

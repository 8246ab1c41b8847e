import type { Metric } from '@crewlight/client-core/reports/report-metrics';
import type {
  Report,
  ReportRow,
} from '@crewlight/client-core/reports/report-types';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../components/QueryView';
import type { TableColumn } from '../components/table/table-columns';
import { DayChart, type ChartOptions } from './DayChart';
import { EmptyReport } from './EmptyReport';
import { MetricTiles } from './MetricTiles';
import { ReportSkeleton } from './ReportSkeleton';
import { ReportTable } from './ReportTable';
import type { ReportParams } from './use-report-params';

interface ReportContentProps<Row, Totals> {
  params: ReportParams;
  query: ComponentProps<typeof QueryView<Report<Row, Totals>>>['query'];
  metrics: Metric<Totals>[];
  chart: ChartOptions<Totals>;
  rowColumns: TableColumn<Row>[];
}

export function ReportContent<Row extends ReportRow, Totals>({
  query,
  chart,
  ...tableProps
}: ReportContentProps<Row, Totals>) {
  const { t } = useTranslation();
  const { params, metrics } = tableProps;
  return (
    <QueryView query={query} skeleton={<ReportSkeleton />}>
      {report =>
        report.rows.length === 0 ? (
          <EmptyReport params={params} />
        ) : (
          <>
            <MetricTiles metrics={metrics} totals={report.totals} />
            {report.dayTotals.length > 1 && (
              <DayChart
                title={t(`reports.${params.reportName}.chart`)}
                dayTotals={report.dayTotals}
                {...chart}
              />
            )}
            <ReportTable report={report} {...tableProps} />
          </>
        )
      }
    </QueryView>
  );
}

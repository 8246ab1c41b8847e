import {
  api,
  type TimesheetRow,
  type TimesheetTotals,
} from '@crewlight/client-core/api/generated-api';
import { useLoggedQuery } from '@crewlight/client-core/privacy/use-logged-query';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  TIMESHEET_METRICS,
  WORKDAY_METRICS,
} from '@crewlight/client-core/reports/report-metrics';
import { Group } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ReportContent } from '../ReportContent';
import classes from '../ReportCells.module.css';
import { useReportColumns } from '../use-report-columns';
import type { ReportParams } from '../use-report-params';

function ShiftCell({
  row: { startedAt, endedAt, hasAutomaticEnd },
}: {
  row: TimesheetRow;
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const start = formatTime(startedAt);
  return (
    <>
      <span className={classes.figure}>
        {endedAt
          ? t('history.period', { start, end: formatTime(endedAt) })
          : t('reports.timesheet.running', { start })}
      </span>
      {hasAutomaticEnd && (
        <Group gap="xs" wrap="nowrap" c="warning" fz="xs" fw={500}>
          <TriangleAlert size={14} />
          {t('reports.timesheet.automaticEnd')}
        </Group>
      )}
    </>
  );
}

export function TimesheetTab({ params }: { params: ReportParams }) {
  const { t } = useTranslation();
  const query = useLoggedQuery(
    api.endpoints.getTimesheetReport,
    params.queryArguments,
  );
  const { unitColumn, dayColumn, createMetricColumn, createHistoryColumn } =
    useReportColumns();
  return (
    <ReportContent<TimesheetRow, TimesheetTotals>
      params={params}
      query={query}
      metrics={TIMESHEET_METRICS}
      chart={{
        type: 'duration',
        series: [
          {
            label: t('reports.metric.workedTime'),
            colorName: 'accent',
            getValue: totals => totals.workedTimeS,
          },
        ],
      }}
      rowColumns={[
        unitColumn,
        dayColumn,
        {
          id: 'shift',
          header: t('reports.column.shift'),
          renderCell: row => <ShiftCell row={row} />,
          getSortValue: row =>
            Date.parse(row.startedAt) - Date.parse(row.dayStart),
        },
        ...WORKDAY_METRICS.map(createMetricColumn),
        createHistoryColumn(),
      ]}
    />
  );
}

import {
  api,
  type TaskOutcome,
  type TaskReportRow,
  type TaskTotals,
} from '@crewlight/client-core/api/generated-api';
import { useLoggedQuery } from '@crewlight/client-core/privacy/use-logged-query';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { TASK_METRICS } from '@crewlight/client-core/reports/report-metrics';
import { Anchor, Badge, Text } from '@mantine/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useTaskParams } from '../../tasks/use-task-params';
import type { ChartOptions } from '../DayChart';
import { ReportContent } from '../ReportContent';
import classes from '../ReportCells.module.css';
import { TimeCell } from '../TimeCell';
import { TIME_COLUMN_ID, useReportColumns } from '../use-report-columns';
import type { ReportParams } from '../use-report-params';

const OUTCOME_COLORS: Record<TaskOutcome, string> = {
  onTime: 'accent',
  late: 'danger',
  overdue: 'danger',
  done: 'gray',
  open: 'gray',
  cancelled: 'gray',
};

function createChartOptions(t: TFunction): ChartOptions<TaskTotals> {
  return {
    type: 'count',
    series: [
      {
        label: t('reports.tasks.series.onTime'),
        colorName: 'accent',
        getValue: totals => totals.onTimeCount,
      },
      {
        label: t('reports.tasks.series.late'),
        colorName: 'danger',
        getValue: totals => totals.lateCount,
      },
      {
        label: t('reports.tasks.series.other'),
        colorName: 'statusOffline',
        getValue: totals =>
          totals.taskCount - totals.onTimeCount - totals.lateCount,
      },
    ],
  };
}

function TaskCell({ row: { id, title, dueAt } }: { row: TaskReportRow }) {
  const { t } = useTranslation();
  const { formatInlineDayAndTime } = useFormatters();
  const { getDetailLink } = useTaskParams();
  return (
    <div className={classes.text}>
      <Anchor
        component={Link}
        to={getDetailLink(id)}
        size="sm"
        fw={500}
        c="inherit"
      >
        {title}
      </Anchor>
      {dueAt && (
        <Text size="xs" c="dimmed">
          {t('reports.tasks.due', { time: formatInlineDayAndTime(dueAt) })}
        </Text>
      )}
    </div>
  );
}

export function TasksTab({ params }: { params: ReportParams }) {
  const { t } = useTranslation();
  const query = useLoggedQuery(
    api.endpoints.getTaskReport,
    params.queryArguments,
  );
  const { unitColumn, createMetricColumn, createHistoryColumn } =
    useReportColumns();
  return (
    <ReportContent<TaskReportRow, TaskTotals>
      params={params}
      query={query}
      metrics={TASK_METRICS}
      chart={createChartOptions(t)}
      rowColumns={[
        unitColumn,
        {
          id: 'title',
          header: t('reports.column.task'),
          renderCell: row => <TaskCell row={row} />,
          getSortValue: row => row.title,
        },
        {
          id: TIME_COLUMN_ID,
          header: t('reports.column.sent'),
          renderCell: row => <TimeCell time={row.createdAt} />,
          getSortValue: row => Date.parse(row.createdAt),
        },
        {
          id: 'outcome',
          header: t('reports.column.outcome'),
          renderCell: ({ outcome }) => (
            <Badge color={OUTCOME_COLORS[outcome]} miw="max-content">
              {t(`reports.tasks.outcome.${outcome}`)}
            </Badge>
          ),
          getSortValue: ({ outcome }) => t(`reports.tasks.outcome.${outcome}`),
        },
        createMetricColumn({
          id: 'timeToArrive',
          type: 'duration',
          getValue: row => row.timeToArriveS,
        }),
        createHistoryColumn(row => row.arrivedAt ?? row.createdAt),
      ]}
    />
  );
}

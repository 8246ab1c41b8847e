import type { ReportUnit } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { getDaysRange } from '@crewlight/client-core/history/history-range';
import type { Metric } from '@crewlight/client-core/reports/report-metrics';
import type { ReportRow } from '@crewlight/client-core/reports/report-types';
import { useSession } from '@crewlight/client-core/session/session-context';
import { ActionIcon, Tooltip } from '@mantine/core';
import { History } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { createActionColumn } from '../components/table/action-column';
import type { TableColumn } from '../components/table/table-columns';
import { getHistoryPath } from '../history/history-path';
import { MetricCell } from './MetricCell';
import classes from './ReportCells.module.css';
import { ReportUnitLabel } from './ReportUnitLabel';

/** Each report's rows have a column with this id, and open with the newest first. */
export const TIME_COLUMN_ID = 'time';

/** The columns that the reports share. */
export function useReportColumns() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { timeZone } = useSession().company;

  const unitColumn: TableColumn<{ unit: ReportUnit }> = {
    id: 'name',
    header: t('reports.column.unit'),
    renderCell: ({ unit }) => <ReportUnitLabel unit={unit} />,
    getSortValue: ({ unit }) => unit.name,
  };

  const dayColumn: TableColumn<ReportRow> = {
    id: TIME_COLUMN_ID,
    header: t('reports.column.day'),
    renderCell: row => (
      <span className={classes.figure}>
        {formatters.formatDay(row.dayStart)}
      </span>
    ),
    getSortValue: row => Date.parse(row.dayStart),
  };

  function createMetricColumn<Row>(metric: Metric<Row>): TableColumn<Row> {
    return {
      id: metric.id,
      header: t(`reports.metric.${metric.id}`),
      align: 'right',
      renderCell: row => <MetricCell metric={metric} row={row} />,
      getSortValue: metric.getValue,
    };
  }

  /** Links to the row's day, or to the moment that `getTime` returns. */
  function createHistoryColumn<Row extends ReportRow>(
    getTime?: (row: Row) => string,
  ): TableColumn<Row> {
    return createActionColumn(t, row => {
      const time = getTime?.(row);
      const day = time ?? row.dayStart;
      return (
        <Tooltip label={t('reports.openHistory')}>
          <ActionIcon
            component={Link}
            to={getHistoryPath(
              row.unit.id,
              getDaysRange(day, day, timeZone),
              time,
            )}
            variant="subtle"
            color="gray"
            size={36}
            aria-label={t('reports.openHistoryOf', {
              name: row.unit.name,
              time: formatters.formatInlineDay(day),
            })}
          >
            <History size={18} />
          </ActionIcon>
        </Tooltip>
      );
    });
  }

  return { unitColumn, dayColumn, createMetricColumn, createHistoryColumn };
}

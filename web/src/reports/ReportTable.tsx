import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  formatMetric,
  type Metric,
} from '@crewlight/client-core/reports/report-metrics';
import {
  REPORT_VIEWS,
  type Report,
  type ReportRow,
  type UnitTotals,
} from '@crewlight/client-core/reports/report-types';
import {
  ActionIcon,
  Group,
  SegmentedControl,
  Stack,
  Text,
  Tooltip,
} from '@mantine/core';
import { ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { createActionColumn } from '../components/table/action-column';
import { SortableTable } from '../components/table/SortableTable';
import type { TableColumn } from '../components/table/table-columns';
import { TIME_COLUMN_ID, useReportColumns } from './use-report-columns';
import type { ReportParams } from './use-report-params';

interface ReportTableProps<Row, Totals> {
  params: ReportParams;
  report: Report<Row, Totals>;
  metrics: Metric<Totals>[];
  rowColumns: TableColumn<Row>[];
}

function useUnitTotalsColumns<Totals>(
  metrics: Metric<Totals>[],
  onSelectUnit: (unitId: string) => void,
): TableColumn<UnitTotals<Totals>>[] {
  const { t } = useTranslation();
  const { unitColumn, createMetricColumn } = useReportColumns();
  return [
    unitColumn,
    ...metrics.map(metric =>
      createMetricColumn<UnitTotals<Totals>>({
        ...metric,
        getValue: row => metric.getValue(row.totals),
      }),
    ),
    createActionColumn(t, ({ unit }) => (
      <Tooltip label={t('reports.showRows')}>
        <ActionIcon
          variant="subtle"
          color="gray"
          size={36}
          aria-label={t('reports.showRowsOf', { name: unit.name })}
          onClick={() => onSelectUnit(unit.id)}
        >
          <ChevronRight size={18} />
        </ActionIcon>
      </Tooltip>
    )),
  ];
}

export function ReportTable<Row extends ReportRow, Totals>({
  params,
  report,
  metrics,
  rowColumns,
}: ReportTableProps<Row, Totals>) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const unitTotalsColumns = useUnitTotalsColumns(metrics, params.setUnitId);
  const { reportName, view } = params;
  const viewLabels = {
    unitTotals: t('reports.view.unitTotals'),
    rows: t(`reports.${reportName}.rowsView`),
  };
  const tableProps = {
    label: t(`reports.${reportName}.title`),
    footerTexts: {
      name: t('reports.total'),
      ...Object.fromEntries(
        metrics.map(({ id, type, getValue }) => [
          id,
          formatMetric(formatters, type, getValue(report.totals)),
        ]),
      ),
    },
  };

  return (
    <Stack gap="md">
      <Group gap="lg" wrap="nowrap">
        <SegmentedControl
          flex="none"
          aria-label={t('reports.view.label')}
          data={REPORT_VIEWS.map(value => ({
            value,
            label: viewLabels[value],
          }))}
          value={view}
          onChange={params.setView}
        />
        <Text size="xs" c="dimmed">
          {t(`reports.${reportName}.note`)}
        </Text>
      </Group>
      {view === 'rows' ? (
        <SortableTable
          {...tableProps}
          columns={rowColumns}
          rows={report.rows}
          getRowKey={row => row.id ?? `${row.unit.id} ${row.dayStart}`}
          defaultSort={`-${TIME_COLUMN_ID}`}
        />
      ) : (
        <SortableTable
          {...tableProps}
          columns={unitTotalsColumns}
          rows={report.unitTotals}
          getRowKey={row => row.unit.id}
          defaultSort="name"
        />
      )}
    </Stack>
  );
}

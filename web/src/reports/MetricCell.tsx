import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  formatMetric,
  type Metric,
} from '@crewlight/client-core/reports/report-metrics';
import { Badge } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import classes from './ReportCells.module.css';

export function MetricCell<Row>({
  metric,
  row,
}: {
  metric: Metric<Row>;
  row: Row;
}) {
  const value = metric.getValue(row);
  const text = formatMetric(useFormatters(), metric.type, value);
  if (metric.isWarning && value) {
    return (
      <Badge color="warning" leftSection={<TriangleAlert size={14} />}>
        {text}
      </Badge>
    );
  }
  return (
    <span className={classes.figure} data-empty={!value}>
      {text}
    </span>
  );
}

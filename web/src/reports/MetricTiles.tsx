import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  getMetricQuantities,
  type Metric,
} from '@crewlight/client-core/reports/report-metrics';
import { Flex } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../components/StatTile';

interface MetricTilesProps<Totals> {
  metrics: Metric<Totals>[];
  totals: Totals;
}

export function MetricTiles<Totals>({
  metrics,
  totals,
}: MetricTilesProps<Totals>) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Flex gap="sm" wrap="wrap">
      {metrics.map(({ id, type, getValue }) => (
        <StatTile
          key={id}
          isLarge
          label={t(`reports.metric.${id}`)}
          quantities={getMetricQuantities(formatters, type, getValue(totals))}
        />
      ))}
    </Flex>
  );
}

import '@mantine/charts/styles.layer.css';
import { HOUR_MS, SECOND_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { METERS_PER_MILE } from '@crewlight/client-core/format/quantity-formatters';
import {
  formatMetric,
  type MetricType,
} from '@crewlight/client-core/reports/report-metrics';
import type { Report } from '@crewlight/client-core/reports/report-types';
import type { ColorName } from '@crewlight/client-core/theme/tokens';
import { BarChart } from '@mantine/charts';
import { Card, ColorSwatch, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../components/SectionHeader';
import { usePreferences } from '../store/hooks';
import { getColorVariable } from '../theme/css-variables';

interface ChartSeries<Totals> {
  label: string;
  colorName: ColorName;
  getValue: (totals: Totals) => number;
}

export interface ChartOptions<Totals> {
  type: MetricType;
  /** Stacked from the bottom. */
  series: ChartSeries<Totals>[];
}

interface DayChartProps<Totals> extends ChartOptions<Totals> {
  title: string;
  dayTotals: Report<unknown, Totals>['dayTotals'];
}

/** Values are plotted in this unit, so that the ticks fall on round numbers of it. */
function useAxisUnit(type: MetricType): { name: string; size: number } {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  switch (type) {
    case 'duration':
      return { name: t('format.unit.hour'), size: HOUR_MS / SECOND_MS };
    case 'distance':
      return distanceUnit === 'miles'
        ? { name: t('format.unit.mile'), size: METERS_PER_MILE }
        : { name: t('format.unit.kilometer'), size: 1_000 };
    default:
      return { name: '', size: 1 };
  }
}

function Legend<Totals>({ series }: { series: ChartSeries<Totals>[] }) {
  return (
    <Group gap="lg">
      {series.map(({ label, colorName }) => (
        <Group key={label} gap={6} fz="xs" c="dimmed">
          <ColorSwatch
            size={10}
            color={getColorVariable(colorName)}
            withShadow={false}
          />
          {label}
        </Group>
      ))}
    </Group>
  );
}

export function DayChart<Totals>({
  title,
  dayTotals,
  type,
  series,
}: DayChartProps<Totals>) {
  const { i18n } = useTranslation();
  const formatters = useFormatters();
  const unit = useAxisUnit(type);
  const isStacked = series.length > 1;
  const data = dayTotals.map(({ dayStart, totals }) => ({
    day: formatters.formatDay(dayStart),
    ...Object.fromEntries(
      series.map(({ colorName, getValue }) => [
        colorName,
        getValue(totals) / unit.size,
      ]),
    ),
  }));

  return (
    <Card component="section" aria-label={title} flex="none" pt="md" pb="xs">
      <SectionHeader title={title}>
        {isStacked && <Legend series={series} />}
      </SectionHeader>
      <BarChart
        h={180}
        mt="md"
        type={isStacked ? 'stacked' : 'default'}
        data={data}
        dataKey="day"
        series={series.map(({ label, colorName }) => ({
          name: colorName,
          label,
          color: getColorVariable(colorName),
        }))}
        valueFormatter={value =>
          formatMetric(formatters, type, value * unit.size)
        }
        maxBarWidth={48}
        tickLine="none"
        strokeDasharray={0}
        gridColor={getColorVariable('border')}
        textColor={getColorVariable('textSecondary')}
        barProps={{ radius: isStacked ? 0 : [4, 4, 0, 0] }}
        barChartProps={{ desc: title, margin: { top: 8, left: 10 } }}
        xAxisProps={{ minTickGap: 16, interval: 'equidistantPreserveStart' }}
        yAxisProps={{
          width: 'auto',
          niceTicks: 'snap125',
          allowDecimals: type !== 'count',
          tickFormatter: (value: number) =>
            `${value.toLocaleString(i18n.language)}\u00a0${unit.name}`,
        }}
      />
    </Card>
  );
}

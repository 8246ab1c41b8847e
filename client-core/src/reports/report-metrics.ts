import type {
  MileageTotals,
  TaskTotals,
  TimesheetTotals,
  TrackSummary,
  VisitTotals,
} from '../api/generated-api';
import type { Formatters } from '../format/formatters';
import { joinQuantities, type Quantity } from '../format/quantity-formatters';
import type { reports } from '../locales/en/reports';

export type MetricType = 'count' | 'distance' | 'duration' | 'percentage';

/** A figure of a report, shown as a tile and as a column. Its label is `reports.metric.<id>`. */
export interface Metric<Source> {
  id: keyof typeof reports.metric;
  type: MetricType;
  /** A value above 0 needs the reader's attention. */
  isWarning?: boolean;
  /** Distances are in meters and durations in seconds. Null means that there is nothing to average. */
  getValue: (source: Source) => number | null;
}

function getRatio(total: number, count: number): number | null {
  return count > 0 ? total / count : null;
}

export const TRACK_METRICS: Metric<TrackSummary>[] = [
  { id: 'distance', type: 'distance', getValue: summary => summary.distanceM },
  {
    id: 'movingTime',
    type: 'duration',
    getValue: summary => summary.movingTimeS,
  },
  { id: 'stopCount', type: 'count', getValue: summary => summary.stopCount },
];

export const MILEAGE_METRICS: Metric<MileageTotals>[] = [
  ...TRACK_METRICS,
  {
    id: 'dailyDistance',
    type: 'distance',
    getValue: totals => getRatio(totals.distanceM, totals.dayCount),
  },
];

export const WORKDAY_METRICS: Metric<
  Pick<TimesheetTotals, 'workedTimeS' | 'pausedTimeS'>
>[] = [
  { id: 'workedTime', type: 'duration', getValue: times => times.workedTimeS },
  { id: 'pausedTime', type: 'duration', getValue: times => times.pausedTimeS },
];

export const TIMESHEET_METRICS: Metric<TimesheetTotals>[] = [
  ...WORKDAY_METRICS,
  { id: 'workdayCount', type: 'count', getValue: totals => totals.dayCount },
  {
    id: 'automaticEndDayCount',
    type: 'count',
    isWarning: true,
    getValue: totals => totals.automaticEndDayCount,
  },
];

export const VISIT_METRICS: Metric<VisitTotals>[] = [
  { id: 'visitCount', type: 'count', getValue: totals => totals.visitCount },
  {
    id: 'geofenceCount',
    type: 'count',
    getValue: totals => totals.geofenceCount,
  },
  { id: 'timeOnSite', type: 'duration', getValue: totals => totals.durationS },
  {
    id: 'averageVisitTime',
    type: 'duration',
    getValue: totals => getRatio(totals.durationS, totals.visitCount),
  },
];

export const TASK_METRICS: Metric<TaskTotals>[] = [
  { id: 'taskCount', type: 'count', getValue: totals => totals.taskCount },
  { id: 'doneCount', type: 'count', getValue: totals => totals.doneCount },
  {
    id: 'onTimeShare',
    type: 'percentage',
    getValue: ({ onTimeCount, lateCount }) =>
      getRatio(100 * onTimeCount, onTimeCount + lateCount),
  },
  {
    id: 'timeToArrive',
    type: 'duration',
    getValue: totals => totals.averageTimeToArriveS,
  },
];

export function getMetricQuantities(
  formatters: Formatters,
  type: MetricType,
  value: number | null,
): Quantity[] {
  if (value === null) {
    return [{ value: '–', unit: '' }];
  }
  switch (type) {
    case 'distance':
      return [formatters.getDistanceQuantity(value)];
    case 'duration':
      return formatters.getDurationQuantities(value);
    case 'percentage':
      return [{ value: formatters.formatInteger(value), unit: '%' }];
    case 'count':
      return [{ value: formatters.formatInteger(value), unit: '' }];
  }
}

export function formatMetric(
  formatters: Formatters,
  type: MetricType,
  value: number | null,
): string {
  return joinQuantities(...getMetricQuantities(formatters, type, value)).trim();
}

import type { ReportUnit } from '../api/generated-api';

export const REPORT_NAMES = [
  'mileage',
  'timesheet',
  'visits',
  'tasks',
] as const;

export const REPORT_VIEWS = ['unitTotals', 'rows'] as const;

export type ReportName = (typeof REPORT_NAMES)[number];
export type ReportView = (typeof REPORT_VIEWS)[number];

export interface ReportRow {
  /** A row without an id is the only one of its unit and day. */
  id?: string;
  unit: ReportUnit;
  dayStart: string;
}

export interface UnitTotals<Totals> {
  unit: ReportUnit;
  totals: Totals;
}

/** The shape that the generated report types share. */
export interface Report<Row, Totals> {
  rows: Row[];
  unitTotals: UnitTotals<Totals>[];
  dayTotals: { dayStart: string; totals: Totals }[];
  totals: Totals;
}

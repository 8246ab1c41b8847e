import type { z } from 'zod';
import type { AppContext } from '../app-context.ts';
import type { SheetColumn } from '../spreadsheets/spreadsheet-writer.ts';
import type { TimeRange } from '../tracks/time-range.ts';
import type { ExportQuery, ReportRow, ReportUnit } from './report-schemas.ts';

/** The units and the whole company days that a report covers. */
export interface ReportScope extends TimeRange {
  companyId: string;
  timeZone: string;
  units: ReportUnit[];
  days: TimeRange[];
}

export interface Report<Row, Totals> {
  rows: Row[];
  unitTotals: { unit: ReportUnit; totals: Totals }[];
  dayTotals: { dayStart: Date; totals: Totals }[];
  totals: Totals;
}

/** What differs between the reports. Scope, grouping, the view log and exports are shared. */
export interface ReportDefinition<Row extends ReportRow, Totals> {
  /** The path segment, and the name of an exported file and its sheet. */
  name: string;
  /** The noun in the operation ids. */
  operationName: string;
  summary: string;
  schema: z.ZodType<Report<Row, Totals>>;
  /** Returns the rows in the order of `scope.units`, then by time. */
  listRows: (context: AppContext, scope: ReportScope) => Promise<Row[]>;
  sumRows: (rows: Row[]) => Totals;
  getRowColumns: (query: ExportQuery) => SheetColumn<Row>[];
  getTotalsColumns: (query: ExportQuery) => SheetColumn<Totals>[];
}

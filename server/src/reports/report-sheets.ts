import type { Response } from 'express';
import { HOUR_MS, SECOND_MS } from '../clock.ts';
import {
  sendSpreadsheet,
  type SheetColumn,
} from '../spreadsheets/spreadsheet-writer.ts';
import type { Report, ReportDefinition } from './report-definition.ts';
import type { ExportQuery, ReportRow, ReportUnit } from './report-schemas.ts';

const UNIT_COLUMNS: SheetColumn<{ unit: ReportUnit }>[] = [
  {
    header: 'Name',
    type: 'text',
    width: 28,
    getValue: ({ unit }) => unit.name,
  },
  { header: 'Team', type: 'text', getValue: ({ unit }) => unit.teamName },
];

export const DATE_COLUMN: SheetColumn<ReportRow> = {
  header: 'Date',
  type: 'date',
  width: 12,
  getValue: row => row.dayStart,
};

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Decimal hours, which payroll multiplies by a rate: 7 h 30 min is 7.5. */
export function createHoursColumn<Row>(
  header: string,
  getDurationS: (row: Row) => number,
): SheetColumn<Row> {
  return {
    header,
    type: 'decimal',
    getValue: row =>
      roundToHundredths((getDurationS(row) * SECOND_MS) / HOUR_MS),
  };
}

/** The sheet has no totals row, which would be counted twice by a sum or a payroll import. */
export function sendReportSheet<Row extends ReportRow, Totals>(
  response: Response,
  { name, getRowColumns, getTotalsColumns }: ReportDefinition<Row, Totals>,
  report: Report<Row, Totals>,
  options: ExportQuery & { timeZone: string },
): Promise<void> {
  const { format, view, timeZone } = options;
  if (view === 'rows') {
    const columns = [...UNIT_COLUMNS, ...getRowColumns(options)];
    return sendSpreadsheet<Row>(response, name, format, {
      name,
      timeZone,
      columns,
      rows: report.rows,
    });
  }
  const totalsColumns = getTotalsColumns(options).map(column => ({
    ...column,
    getValue: ({ totals }: { totals: Totals }) => column.getValue(totals),
  }));
  return sendSpreadsheet(response, `${name}-totals`, format, {
    name,
    timeZone,
    columns: [...UNIT_COLUMNS, ...totalsColumns],
    rows: report.unitTotals,
  });
}

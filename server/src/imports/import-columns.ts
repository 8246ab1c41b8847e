import type { SheetCell } from '../spreadsheets/sheet-content.ts';
import {
  IDENTIFIER_COLUMNS,
  IMPORT_COLUMNS,
  type ImportColumn,
} from './import-schemas.ts';

/** The accepted headers. The template uses the first of each. */
export const COLUMN_HEADERS = {
  name: ['Name', 'Display name', 'Full name', 'Unit name'],
  login: ['Login', 'Username'],
  deviceId: ['Device ID', 'IMEI', 'Tracker ID'],
  phoneNumber: ['Phone number', 'Phone', 'Mobile', 'Mobile number'],
  role: ['Role'],
  kind: ['Type', 'Kind'],
  team: ['Team', 'Team name'],
} as const satisfies Record<ImportColumn, string[]>;

/** For headers, roles and types. Ignores case, width, spaces and punctuation: `device_id` is `Device ID`. */
export function normalizeKeyword(keyword: SheetCell): string {
  return String(keyword)
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/[^\p{Letter}\p{Number}]/gu, '');
}

const COLUMNS_BY_HEADER = new Map(
  IMPORT_COLUMNS.flatMap(column =>
    COLUMN_HEADERS[column].map(
      header => [normalizeKeyword(header), column] as const,
    ),
  ),
);

export function findColumn(header: SheetCell): ImportColumn | undefined {
  return COLUMNS_BY_HEADER.get(normalizeKeyword(header));
}

export function isHeader(cells: SheetCell[]): boolean {
  const columns = cells.map(findColumn);
  return (
    columns.includes('name') &&
    IDENTIFIER_COLUMNS.some(column => columns.includes(column))
  );
}

import { z } from 'zod';
import { teamNameSchema } from '../teams/team-schemas.ts';
import { unitInputSchema } from '../units/unit-schemas.ts';
import { invitationInputSchema } from '../users/user-schemas.ts';
import { parseCell } from './cell-parser.ts';
import { createImportError } from './import-errors.ts';
import {
  IDENTIFIER_COLUMNS,
  IMPORT_COLUMNS,
  type IdentifierColumn,
  type ImportColumn,
  type ImportError,
  type ImportOptions,
} from './import-schemas.ts';
import type { TableRow } from './import-table.ts';

const { displayName, login, role } = invitationInputSchema.shape;
const [trackerInputSchema, basicPhoneInputSchema] = unitInputSchema.options;
const team = teamNameSchema.optional();
const unitFields = { role: z.literal('employee').optional(), team };

/** The rules of POST /invitations and POST /units, keyed by column. */
const rowValuesSchema = z.discriminatedUnion('source', [
  z.object({
    source: z.literal('app'),
    name: displayName,
    login,
    role,
    kind: z.literal('employee'),
    team,
  }),
  trackerInputSchema.extend(unitFields),
  basicPhoneInputSchema.extend(unitFields),
]);

const DEFAULT_VALUES = {
  login: { source: 'app', kind: 'employee', role: 'employee' },
  deviceId: { source: 'tracker', kind: 'vehicle' },
  phoneNumber: { source: 'network', kind: 'employee' },
};

type RowValues = z.output<typeof rowValuesSchema>;

export interface ValidRow {
  rowNumber: number;
  identifierColumn: IdentifierColumn;
  /** In its stored form, so that equal identifiers are equal strings. */
  identifier: string;
  values: RowValues;
}

type RowResult =
  | { validRow: ValidRow; errors?: never }
  | { validRow?: never; errors: ImportError[] };

function getIdentifier(values: RowValues): string {
  switch (values.source) {
    case 'app':
      return values.login;
    case 'tracker':
      return values.deviceId;
    case 'network':
      return values.phoneNumber;
  }
}

function getIssueCode(
  issue: z.core.$ZodIssue,
  column: ImportColumn,
  text: string | undefined,
): ImportError['code'] {
  if (text === undefined) {
    return 'required';
  }
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    return issue.code === 'too_small' ? 'tooShort' : 'tooLong';
  }
  if (column === 'role' && role.safeParse(text).success) {
    return 'roleWithoutLogin';
  }
  return column === 'kind' && text === 'vehicle'
    ? 'vehicleWithLogin'
    : 'invalidValue';
}

function getLengthLimit(issue: z.core.$ZodIssue): number | null {
  if (issue.code === 'too_small') {
    return Number(issue.minimum);
  }
  return issue.code === 'too_big' ? Number(issue.maximum) : null;
}

/** Reports at most one error per cell. */
function parseValues(
  { rowNumber, cells }: TableRow,
  identifierColumn: IdentifierColumn,
  options: ImportOptions,
): RowResult {
  const texts: Partial<Record<ImportColumn, string>> = {};
  const errors: ImportError[] = [];
  for (const column of IMPORT_COLUMNS) {
    const value = cells[column];
    const parsedCell = value && parseCell(column, value, options);
    if (parsedCell && 'text' in parsedCell) {
      texts[column] = parsedCell.text;
    } else if (parsedCell) {
      errors.push(
        createImportError(rowNumber, parsedCell.errorCode, { column, value }),
      );
    }
  }

  const { data: values, error } = rowValuesSchema.safeParse({
    ...DEFAULT_VALUES[identifierColumn],
    ...texts,
  });
  for (const column of IMPORT_COLUMNS) {
    const issue = error?.issues.find(({ path }) => path[0] === column);
    if (issue && !errors.some(cellError => cellError.column === column)) {
      const details = {
        column,
        value: cells[column],
        lengthLimit: getLengthLimit(issue),
      };
      errors.push(
        createImportError(
          rowNumber,
          getIssueCode(issue, column, texts[column]),
          details,
        ),
      );
    }
  }
  if (!values || errors.length > 0) {
    return { errors };
  }
  // Managers and admins have no unit to put in a team.
  if (values.source === 'app' && values.role !== 'employee') {
    delete values.team;
  }
  return {
    validRow: {
      rowNumber,
      identifierColumn,
      identifier: getIdentifier(values),
      values,
    },
  };
}

/** Applies the rules that concern one row alone. */
export function parseRow(row: TableRow, options: ImportOptions): RowResult {
  const { rowNumber, cells, cellWithoutHeader } = row;
  if (cellWithoutHeader) {
    return {
      errors: [
        createImportError(rowNumber, 'cellWithoutHeader', {
          value: cellWithoutHeader,
        }),
      ],
    };
  }
  const [identifierColumn, secondColumn] = IDENTIFIER_COLUMNS.filter(
    column => cells[column],
  );
  if (!identifierColumn) {
    return {
      errors: [
        createImportError(rowNumber, 'identifierMissing', {
          value: cells.name,
        }),
      ],
    };
  }
  if (secondColumn) {
    const details = { column: secondColumn, value: cells[secondColumn] };
    return {
      errors: [createImportError(rowNumber, 'multipleIdentifiers', details)],
    };
  }
  return parseValues(row, identifierColumn, options);
}

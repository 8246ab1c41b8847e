import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connection.ts';
import { listTeams } from '../teams/team-repository.ts';
import type { Team } from '../teams/team-schemas.ts';
import { getTeamNameKey } from '../teams/team-service.ts';
import { createImportError } from './import-errors.ts';
import { findTakenIdentifiers } from './import-repository.ts';
import type { ImportError, ImportOptions } from './import-schemas.ts';
import type { ImportTable } from './import-table.ts';
import { parseRow, type ValidRow } from './row-parser.ts';

export interface PlannedRow extends ValidRow {
  team: Team | null;
}

export interface ImportPlan {
  rows: PlannedRow[];
  newTeams: Team[];
  /** In row order. The plan is saved only when there are none. */
  errors: ImportError[];
}

/** Reports each identifier that is in use, or that an earlier row has. */
async function findConflicts(
  database: Database,
  companyId: string,
  rows: ValidRow[],
): Promise<ImportError[]> {
  const takenIdentifiers = await findTakenIdentifiers(
    database,
    companyId,
    rows.map(({ identifier }) => identifier),
  );
  const firstRowNumbers = new Map<string, number>();
  const errors: ImportError[] = [];
  for (const {
    rowNumber,
    identifierColumn: column,
    identifier: value,
  } of rows) {
    const key = `${column}:${value}`;
    const firstRowNumber = firstRowNumbers.get(key);
    if (takenIdentifiers[column].has(value)) {
      errors.push(createImportError(rowNumber, 'taken', { column, value }));
    } else if (firstRowNumber) {
      errors.push(
        createImportError(rowNumber, 'duplicate', {
          column,
          value,
          firstRowNumber,
        }),
      );
    } else {
      firstRowNumbers.set(key, rowNumber);
    }
  }
  return errors;
}

/** A name that no existing team has becomes a new team, spelled as in its first row. */
function assignTeams(
  rows: ValidRow[],
  existingTeams: Team[],
): Omit<ImportPlan, 'errors'> {
  const teamsByKey = new Map(
    existingTeams.map(team => [getTeamNameKey(team.name), team]),
  );
  const newTeams: Team[] = [];

  function resolveTeam(name: string): Team {
    const key = getTeamNameKey(name);
    let team = teamsByKey.get(key);
    if (!team) {
      team = { id: randomUUID(), name };
      teamsByKey.set(key, team);
      newTeams.push(team);
    }
    return team;
  }

  return {
    rows: rows.map(row => ({
      ...row,
      team: row.values.team ? resolveTeam(row.values.team) : null,
    })),
    newTeams,
  };
}

/** Decides what an import of `table` would create. It writes nothing. */
export async function planImport(
  database: Database,
  companyId: string,
  table: ImportTable,
  options: ImportOptions,
): Promise<ImportPlan> {
  const results = table.rows.map(row => parseRow(row, options));
  const validRows = results.flatMap(({ validRow }) => validRow ?? []);
  const rowErrors = results.flatMap(({ errors }) => errors ?? []);
  const conflicts = await findConflicts(database, companyId, validRows);
  const conflictRowNumbers = new Set(
    conflicts.map(({ rowNumber }) => rowNumber),
  );
  return {
    ...assignTeams(
      validRows.filter(({ rowNumber }) => !conflictRowNumbers.has(rowNumber)),
      await listTeams(database, companyId),
    ),
    errors: [...rowErrors, ...conflicts, ...table.syntaxErrors].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
  };
}

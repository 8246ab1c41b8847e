import type { TFunction } from 'i18next';
import type {
  ImportError,
  ImportPreview,
  ImportResult,
  ImportRow,
} from '../api/generated-api';
import { joinDetails } from '../format/text';

const MAX_LISTED_NAME_COUNT = 12;
const COUNT_NAMES = ['app', 'tracker', 'network', 'newTeam'] as const;

function describeCounts(
  t: TFunction,
  counts: Record<(typeof COUNT_NAMES)[number], number>,
): string {
  return joinDetails(
    ...COUNT_NAMES.map(
      name =>
        counts[name] > 0 && t(`imports.count.${name}`, { count: counts[name] }),
    ),
  );
}

/** Returns what the file would add or, when it has errors, how many rows have them. */
export function describePreview(
  t: TFunction,
  { validRows, errors, newTeamNames }: ImportPreview,
): string {
  if (errors.length > 0) {
    const invalidRowNumbers = new Set(errors.map(error => error.rowNumber));
    return joinDetails(
      t('imports.preview.invalidRows', { count: invalidRowNumbers.size }),
      t('imports.preview.validRows', { count: validRows.length }),
    );
  }
  const countRows = (source: ImportRow['source']) =>
    validRows.filter(row => row.source === source).length;
  return describeCounts(t, {
    app: countRows('app'),
    tracker: countRows('tracker'),
    network: countRows('network'),
    newTeam: newTeamNames.length,
  });
}

export function describeResult(t: TFunction, result: ImportResult): string {
  return describeCounts(t, {
    app: result.invitations.length,
    tracker: result.trackerCount,
    network: result.basicPhoneCount,
    newTeam: result.newTeamCount,
  });
}

export function describeErrorCause(
  t: TFunction,
  { code, column, lengthLimit, firstRowNumber }: ImportError,
): string {
  return code === 'invalidValue'
    ? t(`imports.invalidValue.${column ?? 'name'}`)
    : t(`imports.cause.${code}`, {
        lengthLimit: lengthLimit ?? '',
        firstRowNumber: firstRowNumber ?? '',
      });
}

function joinNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return names.length > MAX_LISTED_NAME_COUNT ? `${listedNames}…` : listedNames;
}

/** Returns a line each for the new teams, the ignored columns and the ignored sheets, where there are any. */
export function listPreviewNotes(
  t: TFunction,
  preview: ImportPreview,
): string[] {
  const notes = [
    {
      key: 'newTeams',
      names: preview.errors.length > 0 ? [] : preview.newTeamNames,
    },
    { key: 'ignoredColumns', names: preview.ignoredColumnNames },
    { key: 'ignoredSheets', names: preview.ignoredSheetNames },
  ] as const;
  return notes
    .filter(({ names }) => names.length > 0)
    .map(({ key, names }) =>
      t(`imports.preview.${key}`, {
        count: names.length,
        names: joinNames(names),
      }),
    );
}

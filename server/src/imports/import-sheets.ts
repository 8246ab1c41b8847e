import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { hashActivationCode } from '../auth/secrets.ts';
import type {
  Sheet,
  SpreadsheetFormat,
} from '../spreadsheets/spreadsheet-writer.ts';
import { COLUMN_HEADERS } from './import-columns.ts';
import { listCodeOwners } from './import-repository.ts';
import { IMPORT_COLUMNS } from './import-schemas.ts';

/** These empty rows have the Text format, which keeps the digits of a long id and a leading + or 0. */
const XLSX_TEMPLATE_ROW_COUNT = 1_000;

type CodeOwner = Awaited<ReturnType<typeof listCodeOwners>>[number];

/** Has no example rows, because one left in the file would be imported. */
export function createTemplateSheet(
  { timeZone }: Caller,
  format: SpreadsheetFormat,
): Sheet<unknown> {
  return {
    name: 'Import',
    timeZone,
    columns: IMPORT_COLUMNS.map(column => ({
      header: COLUMN_HEADERS[column][0],
      type: 'text',
      width: 22,
      getValue: () => null,
    })),
    rows: Array.from({
      length: format === 'xlsx' ? XLSX_TEMPLATE_ROW_COUNT : 0,
    }),
  };
}

/** Only the hashes of codes are stored, so the caller supplies the codes. Used and unknown ones are omitted. */
export async function createActivationSheet(
  { database }: AppContext,
  { companyId, timeZone }: Caller,
  activationCodes: string[],
): Promise<Sheet<CodeOwner>> {
  const codesByHash = new Map(
    activationCodes.map(code => [hashActivationCode(code), code]),
  );
  return {
    name: 'Invitation codes',
    timeZone,
    columns: [
      {
        header: 'Name',
        type: 'text',
        width: 28,
        getValue: owner => owner.displayName,
      },
      { header: 'Team', type: 'text', getValue: owner => owner.teamName },
      {
        header: 'Login',
        type: 'text',
        width: 28,
        getValue: owner => owner.login,
      },
      {
        header: 'Invitation code',
        type: 'text',
        getValue: owner => codesByHash.get(owner.codeHash) ?? null,
      },
      {
        header: 'Valid until',
        type: 'dateTime',
        getValue: owner => owner.expiresAt,
      },
    ],
    rows: await listCodeOwners(database, companyId, [...codesByHash.keys()]),
  };
}

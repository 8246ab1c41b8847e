import { randomUUID } from 'node:crypto';
import type { AppContext } from '../app-context.ts';
import type { Actor } from '../audit/audit-recorder.ts';
import { enqueueConsentRequests } from '../basic-phones/consent-queue-repository.ts';
import { splitIntoBatches } from '../collections.ts';
import { lockCompany } from '../companies/company-repository.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { getManagerRoom } from '../realtime/rooms.ts';
import { insertTeams } from '../teams/team-repository.ts';
import { registerUnits } from '../units/unit-admin-service.ts';
import { insertInvitedUsers } from '../users/invitation-service.ts';
import type { Invitation } from '../users/user-schemas.ts';
import { planImport, type ImportPlan, type PlannedRow } from './import-plan.ts';
import { updateTableStatistics } from './import-repository.ts';
import type {
  ImportOptions,
  ImportPreview,
  ImportResult,
  ImportRow,
} from './import-schemas.ts';
import { readImportTable } from './import-table.ts';

/** Rows per INSERT. PostgreSQL accepts 65,535 parameters in a statement. */
const BATCH_SIZE = 1_000;
const MIN_ANALYZED_ROW_COUNT = 500;

function toImportRow({
  rowNumber,
  identifier,
  values,
  team,
}: PlannedRow): ImportRow {
  const { name, source, kind } = values;
  const role = source === 'app' ? values.role : null;
  return {
    rowNumber,
    name,
    source,
    identifier,
    role,
    kind,
    teamName: team?.name ?? null,
  };
}

export async function previewImport(
  { database }: AppContext,
  { companyId }: Actor,
  content: Buffer,
  options: ImportOptions,
): Promise<ImportPreview> {
  const table = await readImportTable(content);
  const plan = await planImport(database, companyId, table, options);
  return {
    validRows: plan.rows.map(toImportRow),
    errors: plan.errors,
    newTeamNames: plan.newTeams.map(({ name }) => name),
    ignoredColumnNames: table.ignoredColumnNames,
    ignoredSheetNames: table.ignoredSheetNames,
  };
}

function assertNoErrors({ errors }: ImportPlan): void {
  const [firstError] = errors;
  if (firstError) {
    const { code, rowNumber, value } = firstError;
    throw new ApiError(
      422,
      'importRowsInvalid',
      `Nothing was saved. Error 1 of ${errors.length} is ${code} in row ${rowNumber}, value "${value}". POST /import-previews lists all`,
    );
  }
}

async function savePlan(
  transaction: Database,
  actor: Actor,
  { rows, newTeams }: ImportPlan,
  now: Date,
): Promise<ImportResult> {
  const users = rows.flatMap(({ values, team }) =>
    values.source === 'app'
      ? {
          login: values.login,
          displayName: values.name,
          role: values.role,
          teamId: team?.id,
        }
      : [],
  );
  const units = rows.flatMap(({ values, team }) =>
    values.source === 'app'
      ? []
      : { ...values, id: randomUUID(), teamId: team?.id },
  );
  const basicPhoneIds = units
    .filter(({ source }) => source === 'network')
    .map(({ id }) => id);

  await insertTeams(transaction, actor.companyId, newTeams);
  const invitations: Invitation[] = [];
  for (const batch of splitIntoBatches(users, BATCH_SIZE)) {
    invitations.push(
      ...(await insertInvitedUsers(transaction, actor, batch, now)),
    );
  }
  for (const batch of splitIntoBatches(units, BATCH_SIZE)) {
    await registerUnits(transaction, actor, batch, now);
  }
  await enqueueConsentRequests(
    transaction,
    actor.companyId,
    basicPhoneIds,
    now,
  );
  return {
    invitations,
    trackerCount: units.length - basicPhoneIds.length,
    basicPhoneCount: basicPhoneIds.length,
    newTeamCount: newTeams.length,
  };
}

/** Saves every row of the file, or none. */
export async function importFile(
  { database, clock, publisher }: AppContext,
  actor: Actor,
  content: Buffer,
  options: ImportOptions,
): Promise<ImportResult> {
  const { companyId } = actor;
  const table = await readImportTable(content);
  const result = await database.transaction().execute(async transaction => {
    await lockCompany(transaction, companyId);
    const plan = await planImport(transaction, companyId, table, options);
    assertNoErrors(plan);
    const savedResult = await savePlan(transaction, actor, plan, clock.now());
    if (plan.rows.length >= MIN_ANALYZED_ROW_COUNT) {
      await updateTableStatistics(transaction);
    }
    return savedResult;
  });
  publisher.invalidateTags(
    [getManagerRoom(companyId)],
    ['Users', 'Units', 'Teams', 'Audit'],
  );
  return result;
}

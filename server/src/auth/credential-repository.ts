import type { Database } from '../database/connection.ts';

export function findActiveLogin(database: Database, login: string) {
  return database
    .selectFrom('users')
    .select(['companyId', 'id as userId', 'passwordHash'])
    .where('login', '=', login)
    .where('deactivatedAt', 'is', null)
    .executeTakeFirst();
}

/** Returns the password hash and blocks changes to it until `transaction` ends. */
export async function lockPasswordHash(
  transaction: Database,
  companyId: string,
  userId: string,
): Promise<string | null> {
  const { passwordHash } = await transaction
    .selectFrom('users')
    .select('passwordHash')
    .where('companyId', '=', companyId)
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return passwordHash;
}

export async function updatePasswordHash(
  database: Database,
  companyId: string,
  userId: string,
  passwordHash: string | null,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ passwordHash })
    .where('companyId', '=', companyId)
    .where('id', '=', userId)
    .execute();
}

export async function replaceActivationCodes(
  database: Database,
  companyId: string,
  codes: { userId: string; codeHash: string; expiresAt: Date }[],
): Promise<void> {
  await database
    .insertInto('activationCodes')
    .values(codes.map(code => ({ companyId, ...code })))
    .onConflict(conflict =>
      conflict.columns(['companyId', 'userId']).doUpdateSet(builder => ({
        codeHash: builder.ref('excluded.codeHash'),
        expiresAt: builder.ref('excluded.expiresAt'),
      })),
    )
    .execute();
}

/** Deletes the unexpired code with `codeHash` and returns its owner. */
export function consumeActivationCode(
  database: Database,
  codeHash: string,
  now: Date,
) {
  return database
    .deleteFrom('activationCodes')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .returning(['companyId', 'userId'])
    .executeTakeFirst();
}

export async function deleteActivationCode(
  database: Database,
  companyId: string,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('activationCodes')
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .execute();
}

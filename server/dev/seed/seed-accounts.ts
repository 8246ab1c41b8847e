import type { AppContext } from '../../src/app-context.ts';
import { ALL_ROLES } from '../../src/auth/caller.ts';
import {
  consumeActivationCode,
  updatePasswordHash,
} from '../../src/auth/credential-repository.ts';
import { hashPassword } from '../../src/auth/passwords.ts';
import { hashActivationCode } from '../../src/auth/secrets.ts';
import { addMilliseconds, DAY_MS } from '../../src/clock.ts';
import {
  insertCompany,
  updateCompany,
} from '../../src/companies/company-repository.ts';
import type { Database } from '../../src/database/connection.ts';
import { insertInvitedUser } from '../../src/users/invitation-service.ts';
import {
  ADMIN_NAME,
  DEMO_COMPANIES,
  DEMO_PASSWORD,
  getDemoLogin,
  type DemoCompany,
} from '../demo-accounts.ts';

/** Longer than the seeded history, so that no fix predates its user. */
export const ACCOUNT_AGE_MS = 30 * DAY_MS;

async function insertDemoCompany(
  transaction: Database,
  { name, serviceStatus, displayNames }: DemoCompany,
  passwordHash: string,
  createdAt: Date,
): Promise<void> {
  // The local time zone makes the demo's times match the developer's clock.
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { id: companyId } = await insertCompany(transaction, {
    name,
    timeZone,
  });
  await updateCompany(transaction, companyId, { serviceStatus, createdAt });
  for (const role of ALL_ROLES) {
    for (const displayName of displayNames[role] ?? []) {
      const { user, activationCode } = await insertInvitedUser(
        transaction,
        { companyId, userId: null },
        { login: getDemoLogin(displayName), displayName, role },
        createdAt,
      );
      await consumeActivationCode(
        transaction,
        hashActivationCode(activationCode),
        createdAt,
      );
      await updatePasswordHash(transaction, companyId, user.id, passwordHash);
    }
  }
}

export async function seedAccounts({
  database,
  clock,
}: AppContext): Promise<void> {
  const existingAdmin = await database
    .selectFrom('users')
    .select('id')
    .where('login', '=', getDemoLogin(ADMIN_NAME))
    .executeTakeFirst();
  if (existingAdmin) {
    return;
  }
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const createdAt = addMilliseconds(clock.now(), -ACCOUNT_AGE_MS);
  await database.transaction().execute(async transaction => {
    for (const company of DEMO_COMPANIES) {
      await insertDemoCompany(transaction, company, passwordHash, createdAt);
    }
  });
}

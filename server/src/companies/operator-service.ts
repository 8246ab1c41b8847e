import type { AppContext } from '../app-context.ts';
import { findActiveLogin } from '../auth/credential-repository.ts';
import { deleteCompanySessions } from '../auth/session-repository.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { getCompanyRoom } from '../realtime/rooms.ts';
import { insertInvitedUser } from '../users/invitation-service.ts';
import { resetPassword } from '../users/password-reset-service.ts';
import {
  getCompany,
  insertCompany,
  updateCompany,
} from './company-repository.ts';
import type { CompanyInput } from './company-schemas.ts';

type OperatorContext = Pick<AppContext, 'database' | 'clock' | 'publisher'>;

interface CompanyActivation {
  companyId: string;
  activationCode: string;
}

export function createCompany(
  { database, clock }: OperatorContext,
  { name, timeZone, adminLogin, adminName = adminLogin }: CompanyInput,
): Promise<CompanyActivation> {
  return database.transaction().execute(async transaction => {
    const company = await insertCompany(transaction, { name, timeZone });
    const { activationCode } = await insertInvitedUser(
      transaction,
      { companyId: company.id, userId: null },
      { login: adminLogin, displayName: adminName, role: 'admin' },
      clock.now(),
    );
    return { companyId: company.id, activationCode };
  });
}

/** The company's tokens remain stored but are refused, so that clients can show the reason. */
export async function suspendCompany(
  { database, publisher }: OperatorContext,
  companyId: string,
): Promise<void> {
  await updateCompany(database, companyId, { serviceStatus: 'suspended' });
  await publisher.disconnectRoom(getCompanyRoom(companyId));
}

/** Tokens issued before the suspension do not become valid again. */
export async function activateCompany(
  { database }: OperatorContext,
  companyId: string,
): Promise<void> {
  const company = await getCompany(database, companyId);
  if (company.serviceStatus === 'suspended') {
    await deleteCompanySessions(database, companyId);
    await updateCompany(database, companyId, { serviceStatus: 'active' });
  }
}

export async function resetPasswordByLogin(
  context: OperatorContext,
  login: string,
): Promise<CompanyActivation> {
  const account = await findActiveLogin(context.database, login);
  if (!account) {
    throw createNotFoundError('Active login', login);
  }
  const { companyId, userId } = account;
  const { activationCode } = await resetPassword(
    context,
    { companyId, userId: null },
    userId,
  );
  return { companyId, activationCode };
}

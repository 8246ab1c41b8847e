import type { Role, User } from '@crewlight/client-core/api/generated-api';
import {
  startApiStandIn,
  type ApiStandIn,
} from '../../dev/api-stand-in/api-stand-in';
import { buildUnit, buildUser } from '../../dev/api-stand-in/factories';
import { addCleanup } from './cleanup';

export const PASSWORD = 'correct horse battery';

const DISPLAY_NAMES = {
  admin: 'Ines Vogel',
  manager: 'Marta Roth',
  employee: 'Jonas Weber',
};

/** Starts the API stand-in for one test, which fails if a body violates openapi.json. */
export async function startTestApi() {
  const api = await startApiStandIn();
  addCleanup(async () => {
    await api.close();
    expect(api.contractViolations).toEqual([]);
  });
  return api;
}

/** Adds an active account with PASSWORD. An employee also gets a unit. */
export function addUser(
  api: ApiStandIn,
  role: Role,
  displayName = DISPLAY_NAMES[role],
): User {
  const login = displayName.toLowerCase().replaceAll(' ', '.');
  const user = buildUser({ role, displayName, login });
  if (role === 'employee') {
    const unit = buildUnit({
      name: displayName,
      kind: 'employee',
      source: 'app',
      userId: user.id,
    });
    user.unitId = unit.id;
    api.data.units.push(unit);
  }
  api.data.accounts.push({ user, password: PASSWORD, activationCode: null });
  return user;
}

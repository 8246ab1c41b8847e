import { execFile } from 'node:child_process';
import { randomBytes, randomInt } from 'node:crypto';
import { promisify } from 'node:util';
import { createApiClient } from './api-client';

export const PASSWORD = 'correct horse battery';

export const generateLogin = () => `user.${randomBytes(4).toString('hex')}`;

/** The last digit is fixed, because the fake gateway withholds consent for numbers that end in 000. */
export const generatePhoneNumber = () => `+49151${randomInt(1e6, 1e7)}1`;

/** Runs the operator's command line and returns its parsed output, if any. */
export async function runOperatorCommand(...commandArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [process.env.E2E_OPERATOR_PATH, ...commandArguments],
    { env: { ...process.env, DATABASE_URL: process.env.E2E_DATABASE_URL } },
  );
  return stdout ? JSON.parse(stdout) : undefined;
}

/** Returns `{ login, password, user, token, api }`. */
export async function activateAccount(activationCode) {
  const anonymousApi = createApiClient();
  const { user } = await anonymousApi.post('/auth/activate', {
    activationCode,
    password: PASSWORD,
  });
  const credentials = { login: user.login, password: PASSWORD };
  const { token } = await anonymousApi.post('/auth/login', credentials);
  return { ...credentials, user, token, api: createApiClient(token) };
}

/** Creates a company that has an admin and no units. */
export async function createCompany() {
  const factory = createApiClient(null, process.env.E2E_COMPANY_FACTORY_URL);
  const { companyId, activationCode } = await factory.post('/', {
    name: 'Veldmark Heating',
    adminLogin: generateLogin(),
    adminName: 'Ines Vogel',
    timeZone: getEveningTimeZone(),
  });
  const admin = await activateAccount(activationCode);

  async function addUser(role, displayName) {
    const invitation = await admin.api.post('/invitations', {
      login: generateLogin(),
      displayName,
      role,
    });
    return activateAccount(invitation.activationCode);
  }

  return {
    id: companyId,
    admin,
    addManager: (displayName = 'Marta Roth') => addUser('manager', displayName),
    addEmployee: (displayName = 'Jonas Weber') =>
      addUser('employee', displayName),
    addTracker: name =>
      admin.api.post('/units', {
        name,
        kind: 'vehicle',
        source: 'tracker',
        deviceId: randomBytes(8).toString('hex'),
      }),
  };
}

/** Returns a zone where it is now about 20:00, so that recent fixes always fall on "today". */
function getEveningTimeZone() {
  const offsetHours = ((20 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of the UTC offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

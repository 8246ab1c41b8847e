import moment from 'moment-timezone';
import { createApiClient } from '../../support/api-client';
import { startServers } from '../../support/global-setup';

const LOCAL_HOUR = 10;

/** The demo company takes the server's time zone. In this one, a run at any hour shows a morning. */
function findMorningTimeZone() {
  return Intl.supportedValuesOf('timeZone').findLast(
    timeZone => moment.tz(timeZone).hour() === LOCAL_HOUR,
  );
}

/** The demo company has no removed unit and no pending invitation of its own. */
async function addMissingRecords() {
  const { token } = await createApiClient().post('/auth/login', {
    login: 'ines.vogel',
    password: process.env.E2E_DEMO_PASSWORD,
  });
  const api = createApiClient(token);
  const unit = await api.post('/units', {
    name: 'Van 01',
    kind: 'vehicle',
    source: 'tracker',
    deviceId: 'VH-1001',
  });
  await api.delete(`/units/${unit.id}`);
  await api.post('/invitations', {
    login: 'bruno.keller',
    displayName: 'Bruno Keller',
    role: 'manager',
  });
}

export default async function startDemoServers() {
  process.env.TZ = findMorningTimeZone();
  const stopServers = await startServers('test/support/screenshot-server.ts');
  await addMissingRecords();
  return stopServers;
}

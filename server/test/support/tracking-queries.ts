import { getTimeMinutesAgo } from './tracking-factories.ts';

/** From a day ago to an hour from now. */
export const getRecentRange = server => ({
  from: getTimeMinutesAgo(server, 24 * 60),
  to: getTimeMinutesAgo(server, -60),
});

export async function fetchUnit(client, unitId) {
  return (await client.get(`/units/${unitId}`).expect(200)).body;
}

export async function fetchTrack(server, client, unitId) {
  const path = `/units/${unitId}/track`;
  return (await client.get(path, getRecentRange(server)).expect(200)).body;
}

export async function fetchFixes(server, client, unitId) {
  const path = `/units/${unitId}/fixes`;
  const { body } = await client.get(path, getRecentRange(server)).expect(200);
  return body.fixes;
}

export async function listUnitAuditActions(server, unitId) {
  const events = await server.database
    .selectFrom('auditEvents')
    .select('action')
    .where('subjectUnitId', '=', unitId)
    .orderBy('id')
    .execute();
  return events.map(event => event.action);
}

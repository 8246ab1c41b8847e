import type { AppContext } from '../../app-context.ts';
import { recordLocationViews } from '../../audit/audit-recorder.ts';
import type { Caller } from '../../auth/caller.ts';
import { mapConcurrently } from '../../collections.ts';
import { getHistoryScope } from '../../tracks/history-access.ts';
import { assertValidRange } from '../../tracks/time-range.ts';
import { analyzeTrack } from '../../tracks/track-service.ts';
import { listDays } from '../company-days.ts';
import { assertReportSize } from '../report-limits.ts';
import type { ReportUnit } from '../report-schemas.ts';
import { PassageBuilder } from './passage-builder.ts';
import { listUnitsWithFixNear } from './presence-repository.ts';
import type { Presence, PresenceQuery } from './presence-schemas.ts';

/** Half of the longest drawn segment (10 minutes at 250 km/h): a unit that crosses the circle has a fix this close to it. */
const CANDIDATE_MARGIN_M = 21_000;

async function getPresence(
  { database }: AppContext,
  companyId: string,
  unit: ReportUnit,
  query: PresenceQuery,
): Promise<Presence> {
  const scope = await getHistoryScope(database, { ...unit, companyId }, query);
  const builder = new PassageBuilder(query);
  const { lastWaypoint } = await analyzeTrack(database, scope, builder);
  return {
    unit,
    passages: lastWaypoint ? builder.buildPassages(lastWaypoint) : [],
  };
}

/** Returns the units that were inside the circle, and records the search in their view logs. */
export async function searchPresence(
  context: AppContext,
  caller: Caller,
  query: PresenceQuery,
): Promise<Presence[]> {
  const { companyId, timeZone } = caller;
  assertValidRange(query, timeZone);
  const candidates = await listUnitsWithFixNear(context.database, companyId, {
    ...query,
    radiusM: query.radiusM + CANDIDATE_MARGIN_M,
  });
  assertReportSize(candidates.length * listDays(query, timeZone).length);
  const presences = await mapConcurrently(candidates, unit =>
    getPresence(context, companyId, unit, query),
  );
  const matches = presences.filter(({ passages }) => passages.length > 0);
  const unitIds = matches.map(({ unit }) => unit.id);
  await recordLocationViews(context, caller, 'presenceSearched', unitIds);
  return matches;
}

import type { Response } from 'express';
import { fragment } from 'xmlbuilder2';
import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import type { Database } from '../database/connection.ts';
import { sendStream } from '../http/stream-response.ts';
import type { SharingPeriod } from '../shifts/sharing-periods.ts';
import { DrawnFixFilter } from '../tracks/analysis/drawn-fix-filter.ts';
import type { TrackFix } from '../tracks/analysis/track-types.ts';
import {
  authorizeHistoryView,
  type HistoryScope,
} from '../tracks/history-access.ts';
import type { TimeRange } from '../tracks/time-range.ts';
import { readTrackChunks } from '../tracks/track-repository.ts';
import { getAccessibleUnit } from '../units/unit-service.ts';

export const GPX_CONTENT_TYPE = 'application/gpx+xml';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
/** About 1 cm. A fixed number of digits also avoids exponents, which GPX does not allow. */
const COORDINATE_DIGIT_COUNT = 7;
/** XML 1.0 cannot represent most of these, even as character references. */
const NON_XML_CHARACTERS = /[\p{Control}\p{Noncharacter_Code_Point}]/gu;

/** Holds no user text, so it needs no XML builder, which is slow per element. */
function formatPoint({ lat, lon, timeMs }: TrackFix): string {
  const latText = lat.toFixed(COORDINATE_DIGIT_COUNT);
  const lonText = lon.toFixed(COORDINATE_DIGIT_COUNT);
  const time = new Date(timeMs).toISOString();
  return `<trkpt lat="${latText}" lon="${lonText}"><time>${time}</time></trkpt>`;
}

function formatTrackStart(name: string): string {
  const nameElement = fragment()
    .ele('name')
    .txt(name.replaceAll(NON_XML_CHARACTERS, ' '))
    .end();
  return `<?xml version="1.0" encoding="UTF-8"?><gpx xmlns="${GPX_NAMESPACE}" version="1.1" creator="Crewlight"><trk>${nameElement}`;
}

/** Yields one `trkseg` per sharing period, so that no line spans a pause or two shifts. */
async function* serializeTrack(
  database: Database,
  scope: HistoryScope,
  name: string,
): AsyncIterable<string> {
  const pendingParts = [formatTrackStart(name)];
  let openPeriod: SharingPeriod | undefined;
  const filter = new DrawnFixFilter(scope.periods, (fix, period) => {
    if (period !== openPeriod) {
      pendingParts.push(openPeriod ? '</trkseg><trkseg>' : '<trkseg>');
      openPeriod = period;
    }
    pendingParts.push(formatPoint(fix));
  });
  for await (const fixes of readTrackChunks(database, scope)) {
    fixes.forEach(fix => filter.addFix(fix));
    yield pendingParts.splice(0).join('');
  }
  filter.flushFixes();
  yield `${pendingParts.join('')}${openPeriod ? '</trkseg>' : ''}</trk></gpx>`;
}

/** Sends the fixes that History draws as a GPX 1.1 attachment, and records the export. */
export async function sendGpxTrack(
  context: AppContext,
  caller: Caller,
  { unitId, ...range }: TimeRange & { unitId: string },
  response: Response,
): Promise<void> {
  const scope = await authorizeHistoryView(
    context,
    caller,
    unitId,
    range,
    'trackExported',
  );
  const { name } = await getAccessibleUnit(context, caller, unitId);
  response.attachment('track.gpx').type(GPX_CONTENT_TYPE);
  await sendStream(response, serializeTrack(context.database, scope, name));
}

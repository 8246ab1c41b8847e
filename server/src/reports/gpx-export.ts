import type { Response } from 'express';
import { fragment } from 'xmlbuilder2';
import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import type { Database } from '../database/connection.ts';
import type { SharingPeriod } from '../shifts/sharing-periods.ts';
import { DrawnFixFilter } from '../tracks/analysis/drawn-fix-filter.ts';
import type { TrackFix } from '../tracks/analysis/track-types.ts';
import {
  authorizeHistoryView,
  type HistoryScope,
} from '../tracks/history-access.ts';
import type { TimeRange } from '../tracks/time-range.ts';
import { readTrackFixes } from '../tracks/track-repository.ts';
import { getAccessibleUnit } from '../units/unit-service.ts';

export const GPX_CONTENT_TYPE = 'application/gpx+xml';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
/** About 1 cm. A fixed number of digits also avoids exponents, which GPX does not allow. */
const COORDINATE_DIGIT_COUNT = 7;
/** XML 1.0 cannot represent most of these, even as character references. */
const NON_XML_CHARACTERS = /[\p{Control}\p{Noncharacter_Code_Point}]/gu;
/** Compression makes each write costly. */
const WRITE_BUFFER_LENGTH = 65_536;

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

/** Writes one `trkseg` per sharing period, so that no line spans a pause or two shifts. */
async function writeSegments(
  database: Database,
  scope: HistoryScope,
  response: Response,
): Promise<void> {
  let openPeriod: SharingPeriod | undefined;
  let bufferedText = '';
  const filter = new DrawnFixFilter(scope.periods, (fix, period) => {
    if (period !== openPeriod) {
      bufferedText += openPeriod ? '</trkseg><trkseg>' : '<trkseg>';
      openPeriod = period;
    }
    bufferedText += formatPoint(fix);
    if (bufferedText.length >= WRITE_BUFFER_LENGTH) {
      response.write(bufferedText);
      bufferedText = '';
    }
  });
  await readTrackFixes(database, scope, fix => filter.addFix(fix));
  filter.flushFixes();
  if (openPeriod) {
    response.write(`${bufferedText}</trkseg>`);
  }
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
  response.write(formatTrackStart(name));
  await writeSegments(context.database, scope, response);
  response.end('</trk></gpx>');
}

import type { Response } from 'express';
import { createCB } from 'xmlbuilder2';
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
const WRITE_BUFFER_LENGTH = 65_536;

type XmlWriter = ReturnType<typeof createCB>;

/** The builder emits each tag separately, and compression makes each write costly. */
function createResponseWriter(response: Response): XmlWriter {
  let bufferedText = '';
  return createCB({
    data: (text: string) => {
      bufferedText += text;
      if (bufferedText.length >= WRITE_BUFFER_LENGTH) {
        response.write(bufferedText);
        bufferedText = '';
      }
    },
    end: () => response.end(bufferedText),
    error: (error: Error) => response.destroy(error),
  });
}

function writePoint(writer: XmlWriter, { lat, lon, timeMs }: TrackFix): void {
  writer.ele('trkpt', {
    lat: lat.toFixed(COORDINATE_DIGIT_COUNT),
    lon: lon.toFixed(COORDINATE_DIGIT_COUNT),
  });
  writer.ele('time').txt(new Date(timeMs).toISOString()).up();
  writer.up();
}

/** Writes one `trkseg` per sharing period, so that no line spans a pause or two shifts. */
async function writeSegments(
  database: Database,
  scope: HistoryScope,
  writer: XmlWriter,
): Promise<void> {
  let openPeriod: SharingPeriod | undefined;
  const filter = new DrawnFixFilter(scope.periods, (fix, period) => {
    if (period !== openPeriod) {
      if (openPeriod) {
        writer.up();
      }
      writer.ele('trkseg');
      openPeriod = period;
    }
    writePoint(writer, fix);
  });
  await readTrackFixes(database, scope, fix => filter.addFix(fix));
  filter.flushFixes();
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
  const writer = createResponseWriter(response);
  writer.dec({ version: '1.0', encoding: 'UTF-8' });
  writer.ele('gpx', {
    xmlns: GPX_NAMESPACE,
    version: '1.1',
    creator: 'Crewlight',
  });
  writer.ele('trk');
  writer.ele('name').txt(name.replaceAll(NON_XML_CHARACTERS, ' ')).up();
  await writeSegments(context.database, scope, writer);
  // Also closes the open elements.
  writer.end();
}

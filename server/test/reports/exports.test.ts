import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { convert } from 'xmlbuilder2';
import { createUser } from '../support/account-factories.ts';
import { createTask } from '../support/chat-factories.ts';
import { createGeofence } from '../support/geofence-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import {
  buildFix,
  createShift,
  createTracker,
  uploadFixes,
  uploadTrackerRecords,
} from '../support/tracking-factories.ts';
import {
  createReportScenario,
  DAY,
  TWO_DAYS,
  uploadRoute,
} from './support/report-scenario.ts';

const SHIFT_WITH_PAUSE = {
  ...buildPeriod('08:00', '17:00'),
  pauses: [buildPeriod('12:00', '12:30')],
};

const server = await startTestServer();

async function downloadCsvLines(client, name, query = {}) {
  const { text } = await client
    .get(`/reports/${name}/export`, { ...DAY, format: 'csv', ...query })
    .expect(200);
  return text.trim().split('\r\n');
}

async function downloadXlsxRows(client, name) {
  const { body } = await client
    .get(`/reports/${name}/export`, { ...DAY, format: 'xlsx' })
    .responseType('blob')
    .expect(200);
  return readSheet(body);
}

async function downloadGpx(client, unitId) {
  const { body } = await client
    .get(`/units/${unitId}/track/export`, DAY)
    .responseType('blob')
    .expect(200);
  return body.toString();
}

describe('spreadsheet export', () => {
  it('writes a timesheet to XLSX with local dates and decimal hours', async () => {
    const { manager, employee } = await createReportScenario(server);
    await createShift(server, employee, SHIFT_WITH_PAUSE);

    expect(await downloadXlsxRows(manager, 'timesheet')).toEqual([
      [
        'Name',
        'Team',
        'Date',
        'Start',
        'End',
        'Hours paused',
        'Hours worked',
        'Note',
      ],
      [
        'Jonas Weber',
        null,
        new Date('2027-01-12'),
        new Date('2027-01-12T09:00Z'),
        new Date('2027-01-12T18:00Z'),
        0.5,
        8.5,
        null,
      ],
    ]);
  });

  it('writes one line per employee in the unitTotals view', async () => {
    const { manager, employee } = await createReportScenario(server);
    await createShift(server, employee, buildPeriod('12:00'));

    expect(
      await downloadCsvLines(manager, 'timesheet', {
        ...TWO_DAYS,
        view: 'unitTotals',
      }),
    ).toEqual([
      'Name,Team,Days worked,Hours paused,Hours worked,Days with an automatic end',
      'Jonas Weber,,2,0,16,2',
    ]);
  });

  it('writes distances in miles on request', async () => {
    const { manager, van } = await createReportScenario(server);
    await uploadRoute(server, van, toTimestamp('08:00'), [0, 2_000]);

    expect(
      await downloadCsvLines(manager, 'mileage', { distanceUnit: 'miles' }),
    ).toEqual([
      'Name,Team,Date,Distance (miles),Hours moving,Stops',
      'Van 04,,2027-01-12,1.24,0.02,0',
    ]);
  });

  it('writes a visit with its geofence', async () => {
    const { manager, van } = await createReportScenario(server);
    await createGeofence(server, manager);
    await uploadRoute(server, van, toTimestamp('08:00'), Array(16).fill(0));
    await server.runJob('evaluate-visits');

    expect(await downloadCsvLines(manager, 'visits')).toEqual([
      'Name,Team,Site,Arrived,Left,Hours on site',
      'Van 04,,Depot,2027-01-12 09:00:00,,0.25',
    ]);
  });

  it('keeps a name and a title that start with = as text in both formats', async () => {
    const { companyId, manager } = await createReportScenario(
      server,
      toTimestamp('08:00'),
    );
    const employee = await createUser(server, companyId, {
      displayName: '=1+1',
    });
    await createTask({ manager, employee }, { title: '=2+2' });

    const [, xlsxRow] = await downloadXlsxRows(manager, 'tasks');
    const [, csvLine] = await downloadCsvLines(manager, 'tasks');

    expect(xlsxRow.slice(0, 4)).toEqual(['=1+1', null, '=2+2', 'Open']);
    expect(csvLine).toMatch(/^'=1\+1,,'=2\+2,Open,/);
  });
});

describe('GPX export', () => {
  it('is a GPX 1.1 document with the position and time of each fix', async () => {
    const { manager, van } = await createReportScenario(server);
    await uploadRoute(server, van, toTimestamp('08:00'), [0]);

    expect(
      convert(await downloadGpx(manager, van.id), { format: 'object' }).gpx,
    ).toMatchObject({
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@version': '1.1',
      trk: {
        name: 'Van 04',
        trkseg: {
          trkpt: {
            '@lat': '50.7753000',
            '@lon': '6.0839000',
            time: toTimestamp('08:00'),
          },
        },
      },
    });
  });

  it('starts a new segment after a pause', async () => {
    const { employee } = await createReportScenario(server);
    await createShift(server, employee, SHIFT_WITH_PAUSE);
    await uploadFixes(
      server,
      employee,
      ['11:58', '11:59', '12:31', '12:32', '12:33'].map(time => buildFix(time)),
    );

    const { gpx } = convert(await downloadGpx(employee, employee.user.unitId), {
      format: 'object',
    });

    expect(gpx.trk.trkseg.map(segment => segment.trkpt.length)).toEqual([2, 3]);
  });

  it('omits an outlier', async () => {
    const { manager, van } = await createReportScenario(server);
    await uploadRoute(server, van, toTimestamp('08:00'), [0, 50_000, 100]);

    expect((await downloadGpx(manager, van.id)).match(/<trkpt /g)).toHaveLength(
      2,
    );
  });

  it('has every fix of a track that is longer than one chunk of 5,000', async () => {
    const { manager, van } = await createReportScenario(server);
    const records = Array.from({ length: 5_001 }, (_, index) => ({
      ts: Date.parse(DAY.from) + index,
    }));
    await uploadTrackerRecords(server, van, records.slice(0, 1));
    await uploadTrackerRecords(server, van, records.slice(1));

    expect((await downloadGpx(manager, van.id)).match(/<trkpt /g)).toHaveLength(
      5_001,
    );
  });

  it("escapes markup and replaces control characters in the unit's name", async () => {
    const { admin } = await createReportScenario(server);
    const tracker = await createTracker(admin, { name: 'Smit & Son\u0001<1>' });

    expect(await downloadGpx(admin, tracker.id)).toContain(
      '<name>Smit &amp; Son &lt;1&gt;</name>',
    );
  });

  it("returns 404 to an employee for another unit's track", async () => {
    const { employee, van } = await createReportScenario(server);

    expect(
      (await employee.get(`/units/${van.id}/track/export`, DAY)).status,
    ).toBe(404);
  });
});

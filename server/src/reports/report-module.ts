import { ALL_ROLES, MANAGER_ROLES } from '../auth/caller.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute, type Route } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { SPREADSHEET_CONTENT_TYPES } from '../spreadsheets/spreadsheet-writer.ts';
import { TIME_RANGE_ERRORS, timeRangeSchema } from '../tracks/time-range.ts';
import { GPX_CONTENT_TYPE, sendGpxTrack } from './gpx-export.ts';
import { precomputeDailyTotals } from './mileage/daily-totals-cache.ts';
import { mileageReport } from './mileage/mileage-report.ts';
import {
  presenceQuerySchema,
  presenceSchema,
} from './presence/presence-schemas.ts';
import { searchPresence } from './presence/presence-service.ts';
import type { ReportDefinition } from './report-definition.ts';
import { MAX_REPORT_SIZE } from './report-limits.ts';
import {
  exportQuerySchema,
  reportQuerySchema,
  type ReportRow,
} from './report-schemas.ts';
import { buildReport } from './report-service.ts';
import { sendReportSheet } from './report-sheets.ts';
import { taskReport } from './tasks/task-report.ts';
import { timesheetReport } from './timesheet/timesheet-report.ts';
import { visitReport } from './visits/visit-report.ts';

const REPORT_ERRORS = {
  ...TIME_RANGE_ERRORS,
  422: `More than ${MAX_REPORT_SIZE} unit days or rows (reportTooLarge).`,
};

function defineReportRoutes<Row extends ReportRow, Totals>(
  definition: ReportDefinition<Row, Totals>,
): Route[] {
  const { name, operationName, summary, schema } = definition;
  return [
    defineRoute({
      operationId: `get${operationName}`,
      method: 'get',
      path: `/reports/${name}`,
      summary: `Report ${summary}, for the whole days that the range touches`,
      tags: ['Reports'],
      access: MANAGER_ROLES,
      query: reportQuerySchema,
      response: { status: 200, schema },
      errors: REPORT_ERRORS,
      handler: ({ context, caller, query }) =>
        buildReport(context, caller, definition, query, 'reportViewed'),
    }),
    defineRoute({
      operationId: `export${operationName}`,
      method: 'get',
      path: `/reports/${name}/export`,
      summary: `Download ${summary}`,
      tags: [],
      access: MANAGER_ROLES,
      query: exportQuerySchema,
      response: { status: 200, contentTypes: SPREADSHEET_CONTENT_TYPES },
      errors: REPORT_ERRORS,
      handler: async ({ context, caller, query, response }) => {
        const report = await buildReport(
          context,
          caller,
          definition,
          query,
          'reportExported',
        );
        await sendReportSheet(response, definition, report, {
          ...query,
          timeZone: caller.timeZone,
        });
      },
    }),
  ];
}

export const reportModule: ServerModule = {
  jobs: [
    {
      name: 'precompute-daily-totals',
      cron: '35 * * * *',
      run: precomputeDailyTotals,
    },
  ],
  routes: [
    ...defineReportRoutes(mileageReport),
    ...defineReportRoutes(timesheetReport),
    ...defineReportRoutes(visitReport),
    ...defineReportRoutes(taskReport),
    defineRoute({
      operationId: 'searchPresence',
      method: 'get',
      path: '/reports/presence',
      summary: 'List the units that were near a point, with their times',
      tags: ['Reports'],
      access: MANAGER_ROLES,
      query: presenceQuerySchema,
      response: { status: 200, schema: presenceSchema.array() },
      errors: REPORT_ERRORS,
      handler: ({ context, caller, query }) =>
        searchPresence(context, caller, query),
    }),
    defineRoute({
      operationId: 'exportTrack',
      method: 'get',
      path: '/units/:id/track/export',
      summary: "Download a unit's track as GPX",
      tags: [],
      access: ALL_ROLES,
      params: idParamsSchema,
      query: timeRangeSchema,
      response: { status: 200, contentTypes: [GPX_CONTENT_TYPE] },
      errors: TIME_RANGE_ERRORS,
      handler: ({ context, caller, params, query, response }) =>
        sendGpxTrack(
          context,
          caller,
          { ...query, unitId: params.id },
          response,
        ),
    }),
  ],
};

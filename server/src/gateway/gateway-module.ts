import { recordConsent } from '../basic-phones/basic-phone-service.ts';
import { INGEST_ERRORS, ingestResultSchema } from '../fixes/ingest-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import {
  consentReportSchema,
  networkBatchSchema,
  trackerBatchSchema,
} from './gateway-schemas.ts';
import {
  ingestNetworkPositions,
  ingestTrackerRecords,
} from './gateway-service.ts';

export const gatewayModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'uploadTrackerRecords',
      method: 'post',
      path: '/gateway/tracker-records',
      summary: 'Store one tracker record or an array of them',
      tags: [],
      access: 'gateway',
      body: trackerBatchSchema,
      response: { status: 200, schema: ingestResultSchema },
      errors: INGEST_ERRORS,
      handler: ({ context, body }) => ingestTrackerRecords(context, body),
    }),
    defineRoute({
      operationId: 'uploadNetworkPositions',
      method: 'post',
      path: '/gateway/network-positions',
      summary: 'Store one basic-phone position or an array of them',
      tags: [],
      access: 'gateway',
      body: networkBatchSchema,
      response: { status: 200, schema: ingestResultSchema },
      errors: INGEST_ERRORS,
      handler: ({ context, body }) => ingestNetworkPositions(context, body),
    }),
    defineRoute({
      operationId: 'reportConsent',
      method: 'post',
      path: '/gateway/consents',
      summary: 'Record that a subscriber granted or withdrew consent',
      tags: [],
      access: 'gateway',
      body: consentReportSchema,
      response: { status: 204 },
      errors: { 404: 'The company has no basic phone with this number.' },
      handler: ({ context, body }) => recordConsent(context, body),
    }),
  ],
};

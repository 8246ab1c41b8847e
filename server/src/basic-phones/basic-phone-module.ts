import { ADMIN_ROLES, MANAGER_ROLES } from '../auth/caller.ts';
import { SECOND_MS } from '../clock.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { unitSchema } from '../units/unit-schemas.ts';
import { requestConsent, requestPosition } from './basic-phone-service.ts';
import { sendQueuedConsentRequests } from './consent-queue-service.ts';

const GATEWAY_ERRORS = {
  502: 'The gateway did not accept the request (gatewayUnavailable). It can be repeated at once.',
};

export const basicPhoneModule: ServerModule = {
  jobs: [
    {
      name: 'send-consent-requests',
      intervalMs: SECOND_MS,
      run: sendQueuedConsentRequests,
    },
  ],
  routes: [
    defineRoute({
      operationId: 'requestPosition',
      method: 'post',
      path: '/units/:id/position-requests',
      summary: 'Locate a basic phone. The position arrives as a unit:update',
      tags: ['Units'],
      access: MANAGER_ROLES,
      params: idParamsSchema,
      response: { status: 202, schema: unitSchema },
      errors: {
        409: 'notBasicPhone, unitRemoved or consentMissing.',
        429: 'Within 5 minutes of the last request (positionRequestTooSoon).',
        ...GATEWAY_ERRORS,
      },
      handler: ({ context, caller, params }) =>
        requestPosition(context, caller, params.id),
    }),
    defineRoute({
      operationId: 'requestConsent',
      method: 'post',
      path: '/units/:id/consent-requests',
      summary: "Send a basic phone's consent text again",
      tags: ['Units'],
      access: ADMIN_ROLES,
      params: idParamsSchema,
      response: { status: 202, schema: unitSchema },
      errors: {
        409: 'notBasicPhone, unitRemoved or consentAlreadyGranted.',
        429: 'Within an hour of the last request (consentRequestTooSoon).',
        ...GATEWAY_ERRORS,
      },
      handler: ({ context, caller, params }) =>
        requestConsent(context, caller, params.id),
    }),
  ],
};

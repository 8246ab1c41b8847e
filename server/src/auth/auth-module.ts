import type { Request } from 'express';
import type { AppContext } from '../app-context.ts';
import { addMilliseconds } from '../clock.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { activateAccount } from './activation-service.ts';
import { limitFailedAttempts } from './attempt-limiter.ts';
import {
  activationInputSchema,
  consoleCredentialsSchema,
  consoleSessionSchema,
  credentialsSchema,
  passwordChangeInputSchema,
  sessionSchema,
  tokenSessionSchema,
  type Credentials,
} from './auth-schemas.ts';
import { SESSION_IDLE_TIMEOUT_MS } from './authenticator.ts';
import { ALL_ROLES } from './caller.ts';
import { getClientNetwork } from './client-network.ts';
import { findKnownDeviceId, setDeviceCookie } from './device-cookie.ts';
import {
  assertSameOrigin,
  clearSessionCookie,
  isSessionRemembered,
  renewSessionCookie,
  setSessionCookie,
} from './session-cookie.ts';
import { deleteSessionsUnusedSince } from './session-repository.ts';
import {
  changePassword,
  getSession,
  signIn,
  signOut,
} from './session-service.ts';

const ATTEMPT_ERRORS = { 429: 'Too many failed attempts.' };
const SIGN_IN_ERRORS = {
  ...ATTEMPT_ERRORS,
  401: 'Wrong login or password.',
  403: 'The company is suspended.',
};

async function attemptSignIn(
  context: AppContext,
  request: Request,
  credentials: Credentials,
) {
  const { login } = credentials;
  const deviceId = await findKnownDeviceId(context.database, request, login);
  const source = deviceId
    ? `device:${deviceId}`
    : `sign-in:${getClientNetwork(request.ip)}`;
  return limitFailedAttempts(context, { source, subject: login }, () =>
    signIn(context, credentials),
  );
}

export const authModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'activateAccount',
      method: 'post',
      path: '/auth/activate',
      summary: 'Set a password with a single-use activation code',
      tags: [],
      access: 'public',
      body: activationInputSchema,
      response: { status: 200, schema: sessionSchema },
      errors: ATTEMPT_ERRORS,
      handler: ({ context, request, body }) =>
        limitFailedAttempts(
          context,
          {
            source: `activation:${getClientNetwork(request.ip)}`,
            subject: body.activationCode,
          },
          () => activateAccount(context, body),
        ),
    }),
    defineRoute({
      operationId: 'signIn',
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in and receive a bearer token',
      tags: [],
      access: 'public',
      body: credentialsSchema,
      response: { status: 200, schema: tokenSessionSchema },
      errors: SIGN_IN_ERRORS,
      async handler({ context, request, response, body }) {
        const session = await attemptSignIn(context, request, body);
        await setDeviceCookie(context.database, response, body.login);
        return session;
      },
    }),
    defineRoute({
      operationId: 'signInToConsole',
      method: 'post',
      path: '/auth/console-login',
      summary: 'Sign in and receive the token in an HttpOnly cookie',
      tags: [],
      access: 'public',
      body: consoleCredentialsSchema,
      response: { status: 200, schema: sessionSchema },
      errors: SIGN_IN_ERRORS,
      async handler({ context, request, response, body }) {
        assertSameOrigin(request);
        const { token, ...session } = await attemptSignIn(
          context,
          request,
          body,
        );
        setSessionCookie(response, token, body.remember);
        await setDeviceCookie(context.database, response, body.login);
        return session;
      },
    }),
    defineRoute({
      operationId: 'getConsoleSession',
      method: 'get',
      path: '/auth/console-session',
      summary: 'Get whether the session cookie outlives the browser session',
      tags: ['Session'],
      access: ALL_ROLES,
      response: { status: 200, schema: consoleSessionSchema },
      handler: ({ request }) => ({ remember: isSessionRemembered(request) }),
    }),
    defineRoute({
      operationId: 'updateConsoleSession',
      method: 'put',
      path: '/auth/console-session',
      summary: 'Set whether the session cookie outlives the browser session',
      tags: ['Session'],
      access: ALL_ROLES,
      body: consoleSessionSchema,
      response: { status: 204 },
      errors: { 403: 'The request has no session cookie.' },
      handler: ({ request, response, body }) =>
        renewSessionCookie(request, response, body.remember),
    }),
    defineRoute({
      operationId: 'signOut',
      method: 'post',
      path: '/auth/logout',
      summary: 'Revoke the current token',
      tags: [],
      access: ALL_ROLES,
      response: { status: 204 },
      async handler({ context, caller, response }) {
        await signOut(context, caller);
        clearSessionCookie(response);
      },
    }),
    defineRoute({
      operationId: 'getSession',
      method: 'get',
      path: '/auth/session',
      summary: 'Get the signed-in user and their company',
      tags: ['Session', 'Company'],
      access: ALL_ROLES,
      response: { status: 200, schema: sessionSchema },
      handler: ({ context, caller }) => getSession(context.database, caller),
    }),
    defineRoute({
      operationId: 'changePassword',
      method: 'put',
      path: '/auth/password',
      summary: 'Change the password and revoke all other tokens',
      tags: [],
      access: ALL_ROLES,
      body: passwordChangeInputSchema,
      response: { status: 204 },
      errors: ATTEMPT_ERRORS,
      handler: ({ context, caller, body }) =>
        limitFailedAttempts(
          context,
          { source: `session:${caller.sessionId}`, subject: caller.userId },
          () => changePassword(context, caller, body),
        ),
    }),
  ],
  jobs: [
    {
      name: 'delete-expired-sessions',
      cron: '0 3 * * *',
      run: ({ database, clock }) =>
        deleteSessionsUnusedSince(
          database,
          addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS),
        ),
    },
  ],
};

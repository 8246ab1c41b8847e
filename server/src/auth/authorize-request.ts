import type { IncomingMessage } from 'node:http';
import type { AppContext } from '../app-context.ts';
import type { RouteAccess } from '../http/route.ts';
import { assertRole, type Caller } from './caller.ts';
import { readSessionCookie } from './session-cookie.ts';

export function readBearerToken({
  headers,
}: IncomingMessage): string | undefined {
  return headers.authorization?.match(/^Bearer +(.+)$/i)?.[1];
}

/** Throws unless `request` satisfies `access`. Returns the caller when `access` lists roles. */
export async function authorizeRequest(
  { authenticator }: AppContext,
  request: IncomingMessage,
  access: RouteAccess,
): Promise<Caller | undefined> {
  if (access === 'public') {
    return undefined;
  }
  if (access === 'gateway') {
    authenticator.authenticateGateway(readBearerToken(request));
    return undefined;
  }
  const caller = await authenticator.authenticateUser(
    readBearerToken(request) ?? readSessionCookie(request),
  );
  assertRole(caller, access);
  return caller;
}

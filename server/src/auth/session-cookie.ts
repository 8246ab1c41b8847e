import type { IncomingMessage } from 'node:http';
import { parse as parseCookies } from 'cookie';
import type { CookieOptions, Response } from 'express';
import { DAY_MS } from '../clock.ts';
import { ApiError } from '../http/api-error.ts';

export const SESSION_COOKIE_NAME = 'crewlight_session';

/** Longer than the session's idle timeout, which the server enforces. */
const REMEMBERED_COOKIE_LIFETIME_MS = 365 * DAY_MS;

const COOKIE_OPTIONS: CookieOptions = {
  httpOnly: true,
  secure: true,
  sameSite: 'strict',
};

/** Browsers send Origin on every request except a same-origin GET or HEAD. */
export function assertSameOrigin({ method, headers }: IncomingMessage): void {
  const { origin, host } = headers;
  if (origin === undefined && (method === 'GET' || method === 'HEAD')) {
    return;
  }
  if (origin !== `https://${host}` && origin !== `http://${host}`) {
    throw new ApiError(
      403,
      'crossOriginRequest',
      `Origin ${origin} does not match Host ${host}`,
    );
  }
}

/** Returns the console's token. Throws when the cookie arrives from another origin. */
export function readSessionCookie(
  request: IncomingMessage,
): string | undefined {
  const token = parseCookies(request.headers.cookie ?? '')[SESSION_COOKIE_NAME];
  if (token !== undefined) {
    assertSameOrigin(request);
  }
  return token;
}

export function setSessionCookie(
  response: Response,
  token: string,
  isRemembered: boolean,
): void {
  response.cookie(SESSION_COOKIE_NAME, token, {
    ...COOKIE_OPTIONS,
    maxAge: isRemembered ? REMEMBERED_COOKIE_LIFETIME_MS : undefined,
  });
}

export function clearSessionCookie(response: Response): void {
  response.clearCookie(SESSION_COOKIE_NAME, COOKIE_OPTIONS);
}
